import type { Viewport, ViewportQuery } from '@ferngate/domain/schemas/search';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePendingChanges } from '@/hooks/use-outbox';
import { useSavedAreas } from '@/hooks/use-saved-areas';
import { queryKeys } from '@/lib/query-keys';
import { searchSavedViewport } from '@/lib/saved-search';
import { getDataLayer } from '@/services/active-data-layer';
import { applyRatingSummaries } from '@/services/outbox/apply-changes';

interface ViewportResult {
  /** The previous viewport's features while the next are loading. */
  viewport: Viewport | undefined;
  isFetching: boolean;
  /** Set even while saved areas are shown. */
  error: Error | null;
  refetch(): unknown;
}

export function useViewport(query: ViewportQuery | null): ViewportResult {
  const { data, error, isError, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: queryKeys.viewport(query),
    queryFn: query ? ({ signal }) => getDataLayer().api.searchViewport(query, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
  const hasResponse = data !== undefined && !isPlaceholderData;
  const saved = useSavedAreas({ isLoading: isFetching && !hasResponse, isError });
  const changes = usePendingChanges();

  const viewport = useMemo(() => {
    const savedFeatures =
      query && saved.areas && !hasResponse ? searchSavedViewport(saved.areas, query) : undefined;
    const features = savedFeatures ?? data;
    return features && { ...features, areas: applyRatingSummaries(features.areas, changes) };
  }, [query, saved.areas, hasResponse, data, changes]);

  return { viewport, isFetching, error, refetch: () => refetch() };
}
