import { areaSchema, type Area } from '@ferngate/domain/schemas/area';
import { idSchema } from '@ferngate/domain/schemas/common';
import type { UseQueryOptions } from '@tanstack/react-query';
import { removeDuplicates } from '@/lib/pages';
import { queryKeys } from '@/lib/query-keys';
import type { CacheContext } from '@/services/cache/cache-context';
import { readFavourites } from '@/services/cache/favourites-query';
import { restoreQuery, type PersistedQuery } from '@/services/cache/persisted-query';
import { findTripArea, readTripAreas } from '@/services/storage/trip-storage';

export const VIEWED_AREA_PREFIX = 'cache/area/';
const SURVIVOR_ID_PREFIX = 'cache/survivor/';

// An area can be on the phone as a favourite, a viewed detail and a part of a trip. That is the
// order of preference, since it is the order of how often each is refreshed.

async function readFavouriteAreas(context: CacheContext): Promise<Area[]> {
  return (await readFavourites(context)).flatMap(({ area }) => area ?? []);
}

async function loadArea(context: CacheContext, requestedId: string): Promise<Area | undefined> {
  const { storage } = context;
  const areaId =
    (await storage.read(`${SURVIVOR_ID_PREFIX}${requestedId}`, idSchema)) ?? requestedId;
  return (
    (await readFavouriteAreas(context)).find((area) => area.id === areaId) ??
    (await storage.read(`${VIEWED_AREA_PREFIX}${areaId}`, areaSchema)) ??
    findTripArea(storage, areaId)
  );
}

/** A merged area keeps only its survivor's id, since a second copy would miss later changes. */
async function saveArea({ storage }: CacheContext, requestedId: string, area: Area): Promise<void> {
  await storage.write([`${VIEWED_AREA_PREFIX}${area.id}`, area]);
  if (area.id === requestedId) return;
  await storage.write([`${SURVIVOR_ID_PREFIX}${requestedId}`, area.id]);
  await storage.remove(`${VIEWED_AREA_PREFIX}${requestedId}`);
}

export function getPersistedArea(context: CacheContext, areaId: string): PersistedQuery<Area> {
  return {
    queryKey: queryKeys.area(areaId),
    load: () => loadArea(context, areaId),
    save: (area) => saveArea(context, areaId, area),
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
