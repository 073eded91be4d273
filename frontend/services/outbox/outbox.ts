import { ApiError } from '@ferngate/domain/errors';
import { REQUEST_TIMEOUT_MS } from '@/services/http-client';
import { isPendingEntry, type Change, type OutboxEntry } from '@/services/outbox/change';
import { createEntryStore, getEntryKey, type EntryStore } from '@/services/outbox/entry-store';
import {
  getRetryDelayMs,
  limitWait,
  listPredecessors,
  postdateSuccessors,
} from '@/services/outbox/scheduling';
import { sendChange, type ChangeResult } from '@/services/outbox/send-change';
import type { PhoneStorage } from '@/services/storage/phone-storage';
import type { Api } from '@/types/api';

export type Delivery = 'sent' | 'queued';

interface OutboxDependencies {
  api: Api;
  storage: PhoneStorage;
  /** Whether the API client holds this member's token and the server is reachable. */
  canSendAs(userId: string): boolean;
  /** Awaited before the entry is removed, so that the change never leaves the screen. */
  onSent(entry: OutboxEntry, result: ChangeResult, isReplay: boolean): Promise<void>;
  onRefused(entry: OutboxEntry): void;
  /** Called when something was sent or refused, and nothing else is ready. */
  onIdle(): void;
}

export interface Outbox extends Pick<EntryStore, 'state' | 'open'> {
  /**
   * Stores the change, then sends it if it can. Rejects, keeping nothing, if storing fails or a
   * 4xx arrives within `MAX_WAIT_MS`.
   */
  submit(userId: string, change: Change): Promise<Delivery>;
  /** Sends what is pending without waiting out any back-off. */
  flush(): void;
  retry(entry: OutboxEntry): Promise<void>;
  discard(entry: OutboxEntry): Promise<void>;
  /** Points the changes for a merged area at its survivor. */
  redirect(areaId: string, survivor: { id: string; name: string }): Promise<void>;
  cancelRetries(): void;
}

/** The state of one entry's delivery, which lasts only as long as the process. */
interface Progress {
  isInFlight: boolean;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
  waiter?: { resolve(delivery: Delivery): void; reject(error: unknown): void };
}

