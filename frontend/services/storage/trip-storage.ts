import { areaTypeSchema, visitFactSchema, type Area } from '@ferngate/domain/schemas/area';
import { latLonSchema, timestampSchema } from '@ferngate/domain/schemas/common';
import type { TripPackQuery } from '@ferngate/domain/schemas/search';
import { z } from 'zod';
import {
  encodeAreaPack,
  getShard,
  readAreaPack,
  readAreaShard,
} from '@/services/storage/area-pack';
import type { PhoneStorage } from '@/services/storage/phone-storage';
import type { StorageKey } from '@/services/storage/storage-limits';

const INFO_PREFIX = 'trips/info/';

export const tripQuerySchema = z.object({
  centre: latLonSchema,
  radiusKm: z.number(),
  query: z.string(),
  types: z.array(areaTypeSchema),
  minRating: z.number(),
  parkingOnly: z.boolean(),
  transitOnly: z.boolean(),
  facts: z.array(visitFactSchema),
}) satisfies z.ZodType<TripPackQuery>;

const tripInfoSchema = z.object({
  id: z.string(),
  /** Null for a trip around the phone's own position. */
  placeName: z.string().nullable(),
  /** Names a trip that has no place. */
  nearestAreaName: z.string(),
  query: tripQuerySchema,
  areaCount: z.int(),
  savedAt: timestampSchema,
});
type TripInfo = z.infer<typeof tripInfoSchema>;
export type TripRequest = Pick<TripInfo, 'id' | 'placeName' | 'query'>;
export type Trip = TripInfo & { sizeBytes: number };

function getAreasPrefix(tripId: string): StorageKey {
  return `trips/areas/${tripId}/`;
}

/** Newest first. */
async function readTripInfos(storage: PhoneStorage): Promise<TripInfo[]> {
  const infos = await storage.readAll(INFO_PREFIX, tripInfoSchema);
  return infos.sort((first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt));
}

export async function readTrips(storage: PhoneStorage): Promise<Trip[]> {
  const infos = await readTripInfos(storage);
  return Promise.all(
    infos.map(async (info) => ({
      ...info,
      sizeBytes: await storage.measureBytes(getAreasPrefix(info.id)),
    }))
  );
}

/** `areas` are nearest first. A trip outlasts a sign-out, so the member's ratings are left out. */
export async function writeTrip(
  storage: PhoneStorage,
  request: TripRequest,
  areas: Area[]
): Promise<void> {
  const info = tripInfoSchema.parse({
    ...request,
    nearestAreaName: areas[0]?.name ?? '',
    areaCount: areas.length,
    savedAt: new Date().toISOString(),
  });
  const publicAreas = areas.map(({ myRating, ...area }) => area);
  const pack = await encodeAreaPack(getAreasPrefix(info.id), publicAreas);
  // The info is written first and removed last, so a kill leaves no areas that cannot be removed.
  await storage.write([`${INFO_PREFIX}${info.id}`, info], ...pack);
}

export async function deleteTrip(storage: PhoneStorage, tripId: string): Promise<void> {
  await storage.removeAll(getAreasPrefix(tripId));
  await storage.remove(`${INFO_PREFIX}${tripId}`);
}

/** The areas of every trip, those of the newest first. */
export async function readTripAreas(storage: PhoneStorage): Promise<Area[]> {
  const areas: Area[] = [];
  for (const { id } of await readTripInfos(storage)) {
    areas.push(...(await readAreaPack(storage, getAreasPrefix(id))));
  }
  return areas;
}

export async function findTripArea(
  storage: PhoneStorage,
  areaId: string
): Promise<Area | undefined> {
  for (const { id } of await readTripInfos(storage)) {
    const areas = await readAreaShard(storage, getAreasPrefix(id), areaId);
    const area = areas.find((candidate) => candidate.id === areaId);
    if (area) return area;
  }
  return undefined;
}

export async function removeTripArea(storage: PhoneStorage, areaId: string): Promise<void> {
  for (const info of await readTripInfos(storage)) {
    const prefix = getAreasPrefix(info.id);
    const areas = await readAreaShard(storage, prefix, areaId);
    const remainingAreas = areas.filter((area) => area.id !== areaId);
    if (remainingAreas.length === areas.length) continue;

    const pack = await encodeAreaPack(prefix, remainingAreas, [getShard(areaId)]);
    await storage.write(
      [`${INFO_PREFIX}${info.id}`, { ...info, areaCount: info.areaCount - 1 }],
      ...pack
    );
  }
}
