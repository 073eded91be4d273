import { PAGE_SIZE } from '@ferngate/domain/limits';
import type { AreaCard } from '@ferngate/domain/schemas/area';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import {
  flattenPages,
  mapPages,
  PAGE_PARAMS,
  type PagedQueryOptions,
  type Pages,
} from '@/lib/pages';
import { queryKeys, type AreaSearch } from '@/lib/query-keys';
import type { CacheContext } from '@/services/cache/cache-context';
import {
  MAX_STORED_CARD_COUNT,
  readResults,
  updateResults,
  writeResults,
} from '@/services/storage/result-storage';

const STORED_PAGE_COUNT = Math.ceil(MAX_STORED_CARD_COUNT / PAGE_SIZE);

/** Each search has its own key, so a late response can never replace a newer search's. */
export function getSearchOptions(
  { api, storage }: CacheContext,
  search: AreaSearch | null
): PagedQueryOptions<AreaCard> {
  const options = { ...PAGE_PARAMS, queryKey: queryKeys.search(search) };
  if (!search) return { ...options, queryFn: skipToken };
  return {
    ...options,
    queryFn: ({ pageParam, signal }) => api.searchAreas({ ...search, page: pageParam }, signal),
    meta: {
      async onData(data: Pages<AreaCard>, { isNextPage }) {
        // Rewriting the same cards for each later page would drop frames while the list scrolls.
        if (isNextPage && data.pages.length > STORED_PAGE_COUNT) return;
        await writeResults(storage, search, flattenPages(data));
      },
    },
  };
}

export function getSavedResultsOptions(
  { storage }: CacheContext,
  search: AreaSearch | null
): UseQueryOptions<AreaCard[]> {
  return {
    queryKey: queryKeys.savedResults(search),
    queryFn: search ? () => readResults(storage, search) : skipToken,
    staleTime: 0,
  };
}

/** Replaces the area's card in every result list, or removes it when `update` returns null. */
export async function updateCards(
  { queryClient, storage }: CacheContext,
  areaId: string,
  update: (card: AreaCard) => AreaCard | null
): Promise<void> {
  const updateList = (cards: AreaCard[]): AreaCard[] =>
    cards.flatMap((card) => (card.id === areaId ? (update(card) ?? []) : card));
  queryClient.setQueriesData<Pages<AreaCard>>(
    { queryKey: queryKeys.searches },
    (data) => data && mapPages(data, updateList)
  );
  await updateResults(storage, areaId, updateList);
}
