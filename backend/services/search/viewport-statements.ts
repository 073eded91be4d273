import { getCellSizeDegrees, MAX_GRID_ZOOM } from '@ferngate/domain/grid';
import { MAX_VIEWPORT_FEATURES } from '@ferngate/domain/limits';
import { sql, type SQL } from 'drizzle-orm';
import { FILTER_CONDITIONS, TOKEN_CANDIDATES, type TextMode } from './filter';
import { toConstantSql, type Statement } from './statement';

export type IndexName = 'bounds' | 'tokens';

// Keeps a response of 300 outlines under 150 kB compressed.
const VERTEX_BUDGET = toConstantSql(14_000);
const MIN_OUTLINE_VERTEX_COUNT = toConstantSql(8);
const FEATURE_LIMIT = toConstantSql(MAX_VIEWPORT_FEATURES);
const CELL_SIZE_DEGREES = sql`${toConstantSql(getCellSizeDegrees(MAX_GRID_ZOOM))}::float8`;

/** `request.wrapped_box` is null unless the region crosses the 180th meridian. */
const CANDIDATES: Record<IndexName, SQL> = {
  tokens: TOKEN_CANDIDATES,
  bounds: sql`(
    select * from area_search where bounds && request.box
    union all
    select * from area_search where bounds && request.wrapped_box and not bounds && request.box
    offset 0
  ) candidates`,
};

/** Lists the ids of the matches in the viewport, up to one more than a response can hold. */
export function createProbeStatement(textMode: TextMode, indexName: IndexName): Statement {
  return {
    name: `viewport_probe_${textMode}_${indexName}`,
    buildQuery: () => sql`
      select string_agg(id::text, ',') from (
        select id from ${CANDIDATES[indexName]}
        where (outline_bounds && request.box or outline_bounds && request.wrapped_box)
          and ${FILTER_CONDITIONS[textMode]}
        limit ${FEATURE_LIMIT} + 1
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
    from budget, outlines join area_search using (id) join area_cards using (id)`,
};

const CLUSTERS = sql`
  string_agg(format(
    '{"lat":%s,"lon":%s,"count":%s}',
    round((grid_y_sum::float8 / area_count * ${CELL_SIZE_DEGREES} - 90) * 1e6) / 1e6,
    round((grid_x_sum::float8 / area_count * ${CELL_SIZE_DEGREES} - 180) * 1e6) / 1e6,
    area_count
  ), ',' order by x, y)`;

const IS_GRID_CELL = sql`x = any(request.columns) and y between request.min_y and request.max_y`;

/**
 * Serialises the clusters from the `area_cells` rows of `request.cell_flags`. Returns nothing if the
 * cells that lie wholly inside the viewport count fewer areas than `request.min_inner_count`.
 */
export const STORED_CLUSTER_STATEMENT: Statement = {
  name: 'viewport_stored_clusters',
  buildQuery: () => sql`
    select ${CLUSTERS} from (
      select x, y, sum(grid_x_sum) as grid_x_sum, sum(grid_y_sum) as grid_y_sum, sum(area_count) as area_count
      from area_cells
      where zoom = request.zoom and flags = any(request.cell_flags) and ${IS_GRID_CELL}
      group by x, y having sum(area_count) > 0
    ) cells
    having request.min_inner_count <= coalesce(sum(area_count) filter (
      where x = any(request.inner_columns) and y > request.min_y and y < request.max_y
    ), 0)`,
};

/** Serialises the clusters by grouping the matches, for what `area_cells` does not count. */
export function createLiveClusterStatement(textMode: TextMode, indexName: IndexName): Statement {
  const shift = sql`(${toConstantSql(MAX_GRID_ZOOM)} - request.zoom)`;
  return {
    name: `viewport_live_clusters_${textMode}_${indexName}`,
    buildQuery: () => sql`
      select ${CLUSTERS} from (
        select
          grid_x >> ${shift} as x, grid_y >> ${shift} as y,
          sum(grid_x) as grid_x_sum, sum(grid_y) as grid_y_sum, count(*) as area_count
        from ${CANDIDATES[indexName]} where ${FILTER_CONDITIONS[textMode]}
        group by x, y offset 0
      ) cells
      where ${IS_GRID_CELL}`,
  };
}
