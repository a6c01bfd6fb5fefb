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
