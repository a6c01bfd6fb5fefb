import { sql } from 'drizzle-orm';
import { anyOf, type Database, queryRows } from '../../db/database.ts';
import { incrementRevision } from './revision.ts';

/**
 * Deletes those of `showIds` that are the user's, leaves tombstones for the
 * phones, and returns the deleted ids. Needs a transaction.
 */
export async function deleteShows(
  db: Database,
  userId: string,
  showIds: string[],
): Promise<string[]> {
  const revision = await incrementRevision(db, userId);
  const tombstones = await queryRows<{ id: string }>(
    db,
    sql`with deleted as (
          delete from shows where id = ${anyOf(showIds)} and user_id = ${userId} returning id
        ), freed_slots as (
          update users set favorites_revision = ${revision}
          where id = ${userId} and exists (select from favorites where show_id in (select id from deleted))
        )
        insert into show_tombstones (user_id, show_id, revision)
        select ${userId}, id, ${revision} from deleted
        returning show_id as id`,
  );
  return tombstones.map(({ id }) => id);
}
