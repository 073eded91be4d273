import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { FavouritesStorage } from '@/services/storage/favourites-storage';
import type { PhoneStorage } from '@/services/storage/phone-storage';
import { getOwner, type SessionState } from '@/store/session-store';
import type { Api } from '@/types/api';

export interface CacheContext {
  api: Api;
  storage: PhoneStorage;
  favouritesStorage: FavouritesStorage;
  queryClient: QueryClient;
  sessionStore: StoreApi<SessionState>;
  /** Tells the member that something that should be kept could not be stored. */
  onStorageError(error: unknown): void;
  onAreaMerged(areaId: string, survivor: { id: string; name: string }): Promise<void>;
}

export function getOwnerId({
  sessionStore,
}: Pick<CacheContext, 'sessionStore'>): string | undefined {
  return getOwner(sessionStore.getState())?.id;
}

/** The cache is optional: without an entry, the next read goes to the server. */
export function ignoreCacheError(): undefined {
  return undefined;
}
