import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../../../src/db/migrate.ts';

/** Migrates as version 1 did: from a copy whose journal ends after the first entry. */
export async function applyFirstMigration(client: pg.Client): Promise<void> {
  const directory = await mkdtemp(
    path.join(tmpdir(), 'houselights-migrations-'),
  );
  try {
    await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
    const journalPath = path.join(directory, 'meta/_journal.json');
    const journal = JSON.parse(await readFile(journalPath, 'utf8'));
    const entries = journal.entries.slice(0, 1);
    await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
    await client.query('create extension pg_trgm');
    await migrate(drizzle({ client }), { migrationsFolder: directory });
  } finally {
    await rm(directory, { recursive: true });
  }
}
