import { areaSchema, type Area } from '@ferngate/domain/schemas/area';
import type { UseQueryOptions } from '@tanstack/react-query';
import { removeDuplicates } from '@/lib/pages';
import { queryKeys } from '@/lib/query-keys';
import type { CacheContext } from '@/services/cache/cache-context';
import { readFavourites } from '@/services/cache/favourites-query';
import { restoreQuery, type PersistedQuery } from '@/services/cache/persisted-query';
import { findTripArea, readTripAreas } from '@/services/storage/trip-storage';

export const VIEWED_AREA_PREFIX = 'cache/area/';

// An area can be on the phone as a favourite, a viewed detail and a part of a trip. That is the
// order of preference, since it is the order of how often each is refreshed.

async function readFavouriteAreas(context: CacheContext): Promise<Area[]> {
  return (await readFavourites(context)).flatMap(({ area }) => area ?? []);
}

export function getPersistedArea(context: CacheContext, areaId: string): PersistedQuery<Area> {
  const { storage } = context;
  const key = `${VIEWED_AREA_PREFIX}${areaId}` as const;
  return {
    queryKey: queryKeys.area(areaId),
    load: async () =>
      (await readFavouriteAreas(context)).find((area) => area.id === areaId) ??
      (await storage.read(key, areaSchema)) ??
      findTripArea(storage, areaId),
    save: (area) => storage.write([key, area]),
  };
}

export function findSavedArea(context: CacheContext, areaId: string): Promise<Area | undefined> {
  return restoreQuery(context, getPersistedArea(context, areaId));
}

/** Every active area that the phone holds in full, for searching without the server. */
export function getSavedAreasOptions(context: CacheContext): UseQueryOptions<Area[]> {
  return {
    queryKey: queryKeys.savedAreas,
    queryFn: async () => {
      const areas = removeDuplicates([
        ...(await readFavouriteAreas(context)),
        ...(await context.storage.readAll(VIEWED_AREA_PREFIX, areaSchema)),
        ...(await readTripAreas(context.storage)),
      ]);
      const hiddenIds = (await readFavourites(context)).flatMap(({ areaId, area }) =>
        area ? [] : areaId
      );
      return areas.filter((area) => area.status === 'active' && !hiddenIds.includes(area.id));
    },
    staleTime: 0,
    refetchOnWindowFocus: false,
    structuralSharing: false,
  };
}
