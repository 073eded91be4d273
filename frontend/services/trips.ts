import { measureDistanceM } from '@ferngate/domain/geometry';
import type { Area } from '@ferngate/domain/schemas/area';
import type { TripPackQuery } from '@ferngate/domain/schemas/search';
import { hashKey } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import type { CacheContext } from '@/services/cache/cache-context';
import { updateQuery } from '@/services/cache/persisted-query';
import { refetchInvalidated } from '@/services/cache/query-client';
import { getPersistedArea, VIEWED_AREA_PREFIX } from '@/services/cache/saved-areas';
import {
  deleteTrip,
  tripQuerySchema,
  writeTrip,
  type Trip,
  type TripRequest,
} from '@/services/storage/trip-storage';

const SAME_CENTRE_DISTANCE_M = 500;

const filterSchema = tripQuerySchema.omit({ centre: true });

/** Finds the trip that was saved from this search, allowing for a position that drifts. */
export function findMatchingTrip(trips: Trip[], query: TripPackQuery): Trip | undefined {
  const hashFilter = (value: TripPackQuery): string => hashKey([filterSchema.parse(value)]);
  return trips.find(
    (trip) =>
      hashFilter(trip.query) === hashFilter(query) &&
      measureDistanceM(trip.query.centre, query.centre) <= SAME_CENTRE_DISTANCE_M
  );
}

/** A viewed detail is preferred to a trip's copy, so it must not be the older of the two. */
async function refreshViewedAreas(context: CacheContext, areas: Area[]): Promise<void> {
  const viewedKeys = new Set(await context.storage.listKeys(VIEWED_AREA_PREFIX));
  for (const { myRating, ...area } of areas) {
    if (!viewedKeys.has(`${VIEWED_AREA_PREFIX}${area.id}`)) continue;
    await updateQuery(context, getPersistedArea(context, area.id), (viewed) => ({
      ...viewed,
      ...area,
    }));
  }
  refetchInvalidated(context.queryClient);
}

/** Downloads a new trip, or replaces the one with the same id. Resolves with its area count. */
export async function saveTrip(context: CacheContext, request: TripRequest): Promise<number> {
  const areas = await context.api.getTripPack(tripQuerySchema.parse(request.query));
  if (areas.length === 0) return 0;

  await writeTrip(context.storage, request, areas);
  await refreshViewedAreas(context, areas);
  await context.queryClient.invalidateQueries({ queryKey: queryKeys.saved });
  return areas.length;
}

export async function removeTrip(context: CacheContext, tripId: string): Promise<void> {
  await deleteTrip(context.storage, tripId);
  await context.queryClient.invalidateQueries({ queryKey: queryKeys.saved });
}
