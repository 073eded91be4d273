import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import { startHttpServer } from './core/http-server';
import type { Logger } from './core/logger';
import type { Settings } from './core/settings';
import { closeDatabase, connectDatabase, type Database } from './db/client';
import { createTimeoutConfig } from './db/connection-config';
import { migrateDatabase } from './db/migrate';
import { startWorker } from './worker';

// Both timeouts end a request with 503 before the app's own timeout of 15 s.
const POOL_CONFIG = { max: 10, connectionTimeoutMillis: 4000, ...createTimeoutConfig(10_000) };
const SHUTDOWN_TIMEOUT_MS = 15_000;

export interface RunningServer {
  port: number;
  db: Database;
  /** Finishes the requests and jobs in flight, then closes every connection. */
  close: () => Promise<void>;
}

/** Migrates the database, then serves the API and the site and runs the job queue. */
export async function startServer(settings: Settings, logger: Logger): Promise<RunningServer> {
  // A pool of its own, because a migration may outlast the timeouts of a request.
  const migrationDb = connectDatabase(settings.DATABASE_URL, { connectionTimeoutMillis: 10_000 });
  await migrateDatabase(migrationDb);
  await closeDatabase(migrationDb);

  const db = connectDatabase(settings.DATABASE_URL, POOL_CONFIG);
  const replicaUrl = settings.DATABASE_REPLICA_URL;
  const replicaDb = replicaUrl ? connectDatabase(replicaUrl, POOL_CONFIG) : db;
  const app = createApp({ db, replicaDb, settings, logger });
  const httpServer = await startHttpServer(getRequestListener(app.fetch), settings);
  const worker = startWorker(settings, logger);

  return {
    port: httpServer.port,
    db,
    close: async () => {
      await httpServer.close(SHUTDOWN_TIMEOUT_MS);
      await worker.stop();
      await Promise.all([...new Set([db, replicaDb])].map(closeDatabase));
    },
  };
}
