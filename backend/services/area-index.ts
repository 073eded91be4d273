import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { buildCountedWrite } from './search/cell-counts';
import { buildCardInsert, buildSearchRowInsert } from './search/index-rows';

async function indexAreas(tx: Executor, condition: SQL): Promise<void> {
  await tx.execute(buildCountedWrite(buildSearchRowInsert(condition), 1));
  await tx.execute(buildCardInsert(condition));
}

/**
 * Call this in the transaction that inserted, changed or deleted these areas or their entrances.
 * The transaction must hold the lock on each area's row.
 */
export async function refreshAreaIndex(tx: Executor, areaIds: string[]): Promise<void> {
  if (areaIds.length === 0) return;
  const condition = sql`id = any(${sql.param(areaIds)}::uuid[])`;
  await tx.execute(buildCountedWrite(sql`delete from area_search where ${condition}`, -1));
  await tx.execute(sql`delete from area_cards where ${condition}`);
  await indexAreas(tx, condition);
}

/** Enough after a write that changed only the area's ratings. */
export async function refreshAreaRating(tx: Executor, areaId: string): Promise<void> {
  await tx.execute(sql`
    update area_search set rating_avg = areas.rating_avg, rating_count = areas.rating_count
    from areas where areas.id = ${areaId} and area_search.id = ${areaId}`);
}

/** Rebuilds every derived row. Until `tx` commits, searches read the old rows and writers wait. */
export async function rebuildAreaIndex(tx: Executor): Promise<void> {
  await tx.execute(sql`lock table area_search in exclusive mode`);
  // TRUNCATE would be faster, but it blocks readers.
  await tx.execute(sql`delete from area_search; delete from area_cards; delete from area_cells`);
  await indexAreas(tx, sql`true`);
}
