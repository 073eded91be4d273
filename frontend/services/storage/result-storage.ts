import { measureDistanceM } from '@ferngate/domain/geometry';
import { areaCardSchema, type AreaCard } from '@ferngate/domain/schemas/area';
import { latLonSchema } from '@ferngate/domain/schemas/common';
import { sortAreaCards } from '@ferngate/domain/search';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { AreaSearch } from '@/lib/query-keys';
import type { PhoneStorage } from '@/services/storage/phone-storage';
import type { StorageKey } from '@/services/storage/storage-limits';

const RESULTS_PREFIX = 'cache/results/';
const MAX_SEARCH_COUNT = 12;
export const MAX_STORED_CARD_COUNT = 100;
/** Centres that round to the same hundredth of a degree, about 1 km, share a key. */
const CENTRE_DECIMALS = 2;

const resultsSchema = z.object({ centre: latLonSchema, cards: z.array(areaCardSchema) });

function getFilterPrefix({ centre, ...filter }: AreaSearch): StorageKey {
  return `${RESULTS_PREFIX}${hashKey([filter])}/`;
}

export async function writeResults(
  storage: PhoneStorage,
  search: AreaSearch,
  cards: AreaCard[]
): Promise<void> {
  const { centre } = search;
  const cell = [centre.lat, centre.lon].map((degrees) => degrees.toFixed(CENTRE_DECIMALS)).join();
  await storage.write([
    `${getFilterPrefix(search)}${cell}`,
    { centre, cards: cards.slice(0, MAX_STORED_CARD_COUNT) },
  ]);
  await storage.removeOldest(RESULTS_PREFIX, MAX_SEARCH_COUNT);
}

/**
 * Returns the stored results with the same filter and the nearest centre. A phone never reports
 * the same position twice, so they are measured again from the centre of `search`.
 */
export async function readResults(storage: PhoneStorage, search: AreaSearch): Promise<AreaCard[]> {
  const [nearest] = (await storage.readAll(getFilterPrefix(search), resultsSchema))
    .map(({ centre, cards }) => ({ cards, offsetM: measureDistanceM(centre, search.centre) }))
    .sort((first, second) => first.offsetM - second.offsetM);
  if (!nearest || nearest.offsetM === 0) return nearest?.cards ?? [];

  const cards = nearest.cards
    .map((card) => ({
      ...card,
      distanceM: measureDistanceM(search.centre, card.nearestEntrance ?? card.centroid),
    }))
    .filter((card) => card.distanceM <= search.radiusKm * 1000);
  return sortAreaCards(cards, search.sort);
}

/** Applies `update` to each stored result list that holds the area. */
export async function updateResults(
  storage: PhoneStorage,
  areaId: string,
  update: (cards: AreaCard[]) => AreaCard[]
): Promise<void> {
  for (const key of await storage.listKeys(RESULTS_PREFIX)) {
    const results = await storage.read(key, resultsSchema);
    if (results?.cards.some((card) => card.id === areaId)) {
      await storage.write([key, { ...results, cards: update(results.cards) }]);
    }
  }
}
