import { sql } from 'drizzle-orm';
import { type Database, queryRow, queryRows } from '../../db/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import { canViewShow } from '../access/rules.ts';
import { selectShowColumns } from './columns.ts';
import { getNameKey } from './names.ts';
import type { Show, ShowEvent } from './schemas.ts';

export type StoredShow = Show & { fieldEditTimes: Record<string, number> };

export async function getVisibleShow(
  db: Database,
  viewerId: string,
  showId: string,
): Promise<Show> {
  const [show] = await queryRows<Show>(
    db,
    sql`select ${selectShowColumns(viewerId, 'shows')} from shows
        where id = ${showId} and ${canViewShow(viewerId, 'shows')}`,
  );
  if (!show) {
    throw new NotFoundError('Show');
  }
  return show;
}

export async function findOwnShow(
  db: Database,
  userId: string,
  showId: string,
): Promise<StoredShow | undefined> {
  const [show] = await queryRows<StoredShow>(
    db,
    sql`select ${selectShowColumns(userId, 'shows')}, field_edit_times as "fieldEditTimes"
        from shows where id = ${showId} and user_id = ${userId}`,
  );
  return show;
}

export function getShowIdStatus(
  db: Database,
  userId: string,
  showId: string,
): Promise<{ isStored: boolean; isDeleted: boolean; showCount: number }> {
  return queryRow(
    db,
    sql`select exists (select from shows where id = ${showId}) as "isStored",
          exists (select from show_tombstones where show_id = ${showId} and user_id = ${userId}) as "isDeleted",
          (select count(*)::int from shows where user_id = ${userId}) as "showCount"`,
  );
}

/** The app has the same rule, and both run test/fixtures/duplicates.json. */
export async function findDuplicateId(
  db: Database,
  userId: string,
  showId: string,
  event: ShowEvent,
): Promise<string | undefined> {
  const isManual = event.setlistId === null && event.festivalSetId === null;
  const [duplicate] = await queryRows<{ id: string }>(
    db,
    sql`select id from (
          select id from shows where user_id = ${userId} and setlist_id = ${event.setlistId}
          union all
          select id from shows where user_id = ${userId} and festival_set_id = ${event.festivalSetId}
          union all
          select id from shows
          where user_id = ${userId} and date = ${event.date}
            and name_key = ${getNameKey(event.artistName, event.venueName)}
            and date_precision = 'day' and ${event.datePrecision === 'day'}
            and (${isManual} or (setlist_id is null and festival_set_id is null))
        ) candidates where id <> ${showId} limit 1`,
  );
  return duplicate?.id;
}

export type WritableShow = Omit<
  StoredShow,
  'matchState' | 'festival' | 'taggedUserIds' | 'publishedAt'
> & {
  revision: number;
  suggestedShowId?: string | null;
};

const EDITABLE_COLUMNS = sql.raw(`
  revision, artist_name, artist_mbid, venue_name, name_key, city, date, date_precision,
  setlist_id, setlist_url, festival_edition_id, festival_set_id, supporting_artists,
  stars, review, kind, photo_key, visibility, field_edit_times, updated_at`);

function listEditableValues(show: WritableShow): unknown[] {
  return [
    show.revision,
    show.artistName,
    show.artistMbid,
    show.venueName,
    getNameKey(show.artistName, show.venueName),
    show.city,
    show.date,
    show.datePrecision,
    show.setlistId,
    show.setlistUrl,
    show.festivalEditionId,
    show.festivalSetId,
    sql.param(show.supportingArtists),
    show.stars,
    show.review,
    show.kind,
    show.photoKey,
    show.visibility,
    JSON.stringify(show.fieldEditTimes),
    show.updatedAt,
  ];
}

export async function insertShow(
  db: Database,
  show: WritableShow,
): Promise<void> {
  const values = [
    show.id,
    show.userId,
    show.designSeed,
    show.suggestedShowId ?? null,
    show.createdAt,
    ...listEditableValues(show),
  ];
  const insertedRows = await queryRows(
    db,
    sql`insert into shows (id, user_id, design_seed, suggested_show_id, created_at, ${EDITABLE_COLUMNS})
        values ${values} on conflict (id) do nothing returning id`,
  );
  if (insertedRows.length === 0) {
    throw new NotFoundError('Show');
  }
}

/** A show that moves to another festival set waits for that set's day to end. */
export async function updateShow(
  db: Database,
  show: WritableShow,
): Promise<void> {
  await queryRows(
    db,
    sql`update shows set (${EDITABLE_COLUMNS}) = ${listEditableValues(show)},
          published_at = case when not exists (
            select from festival_sets where id = ${show.festivalSetId} and day_ends_at > now()
          ) then published_at end
        where id = ${show.id}`,
  );
}
