import { eq, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import {
  festivalEditions,
  type festivalSets,
} from '../../db/schema/festivals.ts';
import { normalizeName } from '../shows/names.ts';
import { addDays, getDayEnd } from './festivalDay.ts';
import type { ScheduledSet } from './schedule/types.ts';
import type { EditionInput } from './schemas.ts';

export type EditionRow = typeof festivalEditions.$inferSelect;
export type SetRow = typeof festivalSets.$inferSelect;
export type NewSetRow = typeof festivalSets.$inferInsert;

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
  await queryRows(
    db,
    sql`insert into festival_sets (id, edition_id, artist_name, normalized_artist_name, artist_mbid, stage, date,
        starts_at, ends_at, day_ends_at, position, setlist_id, setlist_url, author_id, is_listed, is_cancelled)
      select coalesce(id, gen_random_uuid()), "editionId", "artistName", "normalizedArtistName", "artistMbid", stage, date,
        "startsAt", "endsAt", "dayEndsAt", position, "setlistId", "setlistUrl", "authorId",
        coalesce("isListed", true), coalesce("isCancelled", false)
      from json_to_recordset(${JSON.stringify(rows)}) as input (id uuid, "editionId" uuid, "artistName" text,
        "normalizedArtistName" text, "artistMbid" text, stage text, date date, "startsAt" timestamptz,
        "endsAt" timestamptz, "dayEndsAt" timestamptz, position int, "setlistId" text, "setlistUrl" text,
        "authorId" uuid, "isListed" boolean, "isCancelled" boolean)
      on conflict (id) do update set artist_name = excluded.artist_name,
        normalized_artist_name = excluded.normalized_artist_name,
        artist_mbid = coalesce(excluded.artist_mbid, festival_sets.artist_mbid),
        stage = excluded.stage, date = excluded.date, starts_at = excluded.starts_at, ends_at = excluded.ends_at,
        day_ends_at = excluded.day_ends_at, position = excluded.position, is_cancelled = excluded.is_cancelled`,
  );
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
