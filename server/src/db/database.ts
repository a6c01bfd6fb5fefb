import { hash } from 'node:crypto';
import { DrizzleQueryError, type SQL, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DatabaseConfig } from '../config.ts';

/** Drizzle over the pool, or over the one connection of a transaction. */
export type Database = Omit<NodePgDatabase, 'transaction'> & {
  $client: pg.Pool | pg.PoolClient;
};

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_TRANSACTION_ATTEMPT_COUNT = 4;
const SESSION_SETTINGS = [
  // Compiling takes longer than any of the server's queries.
  'jit=off',
  // The type parsers expect these, whatever the cluster's defaults are.
  'timezone=UTC',
  'datestyle=ISO',
  // Frees the locks of an instance that vanished without closing its connections.
  'idle_in_transaction_session_timeout=2min',
];

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';

const casing = 'snake_case';
const dialect = new PgDialect({ casing });

export function createPool(config: DatabaseConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
    types: createTypeParsers(),
  });
  // A lost connection emits "error", which ends the process when unhandled.
  const logError = (err: Error): void =>
    logger.warn({ err }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

/** Dates stay `YYYY-MM-DD` and instants become ISO strings, as in the API. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());
  return parsers;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing });
}

/**
 * Commits when `work` resolves, and rolls back when it rejects. Runs it again
 * after a conflict with another transaction, so it must be safe to repeat.
 */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; attempt < MAX_TRANSACTION_ATTEMPT_COUNT; attempt++) {
    try {
      return await attemptTransaction(pool, work);
    } catch (error) {
      if (!isConflict(error)) {
        throw error;
      }
    }
  }
  return attemptTransaction(pool, work);
}

async function attemptTransaction<Result>(
  pool: pg.Pool,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await work(createDatabase(client));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is discarded, and `error` stays the reported cause.
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** Writers read a row before they refer to it, so a foreign key fails only when another one deleted the row meanwhile. */
function isConflict(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === DEADLOCK_DETECTED || code === FOREIGN_KEY_VIOLATION;
}

/**
 * Runs SQL as a prepared statement, which each connection plans once. The
 * text must not vary with the data: pass an array as `sql.param(array)`.
 */
export async function queryRows<Row extends object>(
  db: Database,
  query: SQL,
): Promise<Row[]> {
  const { sql: text, params: values } = dialect.sqlToQuery(query);
  const result = await db.$client.query<Row>({
    name: hash('sha1', text),
    text,
    values,
  });
  return result.rows;
}

/** `queryRows` for a statement that always returns a row. */
export async function queryRow<Row extends object>(
  db: Database,
  query: SQL,
): Promise<Row> {
  const [row] = await queryRows<Row>(db, query);
  if (!row) {
    throw new Error('Expected the statement to return a row, received none');
  }
  return row;
}

/**
 * The right side of `column = …`, for any number of ids. One id is passed as a
 * scalar, because PostgreSQL plans a statement anew for each short array.
 */
export function anyOf(ids: string[]): SQL {
  return ids.length === 1 ? sql`${ids[0]}` : sql`any(${sql.param(ids)})`;
}

export function isUniqueViolation(error: unknown): boolean {
  return getErrorCode(error) === UNIQUE_VIOLATION;
}

function getErrorCode(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}
