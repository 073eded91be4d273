import { MAX_GRID_ZOOM } from '@ferngate/domain/grid';
import { AREA_TYPES } from '@ferngate/domain/schemas/area';
import type { AreaFilter } from '@ferngate/domain/schemas/search';
import { sql, type SQL } from 'drizzle-orm';
import { listRequiredFlags, toFlagMask } from './flags';

/** Above these zooms a viewport holds few enough areas to group them on request. */
const MAX_TOTAL_COUNT_ZOOM = 13;
const MAX_FLAG_COUNT_ZOOM = 11;

const COUNTED_FLAG_MASK = toFlagMask([...AREA_TYPES, 'parking', 'transit']);

const ENTRANCE_MASKS = [
  0,
  toFlagMask(['parking']),
  toFlagMask(['transit']),
  toFlagMask(['parking', 'transit']),
];

/** Lists the `area_cells.flags` values that add up to `filter`, or null if no counts are stored for it. */
export function listCellFlags(filter: AreaFilter, zoom: number): number[] | null {
  if (filter.query !== '' || filter.minRating > 0 || filter.facts.length > 0) return null;
  const requiredMask = toFlagMask(listRequiredFlags(filter));
  if (filter.types.length === 0 && requiredMask === 0)
    return zoom <= MAX_TOTAL_COUNT_ZOOM ? [0] : null;
  if (zoom > MAX_FLAG_COUNT_ZOOM) return null;

  const entranceMasks = ENTRANCE_MASKS.filter((mask) => (mask & requiredMask) === requiredMask);
  return AREA_TYPES.filter(
    (type) => filter.types.length === 0 || filter.types.includes(type)
  ).flatMap((type) => entranceMasks.map((mask) => mask | toFlagMask([type])));
}

/**
 * Runs `statement`, an INSERT or DELETE on `area_search`, and adds `delta` to the cells of its rows.
 *
 * A cell's existing rows are folded into the new one unless another transaction holds them. So no
 * writer waits for a cell, and cells cause no deadlock, although every area shares the one at zoom 0.
 */
export function buildCountedWrite(statement: SQL, delta: 1 | -1): SQL {
  return sql`
    with written as (${statement} returning flags, grid_x, grid_y),
    levels as (
      select zoom, 0 as flag_mask from generate_series(0, ${MAX_TOTAL_COUNT_ZOOM}::int) zoom
      union all
      select zoom, ${COUNTED_FLAG_MASK}::int from generate_series(0, ${MAX_FLAG_COUNT_ZOOM}::int) zoom
    ),
    deltas as (
      select
        zoom,
        grid_x >> (${MAX_GRID_ZOOM} - zoom) as x,
        grid_y >> (${MAX_GRID_ZOOM} - zoom) as y,
        flags & flag_mask as flags,
        sum(grid_x) * ${delta} as grid_x_sum,
        sum(grid_y) * ${delta} as grid_y_sum,
        count(*) * ${delta} as area_count
      from written, levels
      group by 1, 2, 3, 4
    ),
    folded as (
      delete from area_cells where ctid = any(array(
        select cell.ctid from area_cells cell join deltas using (zoom, flags, x, y)
        for update of cell skip locked
      ))
      returning zoom, x, y, flags, grid_x_sum, grid_y_sum, area_count
    )
    insert into area_cells (zoom, x, y, flags, grid_x_sum, grid_y_sum, area_count)
    select zoom, x, y, flags, sum(grid_x_sum), sum(grid_y_sum), sum(area_count)
    from (select * from deltas union all select * from folded) cell
    group by zoom, flags, x, y
    having (sum(area_count), sum(grid_x_sum), sum(grid_y_sum)) <> (0, 0, 0)
    order by zoom, flags, x, y`;
}
