import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432/houselights';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a randomly named database on DATABASE_URL's server, and never opens the one it names. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `houselights_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(
    `create database ${name} template ${templateName}`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceStatement(`drop database ${name} with (force)`),
  };
}

function getDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
