import { type SQL, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';
import { notifySharedShows } from '../mates/sharedShows.ts';
import { notifyTaggedUsers } from '../mates/tags.ts';

/** Until its festival day has ended, a set's ticket says where its owner is or will be. */
export function isHeldBack(festivalSetId: SQL): SQL {
  return sql`exists (select from festival_sets where id = ${festivalSetId} and day_ends_at > now())`;
}

/**
 * Publishes those of the user's `showIds` that are due: not private, and not a
 * set whose festival day has yet to end. Then announces all that are
 * published. Needs a transaction, and is safe to repeat.
 */
export async function publishShows(
  db: Database,
  userId: string,
  showIds: string[],
): Promise<void> {
  await queryRows(
    db,
    sql`with owner as (
          update users set revision = revision + 1 where id = ${userId} returning id, revision
        )
        update shows set published_at = now(), revision = (select revision from owner)
        where id = any(${sql.param(showIds)}) and user_id = (select id from owner)
          and visibility = 'followers' and published_at is null
          and not ${isHeldBack(sql`festival_set_id`)}`,
  );
  await announceShows(db, userId, showIds);
}

/**
 * Detects shared shows and releases waiting tags. For a writer that has
 * set `published_at` itself. Call it last: it holds locks until the commit.
 */
export async function announceShows(
  db: Database,
  userId: string,
  showIds: string[],
): Promise<void> {
  await notifyTaggedUsers(db, showIds);
  await notifySharedShows(db, userId, showIds);
}
