import { sql } from 'drizzle-orm';
import { anyOf, type Database, queryRows } from '../../db/database.ts';
import { isConnected, isPublished } from '../access/rules.ts';
import { selectMatchingShows } from './matching.ts';

/** Dates share this many locks, so that a large import cannot exhaust the lock table. */
const DATE_LOCK_COUNT = 61;

/** Notifies both sides, once, of each event that the user's `showIds` share with a friend. */
export async function notifySharedShows(
  db: Database,
  userId: string,
  showIds: string[],
): Promise<void> {
  // Two friends who log at the same instant cannot see each other's uncommitted
  // row. The second one waits here until the first has committed, and then does.
  await queryRows(
    db,
    sql`select pg_advisory_xact_lock(hashtext('shared_show'), lock_index) from (
          select distinct abs(date - date '2000-01-01') % ${DATE_LOCK_COUNT} as lock_index
          from shows where id = ${anyOf(showIds)} order by lock_index) locks`,
  );
  await queryRows(
    db,
    sql`insert into notifications (type, user_id, actor_id, ref_id, show_id, actor_show_id, group_id)
        select 'shared_show', side.user_id, side.actor_id, side.show_id, side.show_id, side.actor_show_id,
          coalesce(own.festival_edition_id, own.import_id)
        from shows own
        cross join lateral ${selectMatchingShows('own')} other
        cross join lateral (values
          (own.user_id, other.user_id, own.id, other.id),
          (other.user_id, own.user_id, other.id, own.id)
        ) side (user_id, actor_id, show_id, actor_show_id)
        where own.id = ${anyOf(showIds)} and other.user_id <> ${userId}
          and ${isPublished('own')} and ${isPublished('other')}
          and ${isConnected(userId, sql`other.user_id`)}
        on conflict do nothing`,
  );
}

/** After an edit of the show's event, withdraws both sides' notifications about an overlap that has ended. */
export async function withdrawSharedShows(
  db: Database,
  showId: string,
): Promise<void> {
  await queryRows(
    db,
    sql`delete from notifications
        where type = 'shared_show' and (show_id = ${showId} or actor_show_id = ${showId})
          and not exists (
            select from shows own cross join lateral ${selectMatchingShows('own')} other
            where own.id = show_id and other.user_id = actor_id and other.id = actor_show_id)`,
  );
}
