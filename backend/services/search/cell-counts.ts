import { MAX_GRID_ZOOM } from '@ferngate/domain/grid';
import { AREA_TYPES, VISIT_FACTS } from '@ferngate/domain/schemas/area';
import type { AreaFilter } from '@ferngate/domain/schemas/search';
import { sql, type SQL } from 'drizzle-orm';
import { listRequiredFlags, toFlagMask, type FlagName } from './flags';

/** Above these zooms a viewport holds few enough areas to group them on request. */
const MAX_TOTAL_COUNT_ZOOM = 13;
const MAX_FLAG_COUNT_ZOOM = 11;

// `area_cells.flags` holds the average in whole half stars, above the bits of `FLAG_BITS`.
const HALF_STAR_SHIFT = 24;
const MAX_HALF_STAR_COUNT = 10;

const ENTRANCE_FLAGS = ['parking', 'transit'] as const;

/** An area is counted once under each of these masks that leaves it any bits. */
const COUNTED_MASKS = [
  toFlagMask([...AREA_TYPES, ...ENTRANCE_FLAGS]),
  toFlagMask(VISIT_FACTS),
  0b1111 << HALF_STAR_SHIFT,
];

export function toRatingFlagsSql(ratingAvg: SQL): SQL {
  return sql`(floor(${ratingAvg} * 2)::int << ${HALF_STAR_SHIFT}::int)`;
}

/** Lists every mask of the flags `names` that has all of `requiredNames` set. */
function listMasksIncluding(names: readonly FlagName[], requiredNames: FlagName[]): number[] {
  let masks = [toFlagMask(requiredNames)];
  for (const name of names.filter((other) => !requiredNames.includes(other))) {
    masks = masks.flatMap((mask) => [mask, mask | toFlagMask([name])]);
  }
  return masks;
}

function listTypeAndEntranceFlags(filter: AreaFilter): number[] {
  const entranceMasks = listMasksIncluding(ENTRANCE_FLAGS, listRequiredFlags(filter));
  return AREA_TYPES.filter(
    (type) => filter.types.length === 0 || filter.types.includes(type)
  ).flatMap((type) => entranceMasks.map((mask) => mask | toFlagMask([type])));
}

function listRatingFlags(minRating: number): number[] | null {
  const minHalfStarCount = minRating * 2;
  if (!Number.isInteger(minHalfStarCount)) return null;
  return Array.from(
    { length: MAX_HALF_STAR_COUNT - minHalfStarCount + 1 },
    (_, index) => (minHalfStarCount + index) << HALF_STAR_SHIFT
  );
}

/** Lists the `area_cells.flags` values that add up to `filter`, or null if no counts are stored for it. */
export function listCellFlags(filter: AreaFilter, zoom: number): number[] | null {
  if (filter.query !== '') return null;
  const hasTypeOrEntrance = filter.types.length > 0 || filter.parkingOnly || filter.transitOnly;
  const hasFacts = filter.facts.length > 0;
  const hasRating = filter.minRating > 0;
  const criterionCount = [hasTypeOrEntrance, hasFacts, hasRating].filter(Boolean).length;

  if (criterionCount === 0) return zoom <= MAX_TOTAL_COUNT_ZOOM ? [0] : null;
  if (criterionCount > 1 || zoom > MAX_FLAG_COUNT_ZOOM) return null;
  if (hasFacts) return listMasksIncluding(VISIT_FACTS, filter.facts);
  return hasRating ? listRatingFlags(filter.minRating) : listTypeAndEntranceFlags(filter);
}

/**
 * For each row (flags, grid_x, grid_y, delta) of `changeQuery`, adds `delta` to the row's cells.
 *
 * A cell's existing rows are folded into the new one unless another transaction holds them. So no
 * writer waits for a cell, and cells cause no deadlock, although every area shares the one at zoom 0.
 */
export function buildCellUpdate(changeQuery: SQL): SQL {
  return sql`
    with changes (flags, grid_x, grid_y, delta) as (${changeQuery}),
    levels as (
      select zoom, 0 as flag_mask from generate_series(0, ${MAX_TOTAL_COUNT_ZOOM}::int) zoom
      union all
      select zoom, flag_mask
      from generate_series(0, ${MAX_FLAG_COUNT_ZOOM}::int) zoom, unnest(${sql.param(COUNTED_MASKS)}::int[]) flag_mask
    ),
    deltas as (
      select
        zoom,
        grid_x >> (${MAX_GRID_ZOOM} - zoom) as x,
        grid_y >> (${MAX_GRID_ZOOM} - zoom) as y,
        flags & flag_mask as flags,
        sum(grid_x * delta) as grid_x_sum,
        sum(grid_y * delta) as grid_y_sum,
        sum(delta) as area_count
      from changes, levels where flag_mask = 0 or flags & flag_mask <> 0
      group by 1, 2, 3, 4
      having (sum(delta), sum(grid_x * delta), sum(grid_y * delta)) <> (0, 0, 0)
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

/** Runs `statement`, an INSERT or DELETE on `area_search`, and adds `delta` to the cells of its rows. */
export function buildCountedWrite(statement: SQL, delta: 1 | -1): SQL {
  return buildCellUpdate(
    sql`${statement} returning flags | ${toRatingFlagsSql(sql`rating_avg`)}, grid_x, grid_y, ${delta}::int`
  );
}
