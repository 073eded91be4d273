import { QueryObserver } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { getOwnerId, type CacheContext } from '@/services/cache/cache-context';
import { getFavouritesOptions } from '@/services/cache/favourites-query';
import {
  createQueryClient,
  isServerQuery,
  markInvalidated,
  refetchInvalidated,
} from '@/services/cache/query-client';
import { recordSentChange } from '@/services/cache/sent-changes';
import { createConnectivity, type Connectivity } from '@/services/connectivity';
import { isCommentChange } from '@/services/outbox/change';
import { createOutbox, type Outbox } from '@/services/outbox/outbox';
import { createSessionManager, type SessionManager } from '@/services/session-manager';
import { createFavouritesStorage } from '@/services/storage/favourites-storage';
import type { TokenStore } from '@/types/token-store';

interface DataLayerDependencies extends Pick<
  CacheContext,
  'api' | 'storage' | 'sessionStore' | 'onStorageError'
> {
  tokenStore: TokenStore;
  onPrivateDataCleared(): void;
  /** A read found that the session has ended. */
  onSignInRequired(): void;
  /** The server refused a replayed change, which is now set aside. */
  onChangeRefused(): void;
}

/** The session, cache and outbox of one phone. It uses neither React nor a native module. */
export interface DataLayer extends CacheContext {
  connectivity: Connectivity;
  outbox: Outbox;
  session: SessionManager;
  /** Resolves once the stored session is restored, without waiting for the server. */
  start(): Promise<void>;
  stop(): void;
}

export function createDataLayer(dependencies: DataLayerDependencies): DataLayer {
  const { api, storage, sessionStore, onStorageError } = dependencies;
  const queryClient = createQueryClient();
  const connectivity = createConnectivity(api);
  const getUserId = (): string | undefined => sessionStore.getState().user?.id;
  let subscriptions: (() => void)[] = [];
  let isRunning = false;

  const context: CacheContext = {
    api,
    storage,
    favouritesStorage: createFavouritesStorage(storage),
    queryClient,
    sessionStore,
    onStorageError,
    onAreaMerged: (areaId, survivor) => outbox.redirect(areaId, survivor),
  };

  const outbox = createOutbox({
    api,
    storage,
    canSendAs: (userId) =>
      isRunning && userId === getUserId() && connectivity.state.getState().isOnline,
    async onSent({ userId, change }, result, isReplay) {
      if (userId !== getOwnerId(context)) return;
      await recordSentChange(context, change, result);
      // Another device's later change may have outranked a replayed one.
      if (isReplay && !isCommentChange(change))
        markInvalidated(queryClient, queryKeys.allFavourites);
    },
    onRefused({ userId, change }) {
      if (userId !== getUserId()) return;
      markInvalidated(queryClient, queryKeys.area(change.areaId));
      dependencies.onChangeRefused();
    },
    onIdle: () => refetchInvalidated(queryClient),
  });

  const session = createSessionManager({ ...dependencies, ...context, outbox });

  /** Keeps the favourites fetched and stored in full, whether or not a screen shows them. */
  function observeFavourites(): (() => void)[] {
    const observer = new QueryObserver(queryClient, getFavouritesOptions(context, undefined));
    return [
      observer.subscribe(() => undefined),
      sessionStore.subscribe(() => observer.setOptions(getFavouritesOptions(context, getUserId()))),
    ];
  }

  function handleConnectivityChange({ isOnline }: { isOnline: boolean }): void {
    if (!isOnline) return;
    outbox.flush();
    void queryClient.invalidateQueries({ predicate: isServerQuery });
    void session.refreshUser();
  }

  return {
    ...context,
    connectivity,
    outbox,
    session,

    async start() {
      isRunning = true;
      subscriptions = [
        ...observeFavourites(),
        connectivity.state.subscribe(handleConnectivityChange),
      ];
      api.setListener({
        onResponse: connectivity.markOnline,
        onFailure: connectivity.probe,
        onTokenRejected({ isRead }) {
          session.expire();
          if (isRead) dependencies.onSignInRequired();
        },
      });
      await session.restore();
      void session.refreshUser();
    },

    stop() {
      isRunning = false;
      api.setListener(null);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      connectivity.pause();
      outbox.cancelRetries();
      queryClient.clear();
    },
  };
}
