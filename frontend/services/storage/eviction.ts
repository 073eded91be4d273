import { StorageError } from '@/lib/errors';
import {
  getSection,
  MAX_CACHE_BYTES,
  MAX_RETAINED_BYTES,
  MAX_TOTAL_BYTES,
  MAX_VALUE_BYTES,
  type StorageKey,
} from '@/services/storage/storage-limits';

/** Bytes by key, from the least to the most recently written. */
export type SizeIndex = Map<StorageKey, number>;

function isCacheKey(key: StorageKey): boolean {
  return getSection(key) === 'cache';
}

export function sumBytes(sizes: SizeIndex, includesKey: (key: StorageKey) => boolean): number {
  return [...sizes].reduce((total, [key, bytes]) => (includesKey(key) ? total + bytes : total), 0);
}

/** Returns the cache keys to remove before `writes`, or throws if that cannot make enough room. */
export function planEviction(current: SizeIndex, writes: SizeIndex): StorageKey[] {
  const next = new Map([...current, ...writes]);
  const retainedBytes = sumBytes(next, (key) => !isCacheKey(key));
  const isGrowing = retainedBytes > sumBytes(current, (key) => !isCacheKey(key));
  for (const [key, bytes] of writes) {
    const exceedsQuota = isGrowing && retainedBytes > MAX_RETAINED_BYTES[getSection(key)];
    if (exceedsQuota || bytes > MAX_VALUE_BYTES) throw new StorageError('full');
  }

  const cacheQuota = Math.max(0, Math.min(MAX_CACHE_BYTES, MAX_TOTAL_BYTES - retainedBytes));
  let excessBytes = sumBytes(next, isCacheKey) - cacheQuota;
  const evictedKeys: StorageKey[] = [];
  for (const [key, bytes] of current) {
    if (excessBytes > 0 && isCacheKey(key) && !writes.has(key)) {
      evictedKeys.push(key);
      excessBytes -= bytes;
    }
  }
  if (excessBytes > 0) throw new StorageError('full');
  return evictedKeys;
}
