import { OUTLINE_VERTEX_COUNT } from '@ferngate/domain/limits';
import type { Area } from '@ferngate/domain/schemas/area';
import { z } from 'zod';
import { countVertices, decodeAreas, encodeAreas } from '@/services/storage/area-codec';
import type { PhoneStorage, StorageEntry } from '@/services/storage/phone-storage';
import type { StorageKey } from '@/services/storage/storage-limits';

// A pack holds many areas in full, under one key for each last hex digit of their ids. So each
// value stays small, and one area can be read or replaced without the other fifteen shards.
const SHARDS = [...'0123456789abcdef'];
/** Above this, large outlines are downsampled. One that a member drew is never large. */
const MAX_EXACT_VERTEX_COUNT = 100_000;
const MAX_BLOCKING_MS = 16;

export function getShard(areaId: string): string {
  return areaId.slice(-1);
}

/** Yields to the event loop between items, so that a large pack does not freeze the screen. */
async function mapWithoutBlocking<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  let resumedAt = Date.now();
  for (const item of items) {
    if (Date.now() - resumedAt > MAX_BLOCKING_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      resumedAt = Date.now();
    }
    results.push(mapItem(item));
  }
  return results;
}

/** Returns the entries to write for `shards` of the pack of `areas`. */
export function encodeAreaPack(
  prefix: StorageKey,
  areas: Area[],
  shards = SHARDS
): Promise<StorageEntry[]> {
  const vertexCount = areas.reduce((count, area) => count + countVertices(area.geometry), 0);
  const maxVertexCount = vertexCount > MAX_EXACT_VERTEX_COUNT ? OUTLINE_VERTEX_COUNT.max : Infinity;
  return mapWithoutBlocking(shards, (shard) => {
    const shardAreas = areas.filter((area) => getShard(area.id) === shard);
    return [
      `${prefix}${shard}`,
      shardAreas.length > 0 ? encodeAreas(shardAreas, maxVertexCount) : '',
    ];
  });
}

export async function readAreaPack(storage: PhoneStorage, prefix: StorageKey): Promise<Area[]> {
  const texts = await storage.readAll(prefix, z.string());
  return (await mapWithoutBlocking(texts.filter(Boolean), decodeAreas)).flat();
}

/** Reads the areas of the one shard that would hold `areaId`. */
export async function readAreaShard(
  storage: PhoneStorage,
  prefix: StorageKey,
  areaId: string
): Promise<Area[]> {
  const text = await storage.read(`${prefix}${getShard(areaId)}`, z.string());
  return text ? decodeAreas(text) : [];
}
