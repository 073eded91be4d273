import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import type { Tally } from '../report';
import { skipStagedRows, toDistanceSql, toSearchBoxSql, toSourceFilterSql } from './sql-helpers';

const MAX_CENTROID_SHIFT_M = 100;
const MIN_OVERLAP_OF_SMALLER = 0.5;
const MIN_OVERLAP_OF_LARGER = 0.25;
const MIN_NAME_SIMILARITY = 0.5;

export interface AreaSource {
  name: string;
  credit: string;
  /** False for an id field that the operator did not name, which may only number the rows. */
  hasStableIds: boolean;
}

// Each condition compares the row `staged` with the row `stored`.
const CENTROID_SHIFT_M = toDistanceSql(sql`ST_Centroid(staged.geometry)`, sql`stored.centroid`);
const OVERLAP = sql`ST_Area(ST_Intersection(staged.geometry, stored.geometry))`;
const SIZES = sql`ST_Area(staged.geometry), ST_Area(stored.geometry)`;

const IS_NEARBY = sql`stored.geometry && ${toSearchBoxSql(sql`staged.geometry`, MAX_CENTROID_SHIFT_M)}`;
const HAS_SAME_POSITION = sql`(${CENTROID_SHIFT_M} <= ${MAX_CENTROID_SHIFT_M}
  or ${OVERLAP} >= ${MIN_OVERLAP_OF_SMALLER} * least(${SIZES}))`;
/** Stricter than the same position: a pond in the middle of its park does not pass. */
const HAS_SAME_EXTENT = sql`${OVERLAP} >= ${MIN_OVERLAP_OF_LARGER} * greatest(${SIZES})`;

// `search_name` holds the folded name and then the alternate names, two spaces apart.
const HAS_SAME_NAME = sql`
  split_part(btrim(staged.search_name), '  ', 1) = split_part(btrim(stored.search_name), '  ', 1)`;
const HAS_SIMILAR_NAME = sql`exists (
  select from string_to_table(btrim(staged.search_name), '  ') as staged_name,
    string_to_table(btrim(stored.search_name), '  ') as stored_name
  where similarity(staged_name, stored_name) >= ${MIN_NAME_SIMILARITY}
    or strpos(replace(staged_name, ' ', ''), replace(stored_name, ' ', '')) > 0
    or strpos(replace(stored_name, ' ', ''), replace(staged_name, ' ', '')) > 0)`;

/** Pairs unmatched staged areas with unmatched stored ones, nearest first. */
async function matchAreas(tx: Transaction, condition: SQL): Promise<void> {
  await tx.execute(sql`
    update staged_areas set area_id = pair.id
    from (
      select distinct on (nearest.id) nearest.id, staged.position
      from staged_areas staged, lateral (
        select stored.id, ${CENTROID_SHIFT_M} as shift_m from areas stored
        where ${condition}
          and not exists (select from staged_areas taken where taken.area_id = stored.id)
        order by shift_m limit 1
      ) nearest
      where staged.area_id is null
      order by nearest.id, shift_m, staged.position
    ) pair
    where staged_areas.position = pair.position`);
}

/** Sets `area_id` on each staged area that an earlier import of the same source stored. */
async function matchStoredAreas(tx: Transaction, source: AreaSource): Promise<void> {
  await tx.execute(sql`create index on staged_areas (area_id)`);
  const hasSameId = sql`stored.source = ${source.name} and stored.source_id = staged.source_id`;
  const isNearbyInSource = sql`${IS_NEARBY} and ${toSourceFilterSql('stored', source.name)}`;
  const conditions = [
    source.hasStableIds ? hasSameId : sql`${hasSameId} and ${HAS_SAME_NAME}`,
    sql`${isNearbyInSource} and ${HAS_SAME_NAME} and ${HAS_SAME_POSITION}`,
    sql`${isNearbyInSource} and stored.type = staged.type
      and (${hasSameId} or ${HAS_SIMILAR_NAME}) and ${HAS_SAME_EXTENT}`,
  ];
  for (const condition of conditions) {
    await matchAreas(tx, condition);
    await tx.execute(sql`analyze staged_areas (area_id)`);
  }
}

/** Skips each new area that another source or a member already has, whatever its status. */
async function skipCrossSourceDuplicates(
  tx: Transaction,
  source: AreaSource,
  tally: Tally
): Promise<void> {
  const deletion = sql`
    delete from staged_areas using (
      select staged.position, original.name, original.source
      from staged_areas staged, lateral (
        select stored.name, stored.source from areas stored
        where ${IS_NEARBY} and stored.source is distinct from ${source.name}
          and case when ${HAS_SAME_NAME} then ${HAS_SAME_POSITION}
                   when ${HAS_SIMILAR_NAME} then ${HAS_SAME_EXTENT} end
        limit 1
      ) original
      where staged.area_id is null
    ) duplicate
    where staged_areas.position = duplicate.position
    returning staged_areas.position, format('%s (as %s, from %s)',
      staged_areas.name, duplicate.name, coalesce(duplicate.source, 'a member')) as name`;
  await skipStagedRows(tx, tally, 'duplicate of an area from another source', deletion);
}

/** Gives each staged area its stored id or a new one, unless it is a duplicate. Locks no area. */
export async function assignAreaIds(
  tx: Transaction,
  source: AreaSource,
  tally: Tally
): Promise<void> {
  await matchStoredAreas(tx, source);
  await skipCrossSourceDuplicates(tx, source, tally);
  await tx.execute(sql`update staged_areas set area_id = gen_random_uuid() where area_id is null`);
  await tx.execute(sql`analyze staged_areas (area_id)`);
}
