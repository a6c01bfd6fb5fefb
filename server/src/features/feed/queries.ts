import { type SQL, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import {
  createPage,
  decodeTimeCursor,
  type Page,
  PAGE_SIZE,
} from '../../http/paging.ts';
import { grantsAccess, isPublished } from '../access/rules.ts';
import { selectCounterpartId } from '../mates/matching.ts';
import { selectShowColumns } from '../shows/columns.ts';
import type { Show } from '../shows/schemas.ts';
import { selectUserSummary } from '../users/summary.ts';
import type { FeedItem } from './schemas.ts';

const ROW_LIMIT = sql.raw(String(PAGE_SIZE + 1));

/**
 * A page can only hold items of the followees whose newest item is among the
 * newest. So the query reads one index entry per followee, and a page's worth
 * from only those; its cost does not depend on how far the cursor has moved.
 */
export async function listFeed(
  db: Database,
  viewerId: string,
  cursor?: string,
): Promise<Page<FeedItem>> {
  const position = decodeTimeCursor(cursor);
  const rows = await queryRows<Show & Omit<FeedItem, 'show'>>(
    db,
    sql`with candidates as (
          select followee_id from follows
          cross join lateral (${selectItems(sql`follows.followee_id`, position)} limit 1) newest
          where follower_id = ${viewerId} and ${grantsAccess('follows')}
          order by newest.published_at desc, newest.id desc limit ${ROW_LIMIT}
        ), page as (
          select item.* from candidates
          cross join lateral (${selectItems(sql`candidates.followee_id`, position)} limit ${ROW_LIMIT}) item
          order by item.published_at desc, item.id desc limit ${ROW_LIMIT}
        )
        select ${selectShowColumns(viewerId, 'shows')},
          ${selectUserSummary(viewerId, 'users')} as user,
          ${selectCounterpartId('shows', viewerId)} as "ownShowId",
          case when shows.festival_edition_id is not null then (
            select json_build_object(
              'count', count(*),
              'artistNames', (array_agg(artist_name order by stars desc nulls last, date, id))[1:5])
            from shows sibling where ${isSibling('shows')}
          ) end as "festivalSets"
        from page join shows using (id) join users on users.id = shows.user_id
        order by page.published_at desc, page.id desc`,
  );
  const items = rows.map(({ user, ownShowId, festivalSets, ...show }) => ({
    user,
    show,
    ownShowId,
    festivalSets,
  }));
  return createPage(items, ({ show }) => [String(show.publishedAt), show.id]);
}

/** One user's items after `position`, newest first. The newest set stands for its festival. */
function selectItems(ownerId: SQL, [time, id]: [string, string]): SQL {
  return sql`select id, published_at from shows own
    where user_id = ${ownerId} and ${isPublished('own')} and import_id is null
      and (published_at, id) < (${time}, ${id})
      and (festival_edition_id is null or not exists (
        select from shows sibling
        where ${isSibling('own')} and sibling.import_id is null
          and (sibling.published_at, sibling.id) > (own.published_at, own.id)))
    order by published_at desc, id desc`;
}

function isSibling(showAlias: string): SQL {
  const show = sql.raw(showAlias);
  return sql`sibling.festival_edition_id = ${show}.festival_edition_id
    and sibling.user_id = ${show}.user_id and ${isPublished('sibling')}`;
}
