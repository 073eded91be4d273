import type { StorageDriver } from '@/services/storage/phone-storage';

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_DATABASE_BYTES = 6 * 1024 * 1024;

export type Rows = Map<string, string>;

export function measureRowsBytes(rows: Rows) {
  return [...rows].reduce(
    (total, [key, text]) => total + Buffer.byteLength(key) + Buffer.byteLength(text),
    0
  );
}

/** AsyncStorage over `rows`, which fails where Android's documented size limits make it fail. */
export function createAndroidDriver(rows: Rows): StorageDriver {
  function readRow(key: string) {
    const text = rows.get(key) ?? null;
    if (text && Buffer.byteLength(text) > MAX_ROW_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return text;
  }

  return {
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => readRow(key),
    multiGet: async (keys) => keys.map((key) => [key, readRow(key)] as const),
    async multiSet(pairs) {
      if (measureRowsBytes(new Map([...rows, ...pairs])) > MAX_DATABASE_BYTES)
        throw new Error('database or disk is full');
      for (const [key, text] of pairs) rows.set(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) rows.delete(key);
    },
  };
}
