import { SetupError } from './SetupError';
import { getConfiguredDatabaseUrl } from './stack/database';
import { LOOPBACK_HOST, probePort } from './stack/ports';

export interface DevSettings {
  databaseUrl: string;
  /** The interface of the server and Metro, which a phone on the network must reach. */
  host: string;
  ports: { api: number; metro: number; preview: number; inbox: number };
}

const MAX_PORT = 65_535;

async function readPort(
  variable: string,
  defaultPort: number,
  host: string,
): Promise<number> {
  const value = process.env[variable];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new SetupError(
      `${variable} must be an integer from 1 to ${MAX_PORT}, received "${value}".`,
    );
  }
  return probePort(host, port).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken: stop the program that uses it, or set ${variable} to another port.`
        : `Cannot listen on ${host}:${port} (${error.code}): check DEV_HOST and ${variable}.`,
    );
  });
}

/** Reads the settings of `npm run dev` from the environment, and checks that each port is free. */
export async function readSettings(): Promise<DevSettings> {
  const host = process.env.DEV_HOST || LOOPBACK_HOST;
  return {
    databaseUrl: getConfiguredDatabaseUrl(),
    host,
    ports: {
      api: await readPort('API_PORT', 3000, host),
      metro: await readPort('METRO_PORT', 8081, host),
      preview: await readPort('PREVIEW_PORT', 5173, LOOPBACK_HOST),
      inbox: await readPort('INBOX_PORT', 8025, LOOPBACK_HOST),
    },
  };
}
