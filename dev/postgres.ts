import { parseDatabaseUrl } from '@ferngate/backend/db/connection-config';
import pg from 'pg';

const FAKE_HINT = 'To try the app with no database, run: npm run dev:fake';
const DATABASE_PATH_PATTERN = /^(postgres(?:ql)?:\/\/[^/?]*)(?:\/[^?]*)?/;

/** A fault in the developer's PostgreSQL setup. The message holds its cause and its cure. */
export class PostgresSetupError extends Error {
  constructor(cause: string, cure: string) {
    super(`${cause}\n${cure}\n${FAKE_HINT}`);
  }
}

/** Returns the URL of database `name` on the server of DATABASE_URL, or else on the local server. */
export function buildDatabaseUrl(name: string): string {
  const serverUrl = process.env.DATABASE_URL || 'postgres://';
  if (!DATABASE_PATH_PATTERN.test(serverUrl)) {
    throw new PostgresSetupError(
      'DATABASE_URL is not a PostgreSQL URL.',
      'Set it to postgres://USER:PASSWORD@HOST:PORT, or unset it to use the local server.'
    );
  }
  return serverUrl.replace(DATABASE_PATH_PATTERN, `$1/${name}`);
}

function explainConnectionError(error: unknown, config: pg.ClientConfig): PostgresSetupError {
  if (
    error instanceof Error &&
    ('syscall' in error || error instanceof AggregateError || /timeout/.test(error.message))
  ) {
    return new PostgresSetupError(
      `No PostgreSQL server responds at ${config.host}, port ${config.port}.`,
      'Start it (Debian: sudo service postgresql start), or set DATABASE_URL to the address of one.'
    );
  }
  return new PostgresSetupError(
    `PostgreSQL refused the role "${config.user}": ${error instanceof Error ? error.message : error}.`,
    `Create it: sudo -u postgres createuser --superuser ${config.user}\nOr set DATABASE_URL with the name and password of a superuser.`
  );
}

/** Runs `work` on a connection to database `name`, and closes the connection. */
async function runWithClient<Result>(
  name: string,
  work: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const config = parseDatabaseUrl(buildDatabaseUrl(name));
  const client = new pg.Client({ ...config, connectionTimeoutMillis: 30_000 });
  try {
    await client.connect().catch((error: unknown) => {
      throw explainConnectionError(error, config);
    });
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Throws `PostgresSetupError` unless this role can create databases with PostGIS. */
export async function checkPostgresSetup(): Promise<void> {
  await runWithClient('postgres', async (client) => {
    const postgis = await client.query(
      "select from pg_available_extensions where name = 'postgis'"
    );
    if (postgis.rowCount === 0) {
      throw new PostgresSetupError(
        'The PostgreSQL server has no PostGIS extension.',
        'Install it (Debian: sudo apt install postgresql-postgis).'
      );
    }
    const superuser = await client.query(
      'select from pg_roles where rolname = current_user and rolsuper'
    );
    if (superuser.rowCount === 0) {
      throw new PostgresSetupError(
        `The role "${client.user}" is not a superuser, which creating the PostGIS extension requires.`,
        `Run: sudo -u postgres psql -c 'alter role "${client.user}" superuser'`
      );
    }
  });
}

/** Creates database `name` unless it exists, optionally as a copy of `template`. Returns its URL. */
export async function ensureDatabase(name: string, template = 'template0'): Promise<string> {
  await runWithClient('postgres', async (client) => {
    const existing = await client.query('select from pg_database where datname = $1', [name]);
    if (existing.rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`
      );
    }
  });
  return buildDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runWithClient('postgres', (client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`)
  );
}
