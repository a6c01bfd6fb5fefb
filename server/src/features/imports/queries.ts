import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import type { shows } from '../../db/schema/shows.ts';
import type { ExistingShow } from './plan.ts';
import type { UndoResult } from './schemas.ts';

export type NewShowRow = Omit<
  typeof shows.$inferInsert,
  'userId' | 'revision' | 'createdAt' | 'updatedAt'
> & {
  createdAt?: string;
  updatedAt?: string;
};

export function listExistingShows(
  db: Database,
  userId: string,
): Promise<ExistingShow[]> {
  return queryRows(
    db,
    sql`select artist_name as "artistName", venue_name as "venueName",
          replace(name_key::text, '-', '') as "nameKey", date, date_precision as "datePrecision",
          supporting_artists as "supportingArtists", setlist_id as "setlistId",
          festival_set_id as "festivalSetId", import_fingerprint as "importFingerprint",
          design_seed::float8 as "designSeed", created_at as "createdAt"
        from shows where user_id = ${userId}`,
  );
}

/** Festival tickets are left unpublished, because publishShows knows when they are due. */
export async function insertShows(
  db: Database,
  {
    userId,
    importId,
    revision,
  }: { userId: string; importId: string; revision: number },
  rows: NewShowRow[],
): Promise<void> {
  await queryRows(
    db,
    sql`insert into shows (
          id, user_id, revision, import_id, import_fingerprint, artist_name, artist_mbid, venue_name,
          name_key, city, date, date_precision, supporting_artists, setlist_id, setlist_url,
          festival_edition_id, festival_set_id, stars, review, kind, photo_key, design_seed,
          visibility, published_at, created_at, updated_at)
        select id, ${userId}, ${revision}, ${importId}, "importFingerprint", "artistName", "artistMbid", "venueName",
          "nameKey", city, date, "datePrecision", "supportingArtists", "setlistId", "setlistUrl",
          "festivalEditionId", "festivalSetId", stars, review, kind, "photoKey", "designSeed",
          visibility, case when visibility = 'followers' and "festivalEditionId" is null then now() end,
          least("createdAt", now()), least("updatedAt", now())
        from json_to_recordset(${JSON.stringify(rows)}) as new_show (
          id uuid, "importFingerprint" text, "artistName" text, "artistMbid" text, "venueName" text,
          "nameKey" uuid, city text, date date, "datePrecision" date_precision, "supportingArtists" text[],
          "setlistId" text, "setlistUrl" text, "festivalEditionId" uuid, "festivalSetId" uuid,
          stars smallint, review text, kind show_kind, "photoKey" uuid, "designSeed" bigint,
          visibility show_visibility, "createdAt" timestamptz, "updatedAt" timestamptz)`,
  );
}

/** Fills free slots only, and returns the ids that it pinned. */
export async function pinFavorites(
  db: Database,
  userId: string,
  revision: number,
  pins: { slot: number; showId: string }[],
): Promise<string[]> {
  if (pins.length === 0) {
    return [];
  }
  const pinned = await queryRows<{ showId: string }>(
    db,
    sql`insert into favorites (user_id, slot, show_id)
        select ${userId}, slot, "showId" from json_to_recordset(${JSON.stringify(pins)}) as pin (slot smallint, "showId" uuid)
        on conflict do nothing returning show_id as "showId"`,
  );
  await queryRows(
    db,
    sql`update users set favorites_revision = ${revision}, favorites_updated_at = now() where id = ${userId}`,
  );
  return pinned.map(row => row.showId);
}

type KeptShow = UndoResult['keptShows'][number];

/** The import's remaining shows, each with what the user has done to it since, if anything. */
export function listImportedShows(
  db: Database,
  importId: string,
  pinnedShowIds: string[],
): Promise<
  (Omit<KeptShow, 'reason'> & { reason: KeptShow['reason'] | null })[]
> {
  return queryRows(
    db,
    sql`select id, artist_name as "artistName", date, date_precision as "datePrecision",
          case
            when exists (select from favorites where show_id = shows.id)
              and id <> all(${sql.param(pinnedShowIds)}::uuid[]) then 'pinned'
            when exists (select from show_mates where show_id = shows.id and not is_removed)
              or exists (select from invites where show_id = shows.id and state = 'open') then 'tagged'
            when field_edit_times <> '{}' then 'edited'
          end as reason
        from shows where import_id = ${importId} order by date desc`,
  );
}
