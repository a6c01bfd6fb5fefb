import { sql } from 'drizzle-orm';
import { type Database, queryRow, queryRows } from '../../db/database.ts';

/**
 * Call this first in every transaction that changes a user's shows, and store
 * the result in their `revision`. The row lock lasts until the commit, so one
 * user's revisions commit in order and a pull can never skip one.
 */
export async function incrementRevision(
  db: Database,
  userId: string,
): Promise<number> {
  const { revision } = await queryRow<{ revision: string }>(
    db,
    sql`update users set revision = revision + 1 where id = ${userId} returning revision`,
  );
  return Number(revision);
}

/** Makes the owners' phones pull `showIds` again, after a change to their tags. */
export async function touchShows(
  db: Database,
  showIds: string[],
): Promise<void> {
  const ids = sql.param(showIds);
  await queryRows(
    db,
    sql`with owners as (
          update users set revision = revision + 1
          where id in (select user_id from shows where id = any(${ids})) returning id, revision
        )
        update shows set revision = owners.revision from owners
        where shows.id = any(${ids}) and shows.user_id = owners.id`,
  );
}
