import { rm } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import {
  type Database,
  queryRows,
  runInTransaction,
} from '../../db/database.ts';
import { imports } from '../../db/schema/imports.ts';
import { invites, showMates } from '../../db/schema/social.ts';
import { emailCodes, users } from '../../db/schema/users.ts';
import { deleteUpload } from '../imports/upload.ts';
import { getUserMediaDirectory } from '../media/storage.ts';
import { touchShows } from '../shows/revision.ts';

/** Removes everything of the user's, and leaves an anonymous `deleted` row under the same id. */
export async function deleteAccount(
  context: AppContext,
  userId: string,
): Promise<void> {
  const { db, pool, config } = context;
  const ownImports = await db
    .select({ id: imports.id })
    .from(imports)
    .where(eq(imports.userId, userId));
  await runInTransaction(pool, transaction =>
    deleteAccountRows(transaction, userId),
  );
  try {
    await deleteAccountFiles(config, userId);
    for (const { id } of ownImports) {
      await deleteUpload(config, id);
    }
  } catch (err) {
    // The account is gone and nothing serves the files; the hourly jobs remove them later.
    context.logger.error(
      { err },
      'files of a deleted account were not removed',
    );
  }
}

export function deleteAccountFiles(
  config: Config,
  userId: string,
): Promise<void> {
  return rm(getUserMediaDirectory(config, userId), {
    recursive: true,
    force: true,
  });
}

/** Needs a transaction. Safe to repeat. */
export async function deleteAccountRows(
  db: Database,
  userId: string,
): Promise<void> {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('update');
  if (!user) {
    return;
  }
  await detachFromFriends(db, userId);
  await db
    .update(invites)
    .set({ state: 'expired', claimedBy: null })
    .where(eq(invites.inviterId, userId));
  if (user.email !== null) {
    await db.delete(emailCodes).where(eq(emailCodes.email, user.email));
  }
  // Every table that belongs to a user cascades from this row, so a new table needs no code here.
  await db.delete(users).where(eq(users.id, userId));
  await db.insert(users).values({
    id: userId,
    // Longer than a valid handle, so nobody can have chosen it.
    handle: `deleted_${userId}`,
    status: 'deleted',
    createdAt: user.status === 'deleted' ? user.createdAt : new Date(),
  });
}

/** Handles the references that no foreign key covers. */
async function detachFromFriends(db: Database, userId: string): Promise<void> {
  const tags = await db
    .select({ showId: showMates.showId })
    .from(showMates)
    .where(eq(showMates.mateUserId, userId));
  await touchShows(
    db,
    tags.map(({ showId }) => showId),
  );
  await queryRows(
    db,
    sql`update shows set suggested_show_id = null
        where suggested_show_id in (select id from shows where user_id = ${userId})`,
  );
}
