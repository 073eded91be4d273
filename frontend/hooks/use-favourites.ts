import type { Area } from '@ferngate/domain/schemas/area';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePendingChanges } from '@/hooks/use-outbox';
import { getDataLayer } from '@/services/active-data-layer';
import { getFavouritesOptions } from '@/services/cache/favourites-query';
import { applyFavouriteChanges, type ShownFavourite } from '@/services/outbox/apply-changes';
import { isFavouriteChange } from '@/services/outbox/change';
import { useSessionStore } from '@/store/session-store';

interface FavouritesResult {
  /** In the member's order, with pending changes. */
  favourites: ShownFavourite[];
  /** Those of the favourites' areas that the phone has in full. */
  areas: Area[];
  isLoading: boolean;
  /** Null while there is anything to show. */
  error: Error | null;
  refetch(options?: { cancelRefetch: boolean }): Promise<unknown>;
}

export function useFavourites(): FavouritesResult {
  const userId = useSessionStore((state) => state.user?.id);
  const { data, error, isLoading, refetch } = useQuery(
    getFavouritesOptions(getDataLayer(), userId)
  );
  const changes = usePendingChanges();
  const favourites = useMemo(() => applyFavouriteChanges(data ?? [], changes), [data, changes]);

  const areasById = new Map(data?.map(({ areaId, area }) => [areaId, area]));
  const hasResult = data !== undefined || favourites.length > 0;
  return {
    favourites,
    areas: favourites.flatMap(({ areaId }) => areasById.get(areaId) ?? []),
    isLoading: isLoading && !hasResult,
    error: hasResult ? null : error,
    refetch,
  };
}

export function useIsFavourite(areaId: string): boolean {
  const userId = useSessionStore((state) => state.user?.id);
  const { data: isStored = false } = useQuery({
    ...getFavouritesOptions(getDataLayer(), userId),
    select: (favourites) => favourites.some((favourite) => favourite.areaId === areaId),
    // The data layer fetches the list, so a card that scrolls into view never does.
    enabled: false,
  });
  const lastChange = usePendingChanges()
    .filter(isFavouriteChange)
    .findLast((change) => change.areaId === areaId);
  return lastChange && userId ? lastChange.kind === 'saveFavourite' : isStored;
}
