import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useOnline } from '@/hooks/use-online';

/** Gives the health check that follows a failure time to raise the offline banner instead. */
const TOAST_DELAY_MS = 1000;

/** Offers Retry when saved data stands in for a failed request although the server is reachable. */
export function useRetryToast(hasFailed: boolean, refetch: () => unknown): void {
  const isOnline = useOnline();
  const isDue = useDelayedFlag(hasFailed && isOnline, TOAST_DELAY_MS);
  useEffect(() => {
    if (!isDue) return;
    showToast({
      message: 'Couldn’t refresh – showing saved data',
      action: { label: 'Retry', onPress: () => refetch() },
    });
  }, [isDue, refetch]);
}
