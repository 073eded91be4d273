import type { LatLon } from '@ferngate/domain/schemas/common';
import { useShallow } from 'zustand/react/shallow';
import type { AreaSearch } from '@/lib/query-keys';
import { useFilterStore } from '@/store/filter-store';
import { usePositionStore } from '@/store/position-store';

/** The picked place, or else the device's position, or null while there is neither. */
export function useSearchCentre(): LatLon | null {
  const placeCentre = useFilterStore(
    useShallow(({ place }) => place && { lat: place.lat, lon: place.lon })
  );
  const position = usePositionStore((state) => state.position);
  return placeCentre ?? position;
}

export function useSearchQuery(): AreaSearch | null {
  const centre = useSearchCentre();
  return useFilterStore(useShallow(({ filter }) => centre && { ...filter, centre }));
}
