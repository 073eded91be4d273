import { useStore } from 'zustand';
import { getDataLayer } from '@/services/active-data-layer';

/** Whether the server can be reached. */
export function useOnline(): boolean {
  return useStore(getDataLayer().connectivity.state, (state) => state.isOnline);
}
