import { lt, sql } from 'drizzle-orm';
import {
  providerCache,
  providerCooldowns,
  providerRequests,
} from '../../db/schema/setlists.ts';
import type { Job } from '../../jobs/job.ts';

export const deleteExpiredProviderRowsJob: Job = {
  name: 'delete-expired-provider-rows',
  cron: '*/10 * * * *',
  async handle({ db }) {
    await db
      .delete(providerCache)
      .where(lt(providerCache.expiresAt, sql`now()`));
    await db
      .delete(providerCooldowns)
      .where(lt(providerCooldowns.endsAt, sql`now()`));
    await db
      .delete(providerRequests)
      .where(
        lt(providerRequests.scheduledAt, sql`now() - interval '24 hours'`),
      );
  },
};

export const setlistJobs: Job[] = [deleteExpiredProviderRowsJob];
