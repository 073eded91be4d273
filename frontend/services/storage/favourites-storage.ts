import type { Area } from '@ferngate/domain/schemas/area';
import { favouriteSchema, type Favourite } from '@ferngate/domain/schemas/favourite';
import { replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { z } from 'zod';
import { encodeAreaPack, getShard, readAreaPack } from '@/services/storage/area-pack';
import type { PhoneStorage } from '@/services/storage/phone-storage';

const storedListSchema = z.array(
  favouriteSchema.omit({ area: true }).extend({ isAvailable: z.boolean() })
);

/** A member's favourites in order, each with its area in full. */
export interface FavouritesStorage {
  load(userId: string): Promise<Favourite[] | undefined>;
  save(userId: string, favourites: Favourite[]): Promise<void>;
  clear(): Promise<void>;
}

function indexAreas(areas: Area[]): Map<string, Area> {
  return new Map(areas.map((area) => [area.id, area]));
}

function listChangedShards(before: Map<string, Area>, after: Map<string, Area>): string[] {
  const changedIds = [...new Set([...before.keys(), ...after.keys()])].filter(
    (id) => replaceEqualDeep(before.get(id), after.get(id)) !== before.get(id)
  );
  return [...new Set(changedIds.map(getShard))];
}

export function createFavouritesStorage(storage: PhoneStorage): FavouritesStorage {
  const runExclusively = pLimit(1);
  // Lets a save compress only the shards that changed.
  let stored: { userId: string; areas: Map<string, Area> } | undefined;

  async function loadFavourites(userId: string): Promise<Favourite[] | undefined> {
    const list = await storage.read(`favourites/${userId}/list`, storedListSchema);
    const areas = indexAreas(await readAreaPack(storage, `favourites/${userId}/areas/`));
    stored = { userId, areas };
    // An area in a damaged shard is left out until the next refresh, not shown as unavailable.
    return list
      ?.filter(({ areaId, isAvailable }) => !isAvailable || areas.has(areaId))
      .map(({ isAvailable, ...favourite }) => ({
        ...favourite,
        area: areas.get(favourite.areaId) ?? null,
      }));
  }

  async function saveFavourites(userId: string, favourites: Favourite[]): Promise<void> {
    const list = favourites.map(({ area, ...favourite }) => ({
      ...favourite,
      isAvailable: area !== null,
    }));
    const areas = indexAreas(favourites.flatMap(({ area }) => area ?? []));
    const shards = stored?.userId === userId ? listChangedShards(stored.areas, areas) : undefined;
    const pack = await encodeAreaPack(`favourites/${userId}/areas/`, [...areas.values()], shards);
    await storage.write(...pack, [`favourites/${userId}/list`, list]);
    stored = { userId, areas };
  }

  return {
    load: (userId) => runExclusively(loadFavourites, userId),
    save: (userId, favourites) => runExclusively(saveFavourites, userId, favourites),
    clear: () =>
      runExclusively(() => {
        stored = undefined;
        return storage.removeAll('favourites/');
      }),
  };
}
