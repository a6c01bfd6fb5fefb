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

/** Databases are created and dropped from a connection to another one on the same server. */
function getMaintenanceUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, 'postgres');
}

async function withClient<Result>(
  databaseUrl: string,
  runQueries: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start it, or set DATABASE_URL to a running server.`,
    );
  });
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withClient(getMaintenanceUrl(databaseUrl), async client => {
    const { rowCount } = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await withClient(getMaintenanceUrl(databaseUrl), client =>
    client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}

export async function hasUsers(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await withClient(databaseUrl, client =>
    client.query('SELECT FROM users LIMIT 1'),
  );
  return rowCount === 1;
}
