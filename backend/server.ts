import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import type { Logger } from './core/logger';
import type { Settings } from './core/settings';
import { closeDatabase, connectDatabase, type Database } from './db/client';
import { migrateDatabase } from './db/migrate';
import { startWorker } from './worker';

// Both timeouts end a request with 503 before the app's own timeout of 15 s.
const POOL_CONFIG = { max: 10, connectionTimeoutMillis: 4000, statement_timeout: 10_000 };
const IDLE_CONNECTION_POLL_MS = 50;

export interface RunningServer {
  port: number;
  db: Database;
  /** Finishes the requests and jobs in flight, then closes every connection. */
  close: () => Promise<void>;
}

async function closeHttpServer(server: Server): Promise<void> {
  server.close();
  // `close` ends only the connections that are idle now; a busy one would stay alive afterwards.
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  await once(server, 'close');
  clearInterval(timer);
}

/** Migrates the database, then serves the API and the site and runs the job queue. */
export async function startServer(settings: Settings, logger: Logger): Promise<RunningServer> {
  const db = connectDatabase(settings.DATABASE_URL, POOL_CONFIG);
  const replicaUrl = settings.DATABASE_REPLICA_URL;
  const replicaDb = replicaUrl ? connectDatabase(replicaUrl, POOL_CONFIG) : db;
  await migrateDatabase(db);

  const app = createApp({ db, replicaDb, settings, logger });
  const server = createServer(getRequestListener(app.fetch)).listen(settings.PORT, settings.HOST);
  await once(server, 'listening');
  const worker = startWorker(settings, logger);

  return {
    port: (server.address() as AddressInfo).port,
    db,
    close: async () => {
      await closeHttpServer(server);
      await worker.stop();
      await Promise.all([...new Set([db, replicaDb])].map(closeDatabase));
    },
  };
}
