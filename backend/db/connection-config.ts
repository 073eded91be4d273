import { existsSync } from 'node:fs';
import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import type { ClientConfig } from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

const DEFAULT_PORT = 5432;
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
// Lets PostgreSQL's own timeout error arrive first, which keeps the connection usable.
const SOCKET_TIMEOUT_MARGIN_MS = 1000;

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

/**
 * Makes both ends give up after `timeoutMs`. A network partition closes no socket, so without this
 * a query would wait for ever, and an abandoned transaction would keep its locks.
 */
export function createTimeoutConfig(timeoutMs: number): ClientConfig {
  return {
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    stream: () => {
      const socket = new Socket();
      return socket.setTimeout(timeoutMs + SOCKET_TIMEOUT_MARGIN_MS, () => socket.destroy());
    },
  };
}
