import type { AreaCard } from '@ferngate/domain/schemas/area';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ListSource } from '@/components/ui/infinite-list';
import { usePendingChanges } from '@/hooks/use-outbox';
import { useRetryToast } from '@/hooks/use-retry-toast';
import { useSavedAreas } from '@/hooks/use-saved-areas';
import { flattenPages } from '@/lib/pages';
import type { AreaSearch } from '@/lib/query-keys';
import { searchSavedAreas } from '@/lib/saved-search';
import { getDataLayer } from '@/services/active-data-layer';
import { getSavedResultsOptions, getSearchOptions } from '@/services/cache/search-queries';
import { applyRatingSummaries } from '@/services/outbox/apply-changes';

/** The server's results, or until they arrive the last results and the areas on the phone. */
export function useAreaSearch(search: AreaSearch | null): ListSource<AreaCard> {
  const server = useInfiniteQuery(getSearchOptions(getDataLayer(), search));
  const lastResults = useQuery(getSavedResultsOptions(getDataLayer(), search));
  const saved = useSavedAreas(server);
  const changes = usePendingChanges();

  const knownCards = useMemo(
    () => (server.data ? flattenPages(server.data) : (lastResults.data ?? [])),
    [server.data, lastResults.data]
  );
  const isComplete = server.data !== undefined && !server.hasNextPage;
  const savedCards = useMemo(
    () =>
      search && saved.areas && !isComplete
        ? searchSavedAreas(saved.areas, search, knownCards)
        : undefined,
    [search, saved.areas, isComplete, knownCards]
  );

  const hasResult = server.data !== undefined || savedCards !== undefined || knownCards.length > 0;
  const isLoading = !hasResult && (server.isLoading || lastResults.isLoading || saved.isLoading);
  const isExtended = savedCards !== undefined && savedCards.length > knownCards.length;
  const hasNextPage = server.hasNextPage && !isExtended;
  const isErrorShown = hasResult ? hasNextPage && server.isFetchNextPageError : !isLoading;
  useRetryToast(hasResult && server.isLoadingError && !server.isFetching, server.refetch);
  return {
    items: applyRatingSummaries(savedCards ?? knownCards, changes),
    isLoading,
    error: isErrorShown ? server.error : null,
    hasNextPage,
    isFetchingNextPage: server.isFetchingNextPage,
    fetchNextPage: () => server.fetchNextPage(),
    refetch: () => server.refetch(),
  };
}
