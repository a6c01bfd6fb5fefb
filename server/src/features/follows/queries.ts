import { type SQL, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import {
  createPage,
  decodeTimeCursor,
  type Page,
  PAGE_SIZE,
} from '../../http/paging.ts';
import { isNotSuspended, selectFriendIds } from '../access/rules.ts';
import type { UserSummary } from '../users/schemas.ts';
import { selectUserSummary } from '../users/summary.ts';

/** Each list is a query of `user_id` and `created_at`. */
const USER_LISTS = {
  following: (viewerId: string): SQL =>
    sql`select followee_id as user_id, created_at from follows where follower_id = ${viewerId} and state = 'accepted'`,
  followers: (viewerId: string): SQL =>
    sql`select follower_id as user_id, created_at from follows where followee_id = ${viewerId} and state = 'accepted'`,
  requests: (viewerId: string): SQL =>
    sql`select follower_id as user_id, created_at from follows where followee_id = ${viewerId} and state = 'requested'`,
  blocked: (viewerId: string): SQL =>
    sql`select blocked_id as user_id, created_at from blocks where blocker_id = ${viewerId}`,
};

export type UserListName = keyof typeof USER_LISTS;

/** One of the viewer's own lists, newest first. */
export async function listRelatedUsers(
  db: Database,
  viewerId: string,
  listName: UserListName,
  cursor?: string,
): Promise<Page<UserSummary>> {
  const [time, id] = decodeTimeCursor(cursor);
  const rows = await queryRows<{ user: UserSummary; createdAt: string }>(
    db,
    sql`select ${selectUserSummary(viewerId, 'users')} as user, page.created_at as "createdAt"
        from (
          select * from (${USER_LISTS[listName](viewerId)}) related
          where (created_at, user_id) < (${time}, ${id}) and ${isNotSuspended(sql`user_id`)}
          order by created_at desc, user_id desc limit ${sql.raw(String(PAGE_SIZE + 1))}
        ) page join users on users.id = page.user_id
        order by page.created_at desc, page.user_id desc`,
  );
  const { items, nextCursor } = createPage(rows, row => [
    row.createdAt,
    row.user.id,
  ]);
  return { items: items.map(({ user }) => user), nextCursor };
}

/** Not paged, because the phone keeps the whole list for tagging offline. */
export async function listFriends(
  db: Database,
  viewerId: string,
): Promise<UserSummary[]> {
  const rows = await queryRows<{ user: UserSummary }>(
    db,
    sql`select ${selectUserSummary(viewerId, 'users')} as user
        from ${selectFriendIds(viewerId)} friends join users using (id) order by handle`,
  );
  return rows.map(({ user }) => user);
}
