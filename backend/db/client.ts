import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { parseDatabaseUrl } from './connection-config';

/** Without `transaction`: use `runTransaction`. */
export type Database = Omit<NodePgDatabase, 'transaction'> & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];
export type Executor = Omit<Database, '$client' | '_'>;

// JIT compilation and the default page cost make the nearest-neighbour search many times slower.
// With the default work_mem, the bitmap of a worldwide filtered viewport becomes lossy.
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1 -c work_mem=32MB';

/** A lost connection rejects the query that uses it; unhandled, its event would end the process. */
function ignoreConnectionError(): void {}

export function connectDatabase(url: string, poolConfig: pg.PoolConfig = {}): Database {
  const config = parseDatabaseUrl(url);
  const options = [PLANNER_OPTIONS, config.options].filter(Boolean).join(' ');
  const pool = new pg.Pool({ ...config, options, application_name: 'ferngate', ...poolConfig });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export async function closeDatabase(db: Database): Promise<void> {
  await db.$client.end();
}

/** Checks the connection out itself, because Drizzle never releases one whose BEGIN fails. */
export async function runTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    return await drizzle({ client, casing: 'snake_case' }).transaction(work);
  } finally {
    client.release();
  }
}

/** For a statement that always returns a row, such as INSERT … RETURNING. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return at least one row');
  return row;
}
