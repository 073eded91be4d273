import { userSchema, type Session, type User } from '@ferngate/domain/schemas/account';
import pLimit from 'p-limit';
import { getOwnerId, type CacheContext } from '@/services/cache/cache-context';
import { getOutboxPrefix } from '@/services/outbox/entry-store';
import type { Outbox } from '@/services/outbox/outbox';
import { VISITOR_STATE } from '@/store/session-store';
import type { TokenStore } from '@/types/token-store';

const USER_KEY = 'member/user';

interface SessionDependencies extends CacheContext {
  tokenStore: TokenStore;
  outbox: Outbox;
  onPrivateDataCleared(): void;
}

export interface SessionManager {
  /** Reads the stored session. It needs no connection. */
  restore(): Promise<void>;
  start(session: Session): Promise<void>;
  updateUser(user: User): void;
  /** Fetches the member's name, role and suspension, if the server can be reached. */
  refreshUser(): Promise<void>;
  /** Drops a dead token, and keeps the member's data for their next sign-in. */
  expire(): void;
  /** Removes the token and everything private, the member's unsent changes included. */
  end(): Promise<void>;
  /** Also revokes the token, without waiting for the server. Offline, it expires unused. */
  signOut(): Promise<void>;
}

export function createSessionManager(dependencies: SessionDependencies): SessionManager {
  const { api, storage, favouritesStorage, queryClient, sessionStore, tokenStore, outbox } =
    dependencies;
  const { onStorageError, onPrivateDataCleared } = dependencies;
  const runExclusively = pLimit(1);

  /** The token and the user change in one step, so nothing is ever sent as another member. */
  function activateSession({ token, user }: Session): void {
    api.setToken(token);
    sessionStore.setState({ user, expiredUser: null });
    outbox.flush();
  }

  async function clearPrivateData(): Promise<void> {
    api.setToken(null);
    sessionStore.setState(VISITOR_STATE);
    await queryClient.cancelQueries();
    await outbox.open(null);
    onPrivateDataCleared();
    await tokenStore.deleteToken().catch(onStorageError);
    await favouritesStorage.clear().catch(onStorageError);
    await storage.removeAll('cache/', 'member/').catch(onStorageError);
    void queryClient.resetQueries();
  }

  /** For a token whose stored user is missing or damaged. */
  async function recoverUser(token: string): Promise<User | undefined> {
    api.setToken(token);
    const user = await api.getAccount().catch(() => undefined);
    api.setToken(null);
    if (user) await storage.write([USER_KEY, user]).catch(onStorageError);
    return user;
  }

  async function restoreSession(): Promise<void> {
    // Android cannot decrypt a token that was restored from a backup.
    const token = await tokenStore.getToken().catch(() => null);
    let user = await storage.read(USER_KEY, userSchema);
    if (token && !user) user = await recoverUser(token);
    await outbox.open(user?.id ?? null).catch(onStorageError);
    if (user && token) activateSession({ token, user });
    else sessionStore.setState({ user: null, expiredUser: user ?? null });
  }

  async function startSession(session: Session): Promise<void> {
    // A member who did not sign out was not warned, so their outbox stays stored for their return.
    const ownerId = getOwnerId(dependencies);
    if (ownerId && ownerId !== session.user.id) await clearPrivateData();

    // The token is stored only beside its own user.
    await storage
      .write([USER_KEY, session.user])
      .then(() => tokenStore.setToken(session.token))
      .catch(onStorageError);
    await outbox.open(session.user.id).catch(onStorageError);
    await queryClient.cancelQueries();
    activateSession(session);
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  async function endSession(): Promise<void> {
    const ownerId = getOwnerId(dependencies);
    await clearPrivateData();
    if (ownerId) await storage.removeAll(getOutboxPrefix(ownerId)).catch(onStorageError);
  }

  function updateUser(user: User): void {
    if (sessionStore.getState().user?.id !== user.id) return;
    sessionStore.setState({ user });
    storage.write([USER_KEY, user]).catch(onStorageError);
  }

  return {
    restore: () => runExclusively(restoreSession),
    start: (session) => runExclusively(startSession, session),
    end: () => runExclusively(endSession),
    updateUser,

    signOut() {
      api.signOut().catch(() => undefined);
      return runExclusively(endSession);
    },

    async refreshUser() {
      const { user } = sessionStore.getState();
      const fetchedUser = user && (await api.getAccount().catch(() => undefined));
      if (fetchedUser && sessionStore.getState().user === user) updateUser(fetchedUser);
    },

    expire() {
      api.setToken(null);
      sessionStore.setState(({ user }) => ({ user: null, expiredUser: user }));
      runExclusively(() => tokenStore.deleteToken()).catch(onStorageError);
    },
  };
}
