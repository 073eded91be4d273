import type { Place } from '@ferngate/domain/schemas/search';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { useDependencies } from './use-dependencies';

export function usePlaces(text: string): UseQueryResult<Place[]> {
  const { api } = useDependencies();
  return useQuery({
    queryKey: queryKeys.places(text),
    queryFn: ({ signal }) => api.searchPlaces(text, signal),
    placeholderData: keepPreviousData,
  });
}
