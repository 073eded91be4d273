import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';

export const LOOPBACK_HOST = '127.0.0.1';

export interface ServedApp {
  url: string;
  /** Also ends the requests in flight. */
  close: () => Promise<void>;
}

/** Serves a Hono app, by default on a free loopback port. */
export async function serveApp(
  app: { fetch: (request: Request) => Response | Promise<Response> },
  { port = 0, host = LOOPBACK_HOST } = {}
): Promise<ServedApp> {
  const server = createServer(getRequestListener(app.fetch)).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
