import { SEARCH_RADIUS_KM } from '@ferngate/domain/limits';
import { areaTypeSchema, visitFactSchema } from '@ferngate/domain/schemas/area';
import {
  placeSchema,
  SORT_ORDERS,
  type AreaFilter,
  type Place,
} from '@ferngate/domain/schemas/search';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistStorage } from '@/services/storage/persist-storage';

const MAX_RECENT_PLACES = 5;

const searchFilterSchema = z.object({
  query: z.string(),
  types: z.array(areaTypeSchema),
  minRating: z.number().min(0).max(5),
  parkingOnly: z.boolean(),
  transitOnly: z.boolean(),
  facts: z.array(visitFactSchema),
  radiusKm: z.number().min(SEARCH_RADIUS_KM.min).max(SEARCH_RADIUS_KM.max),
  sort: z.enum(SORT_ORDERS),
});
export type SearchFilter = z.infer<typeof searchFilterSchema>;

const persistedStateSchema = z.object({
  filter: searchFilterSchema,
  /** The search centre, or null to search around the device. */
  place: placeSchema.nullable(),
  recentPlaces: z.array(placeSchema),
});
type FilterState = z.infer<typeof persistedStateSchema> & { isRestored: boolean };

const EMPTY_FILTER: AreaFilter = {
  query: '',
  types: [],
  minRating: 0,
  parkingOnly: false,
  transitOnly: false,
  facts: [],
};

function markRestored(): void {
  useFilterStore.setState({ isRestored: true });
}

export const useFilterStore = create<FilterState>()(
  persist(
    (): FilterState => ({
      filter: { ...EMPTY_FILTER, radiusKm: SEARCH_RADIUS_KM.default, sort: 'distance' },
      place: null,
      recentPlaces: [],
      isRestored: false,
    }),
    {
      name: 'filter',
      storage: createPersistStorage('device', persistedStateSchema),
      partialize: ({ isRestored, ...persistedState }) => persistedState,
      onRehydrateStorage: () => markRestored,
    }
  )
);

export function updateFilter(patch: Partial<SearchFilter>): void {
  useFilterStore.setState(({ filter }) => ({ filter: { ...filter, ...patch } }));
}

/** Keeps the centre, the radius and the sort order. */
export function clearFilters(): void {
  updateFilter(EMPTY_FILTER);
}

export function setPlace(place: Place | null): void {
  useFilterStore.setState(({ recentPlaces }) => {
    if (!place) return { place };
    const otherPlaces = recentPlaces.filter(
      ({ lat, lon }) => lat !== place.lat || lon !== place.lon
    );
    return { place, recentPlaces: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACES) };
  });
}

export function hasActiveFilters(filter: AreaFilter): boolean {
  return (
    filter.query !== '' ||
    filter.minRating > 0 ||
    filter.parkingOnly ||
    filter.transitOnly ||
    filter.types.length > 0 ||
    filter.facts.length > 0
  );
}
