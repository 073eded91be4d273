import { DUPLICATE_ENTRANCE_DISTANCE_M } from '@ferngate/domain/limits';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { EntranceFields } from '@ferngate/domain/schemas/entrance';
import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import type { Tally } from '../report';
import { createBatchInserter } from './batches';
import { lockAreas, runTrackedWrite } from './changed-areas';
import { labelEntrances } from './entrance-labels';
import { skipRowsByReason, toDistanceSql, toRowPointSql } from './sql-helpers';

export interface ImportedEntrance extends EntranceFields {
  sourceId: string | null;
}

export interface AreaEntrances<Entrance = ImportedEntrance> {
  areaId: string;
  centre: LatLon;
  entrances: Entrance[];
}

export interface EntranceSource {
  name: string;
  /** Conditions under which the rows `staged` and `stored` are one entrance, the surest first. */
  matchConditions: SQL[];
  /** Selects the `stored` entrances to delete if no staged one matches them. */
  removalCondition?: SQL;
}

/** How far an entrance can move and still be recognised by an id that may not be unique. */
export const MAX_SHIFT_WITH_SAME_ID_M = 50;

/** The distance between the rows `staged` and `stored`. */
export const ENTRANCE_SHIFT_M = toDistanceSql(toRowPointSql('staged'), toRowPointSql('stored'));
export const IS_DUPLICATE_ENTRANCE = sql`stored.kind = staged.kind and ${ENTRANCE_SHIFT_M} <= ${DUPLICATE_ENTRANCE_DISTANCE_M}`;

const IS_CHANGED = sql`(stored.lat, stored.lon, stored.label, stored.kind, stored.source_id)
  is distinct from (staged.lat, staged.lon, staged.label, staged.kind, staged.source_id)`;

/** Labels each area's entrances, and stores them in the table `staged_entrances`. */
export async function stageEntrances(
  tx: Transaction,
  batches: AsyncIterable<AreaEntrances[]>
): Promise<void> {
  await tx.execute(sql`
    create temporary table staged_entrances (
      position serial primary key, entrance_id uuid unique, area_id uuid, source_id text,
      kind entrance_kind, label text, has_own_label boolean, lat float8, lon float8
    ) on commit drop`);
  const inserter = createBatchInserter<ImportedEntrance & { areaId: string; hasOwnLabel: boolean }>(
    tx,
    (rowsJson) => sql`
      insert into staged_entrances (area_id, source_id, kind, label, has_own_label, lat, lon)
      select * from json_to_recordset(${rowsJson}) as (
        "areaId" uuid, "sourceId" text, kind entrance_kind, label text, "hasOwnLabel" boolean,
        lat float8, lon float8)`
  );
  for await (const batch of batches) {
    for (const { areaId, centre, entrances } of batch) {
      const rows = entrances.map((entrance) => ({
        ...entrance,
        areaId,
        hasOwnLabel: entrance.label !== '',
      }));
      for (const row of labelEntrances(rows, centre)) await inserter.add(row);
    }
  }
  await inserter.finish();
  await tx.execute(sql`analyze staged_entrances`);
}

async function matchEntrances(
  tx: Transaction,
  source: EntranceSource,
  condition: SQL
): Promise<void> {
  await tx.execute(sql`
    update staged_entrances set entrance_id = pair.id
    from (
      select distinct on (nearest.id) nearest.id, staged.position
      from staged_entrances staged, lateral (
        select stored.id, ${ENTRANCE_SHIFT_M} as shift_m from entrances stored
        where stored.area_id = staged.area_id and stored.source = ${source.name} and ${condition}
          and not exists (select from staged_entrances taken where taken.entrance_id = stored.id)
        order by shift_m limit 1
      ) nearest
      where staged.entrance_id is null
      order by nearest.id, shift_m, staged.position
    ) pair
    where staged_entrances.position = pair.position`);
  await tx.execute(sql`analyze staged_entrances (entrance_id)`);
}

async function skipProtectedEntrances(tx: Transaction, tally: Tally): Promise<void> {
  const conditionsByReason = {
    'its area is hidden or merged': sql`exists (
      select from areas where id = staged.area_id and status <> 'active')`,
    // A merge leaves the record of a removal on the merged area.
    'deleted in the app': sql`entrance_id is null and exists (
      select from removed_entrances stored join areas on areas.id = stored.area_id
      where coalesce(areas.merged_into_id, areas.id) = staged.area_id and (${IS_DUPLICATE_ENTRANCE}
        or (stored.kind, stored.source_id) = (staged.kind, staged.source_id)
          and ${ENTRANCE_SHIFT_M} <= ${MAX_SHIFT_WITH_SAME_ID_M}))`,
    'merged into the area of a member, who may have edited it': sql`exists (
      select from entrances stored join areas on areas.id = stored.area_id
      where stored.id = staged.entrance_id and areas.source is null and ${IS_CHANGED})`,
    [`duplicate of an entrance within ${DUPLICATE_ENTRANCE_DISTANCE_M} m`]: sql`entrance_id is null and exists (
      select from entrances stored where stored.area_id = staged.area_id and ${IS_DUPLICATE_ENTRANCE})`,
  };
  const name = sql`(select name from areas where id = area_id) || ': ' || label`;
  await skipRowsByReason(
    tx,
    tally,
    { table: sql`staged_entrances staged`, name },
    conditionsByReason
  );
}

/** Stores `staged_entrances`. It never changes an entrance of a member or of another source. */
export async function writeStagedEntrances(
  tx: Transaction,
  source: EntranceSource,
  tally: Tally
): Promise<void> {
  for (const condition of source.matchConditions) await matchEntrances(tx, source, condition);
  const isObsolete = sql`stored.source = ${source.name} and ${source.removalCondition ?? sql`false`}
    and not exists (select from staged_entrances where entrance_id = stored.id)`;
  await lockAreas(
    tx,
    sql`select area_id from entrances stored where ${isObsolete}
      union select staged.area_id from staged_entrances staged
      left join entrances stored on stored.id = staged.entrance_id where ${IS_CHANGED}`
  );

  tally.removed += await runTrackedWrite(
    tx,
    sql`delete from entrances stored where ${isObsolete} returning area_id`
  );
  await skipProtectedEntrances(tx, tally);
  tally.updated = await runTrackedWrite(
    tx,
    sql`update entrances stored set (lat, lon, label, kind, source_id)
        = (staged.lat, staged.lon, staged.label, staged.kind, staged.source_id)
      from staged_entrances staged where stored.id = staged.entrance_id and ${IS_CHANGED}
      returning stored.area_id`
  );
  tally.added = await runTrackedWrite(
    tx,
    sql`insert into entrances (area_id, lat, lon, label, kind, source_id, source)
      select area_id, lat, lon, label, kind, source_id, ${source.name} from staged_entrances
      where entrance_id is null returning area_id`
  );
  tally.unchanged = (await tx.$count(sql`staged_entrances`)) - tally.added - tally.updated;
}
