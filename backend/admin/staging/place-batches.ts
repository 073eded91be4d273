import type { PlaceRecord } from '@ferngate/domain/places';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { PLACE_BATCH_SIZE, upsertPlaces } from '../../services/place-writes';
import type { Tally } from '../report';

/** Accepts a whole number with or without thousands separators, and returns null for other text. */
export function parsePopulation(text = ''): number | null {
  return /^(\d{1,9}|\d{1,3}([\s,.'’]\d{3}){1,2})$/.test(text)
    ? Number(text.replace(/\D/g, ''))
    : null;
}

export async function writePlaceBatches(
  tx: Transaction,
  sourceName: string,
  batches: AsyncIterable<PlaceRecord[]>,
  tally: Tally
): Promise<void> {
  for await (const records of batches) {
    const { added, updated, unchanged } = await upsertPlaces(tx, sourceName, records);
    tally.added += added;
    tally.updated += updated;
    tally.unchanged += unchanged;
  }
  // Place Search keeps its plan until the statistics change, and may have made it on empty tables.
  if (tally.added >= PLACE_BATCH_SIZE) await tx.execute(sql`analyze places, place_keys`);
}
