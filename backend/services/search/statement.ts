import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { cachePreparedQuery } from '../../db/prepared-query';

/** Maps each column of `request` to its PostgreSQL type and its value. */
export type RequestColumns = Record<string, [type: string, value: unknown]>;

export interface Statement {
  /** Unique for each query text and set of request columns. */
  name: string;
  /** Returns a query of one text column and at most one row, which reads its inputs from `request`. */
  buildQuery: () => SQL;
}

interface PreparedStatement {
  execute: (values: Record<string, unknown>) => Promise<{ result: string | null }[]>;
}

const getStatementCache = cachePreparedQuery(() => new Map<string, PreparedStatement>());

/**
 * OFFSET 0 keeps the planner from inlining the request's values. A custom plan is then never cheaper
 * than the generic one, so PostgreSQL stops planning each call, which takes longer than a search.
 */
function prepareStatement(
  db: Executor,
  statement: Statement,
  request: RequestColumns
): PreparedStatement {
  const columns = Object.entries(request).map(
    ([name, [type]]) => sql`${sql.placeholder(name)}::${sql.raw(type)} as ${sql.identifier(name)}`
  );
  return db
    .select({ result: sql<string | null>`(${statement.buildQuery()})` })
    .from(sql`(select ${sql.join(columns, sql`, `)} offset 0) request`)
    .prepare(statement.name);
}

/** Runs `statement` as a prepared statement. Resolves to '' if its query returns nothing. */
export async function runStatement(
  db: Executor,
  statement: Statement,
  request: RequestColumns
): Promise<string> {
  const cache = getStatementCache(db);
  const prepared = cache.get(statement.name) ?? prepareStatement(db, statement, request);
  cache.set(statement.name, prepared);

  const values: Record<string, unknown> = {};
  for (const name of Object.keys(request)) values[name] = request[name]?.[1];
  const [row] = await prepared.execute(values);
  return row?.result ?? '';
}

/** Writes a constant of the source code into the statement's text, where the planner can use it. */
export function toConstantSql(value: number): SQL {
  return sql.raw(String(value));
}
