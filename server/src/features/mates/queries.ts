import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import {
  createPage,
  decodeTimeCursor,
  type Page,
  PAGE_SIZE,
} from '../../http/paging.ts';
import { canViewUser, isFollowing, isNotSuspended } from '../access/rules.ts';
import { selectPreviewColumns } from '../shows/columns.ts';
import { getVisibleShow } from '../shows/queries.ts';
import type { ShowPreview } from '../shows/schemas.ts';
import { getVisibleUser, selectUserSummary } from '../users/summary.ts';
import type { SharedShow, ShowMate, TopMate } from './schemas.ts';
import { isTagAccepted, selectShowsTogether } from './together.ts';

export function listTopMates(
  db: Database,
  viewerId: string,
  year?: number,
): Promise<TopMate[]> {
  return queryRows<TopMate>(
    db,
    sql`select ${selectUserSummary(viewerId, 'users')} as user, "showCount", "latestDate"
        from (
          select mate_id, count(*)::int as "showCount", max(date) as "latestDate"
          from ${selectShowsTogether(viewerId)} together join shows on shows.id = show_id
          where ${isNotSuspended(sql`mate_id`)} ${year ? sql`and extract(year from date) = ${year}` : sql``}
          group by mate_id order by 2 desc, 3 desc, 1 limit ${PAGE_SIZE}
        ) ranking join users on users.id = mate_id
        order by "showCount" desc, "latestDate" desc, mate_id`,
  );
}

export async function listSharedShows(
  db: Database,
  viewerId: string,
  mateId: string,
  cursor?: string,
): Promise<Page<SharedShow>> {
  const [date, id] = decodeTimeCursor(cursor);
  await getVisibleUser(db, viewerId, mateId);
  const rows = await queryRows<ShowPreview & Omit<SharedShow, 'show'>>(
    db,
    sql`select shows.id as "showId", shows.user_id = ${viewerId} as "isOwn", ${selectPreviewColumns('shows')}
        from ${selectShowsTogether(viewerId, mateId)} together join shows on shows.id = show_id
        where (date, id) < (${date}, ${id})
        order by date desc, id desc limit ${PAGE_SIZE + 1}`,
  );
  const items = rows.map(({ showId, isOwn, ...show }) => ({
    showId,
    isOwn,
    show,
  }));
  return createPage(items, ({ show, showId }) => [show.date, showId]);
}

export async function listShowMates(
  db: Database,
  viewerId: string,
  showId: string,
): Promise<ShowMate[]> {
  const show = await getVisibleShow(db, viewerId, showId);
  return show.userId === viewerId
    ? listMatesOfOwnShow(db, viewerId, showId)
    : listMatesOfFriendShow(db, viewerId, showId);
}

/** A dismissed tag reads like any other, so that the dismissal stays silent. */
function listMatesOfOwnShow(
  db: Database,
  viewerId: string,
  showId: string,
): Promise<ShowMate[]> {
  return queryRows<ShowMate>(
    db,
    sql`select ${selectUserSummary(viewerId, 'users')} as user,
          case when together.mate_id is null then 'suggested'
            when together.is_tagged or tag.mate_id is not null then 'accepted' else 'shared' end as state
        from (select * from ${selectShowsTogether(viewerId)} all_shows where show_id = ${showId}) together
        full join (
          select mate_user_id as mate_id from show_mates where show_id = ${showId} and not is_removed
        ) tag using (mate_id)
        join users on users.id = mate_id
        where ${canViewUser(viewerId, 'users')} order by handle`,
  );
}

/** An accepted tag says where the mate was, so it shows only to those who follow the mate. */
function listMatesOfFriendShow(
  db: Database,
  viewerId: string,
  showId: string,
): Promise<ShowMate[]> {
  return queryRows<ShowMate>(
    db,
    sql`select ${selectUserSummary(viewerId, 'users')} as user, 'accepted' as state
        from show_mates tag join shows on shows.id = tag.show_id join users on users.id = tag.mate_user_id
        where tag.show_id = ${showId} and ${isTagAccepted('tag', 'shows')}
          and (users.id = ${viewerId} or ${isFollowing(viewerId, sql`users.id`)})
        order by handle`,
  );
}
