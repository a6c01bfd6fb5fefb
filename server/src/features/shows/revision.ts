import { sql } from 'drizzle-orm';
import { type Database, queryRow } from '../../db/database.ts';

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
