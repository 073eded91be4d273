import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { buildCellUpdate, buildCountedWrite, toRatingFlagsSql } from './search/cell-counts';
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

/** Enough after a write that changed only the area's ratings. Needs the same lock. */
export async function refreshAreaRating(tx: Executor, areaId: string): Promise<void> {
  const { rows } = await tx.execute<
    Record<'oldFlags' | 'newFlags' | 'gridX' | 'gridY', number>
  >(sql`
    update area_search set rating_avg = areas.rating_avg, rating_count = areas.rating_count
    from areas join area_search previous using (id)
    where areas.id = ${areaId} and area_search.id = ${areaId}
    returning
      ${toRatingFlagsSql(sql`previous.rating_avg`)} as "oldFlags",
      ${toRatingFlagsSql(sql`areas.rating_avg`)} as "newFlags",
      previous.grid_x as "gridX", previous.grid_y as "gridY"`);
  const [row] = rows;
  if (!row || row.oldFlags === row.newFlags) return;

  const cell = sql`${row.gridX}::int, ${row.gridY}::int`;
  await tx.execute(
    buildCellUpdate(
      sql`values (${row.oldFlags}::int, ${cell}, -1), (${row.newFlags}::int, ${cell}, 1)`
    )
  );
}

/** Rebuilds every derived row. Until `tx` commits, searches read the old rows and writers wait. */
export async function rebuildAreaIndex(tx: Executor): Promise<void> {
  await tx.execute(sql`lock table area_search in exclusive mode`);
  // TRUNCATE would be faster, but it blocks readers.
  await tx.execute(sql`delete from area_search; delete from area_cards; delete from area_cells`);
  await indexAreas(tx, sql`true`);
}
