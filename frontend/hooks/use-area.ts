import type { Area } from '@ferngate/domain/schemas/area';
import { useQuery } from '@tanstack/react-query';
import { usePendingChanges } from '@/hooks/use-outbox';
import { useRetryToast } from '@/hooks/use-retry-toast';
import { getDataLayer } from '@/services/active-data-layer';
import { getAreaOptions } from '@/services/cache/area-query';
import { applyRatingChange, findLastRatingChange } from '@/services/outbox/apply-changes';

interface AreaResult {
  /** The survivor when the requested area was merged, so its id may differ. */
  area: Area | undefined;
  /** Whether `area` includes a rating that has not been sent yet. */
  isRatingPending: boolean;
  isLoading: boolean;
  /** Null while a saved copy is shown. */
  error: Error | null;
  refetch(): unknown;
}

export function useArea(areaId: string | undefined): AreaResult {
  const {
    data: area,
    error,
    isFetching,
    isLoading,
    refetch,
  } = useQuery(getAreaOptions(getDataLayer(), areaId));
  const changes = usePendingChanges();
  const ratingChange = area && findLastRatingChange(changes, area.id);
  useRetryToast(area !== undefined && error !== null && !isFetching, refetch);
  return {
    area: area && ratingChange ? applyRatingChange(area, ratingChange) : area,
    isRatingPending: ratingChange !== undefined,
    isLoading,
    error: area ? null : error,
    refetch: () => refetch(),
  };
}
