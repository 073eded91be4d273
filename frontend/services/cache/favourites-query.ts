import type { Favourite } from '@ferngate/domain/schemas/favourite';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import type { CacheContext } from '@/services/cache/cache-context';
import { restoreQuery, updateQuery, type PersistedQuery } from '@/services/cache/persisted-query';

// Longer than other queries', since every heart on screen observes this large response.
const STALE_TIME_MS = 5 * 60 * 1000;

function getPersistedFavourites(
  context: CacheContext,
  userId: string
): PersistedQuery<Favourite[]> {
  const { favouritesStorage, onStorageError } = context;
  return {
    queryKey: queryKeys.favourites(userId),
    load: () => favouritesStorage.load(userId),
    save: (favourites) => favouritesStorage.save(userId, favourites).catch(onStorageError),
  };
}

export function getFavouritesOptions(
  context: CacheContext,
  userId: string | undefined
): UseQueryOptions<Favourite[]> {
  if (!userId) return { queryKey: queryKeys.favourites(''), queryFn: skipToken };

  const persisted = getPersistedFavourites(context, userId);
  return {
    queryKey: persisted.queryKey,
    queryFn: async ({ signal }) => {
      await restoreQuery(context, persisted);
      return context.api.listFavourites(signal);
    },
    meta: { onData: persisted.save },
    staleTime: STALE_TIME_MS,
    // Sharing compares by index, so a move would copy every outline that it shifts.
    structuralSharing: false,
  };
}

/** The favourites that the server last reported, or none for a visitor. */
export async function readFavourites(context: CacheContext): Promise<Favourite[]> {
  const { user } = context.sessionStore.getState();
  return (user && (await restoreQuery(context, getPersistedFavourites(context, user.id)))) ?? [];
}

export async function updateFavourites(
  context: CacheContext,
  update: (favourites: Favourite[]) => Favourite[]
): Promise<void> {
  const { user } = context.sessionStore.getState();
  if (user) await updateQuery(context, getPersistedFavourites(context, user.id), update);
}
