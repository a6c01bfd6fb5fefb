import { and, eq, gte, inArray, lte, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { festivalEditions, festivalSets } from '../../db/schema/festivals.ts';
import { NotFoundError } from '../../http/errors.ts';
import { normalizeName } from '../shows/names.ts';
import { matchSets } from './matchSets.ts';
import {
  buildEditionRow,
  buildSetRow,
  type EditionRow,
  type SetRow,
  updateSetCount,
  writeSets,
} from './rows.ts';
import type { ScheduledSet } from './schedule/types.ts';
import type { EditionInput } from './schemas.ts';
import { updateTickets } from './tickets.ts';

export interface ScheduleImport {
  /** The edition to update, where the name and dates no longer identify it. */
  editionId?: string;
  /** Without `venueName`, an update keeps the stored one. */
  edition: Omit<EditionInput, 'venueName'> & { venueName?: string };
  sets: ScheduledSet[];
}

export interface ImportResult {
  editionId: string;
  isNewEdition: boolean;
  addedCount: number;
  changedCount: number;
  cancelledCount: number;
  updatedTicketCount: number;
}

/** Creates an edition that everyone sees, or updates it in place. `db` must be a transaction. */
export async function importSchedule(
  db: Database,
  input: ScheduleImport,
): Promise<ImportResult> {
  // Two simultaneous imports of a new festival would otherwise both create it.
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtext('import-festival'))`,
  );
  const previous = await findImportedEdition(db, input);
  const edition = await saveImportedEdition(db, input.edition, previous);

  const storedSets = await db
    .select()
    .from(festivalSets)
    .where(
      and(
        eq(festivalSets.editionId, edition.id),
        eq(festivalSets.isListed, true),
      ),
    )
    .orderBy(festivalSets.isCancelled, festivalSets.position);
  const matches = matchSets(storedSets, input.sets);
  await writeSets(
    db,
    input.sets.map((set, index) => ({
      ...buildSetRow(edition, set, index),
      id: matches.get(set)?.id,
    })),
  );

  const matchedSets = new Set(matches.values());
  const cancelledIds = storedSets
    .filter(set => !set.isCancelled && !matchedSets.has(set))
    .map(set => set.id);
  await db
    .update(festivalSets)
    .set({ isCancelled: true })
    .where(inArray(festivalSets.id, cancelledIds));

  await updateSetCount(db, edition.id);

  const changedIds = [...matches]
    .filter(([incoming, stored]) => hasChanged(stored, incoming))
    .map(([, stored]) => stored.id);
  return {
    editionId: edition.id,
    isNewEdition: !previous,
    addedCount: input.sets.length - matches.size,
    changedCount: changedIds.length,
    cancelledCount: cancelledIds.length,
    updatedTicketCount: previous
      ? await updateTickets(db, previous, edition, new Set(changedIds))
      : 0,
  };
}

/** The same name on overlapping dates is the same edition; two weekends are two. */
async function findImportedEdition(
  db: Database,
  { editionId, edition }: ScheduleImport,
): Promise<EditionRow | undefined> {
  const condition = editionId
    ? eq(festivalEditions.id, editionId)
    : and(
        lte(festivalEditions.startDate, edition.endDate),
        gte(festivalEditions.endDate, edition.startDate),
      );
  const candidates = await db
    .select()
    .from(festivalEditions)
    .where(and(eq(festivalEditions.isOfficial, true), condition));
  if (editionId && !candidates[0]) {
    throw new NotFoundError(`imported edition ${editionId}`);
  }
  return candidates.find(
    candidate =>
      Boolean(editionId) || getEditionKey(candidate) === getEditionKey(edition),
  );
}

/** The city counts, because a twin festival runs under one name in two places. */
function getEditionKey({
  name,
  city,
}: Pick<EditionInput, 'name' | 'city'>): string {
  return `${normalizeName(name).replace(/ \d{4}$/, '')}\n${normalizeName(city)}`;
}

async function saveImportedEdition(
  db: Database,
  input: ScheduleImport['edition'],
  previous: EditionRow | undefined,
): Promise<EditionRow> {
  const row = buildEditionRow({
    ...input,
    venueName: input.venueName ?? previous?.venueName ?? '',
  });
  const [edition] = await db
    .insert(festivalEditions)
    .values({ ...row, id: previous?.id, isOfficial: true })
    .onConflictDoUpdate({ target: festivalEditions.id, set: row })
    .returning();
  if (!edition) {
    throw new Error(
      'Expected the upsert to return the edition, received no row',
    );
  }
  return edition;
}

function hasChanged(stored: SetRow, incoming: ScheduledSet): boolean {
  return (
    stored.isCancelled ||
    stored.artistName !== incoming.artistName ||
    stored.stage !== incoming.stage ||
    stored.date !== incoming.date ||
    stored.startsAt?.getTime() !== incoming.startsAt?.getTime() ||
    stored.endsAt?.getTime() !== incoming.endsAt?.getTime()
  );
}
