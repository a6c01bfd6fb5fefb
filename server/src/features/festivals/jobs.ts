import { sql } from 'drizzle-orm';
import { queryRows, runInTransaction } from '../../db/database.ts';
import type { Job } from '../../jobs/job.ts';
import { publishShows } from '../shows/publication.ts';

/** Publishes circled sets once their festival day has ended. Some zones end it at a quarter past the hour. */
export const publishFestivalDaysJob: Job = {
  name: 'publish-festival-days',
  cron: '*/15 * * * *',
  async handle({ db, pool }) {
    const owners = await queryRows<{ userId: string; showIds: string[] }>(
      db,
      sql`select ticket.user_id as "userId", array_agg(ticket.id) as "showIds"
        from shows ticket join festival_sets s on s.id = ticket.festival_set_id
        where ticket.visibility = 'followers' and ticket.published_at is null
          and ticket.festival_set_id is not null and s.day_ends_at <= now()
        group by ticket.user_id`,
    );
    for (const { userId, showIds } of owners) {
      await runInTransaction(pool, transaction =>
        publishShows(transaction, userId, showIds),
      );
    }
  },
};

export const festivalJobs: Job[] = [publishFestivalDaysJob];
