import type { QueryKey } from '@tanstack/react-query';
import { getOwnerId, ignoreCacheError, type CacheContext } from '@/services/cache/cache-context';
import { markInvalidated } from '@/services/cache/query-client';

/** A query whose data is also kept in the phone's storage. */
export interface PersistedQuery<Data> {
  queryKey: QueryKey;
  load(): Promise<Data | undefined>;
  save(data: Data): Promise<void>;
}

/** Puts the stored data into a query that has none, marked stale. Returns the query's data. */
export async function restoreQuery<Data>(
  context: CacheContext,
  query: PersistedQuery<Data>
): Promise<Data | undefined> {
  const { queryClient } = context;
  const getData = (): Data | undefined => queryClient.getQueryData<Data>(query.queryKey);
  if (getData() !== undefined) return getData();

  const ownerId = getOwnerId(context);
  const stored = await query.load().catch(ignoreCacheError);
  if (getData() === undefined && ownerId === getOwnerId(context)) {
    queryClient.setQueryData<Data>(query.queryKey, () => stored, { updatedAt: 0 });
  }
  return getData();
}

/**
 * Changes a query's data in memory and in storage. A request in flight may predate the change, so
 * it is cancelled, and left for `refetchInvalidated` to repeat.
 */
export async function updateQuery<Data>(
  context: CacheContext,
  query: PersistedQuery<Data>,
  update: (data: Data) => Data
): Promise<void> {
  const { queryClient } = context;
  const { queryKey } = query;
  const ownerId = getOwnerId(context);
  await restoreQuery(context, query);
  const state = queryClient.getQueryState<Data>(queryKey);
  if (!state || ownerId !== getOwnerId(context)) return;

  const cancellation = queryClient.cancelQueries({ queryKey });
  const data = queryClient.setQueryData<Data>(queryKey, (current) => current && update(current), {
    updatedAt: state.dataUpdatedAt,
  });
  if (state.isInvalidated || state.fetchStatus !== 'idle') markInvalidated(queryClient, queryKey);
  await Promise.all([cancellation, data && query.save(data).catch(ignoreCacheError)]);
}
