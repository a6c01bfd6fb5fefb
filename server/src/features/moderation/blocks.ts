import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { NotFoundError, ValidationError } from '../../http/errors.ts';
import { removeAllTags } from '../mates/tagRemoval.ts';
import { lockUsers } from '../users/locks.ts';

/** Ends everything between the two users, in both directions. */
export async function blockUser(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await assertIsOtherUser(db, blockerId, blockedId);
  await lockUsers(db, blockerId, blockedId);
  const pairs = sql`((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId}))`;
  await queryRows(
    db,
    sql`with deleted_follows as (delete from follows where (follower_id, followee_id) in ${pairs}),
          deleted_notifications as (delete from notifications where (actor_id, user_id) in ${pairs})
        insert into blocks (blocker_id, blocked_id) values (${blockerId}, ${blockedId}) on conflict do nothing`,
  );
  await removeAllTags(db, blockerId, blockedId);
}

export async function unblockUser(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await queryRows(
    db,
    sql`delete from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId}`,
  );
}

/** Ignores blocks, so that nobody escapes a block or a report by blocking first. */
export async function assertIsOtherUser(
  db: Database,
  callerId: string,
  userId: string,
): Promise<void> {
  if (callerId === userId) {
    throw new ValidationError('userId', "must not be the caller's own id");
  }
  const rows = await queryRows(
    db,
    sql`select from users where id = ${userId} and status = 'active'`,
  );
  if (rows.length === 0) {
    throw new NotFoundError('User');
  }
}
