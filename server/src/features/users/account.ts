import { and, eq, sql } from 'drizzle-orm';
import {
  type Database,
  isUniqueViolation,
  queryRow,
} from '../../db/database.ts';
import { follows } from '../../db/schema/social.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { assertOwnsPhoto } from '../media/queries.ts';
import type { Account, AccountChanges } from './schemas.ts';
import { selectAvatarUrl } from './summary.ts';

export function getAccount(db: Database, userId: string): Promise<Account> {
  return queryRow<Account>(
    db,
    sql`select id, handle, email, status, avatar_key as "avatarKey",
          ${selectAvatarUrl('users')} as "avatarUrl",
          has_chosen_handle as "hasChosenHandle",
          requires_follow_approval as "requiresFollowApproval",
          created_at as "createdAt"
        from users where id = ${userId}`,
  );
}

export async function updateAccount(
  db: Database,
  userId: string,
  changes: AccountChanges,
): Promise<Account> {
  if (changes.avatarKey) {
    await assertOwnsPhoto(db, userId, changes.avatarKey);
  }
  if (Object.keys(changes).length > 0) {
    await updateUserRow(db, userId, changes);
  }
  if (changes.requiresFollowApproval === false) {
    await db
      .update(follows)
      .set({ state: 'accepted' })
      .where(
        and(eq(follows.followeeId, userId), eq(follows.state, 'requested')),
      );
  }
  return getAccount(db, userId);
}

async function updateUserRow(
  db: Database,
  userId: string,
  changes: AccountChanges,
): Promise<void> {
  try {
    await db
      .update(users)
      .set({ ...changes, ...(changes.handle && { hasChosenHandle: true }) })
      .where(eq(users.id, userId));
  } catch (error) {
    throw isUniqueViolation(error)
      ? new ApiError(409, 'handle_taken', `handle "${changes.handle}" is taken`)
      : error;
  }
}
