import { eq, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { festivalEditions, festivalSets } from '../../db/schema/festivals.ts';
import { normalizeName } from '../shows/names.ts';
import { addDays, getDayEnd } from './festivalDay.ts';
import type { ScheduledSet } from './schedule/types.ts';
import type { EditionInput } from './schemas.ts';

export type EditionRow = typeof festivalEditions.$inferSelect;
export type SetRow = typeof festivalSets.$inferSelect;
export type NewSetRow = typeof festivalSets.$inferInsert;

/** Keeps one statement below PostgreSQL's 65,535 parameters. */
const WRITE_BATCH_SIZE = 1000;

export function buildEditionRow(
  input: EditionInput,
): typeof festivalEditions.$inferInsert {
  const year = Number(input.startDate.slice(0, 4));
  return {
    ...input,
    year,
    searchText: normalizeName(`${input.name} ${year} ${input.city}`),
    startsAt: getDayEnd(addDays(input.startDate, -1), input.timeZone),
    endsAt: getDayEnd(input.endDate, input.timeZone),
  };
}

export function buildSetRow(
  edition: Pick<EditionRow, 'id' | 'timeZone'>,
  set: ScheduledSet,
  position: number,
): NewSetRow {
  return {
    ...set,
    editionId: edition.id,
    normalizedArtistName: normalizeName(set.artistName),
    dayEndsAt: getDayEnd(set.date, edition.timeZone),
    position,
  };
}

/** Inserts sets. A row with the id of a stored set replaces that set's schedule entry. */
export async function writeSets(
  db: Database,
  rows: NewSetRow[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += WRITE_BATCH_SIZE) {
    await db
      .insert(festivalSets)
      .values(rows.slice(index, index + WRITE_BATCH_SIZE))
      .onConflictDoUpdate({
        target: festivalSets.id,
        set: {
          artistName: sql`excluded.artist_name`,
          normalizedArtistName: sql`excluded.normalized_artist_name`,
          artistMbid: sql`coalesce(excluded.artist_mbid, festival_sets.artist_mbid)`,
          stage: sql`excluded.stage`,
          date: sql`excluded.date`,
          startsAt: sql`excluded.starts_at`,
          endsAt: sql`excluded.ends_at`,
          dayEndsAt: sql`excluded.day_ends_at`,
          position: sql`excluded.position`,
          isCancelled: sql`excluded.is_cancelled`,
        },
      });
  }
}

export async function lockEdition(
  db: Database,
  editionId: string,
): Promise<EditionRow | undefined> {
  const [edition] = await db
    .select()
    .from(festivalEditions)
    .where(eq(festivalEditions.id, editionId))
    .for('update');
  return edition;
}

/** Call after changing an edition's listed sets. The list of editions would otherwise count every schedule. */
export async function updateSetCount(
  db: Database,
  editionId: string,
): Promise<void> {
  await queryRows(
    db,
    sql`update festival_editions e set listed_set_count = (
        select count(*) from festival_sets s where s.edition_id = e.id and s.is_listed and not s.is_cancelled)
      where e.id = ${editionId}`,
  );
}
