import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import { idempotencyKeys, rateLimits } from '../db/schema/requests.ts';
import { emailCodes, users } from '../db/schema/users.ts';
import type { Job } from './job.ts';

export const deleteExpiredRowsJob: Job = {
  name: 'delete-expired-rows',
  cron: '17 * * * *',
  async handle({ db }) {
    const oneDayAgo = sql`now() - interval '1 day'`;
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    await db
      .delete(idempotencyKeys)
      .where(lt(idempotencyKeys.createdAt, sql`now() - interval '30 days'`));
    await db.delete(emailCodes).where(lt(emailCodes.requestedAt, oneDayAgo));
    await db
      .delete(users)
      .where(
        and(
          eq(users.status, 'unconfirmed'),
          lt(users.createdAt, oneDayAgo),
          notExists(
            db
              .select()
              .from(emailCodes)
              .where(eq(emailCodes.email, users.email)),
          ),
        ),
      );
  },
};
