/** The first segment of a key. It decides the quota, eviction, and what sign-out clears. */
type StorageSection = 'device' | 'member' | 'outbox' | 'favourites' | 'trips' | 'cache';
export type StorageKey = `${StorageSection}/${string}`;

/** Android cannot read a row above 2 MB. */
export const MAX_VALUE_BYTES = 1_500_000;
/** Android's database ends at 6 MB, of which SQLite's own pages take a part. */
export const MAX_TOTAL_BYTES = 5_000_000;
export const MAX_CACHE_BYTES = 2_000_000;

/**
 * How large all sections but the cache may be together after a write to this one. The steps keep
 * room for favourites when trips are full, and for the outbox and drafts when both are.
 */
export const MAX_RETAINED_BYTES: Record<StorageSection, number> = {
  trips: 4_000_000,
  favourites: 4_500_000,
  device: MAX_TOTAL_BYTES,
  member: MAX_TOTAL_BYTES,
  outbox: MAX_TOTAL_BYTES,
  cache: MAX_TOTAL_BYTES,
};

export function getSection(key: StorageKey): StorageSection {
  return key.slice(0, key.indexOf('/')) as StorageSection;
}
