import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import type { ClientConfig } from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

const DEFAULT_PORT = 5432;
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/**
 * Parses a connection URL with the defaults of `psql`: the local socket and the operating system's
 * user. `pg` alone would use TCP, which needs a password on a stock installation.
 */
export function parseDatabaseUrl(url: string): ClientConfig {
  const config = parseIntoClientConfig(url);
  const port = config.port ?? Number(process.env.PGPORT ?? DEFAULT_PORT);
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${port}`)
  );
  return {
    ...config,
    port,
    host: config.host || process.env.PGHOST || socketDirectory || 'localhost',
    user: config.user || process.env.PGUSER || userInfo().username,
  };
}
