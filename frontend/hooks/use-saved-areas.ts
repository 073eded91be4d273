import type { Area } from '@ferngate/domain/schemas/area';
import { useQuery } from '@tanstack/react-query';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useOnline } from '@/hooks/use-online';
import { getDataLayer } from '@/services/active-data-layer';
import { getSavedAreasOptions } from '@/services/cache/saved-areas';

/** Saved areas are only a part of the results, so they do not flash up before a quick response. */
const SLOW_RESPONSE_MS = 1000;

interface SavedAreas {
  /** Undefined while the server's results are shown or expected. */
  areas: Area[] | undefined;
  isLoading: boolean;
}

/** The areas on the phone, for when `serverQuery` is offline, has failed or is slow. */
export function useSavedAreas(serverQuery: { isLoading: boolean; isError: boolean }): SavedAreas {
  const isOnline = useOnline();
  const isSlow = useDelayedFlag(serverQuery.isLoading || serverQuery.isError, SLOW_RESPONSE_MS);
  const isNeeded = !isOnline || serverQuery.isError || isSlow;
  const { data, isLoading } = useQuery({
    ...getSavedAreasOptions(getDataLayer()),
    enabled: isNeeded,
  });
  return { areas: isNeeded ? data : undefined, isLoading };
}
