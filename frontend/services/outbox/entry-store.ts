import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { outboxEntrySchema, type Change, type OutboxEntry } from '@/services/outbox/change';
import type { PhoneStorage, StorageEntry } from '@/services/storage/phone-storage';
import type { StorageKey } from '@/services/storage/storage-limits';

/** One member's outbox entries, one storage key each. Memory changes only after storage has. */
export interface EntryStore {
  /** Oldest first. */
  state: StoreApi<{ entries: OutboxEntry[] }>;
  /** Switches to this member's entries. Those of other members stay in storage, untouched. */
  open(userId: string | null): Promise<void>;
  append(userId: string, change: Change): Promise<OutboxEntry>;
  /** Stores the entries that `getUpdates` returns in place of their former versions. */
  update(getUpdates: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void>;
  /** Does nothing if the entry has been removed. */
  patch(entry: OutboxEntry, fields: Partial<OutboxEntry>): Promise<void>;
  remove(entry: OutboxEntry): Promise<void>;
}

export function getOutboxPrefix(userId: string): StorageKey {
  return `outbox/${userId}/`;
}

export function getEntryKey(entry: OutboxEntry): StorageKey {
  return `${getOutboxPrefix(entry.userId)}${entry.sequence}`;
}

function isSameEntry(first: OutboxEntry, second: OutboxEntry): boolean {
  return first.sequence === second.sequence && first.userId === second.userId;
}

export function createEntryStore(storage: PhoneStorage): EntryStore {
  const state = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  const runExclusively = pLimit(1);
  const getEntries = (): OutboxEntry[] => state.getState().entries;
  // Never decreases, so that a late response cannot remove a newer entry with the same key.
  let lastSequence = 0;

  async function loadEntries(userId: string): Promise<OutboxEntry[]> {
    const prefix = getOutboxPrefix(userId);
    // From the keys, so that an entry that this version cannot read is not overwritten.
    for (const key of await storage.listKeys(prefix)) {
      lastSequence = Math.max(lastSequence, Number(key.slice(prefix.length)) || 0);
    }
    const entries = await storage.readAll(prefix, outboxEntrySchema);
    return entries.sort((first, second) => first.sequence - second.sequence);
  }

  const store: EntryStore = {
    state,
    open: (userId) =>
      runExclusively(async () => {
        state.setState({ entries: userId ? await loadEntries(userId) : [] });
      }),
    append: (userId, change) =>
      runExclusively(async () => {
        lastSequence += 1;
        const entry = outboxEntrySchema.parse({
          userId,
          sequence: lastSequence,
          change,
          actedAt: Date.now(),
          refusal: null,
        });
        await storage.write([getEntryKey(entry), entry]);
        state.setState({ entries: [...getEntries(), entry] });
        return entry;
      }),
    update: (getUpdates) =>
      runExclusively(async () => {
        const updates = getUpdates(getEntries());
        if (updates.length === 0) return;
        await storage.write(...updates.map((entry): StorageEntry => [getEntryKey(entry), entry]));
        state.setState({
          entries: getEntries().map(
            (entry) => updates.find((update) => isSameEntry(update, entry)) ?? entry
          ),
        });
      }),
    patch: (entry, fields) =>
      store.update((entries) =>
        entries
          .filter((other) => isSameEntry(other, entry))
          .map((other) => ({ ...other, ...fields }))
      ),
    remove: (entry) =>
      runExclusively(async () => {
        await storage.remove(getEntryKey(entry));
        state.setState({ entries: getEntries().filter((other) => !isSameEntry(other, entry)) });
      }),
  };
  return store;
}