export function createOutbox(dependencies: OutboxDependencies): Outbox {
  const { api, storage, canSendAs, onSent, onRefused, onIdle } = dependencies;
  const store = createEntryStore(storage);
  const progressByKey = new Map<string, Progress>();
  const getEntries = (): OutboxEntry[] => store.state.getState().entries;
  let isDraining = false;
  let hasSettledEntry = false;

  function getProgress(entry: OutboxEntry): Progress {
    const key = getEntryKey(entry);
    const progress = progressByKey.get(key) ?? { isInFlight: false, failureCount: 0 };
    progressByKey.set(key, progress);
    return progress;
  }

  function isReady(entry: OutboxEntry): boolean {
    const { isInFlight, retryTimer } = getProgress(entry);
    if (isInFlight || retryTimer || !isPendingEntry(entry) || !canSendAs(entry.userId))
      return false;
    return listPredecessors(getEntries(), entry).length === 0;
  }

  async function removeEntry(entry: OutboxEntry): Promise<void> {
    await store.remove(entry);
    clearTimeout(getProgress(entry).retryTimer);
    progressByKey.delete(getEntryKey(entry));
  }

  // A full disk must not stop the sending that frees it, so these two writes may fail.
  async function recordAttemptStart(entry: OutboxEntry): Promise<void> {
    await store.patch(entry, { sentAt: Date.now() }).catch(() => undefined);
  }

  async function recordAttemptEnd(entry: OutboxEntry, latencyMs: number): Promise<void> {
    await store
      .update((entries) => postdateSuccessors(entries, entry, latencyMs))
      .then(() => store.patch(entry, { sentAt: undefined }))
      .catch(() => undefined);
  }

  /** A killed process's request can still reach the server, and must not overtake later ones. */
  async function awaitInterruptedAttempt(entry: OutboxEntry): Promise<void> {
    const progress = getProgress(entry);
    if (entry.sentAt === undefined || progress.isInFlight) return;
    progress.isInFlight = true;
    const remainingMs = REQUEST_TIMEOUT_MS - Math.max(0, Date.now() - entry.sentAt);
    if (remainingMs > 0) await new Promise((resolve) => setTimeout(resolve, remainingMs));
    await recordAttemptEnd(entry, REQUEST_TIMEOUT_MS);
    progress.isInFlight = false;
    void drainEntries();
  }

  /** Rejects when the entry should be tried again later. */
  async function deliverEntry(entry: OutboxEntry, progress: Progress): Promise<void> {
    await recordAttemptStart(entry);
    if (!canSendAs(entry.userId)) return recordAttemptEnd(entry, 0);
    const startedAt = Date.now();
    try {
      const result = await sendChange(api, entry).finally(() =>
        recordAttemptEnd(entry, Date.now() - startedAt)
      );
      await onSent(entry, result, !progress.waiter);
      await removeEntry(entry);
      progress.waiter?.resolve('sent');
    } catch (error) {
      if (!(error instanceof ApiError) || error.status >= 500) throw error;
      // Rejecting first ends the wait, so that an entry reported as queued is never removed here.
      if (progress.waiter) {
        progress.waiter.reject(error);
        await removeEntry(entry);
        return;
      }
      if ([401, 408, 429].includes(error.status)) throw error;
      await store.patch(entry, { refusal: error.message });
      onRefused(entry);
    }
    hasSettledEntry = true;
  }

  async function attemptEntry(entry: OutboxEntry): Promise<void> {
    const progress = getProgress(entry);
    progress.isInFlight = true;
    try {
      await deliverEntry(entry, progress);
    } catch (error) {
      progress.waiter?.resolve('queued');
      progress.failureCount += 1;
      // Otherwise the next sign-in or reconnection flushes the outbox.
      if (canSendAs(entry.userId)) {
        progress.retryTimer = setTimeout(
          () => {
            progress.retryTimer = undefined;
            void drainEntries();
          },
          getRetryDelayMs(progress.failureCount, error)
        );
      }
    }
    progress.isInFlight = false;
    void drainEntries();
  }

  /** Sends one entry at a time, so that new favourites reach the end of the list in order. */
  async function drainEntries(): Promise<void> {
    if (isDraining) return;
    isDraining = true;
    for (let entry = getEntries().find(isReady); entry; entry = getEntries().find(isReady)) {
      await limitWait(attemptEntry(entry));
    }
    isDraining = false;
    if (hasSettledEntry) onIdle();
    hasSettledEntry = false;
  }

  function cancelRetries(): void {
    for (const progress of progressByKey.values()) {
      clearTimeout(progress.retryTimer);
      progress.retryTimer = undefined;
    }
  }

  return {
    state: store.state,
    cancelRetries,

    async open(userId) {
      await store.open(userId);
      for (const entry of getEntries()) void awaitInterruptedAttempt(entry);
    },

    async submit(userId, change) {
      const entry = await store.append(userId, change);
      const isBlocked = listPredecessors(getEntries(), entry).some(
        (other) => getProgress(other).retryTimer
      );
      if (isBlocked || !canSendAs(userId)) return 'queued';

      const progress = getProgress(entry);
      const delivery = new Promise<Delivery>((resolve, reject) => {
        progress.waiter = { resolve, reject };
      });
      void drainEntries();
      try {
        return (await limitWait(delivery)) ?? 'queued';
      } finally {
        progress.waiter = undefined;
      }
    },

    flush() {
      cancelRetries();
      void drainEntries();
    },

    async retry(entry) {
      await store.patch(entry, { refusal: null });
      void drainEntries();
    },

    async discard(entry) {
      await removeEntry(entry);
      void drainEntries();
    },

    redirect: (areaId, survivor) =>
      store.update((entries) =>
        entries
          .filter((entry) => entry.change.areaId === areaId)
          .map((entry) => ({
            ...entry,
            change: { ...entry.change, areaId: survivor.id, areaName: survivor.name },
          }))
      ),
  };
}
