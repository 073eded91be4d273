import { formatCount } from '@ferngate/domain/format';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showToast } from '@/components/ui/toast';
import { showErrorToast } from '@/components/ui/error-toast';
import { queryKeys } from '@/lib/query-keys';
import { getDataLayer } from '@/services/active-data-layer';
import { readTrips, type Trip, type TripRequest } from '@/services/storage/trip-storage';
import { saveTrip } from '@/services/trips';

/** Newest first. */
export function useTrips(): UseQueryResult<Trip[]> {
  return useQuery({ queryKey: queryKeys.trips, queryFn: () => readTrips(getDataLayer().storage) });
}

export function useSaveTrip(): UseMutationResult<number, unknown, TripRequest> {
  return useMutation({
    mutationFn: (request) => saveTrip(getDataLayer(), request),
    onSuccess: (areaCount) =>
      showToast({
        message:
          areaCount === 0
            ? 'This search has no areas to save'
            : `${formatCount(areaCount, 'area')} saved for use offline`,
      }),
    onError: showErrorToast,
  });
}
