import { QueryCache, QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { hasStatus } from '@/lib/errors';
import { queryKeys } from '@/lib/query-keys';
import { ignoreCacheError } from '@/services/cache/cache-context';

const STALE_TIME_MS = 30_000;

/** Called for the response that a query keeps, and never for a cancelled or superseded one. */
interface ResponseHandlers extends Record<string, unknown> {
  /** `isNextPage` means that only the last page of `data` is new. */
  onData?(data: unknown, context: { isNextPage: boolean }): Promise<void>;
  onError?(error: Error): Promise<void>;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: ResponseHandlers;
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onSuccess(data, query) {
        const isNextPage = query.state.fetchMeta?.fetchMore?.direction === 'forward';
        void query.meta?.onData?.(data, { isNextPage }).catch(ignoreCacheError);
      },
      onError(error, query) {
        // A query keeps its data through errors, so a later network error would show it again.
        if (hasStatus(error, 404)) query.setState({ data: undefined });
        void query.meta?.onError?.(error).catch(ignoreCacheError);
      },
    }),
    // Requests fail instead of pausing offline, and only once, so that Retry shows within 15 s.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Marks queries for the next `refetchInvalidated`, so that many changes cause one request. */
export function markInvalidated(queryClient: QueryClient, ...keys: QueryKey[]): void {
  for (const queryKey of keys)
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

export function refetchInvalidated(queryClient: QueryClient): void {
  void queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => query.state.isInvalidated,
  });
}

export function isServerQuery(query: Query): boolean {
  return query.queryKey[0] !== queryKeys.saved[0];
}
