import { sql } from 'drizzle-orm';
import { type Database, queryRow, queryRows } from '../../db/database.ts';
import { ApiError, NotFoundError, ValidationError } from '../../http/errors.ts';
import { lockUsers } from '../users/locks.ts';
import type { UserSummary } from '../users/schemas.ts';
import { getVisibleUser } from '../users/summary.ts';

export const MAX_FOLLOW_COUNT = 5000;

/** Follows at once, or requests to when the followee approves followers. */
export async function followUser(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<UserSummary> {
  if (followerId === followeeId) {
    throw new ValidationError('userId', "must not be the caller's own id");
  }
  await lockUsers(db, followerId, followeeId);
  const followee = await getVisibleUser(db, followerId, followeeId);
  if (followee.outgoingFollow !== 'none') {
    return followee;
  }

  const { followCount } = await queryRow<{ followCount: number }>(
    db,
    sql`select count(*)::int as "followCount" from follows where follower_id = ${followerId}`,
  );
  if (followCount >= MAX_FOLLOW_COUNT) {
    throw new ApiError(
      422,
      'follow_limit_reached',
      `An account follows at most ${MAX_FOLLOW_COUNT} users`,
    );
  }
  const { state } = await queryRow<{ state: UserSummary['outgoingFollow'] }>(
    db,
    sql`with notified as (
          insert into notifications (type, user_id, actor_id, ref_id)
          values ('new_follower', ${followeeId}, ${followerId}, ${followerId}) on conflict do nothing
        )
        insert into follows (follower_id, followee_id, state)
        select ${followerId}, id, case when requires_follow_approval then 'requested' else 'accepted' end::follow_state
        from users where id = ${followeeId} returning state`,
  );
  return { ...followee, outgoingFollow: state };
}

/** Ends a follow or a request, from either side. */
export async function deleteFollow(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await queryRows(
    db,
    sql`with withdrawn as (
          delete from notifications where actor_id = ${followerId} and user_id = ${followeeId} and type = 'new_follower'
        )
        delete from follows where follower_id = ${followerId} and followee_id = ${followeeId}`,
  );
}

export async function approveFollower(
  db: Database,
  followeeId: string,
  followerId: string,
): Promise<UserSummary> {
  const approvedRows = await queryRows(
    db,
    sql`update follows set state = 'accepted'
        where follower_id = ${followerId} and followee_id = ${followeeId} returning state`,
  );
  if (approvedRows.length === 0) {
    throw new NotFoundError('Follow request');
  }
  return getVisibleUser(db, followeeId, followerId);
}
