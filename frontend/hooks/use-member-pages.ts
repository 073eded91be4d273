import type { Page } from '@ferngate/domain/schemas/common';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { PAGE_PARAMS } from '@/lib/pages';
import { useSessionStore } from '@/store/session-store';
import type { Api } from '@/types/api';
import { useDependencies } from './use-dependencies';

export type PagedQuery<Response> = UseInfiniteQueryResult<InfiniteData<Response>>;

/** A members-only list. It is not stored on the phone, and is fetched each time it opens. */
export function useMemberPages<Response extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (api: Api, page: number) => Promise<Response>
): PagedQuery<Response> {
  const { api } = useDependencies();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  return useInfiniteQuery<Response, Error, InfiniteData<Response>, QueryKey, number>({
    ...PAGE_PARAMS,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    enabled: isSignedIn,
    staleTime: 0,
  });
}
