import { and, desc, eq, inArray, ne, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { imports } from '../../db/schema/imports.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import type { Import } from './schemas.ts';

export type ImportRecord = typeof imports.$inferSelect;

const MAX_LISTED_IMPORT_COUNT = 100;

/** States in which nothing is saved, and which the user can discard. */
export const isUnconfirmed = inArray(imports.state, [
  'fetching',
  'draft',
  'failed',
]);

export async function getImport(
  db: Database,
  userId: string,
  id: string,
): Promise<ImportRecord> {
  return requireRecord(
    await db.select().from(imports).where(isOwnImport(userId, id)),
  );
}

/** getImport with a row lock, so that two requests cannot both change the state. */
export async function lockImport(
  db: Database,
  userId: string,
  id: string,
): Promise<ImportRecord> {
  return requireRecord(
    await db
      .select()
      .from(imports)
      .where(isOwnImport(userId, id))
      .for('no key update'),
  );
}

export async function updateImport(
  db: Database,
  id: string,
  values: Partial<ImportRecord>,
): Promise<ImportRecord> {
  return requireRecord(
    await db.update(imports).set(values).where(eq(imports.id, id)).returning(),
  );
}

/** Replaces the user's unconfirmed import from the same source, and returns the ids that it replaced. */
export async function insertImport(
  db: Database,
  values: typeof imports.$inferInsert,
): Promise<{ record: ImportRecord; replacedIds: string[] }> {
  const replaced = await db
    .delete(imports)
    .where(
      and(
        eq(imports.userId, values.userId),
        eq(imports.source, values.source),
        isUnconfirmed,
      ),
    )
    .returning({ id: imports.id });
  const record = requireRecord(
    await db.insert(imports).values(values).returning(),
  );
  return { record, replacedIds: replaced.map(row => row.id) };
}

/** A file that was previewed and left is not history. */
export function listImports(
  db: Database,
  userId: string,
): Promise<ImportRecord[]> {
  return db
    .select()
    .from(imports)
    .where(
      and(
        eq(imports.userId, userId),
        or(eq(imports.source, 'setlistfm'), ne(imports.state, 'draft')),
      ),
    )
    .orderBy(desc(imports.createdAt))
    .limit(MAX_LISTED_IMPORT_COUNT);
}

export function assertState(
  record: ImportRecord,
  ...expectedStates: ImportRecord['state'][]
): void {
  if (!expectedStates.includes(record.state)) {
    throw new ApiError(
      409,
      'import_state_conflict',
      `state must be ${expectedStates.join(' or ')}, received ${record.state}`,
    );
  }
}

export function toImportResponse(record: ImportRecord): Import {
  const { userId, nextPage, pinnedShowIds, ...fields } = record;
  return {
    ...fields,
    resumesAt: record.resumesAt?.toISOString() ?? null,
    createdAt: record.createdAt.toISOString(),
  };
}

function isOwnImport(userId: string, id: string): SQL | undefined {
  return and(eq(imports.id, id), eq(imports.userId, userId));
}

function requireRecord([record]: ImportRecord[]): ImportRecord {
  if (!record) {
    throw new NotFoundError('Import');
  }
  return record;
}
