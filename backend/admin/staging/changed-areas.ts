import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../db/client';
import { refreshAreaIndex } from '../../services/area-index';
import type { EntranceCoverage } from '../report';
import { readBatches } from './batches';

const INDEX_BATCH_SIZE = 10_000;

export async function createChangedAreasTable(tx: Transaction): Promise<void> {
  await tx.execute(sql`create temporary table changed_areas (area_id uuid) on commit drop`);
}

/** Runs a write that returns `area_id`, notes those areas as changed, and returns its row count. */
export async function runTrackedWrite(tx: Transaction, write: SQL): Promise<number> {
  const { rowCount } = await tx.execute(
    sql`with written as (${write}) insert into changed_areas select area_id from written`
  );
  return rowCount ?? 0;
}

/** Locks in id order, as every writer of several areas does. `areaIds` is a subquery. */
export async function lockAreas(tx: Transaction, areaIds: SQL): Promise<void> {
  await tx.execute(sql`
    select count(*) from (select from areas where id in (${areaIds}) order by id for no key update) locked`);
}

export async function indexChangedAreas(tx: Transaction): Promise<void> {
  const query = sql`select distinct area_id as id from changed_areas`;
  for await (const rows of readBatches<{ id: string }>(tx, query, INDEX_BATCH_SIZE)) {
    await refreshAreaIndex(
      tx,
      rows.map(({ id }) => id)
    );
  }
}

export async function measureEntranceCoverage(
  tx: Transaction,
  source: string
): Promise<EntranceCoverage> {
  const { rows } = await tx.execute<{ areaCount: number; withEntranceCount: number }>(sql`
    select count(*)::int as "areaCount",
      count(*) filter (where exists (select from entrances where area_id = areas.id))::int
        as "withEntranceCount"
    from areas where source = ${source} and status = 'active'`);
  return getFirstRow(rows);
}
