import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportWebApp } from '@ferngate/dev/expo';
import { serveApp } from '@ferngate/dev/serve';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { API_ORIGIN } from './browser';

/** Every path that is not a file gets the page, whose navigator then reads the path. */
function serveExport(directory: string) {
  const app = new Hono().use(
    serveStatic({ root: directory }),
    serveStatic({ root: directory, path: 'index.html' })
  );
  return serveApp(app);
}

/**
 * Serves the web build of the dev entry: the Metro server at E2E_APP_URL, or else the export in
 * E2E_APP_DIRECTORY, or else a new export.
 */
export async function startWebApp(): Promise<{ url: string; close: () => Promise<void> }> {
  const { E2E_APP_URL, E2E_APP_DIRECTORY } = process.env;
  if (E2E_APP_URL) return { url: E2E_APP_URL, close: () => Promise.resolve() };
  if (E2E_APP_DIRECTORY) return serveExport(E2E_APP_DIRECTORY);

  const directory = await mkdtemp(join(tmpdir(), 'ferngate-web-'));
  await exportWebApp(directory, API_ORIGIN);
  const server = await serveExport(directory);
  return {
    url: server.url,
    close: async () => {
      await server.close();
      await rm(directory, { recursive: true });
    },
  };
}
