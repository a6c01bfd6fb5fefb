import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { afterAll } from 'vitest';

/** "stalling" accepts a connection and never answers. */
type ProxyMode = 'forwarding' | 'refusing' | 'stalling';

export interface TcpProxy {
  /** The target's URL, with the proxy's host and port. */
  url: string;
  /** Drops every open connection, and treats new ones according to `mode`. */
  setMode(mode: ProxyMode): void;
  countConnections(): number;
}

const DEFAULT_POSTGRES_PORT = 5432;

/** Lets a test interrupt a service without stopping it. Closes after the file's last test. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forwarding';

  const server = createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    if (mode === 'refusing') {
      socket.resetAndDestroy();
    } else if (mode === 'forwarding') {
      const upstream = connect({
        host: target.hostname.replace(/^\[|\]$/g, ''),
        port: Number(target.port || DEFAULT_POSTGRES_PORT),
        noDelay: true,
      });
      pipeline(socket, upstream, socket, () => upstream.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setMode(newMode: ProxyMode): void {
    mode = newMode;
    sockets.forEach(socket => socket.destroy());
    sockets.clear();
  }
  afterAll(() => {
    server.close();
    setMode('refusing');
  });

  const url = new URL(target);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: url.href, setMode, countConnections: () => sockets.size };
}
