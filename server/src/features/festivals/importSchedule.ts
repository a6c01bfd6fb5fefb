import { and, eq, gte, inArray, lte, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { festivalEditions, festivalSets } from '../../db/schema/festivals.ts';
import { NotFoundError } from '../../http/errors.ts';
import { normalizeName } from '../shows/names.ts';
import { incrementRevision } from '../shows/revision.ts';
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

/** The columns of an edition that its tickets print. */
const TICKET_COLUMNS = [
  'name',
  'city',
  'startDate',
  'endDate',
  'timeZone',
] as const;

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
  const edition = await saveEdition(db, input.edition, previous);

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
  const hasEditionChanged = TICKET_COLUMNS.some(
    column => previous?.[column] !== edition[column],
  );
  return {
    editionId: edition.id,
    isNewEdition: !previous,
    addedCount: input.sets.length - matches.size,
    changedCount: changedIds.length,
    cancelledCount: cancelledIds.length,
    updatedTicketCount: await updateTickets(
      db,
      edition.id,
      hasEditionChanged ? null : changedIds,
    ),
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

async function saveEdition(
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

/** Moves the tickets of `setIds` (null for all) with their sets, and makes their owners' phones pull them. */
async function updateTickets(
  db: Database,
  editionId: string,
  setIds: string[] | null,
): Promise<number> {
  const owners = await queryRows<{ userId: string; showIds: string[] }>(
    db,
    sql`select user_id as "userId", array_agg(id) as "showIds" from shows
      where festival_edition_id = ${editionId}
        and (${setIds === null} or festival_set_id = any(${sql.param(setIds ?? [])}::uuid[]))
      group by user_id order by user_id`,
  );
  for (const { userId, showIds } of owners) {
    const revision = await incrementRevision(db, userId);
    // A set that moves into the future says again where its owner will be.
    await queryRows(
      db,
      sql`update shows set date = s.date, revision = ${revision},
          published_at = case when s.day_ends_at <= now() then published_at end
        from festival_sets s
        where s.id = shows.festival_set_id and shows.id = any(${sql.param(showIds)}::uuid[])`,
    );
  }
  return owners.reduce((sum, owner) => sum + owner.showIds.length, 0);
}
