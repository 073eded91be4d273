import { MAX_ENTRANCE_DISTANCE_M } from '@ferngate/domain/limits';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import type { Tally } from '../report';
import { createBatchInserter, readBatches, type BatchInserter } from './batches';
import type { AreaEntrances, ImportedEntrance } from './entrance-writes';
import {
  skipRowsByReason,
  toDistanceSql,
  toRowPointSql,
  toSearchBoxSql,
  toSourceFilterSql,
} from './sql-helpers';

const AREA_BATCH_SIZE = 1000;

const POINT = toRowPointSql('file_points');
const DISTANCE_TO_AREA_M = toDistanceSql(sql`areas.geometry`, POINT);

export interface FilePoint extends ImportedEntrance {
  areaSourceId: string | null;
}

/** Creates the table `file_points`, which holds a file's entrances until each has its area. */
export async function createPointInserter(tx: Transaction): Promise<BatchInserter<FilePoint>> {
  await tx.execute(sql`
    create temporary table file_points (
      position serial, area_id uuid, area_source_id text, source_id text, kind entrance_kind,
      label text, lat float8, lon float8
    ) on commit drop`);
  return createBatchInserter(
    tx,
    (rowsJson) => sql`
      insert into file_points (area_source_id, source_id, kind, label, lat, lon)
      select * from json_to_recordset(${rowsJson}) as (
        "areaSourceId" text, "sourceId" text, kind entrance_kind, label text, lat float8, lon float8)`
  );
}

/** Assigns each point to an area of `source`, or to its survivor, and skips those without one. */
export async function assignPointsToAreas(
  tx: Transaction,
  source: string,
  joinBy: 'id' | 'distance',
  tally: Tally
): Promise<void> {
  const condition =
    joinBy === 'id'
      ? sql`areas.source = ${source} and areas.source_id = area_source_id`
      : sql`areas.geometry && ${toSearchBoxSql(POINT, MAX_ENTRANCE_DISTANCE_M)}
          and ${toSourceFilterSql('areas', source)}
          and ${DISTANCE_TO_AREA_M} <= ${MAX_ENTRANCE_DISTANCE_M}`;
  // A point inside several areas is at distance 0 from each, and joins the smallest.
  await tx.execute(sql`
    update file_points set area_id = (
      select coalesce(merged_into_id, id) from areas where ${condition}
      order by ${DISTANCE_TO_AREA_M}, ST_Area(geometry), id limit 1)`);
  await tx.execute(sql`analyze file_points`);

  const noAreaReason =
    joinBy === 'id' ? 'no area has its id' : `no area within ${MAX_ENTRANCE_DISTANCE_M} m`;
  const conditionsByReason = {
    [noAreaReason]: sql`area_id is null`,
    [`over ${MAX_ENTRANCE_DISTANCE_M} m from its area`]: sql`
      (select ${DISTANCE_TO_AREA_M} from areas where id = area_id) > ${MAX_ENTRANCE_DISTANCE_M}`,
    'repeated in the file': sql`position in (
      select unnest((array_agg(position order by position))[2:]) from file_points
      group by area_id, kind, lat, lon having count(*) > 1)`,
  };
  await skipRowsByReason(
    tx,
    tally,
    { table: sql`file_points`, name: sql`label` },
    conditionsByReason
  );
}

export function readPointsByArea(tx: Transaction): AsyncIterable<AreaEntrances[]> {
  const query = sql`
    select areas.id as "areaId",
      json_build_object('lat', ST_Y(centroid), 'lon', ST_X(centroid)) as centre,
      json_agg(json_build_object(
        'sourceId', file_points.source_id, 'kind', kind, 'label', label, 'lat', lat, 'lon', lon
      ) order by lon, lat, kind) as entrances
    from file_points join areas on areas.id = area_id group by areas.id`;
  return readBatches(tx, query, AREA_BATCH_SIZE);
}
