import { EARTH_RADIUS_M } from '@ferngate/domain/geometry';
import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../db/client';
import { MAX_LISTED_SKIPS, recordSkips, type Tally } from '../report';

const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function toDistanceSql(from: SQL, to: SQL): SQL {
  return sql`ST_Distance((${from})::geography, (${to})::geography, false)`;
}

/** A box that holds everything within `distanceM` of `geometry`, for an index scan with `&&`. */
export function toSearchBoxSql(geometry: SQL, distanceM: number): SQL {
  const degrees = sql`${(1.01 * distanceM) / METRES_PER_DEGREE}::float8`;
  const latitude = sql`greatest(abs(ST_YMin(${geometry})), abs(ST_YMax(${geometry})))`;
  return sql`ST_Expand(${geometry}, ${degrees} / cosd(least(${latitude}, 89.9)), ${degrees})`;
}

/**
 * Tests the source of the row `alias` in a way that no index serves. Until a new source is in the
 * statistics, the planner would otherwise read all of its areas in place of the spatial index.
 */
export function toSourceFilterSql(alias: string, source: string): SQL {
  return sql`${sql.identifier(alias)}.source is not distinct from ${source}`;
}

/** The position of the row `alias`, which has the columns `lat` and `lon`. */
export function toRowPointSql(alias: string): SQL {
  const row = sql.identifier(alias);
  return sql`ST_SetSRID(ST_MakePoint(${row}.lon, ${row}.lat), 4326)`;
}

/** Runs a DELETE on staged rows that returns `position` and `name`, and records them as skipped. */
export async function skipStagedRows(
  tx: Transaction,
  tally: Tally,
  reason: string,
  deletion: SQL
): Promise<void> {
  const { rows } = await tx.execute<{ count: number; names: string[] }>(sql`
    with skipped as (${deletion})
    select count(*)::int as count,
      array(select name from skipped order by position limit ${MAX_LISTED_SKIPS}) as names
    from skipped`);
  recordSkips(tally, reason, getFirstRow(rows));
}

/** Skips the rows of `table` that meet each condition in turn, and lists them by `name`. */
export async function skipRowsByReason(
  tx: Transaction,
  tally: Tally,
  { table, name }: { table: SQL; name: SQL },
  conditionsByReason: Record<string, SQL>
): Promise<void> {
  for (const [reason, condition] of Object.entries(conditionsByReason)) {
    const deletion = sql`delete from ${table} where ${condition} returning position, ${name} as name`;
    await skipStagedRows(tx, tally, reason, deletion);
  }
}
