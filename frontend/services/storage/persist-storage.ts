import type { z } from 'zod';
import type { PersistStorage } from 'zustand/middleware';
import { showErrorToast } from '@/components/ui/error-toast';
import { appStorage } from '@/services/storage/app-storage';

/**
 * Storage for zustand's `persist` that is never evicted. Sign-out clears the `member` section.
 * Stored state that does not match `stateSchema` is ignored.
 */
export function createPersistStorage<State>(
  section: 'device' | 'member',
  stateSchema: z.ZodType<State>
): PersistStorage<State> {
  return {
    async getItem(name) {
      const state = await appStorage.read(`${section}/${name}`, stateSchema);
      return state === undefined ? null : { state };
    },
    setItem: (name, { state }) =>
      appStorage.write([`${section}/${name}`, state]).catch(showErrorToast),
    removeItem: (name) => appStorage.remove(`${section}/${name}`).catch(showErrorToast),
  };
}
