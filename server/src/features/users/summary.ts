import { type SQL, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import { canViewUser } from '../access/rules.ts';
import type { UserSummary } from './schemas.ts';

export function selectAvatarUrl(userAlias: string): SQL {
  return sql.raw(`'/media/' || ${userAlias}.avatar_key || '?size=thumbnail'`);
}

/** A `UserSummary` as one JSON value. The caller checks that `viewerId` may see the user. */
export function selectUserSummary(viewerId: string, userAlias: string): SQL {
  const user = sql.raw(userAlias);
  return sql`json_build_object(
    'id', ${user}.id, 'handle', ${user}.handle,
    'avatarKey', ${user}.avatar_key, 'avatarUrl', ${selectAvatarUrl(userAlias)},
    'outgoingFollow', coalesce(
      (select state::text from follows where follower_id = ${viewerId} and followee_id = ${user}.id), 'none'),
    'incomingFollow', coalesce(
      (select state::text from follows where follower_id = ${user}.id and followee_id = ${viewerId}), 'none'))`;
}

export async function getVisibleUser(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<UserSummary> {
  const [row] = await queryRows<{ user: UserSummary }>(
    db,
    sql`select ${selectUserSummary(viewerId, 'users')} as user from users
        where id = ${userId} and ${canViewUser(viewerId, 'users')}`,
  );
  if (!row) {
    throw new NotFoundError('User');
  }
  return row.user;
}
