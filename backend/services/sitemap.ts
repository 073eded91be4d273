import { and, between, eq, sum } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { areaCells, areaSearch } from '../db/schema/area-index';

// The protocol allows 50,000 URLs in a sitemap. Ids are random, so shards stay near their mean.
const MAX_SHARD_SIZE = 50_000;
const MAX_MEAN_SHARD_SIZE = 10_000;
const UUID_DIGIT_COUNT = 32;

/** Splits the id space by leading hexadecimal digits. One shard has the empty prefix. */
export function listShardPrefixes(areaCount: number): string[] {
  let prefixes = [''];
  while (areaCount / prefixes.length > MAX_MEAN_SHARD_SIZE) {
    prefixes = prefixes.flatMap((prefix) =>
      Array.from('0123456789abcdef', (digit) => prefix + digit)
    );
  }
  return prefixes;
}

/** Reads the map's count for the whole world, since counting the rows takes a scan. */
export async function countActiveAreas(db: Executor): Promise<number> {
  const rows = await db
    .select({ areaCount: sum(areaCells.areaCount) })
    .from(areaCells)
    .where(and(eq(areaCells.zoom, 0), eq(areaCells.flags, 0)));
  return Number(rows[0]?.areaCount ?? 0);
}

export async function listActiveAreaIds(db: Executor, prefix: string): Promise<string[]> {
  const rows = await db
    .select({ id: areaSearch.id })
    .from(areaSearch)
    .where(
      between(
        areaSearch.id,
        prefix.padEnd(UUID_DIGIT_COUNT, '0'),
        prefix.padEnd(UUID_DIGIT_COUNT, 'f')
      )
    )
    .orderBy(areaSearch.id)
    .limit(MAX_SHARD_SIZE);
  return rows.map((row) => row.id);
}
