import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { PgBoss } from 'pg-boss';
import { createQueues } from '../jobs/job.ts';
import { jobs } from '../registry.ts';

export const MIGRATIONS_DIRECTORY = path.join(
  import.meta.dirname,
  '../../migrations',
);

/** Applies pending migrations and installs the job queues. Safe to run concurrently. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  const boss = new PgBoss({
    connectionString,
    supervise: false,
    schedule: false,
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrate'))`);
    // drizzle-kit writes no extensions into a migration.
    await client.query('create extension if not exists pg_trgm');
    await migrate(drizzle({ client }), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
    await boss.start();
    await createQueues(boss, jobs);
  } finally {
    await boss.stop();
    await client.end();
  }
}
