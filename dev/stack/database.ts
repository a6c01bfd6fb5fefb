import { Client, escapeIdentifier } from 'pg';
import { SetupError } from '../SetupError';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/houselights';
const CONNECTION_TIMEOUT_MS = 5000;

export function getConfiguredDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || getDatabaseName(databaseUrl) === '') {
    throw new SetupError(
      `DATABASE_URL must be a URL with a database name, such as ${DEFAULT_DATABASE_URL}.`,
    );
  }
  return databaseUrl;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the "postgres" database of the same server, from which others are created and dropped. */
async function withMaintenanceClient(
  databaseUrl: string,
  runQueries: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start it, or set DATABASE_URL to a running server.`,
    );
  });
  try {
    await runQueries(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenanceClient(databaseUrl, async client => {
    const { rowCount } = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return withMaintenanceClient(databaseUrl, client =>
    client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}
