import { MAX_ENTRANCE_DISTANCE_M } from '@ferngate/domain/limits';
import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import type { Tally } from '../report';
import type { AreaSource } from './area-matching';
import { lockAreas, runTrackedWrite } from './changed-areas';
import { skipRowsByReason, toDistanceSql, toRowPointSql } from './sql-helpers';

const IMPORTED_COLUMNS = [
  'name',
  'type',
  'description',
  'facts',
  'alternate_names',
  'search_name',
  'search_text',
  'geometry',
];

const IS_STRANDED = sql`entrances.area_id = staged.area_id
  and ${toDistanceSql(sql`staged.geometry`, toRowPointSql('entrances'))} > ${MAX_ENTRANCE_DISTANCE_M}`;

function toColumnListSql(alias?: 'staged' | 'stored'): SQL {
  return sql.raw(
    IMPORTED_COLUMNS.map((column) => (alias ? `${alias}.${column}` : column)).join(', ')
  );
}

function toIsChangedSql(source: AreaSource): SQL {
  return sql`stored.id = staged.area_id
    and (${toColumnListSql('stored')}, stored.source_id, stored.credit) is distinct from
      (${toColumnListSql('staged')}, coalesce(staged.source_id, stored.source_id), ${source.credit})`;
}

async function skipProtectedAreas(tx: Transaction, tally: Tally): Promise<void> {
  const conditionsByReason = {
    'hidden or merged by a moderator': sql`exists (
      select from areas where id = staged.area_id and status <> 'active')`,
    [`new outline is over ${MAX_ENTRANCE_DISTANCE_M} m from a member’s entrance`]: sql`exists (
      select from entrances where entrances.source is null and ${IS_STRANDED})`,
  };
  await skipRowsByReason(
    tx,
    tally,
    { table: sql`staged_areas staged`, name: sql`name` },
    conditionsByReason
  );
}

/** Clears each stored id that the file now gives to another area, since ids are unique. */
async function releaseReassignedIds(tx: Transaction, source: AreaSource): Promise<void> {
  await tx.execute(sql`
    update areas stored set source_id = null from staged_areas staged
    where stored.source = ${source.name} and stored.source_id = staged.source_id
      and stored.id is distinct from staged.area_id`);
}

function updateAreas(tx: Transaction, source: AreaSource): Promise<number> {
  const write = sql`
    update areas stored set (${toColumnListSql()}) = (${toColumnListSql('staged')}),
      source_id = coalesce(staged.source_id, stored.source_id), credit = ${source.credit},
      updated_at = now()
    from staged_areas staged where ${toIsChangedSql(source)}
    returning staged.area_id`;
  return runTrackedWrite(tx, write);
}

function insertAreas(tx: Transaction, source: AreaSource): Promise<number> {
  const write = sql`
    insert into areas (id, source, credit, source_id, ${toColumnListSql()})
    select area_id, ${source.name}, ${source.credit}, source_id, ${toColumnListSql()}
    from staged_areas staged where not exists (select from areas where id = staged.area_id)
    order by geometry
    returning id as area_id`;
  return runTrackedWrite(tx, write);
}

/** Deletes the imported entrances that the new outlines leave out of range. */
function removeStrandedEntrances(tx: Transaction): Promise<number> {
  const write = sql`
    delete from entrances using staged_areas staged
    where staged.area_id in (select area_id from changed_areas)
      and entrances.source is not null and ${IS_STRANDED}
    returning entrances.area_id`;
  return runTrackedWrite(tx, write);
}

/** Stores `staged_areas` after `assignAreaIds`, and leaves only the rows of active areas there. */
export async function writeStagedAreas(
  tx: Transaction,
  source: AreaSource,
  { areas, entrances }: { areas: Tally; entrances: Tally }
): Promise<void> {
  await lockAreas(
    tx,
    sql`select stored.id from staged_areas staged, areas stored where ${toIsChangedSql(source)}`
  );
  await skipProtectedAreas(tx, areas);

  await releaseReassignedIds(tx, source);
  areas.updated = await updateAreas(tx, source);
  entrances.removed += await removeStrandedEntrances(tx);
  areas.added = await insertAreas(tx, source);
  areas.unchanged = (await tx.$count(sql`staged_areas`)) - areas.added - areas.updated;
}
