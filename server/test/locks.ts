import type pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { createDatabase, type Database } from '../src/db/database.ts';

export interface OpenTransaction {
  db: Database;
  commit(): Promise<void>;
}

/** Holds its locks until `commit` or the end of the test, to put concurrent writers in a chosen order. */
export async function openTransaction(pool: pg.Pool): Promise<OpenTransaction> {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  return {
    db: createDatabase(client),
    async commit() {
      await client.query('commit');
    },
  };
}

/** Resolves once `queryCount` queries in the pool's database wait for a lock. */
export async function waitForBlockedQueries(
  pool: pg.Pool,
  queryCount = 1,
): Promise<void> {
  const countBlockedQueries = async (): Promise<number> => {
    const { rows } = await pool.query(
      `select from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rows.length;
  };
  await expect
    .poll(countBlockedQueries, { timeout: 25_000 })
    .toBeGreaterThanOrEqual(queryCount);
}
