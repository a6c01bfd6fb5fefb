import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../../db/database.ts';

/**
 * Waits for both users' other writes, so that no follow, tag or claim can slip
 * past a simultaneous block. The fixed order prevents a deadlock.
 */
export async function lockUsers(
  db: Database,
  userId: string,
  otherUserId: string,
): Promise<void> {
  await queryRows(
    db,
    sql`select from users where id in (${userId}, ${otherUserId}) order by id for no key update`,
  );
}
