import { strToU8 } from 'fflate';
import pLimit from 'p-limit';
import { z } from 'zod';
import { StorageError } from '@/lib/errors';
import { planEviction, sumBytes, type SizeIndex } from '@/services/storage/eviction';
import { getSection, type StorageKey } from '@/services/storage/storage-limits';

const FORMAT_VERSION = 1;
const KEY_NAMESPACE = 'ferngate/';

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  savedAt: z.number(),
  value: z.unknown(),
});

/** The part of AsyncStorage that the app uses. */
export interface StorageDriver {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export type StorageEntry = [key: StorageKey, value: unknown];

/** Versioned JSON values within Android's size limits. Operations run in the order of the calls. */
export interface PhoneStorage {
  /** Resolves with undefined for a missing or unreadable value. Only the cache drops the latter. */
  read<Value>(key: StorageKey, schema: z.ZodType<Value>): Promise<Value | undefined>;
  readAll<Value>(prefix: StorageKey, schema: z.ZodType<Value>): Promise<Value[]>;
  listKeys(prefix: StorageKey): Promise<StorageKey[]>;
  /** Evicts cache entries as needed. Rejects with StorageError. */
  write(...entries: StorageEntry[]): Promise<void>;
  remove(...keys: StorageKey[]): Promise<void>;
  removeAll(...prefixes: StorageKey[]): Promise<void>;
  /** Keeps only the `count` most recently written keys under `prefix`. */
  removeOldest(prefix: StorageKey, count: number): Promise<void>;
  measureBytes(prefix: StorageKey): Promise<number>;
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function measureRowBytes(key: StorageKey, text: string): number {
  const row = KEY_NAMESPACE + key + text;
  // The large rows are base64, for which encoding the text only to count it would be wasted.
  return /[^ -~]/.test(row) ? strToU8(row).length : row.length;
}

export function createPhoneStorage(driver: StorageDriver): PhoneStorage {
  const runExclusively = pLimit(1);
  let sizeIndex: SizeIndex | undefined;

  async function findKeys(prefixes: string[]): Promise<StorageKey[]> {
    return (await driver.getAllKeys())
      .filter((key) => prefixes.some((prefix) => key.startsWith(KEY_NAMESPACE + prefix)))
      .map((key) => key.slice(KEY_NAMESPACE.length) as StorageKey);
  }

  /** Built from the rows at the first write, so that it cannot disagree with them after a kill. */
  async function loadSizeIndex(): Promise<SizeIndex> {
    if (sizeIndex) return sizeIndex;
    const keys = await findKeys(['']);
    const texts = new Map(
      keys.length > 0 ? await driver.multiGet(keys.map((key) => KEY_NAMESPACE + key)) : []
    );
    const rows = keys.map((key) => {
      const text = texts.get(KEY_NAMESPACE + key) ?? '';
      return { key, bytes: measureRowBytes(key, text), savedAt: parseEnvelope(text)?.savedAt ?? 0 };
    });
    rows.sort((first, second) => first.savedAt - second.savedAt);
    sizeIndex = new Map(rows.map((row) => [row.key, row.bytes]));
    return sizeIndex;
  }

  async function removeKeys(keys: StorageKey[]): Promise<void> {
    if (keys.length === 0) return;
    await driver.multiRemove(keys.map((key) => KEY_NAMESPACE + key));
    keys.forEach((key) => sizeIndex?.delete(key));
  }

  async function readValue<Value>(
    key: StorageKey,
    schema: z.ZodType<Value>
  ): Promise<Value | undefined> {
    const text = await driver.getItem(KEY_NAMESPACE + key).catch(() => '');
    if (text === null) return undefined;
    const result = schema.safeParse(parseEnvelope(text)?.value);
    if (!result.success && getSection(key) === 'cache') await removeKeys([key]);
    return result.data;
  }

  async function writeEntries(entries: StorageEntry[]): Promise<void> {
    const rows = entries.map(([key, value]) => ({
      key,
      text: JSON.stringify({ version: FORMAT_VERSION, savedAt: Date.now(), value }),
    }));
    const sizes = await loadSizeIndex();
    const rowSizes = new Map(rows.map(({ key, text }) => [key, measureRowBytes(key, text)]));
    await removeKeys(planEviction(sizes, rowSizes));
    await driver.multiSet(rows.map(({ key, text }) => [KEY_NAMESPACE + key, text]));
    for (const [key, bytes] of rowSizes) {
      sizes.delete(key);
      sizes.set(key, bytes);
    }
  }

  /** When the disk itself is full, the whole cache gives way to a write that must be kept. */
  async function writeWithRetry(entries: StorageEntry[]): Promise<void> {
    if (entries.length === 0) return;
    try {
      await writeEntries(entries);
    } catch (error) {
      const isCacheWrite = entries.every(([key]) => getSection(key) === 'cache');
      if (error instanceof StorageError || isCacheWrite) throw error;
      await removeKeys(await findKeys(['cache/']));
      await writeEntries(entries);
    }
  }

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return runExclusively(() =>
      operation().catch((error: unknown) => {
        if (error instanceof StorageError) throw error;
        // The driver may have applied a part of the operation.
        sizeIndex = undefined;
        throw new StorageError('failed', error);
      })
    );
  }

  return {
    read: (key, schema) => enqueueOperation(() => readValue(key, schema)),
    readAll: (prefix, schema) =>
      enqueueOperation(async () => {
        const keys = await findKeys([prefix]);
        const values = await Promise.all(keys.map((key) => readValue(key, schema)));
        return values.filter((value) => value !== undefined);
      }),
    listKeys: (prefix) => enqueueOperation(() => findKeys([prefix])),
    write: (...entries) => enqueueOperation(() => writeWithRetry(entries)),
    remove: (...keys) => enqueueOperation(() => removeKeys(keys)),
    removeAll: (...prefixes) => enqueueOperation(async () => removeKeys(await findKeys(prefixes))),
    removeOldest: (prefix, count) =>
      enqueueOperation(async () => {
        const keys = [...(await loadSizeIndex()).keys()].filter((key) => key.startsWith(prefix));
        await removeKeys(keys.slice(0, -count));
      }),
    measureBytes: (prefix) =>
      enqueueOperation(async () =>
        sumBytes(await loadSizeIndex(), (key) => key.startsWith(prefix))
      ),
  };
}
