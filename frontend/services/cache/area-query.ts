import type { Area } from '@ferngate/domain/schemas/area';
import { replaceEqualDeep, skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { hasStatus } from '@/lib/errors';
import { queryKeys } from '@/lib/query-keys';
import { getOwnerId, ignoreCacheError, type CacheContext } from '@/services/cache/cache-context';
import { COMMENTS_PREFIX } from '@/services/cache/comments-query';
import { readFavourites, updateFavourites } from '@/services/cache/favourites-query';
import { findSavedArea, getPersistedArea, VIEWED_AREA_PREFIX } from '@/services/cache/saved-areas';
import { updateCards } from '@/services/cache/search-queries';
import { removeTripArea } from '@/services/storage/trip-storage';

/** The queries that list areas, favourites aside. */
export const AREA_LIST_KEYS = [
  queryKeys.searches,
  queryKeys.viewports,
  queryKeys.myAreas,
  queryKeys.saved,
];

export function invalidateAreaLists({ queryClient }: CacheContext): void {
  for (const queryKey of [...AREA_LIST_KEYS, queryKeys.allFavourites]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

async function replaceFavouriteArea(
  context: CacheContext,
  areaId: string,
  area: Area | null
): Promise<void> {
  const ownerId = getOwnerId(context);
  const current = (await readFavourites(context)).find((favourite) => favourite.areaId === areaId);
  const isUnchanged = !current || replaceEqualDeep(current.area, area) === current.area;
  if (isUnchanged || ownerId !== getOwnerId(context)) return;

  await updateFavourites(context, (favourites) =>
    favourites.map((favourite) =>
      favourite.areaId === areaId ? { ...favourite, area } : favourite
    )
  );
  void context.queryClient.refetchQueries({
    queryKey: queryKeys.allFavourites,
    type: 'active',
    stale: true,
  });
}

/** Takes a hidden, merged or deleted area out of results and trips. */
async function unlistArea(context: CacheContext, areaId: string): Promise<void> {
  await updateCards(context, areaId, () => null).catch(ignoreCacheError);
  await removeTripArea(context.storage, areaId).catch(ignoreCacheError);
  invalidateAreaLists(context);
}

/** Brings every copy in line with the server's response for `areaId`, which may be a survivor. */
export async function recordArea(context: CacheContext, areaId: string, area: Area): Promise<void> {
  const isActive = area.status === 'active';
  await Promise.all([
    getPersistedArea(context, areaId).save(area).catch(ignoreCacheError),
    replaceFavouriteArea(context, area.id, isActive ? area : null),
  ]);

  if (area.id !== areaId) await context.onAreaMerged(areaId, area);
  if (area.id !== areaId || !isActive) await unlistArea(context, areaId);
}

/** Removes every stored copy of an area that the server no longer shows. */
export async function recordMissingArea(context: CacheContext, areaId: string): Promise<void> {
  await replaceFavouriteArea(context, areaId, null);
  await context.storage
    .remove(`${VIEWED_AREA_PREFIX}${areaId}`, `${COMMENTS_PREFIX}${areaId}`)
    .catch(ignoreCacheError);
  await unlistArea(context, areaId);
}

export function getAreaOptions(
  context: CacheContext,
  areaId: string | undefined
): UseQueryOptions<Area> {
  if (!areaId) return { queryKey: queryKeys.area(''), queryFn: skipToken };
  return {
    queryKey: queryKeys.area(areaId),
    queryFn: async ({ signal }) => {
      await findSavedArea(context, areaId);
      return context.api.getArea(areaId, signal);
    },
    meta: {
      onData: (area: Area) => recordArea(context, areaId, area),
      onError: async (error) => {
        if (hasStatus(error, 404)) await recordMissingArea(context, areaId);
      },
    },
  };
}

/** The ids under which the area is in memory: its own, and those of areas merged into it. */
export function listAreaAliases({ queryClient }: CacheContext, areaId: string): string[] {
  const aliases = queryClient
    .getQueriesData<Area>({ queryKey: queryKeys.areas })
    .filter(([, area]) => area?.id === areaId)
    .map(([[, requestedId]]) => String(requestedId));
  return [...new Set([areaId, ...aliases])];
}
