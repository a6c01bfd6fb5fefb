import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  createPage,
  decodeTimeCursor,
  type Page,
  PAGE_SIZE,
} from '../../http/paging.ts';
import {
  canViewShow,
  canViewUser,
  grantsAccess,
  isNotSuspended,
} from '../access/rules.ts';
import { selectShowsTogether } from '../mates/together.ts';
import { selectShowColumns } from '../shows/columns.ts';
import type { Show } from '../shows/schemas.ts';
import type { Profile, UserSummary } from './schemas.ts';
import { getVisibleUser, selectUserSummary } from './summary.ts';

export async function searchUsers(
  db: Database,
  viewerId: string,
  text: string,
): Promise<UserSummary[]> {
  const prefix = text.trim().toLowerCase().replace(/^@/, '');
  if (!prefix) {
    return [];
  }
  // A bytewise range instead of LIKE, in which the "_" of a handle is a wildcard.
  const rows = await queryRows<{ user: UserSummary }>(
    db,
    sql`select ${selectUserSummary(viewerId, 'users')} as user from users
        where handle ~>=~ ${prefix} and handle ~<~ ${`${prefix}~`}
          and id <> ${viewerId} and ${canViewUser(viewerId, 'users')}
        order by handle using ~<~ limit ${PAGE_SIZE}`,
  );
  return rows.map(({ user }) => user);
}

export async function getProfile(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<Profile> {
  const [counts] = await queryRows<Omit<Profile, 'canViewShows' | 'favorites'>>(
    db,
    sql`select ${selectUserSummary(viewerId, 'users')} as user,
          (select count(*)::int from shows
            where user_id = ${userId} and ${canViewShow(viewerId, 'shows')}) as "showCount",
          (select count(*)::int from ${selectShowsTogether(viewerId, userId)} together) as "sharedShowCount",
          (select count(*)::int from follows
            where followee_id = ${userId} and ${grantsAccess('follows')}
              and ${isNotSuspended(sql`follower_id`)}) as "followerCount",
          (select count(*)::int from follows
            where follower_id = ${userId} and ${grantsAccess('follows')}) as "followingCount"
        from users where id = ${userId} and ${canViewUser(viewerId, 'users')}`,
  );
  if (!counts) {
    throw new NotFoundError('User');
  }
  const favorites = await queryRows<Show>(
    db,
    sql`select ${selectShowColumns(viewerId, 'shows')} from favorites join shows on shows.id = show_id
        where favorites.user_id = ${userId} and ${canViewShow(viewerId, 'shows')} order by slot`,
  );
  return {
    ...counts,
    favorites,
    canViewShows:
      viewerId === userId || counts.user.outgoingFollow === 'accepted',
  };
}

/** The shows of `userId` that the viewer may see, newest first. */
export async function listUserShows(
  db: Database,
  viewerId: string,
  userId: string,
  {
    cursor,
    festivalEditionId,
  }: { cursor?: string; festivalEditionId?: string },
): Promise<Page<Show>> {
  const [date, id] = decodeTimeCursor(cursor);
  const shows = await queryRows<Show>(
    db,
    sql`select ${selectShowColumns(viewerId, 'shows')} from shows
        where user_id = ${userId} and (date, id) < (${date}, ${id}) and ${canViewShow(viewerId, 'shows')}
          ${festivalEditionId ? sql`and festival_edition_id = ${festivalEditionId}` : sql``}
        order by date desc, id desc limit ${PAGE_SIZE + 1}`,
  );
  if (shows.length === 0) {
    await getVisibleUser(db, viewerId, userId);
  }
  return createPage(shows, show => [show.date, show.id]);
}
