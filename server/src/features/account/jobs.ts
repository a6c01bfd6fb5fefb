import { existsSync } from 'node:fs';
import { eq, sql } from 'drizzle-orm';
import { runInTransaction } from '../../db/database.ts';
import { idempotencyKeys } from '../../db/schema/requests.ts';
import { users } from '../../db/schema/users.ts';
import type { Job } from '../../jobs/job.ts';
import { getUserMediaDirectory } from '../media/storage.ts';
import { deleteAccountFiles, deleteAccountRows } from './deletion.ts';

const REPEAT_WINDOW_MS = 24 * 3_600_000;

/**
 * Removes what a deletion cannot: writes that were in flight when it committed,
 * files that could not be removed, and mentions in other users' stored responses.
 */
export const purgeDeletedAccountsJob: Job = {
  name: 'purge-deleted-accounts',
  cron: '47 * * * *',
  async handle({ db, pool, config }) {
    // The anonymous row's createdAt is the time of the deletion.
    const deletedUsers = await db
      .select({ id: users.id, deletedAt: users.createdAt })
      .from(users)
      .where(eq(users.status, 'deleted'));
    const userIds = deletedUsers
      .filter(
        ({ id, deletedAt }) =>
          Date.now() - deletedAt.getTime() < REPEAT_WINDOW_MS ||
          existsSync(getUserMediaDirectory(config, id)),
      )
      .map(({ id }) => id);
    if (userIds.length === 0) {
      return;
    }
    const patterns = userIds.map(id => `%${id}%`);
    await db
      .delete(idempotencyKeys)
      .where(sql`response::text like any(${sql.param(patterns)})`);
    for (const userId of userIds) {
      await runInTransaction(pool, transaction =>
        deleteAccountRows(transaction, userId),
      );
      await deleteAccountFiles(config, userId);
    }
  },
};

export const accountJobs: Job[] = [purgeDeletedAccountsJob];
