import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getDataLayer } from '@/services/active-data-layer';
import { listPendingChanges, type Change, type OutboxEntry } from '@/services/outbox/change';

/** Pending and refused changes, oldest first. */
export function useUnsentChanges(): OutboxEntry[] {
  return useStore(getDataLayer().outbox.state, (state) => state.entries);
}

/** The changes to show as if the server had taken them, oldest first. */
export function usePendingChanges(): Change[] {
  return useStore(
    getDataLayer().outbox.state,
    useShallow((state) => listPendingChanges(state.entries))
  );
}
