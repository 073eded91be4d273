import { getCellSizeDegrees, MAX_GRID_ZOOM } from '@ferngate/domain/grid';
import { MAX_VIEWPORT_FEATURES } from '@ferngate/domain/limits';
import { sql, type SQL } from 'drizzle-orm';
import { FILTER_CONDITIONS, TOKEN_CONDITION, type TextMode } from './filter';
import { toConstantSql, type Statement } from './statement';

export type IndexName = 'bounds' | 'tokens';

// Keeps a response of 300 outlines under 150 kB compressed.
const VERTEX_BUDGET = toConstantSql(14_000);
const MIN_OUTLINE_VERTEX_COUNT = toConstantSql(8);
const CELL_SIZE_DEGREES = sql`${toConstantSql(getCellSizeDegrees(MAX_GRID_ZOOM))}::float8`;

/** `request.boxes` has a second element only if the viewport crosses the 180th meridian. */
const INTERSECTS_VIEWPORT = sql`(outline_bounds && request.boxes[1] or outline_bounds && request.boxes[2])`;

const CELL_RANGES = sql`
  json_to_recordset(request.cell_ranges) cell_range("minX" int, "minY" int, "maxX" int, "maxY" int, box box)`;

const TOKEN_MATCHES = sql`(select * from area_search where ${TOKEN_CONDITION} offset 0) indexed`;

/** Lists the ids of the matches in the viewport, up to one more than a response can hold. */
export function createProbeStatement(textMode: TextMode, indexName: IndexName): Statement {
  // The second test skips an area in both boxes when it is found through the second.
  const boundsMatches = sql`
    generate_subscripts(request.boxes, 1) box_index,
    lateral (
      select * from area_search
      where bounds && request.boxes[box_index] and (box_index = 1 or not bounds && request.boxes[1])
      limit all offset 0
    ) indexed`;
  return {
    name: `viewport_probe_${textMode}_${indexName}`,
    buildQuery: () => sql`
      select json_agg(id) from (
        select id from ${indexName === 'bounds' ? boundsMatches : TOKEN_MATCHES}
        where ${INTERSECTS_VIEWPORT} and ${FILTER_CONDITIONS[textMode]}
        limit ${toConstantSql(MAX_VIEWPORT_FEATURES + 1)}
      ) matches`,
  };
}

/** Serialises the areas `request.ids`, simplified to `request.tolerance` degrees. */
export const OUTLINE_STATEMENT: Statement = {
  name: 'viewport_outlines',
  buildQuery: () => sql`
    with outlines as (
      select id, ST_Simplify(coalesce(simplified_geometry, geometry), request.tolerance, true) as outline
      from areas where id = any(request.ids)
    ),
    budget as (select ${VERTEX_BUDGET}::float8 / sum(ST_NPoints(outline)) as ratio from outlines)
    select string_agg(concat(
      '{', fields, ',"ratingAvg":', rating_avg, ',"ratingCount":', rating_count, ',"geometry":',
      ST_AsGeoJSON(
        case when ratio >= 1 then outline
        else simplify_outline(outline, greatest(${MIN_OUTLINE_VERTEX_COUNT}, ST_NPoints(outline) * ratio)::int) end,
        request.decimal_count
      ),
      '}'
    ), ',' order by id)
    from outlines join area_search using (id) join area_cards using (id), budget`,
};

function buildClusterQuery(cellQuery: SQL): SQL {
  return sql`
    select string_agg(format(
      '{"lat":%s,"lon":%s,"count":%s}',
      round((grid_y_sum::float8 / area_count * ${CELL_SIZE_DEGREES} - 90) * 1e6) / 1e6,
      round((grid_x_sum::float8 / area_count * ${CELL_SIZE_DEGREES} - 180) * 1e6) / 1e6,
      area_count
    ), ',' order by x, y)
    from (${cellQuery}) cell(x, y, grid_x_sum, grid_y_sum, area_count)
    where area_count > 0`;
}

/** Serialises the clusters from the `area_cells` rows of `request.cell_flags`. */
export const STORED_CLUSTER_STATEMENT: Statement = {
  name: 'viewport_stored_clusters',
  buildQuery: () =>
    buildClusterQuery(sql`
      select x, y, sum(grid_x_sum), sum(grid_y_sum), sum(area_count)
      from ${CELL_RANGES},
      lateral (
        select * from area_cells
        where zoom = request.zoom and flags = any(request.cell_flags)
          and x = any(array(select generate_series("minX", "maxX"))) and y between "minY" and "maxY"
        offset 0
      ) cell
      group by x, y`),
};

/** Serialises the clusters by grouping the matches, for what `area_cells` does not count. */
export function createLiveClusterStatement(textMode: TextMode, indexName: IndexName): Statement {
  const shift = sql`(${toConstantSql(MAX_GRID_ZOOM)} - request.zoom)`;
  const source =
    indexName === 'bounds'
      ? sql`area_search where bounds && cell_range.box and`
      : sql`${TOKEN_MATCHES} where`;
  return {
    name: `viewport_live_clusters_${textMode}_${indexName}`,
    buildQuery: () =>
      buildClusterQuery(sql`
        select cell.* from ${CELL_RANGES},
        lateral (
          select grid_x >> ${shift} as x, grid_y >> ${shift} as y, sum(grid_x), sum(grid_y), count(*)
          from ${source} ${FILTER_CONDITIONS[textMode]}
          group by 1, 2 offset 0
        ) cell
        where x between "minX" and "maxX" and y between "minY" and "maxY"`),
  };
}
