import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Listens on port and releases it. Resolves the port, an ephemeral one for 0; rejects when it is taken. */
export async function probePort(host: string, port: number): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(LOOPBACK_HOST, 0);
}
