import type { Executor } from './client';

/** Builds a prepared query once for each pool, since building one costs more than running it. */
export function cachePreparedQuery<Query>(
  prepare: (db: Executor) => Query
): (db: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
