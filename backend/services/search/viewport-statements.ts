import { getCellSizeDegrees, MAX_GRID_ZOOM } from '@ferngate/domain/grid';
import { MAX_VIEWPORT_FEATURES } from '@ferngate/domain/limits';
import { sql, type SQL } from 'drizzle-orm';
import { FILTER_CONDITIONS, TOKEN_CANDIDATES, type TextMode } from './filter';
import { toConstantSql, type Statement } from './statement';

export type IndexName = 'bounds' | 'tokens';
export type ClusterSource = 'stored' | 'live';

// Keeps a response of 300 outlines under 150 kB compressed.
const VERTEX_BUDGET = toConstantSql(14_000);
const MIN_OUTLINE_VERTEX_COUNT = toConstantSql(8);
const FEATURE_LIMIT = toConstantSql(MAX_VIEWPORT_FEATURES);
const ZOOM_SHIFT = sql`(${toConstantSql(MAX_GRID_ZOOM)} - request.zoom)`;
const CELL_SIZE_DEGREES = sql`${toConstantSql(getCellSizeDegrees(MAX_GRID_ZOOM))}::float8`;

/** `request.wrapped_box` is null unless the region crosses the 180th meridian. */
const CANDIDATES: Record<IndexName, SQL> = {
  tokens: TOKEN_CANDIDATES,
  // An ordered scan can stop early, whereas a bitmap scan reads the whole region first.
  bounds: sql`(
    (select * from area_search where bounds && request.box order by bounds <-> request.box[0] offset 0)
    union all
    (
      select * from area_search where bounds && request.wrapped_box and not bounds && request.box
      order by bounds <-> request.wrapped_box[0] offset 0
    )
  ) candidates`,
};

/** Serialises the areas in `visible`, simplified to `request.tolerance` degrees. */
const OUTLINE_QUERY = sql`
  with outlines as (
    select visible.*, (
      select ST_Simplify(coalesce(simplified_geometry, geometry), request.tolerance, true)
      from areas where areas.id = visible.id
    ) as outline
    from visible
  ),
  budget as (select ${VERTEX_BUDGET}::float8 / sum(ST_NPoints(outline)) as ratio from outlines)
  select string_agg(concat(
    '{', (select fields from area_cards where area_cards.id = outlines.id),
    ',"ratingAvg":', rating_avg, ',"ratingCount":', rating_count, ',"geometry":',
    ST_AsGeoJSON(
      case when ratio >= 1 then outline
      else simplify_outline(outline, greatest(${MIN_OUTLINE_VERTEX_COUNT}, ST_NPoints(outline) * ratio)::int) end,
      request.decimal_count
    ),
    '}'
  ), ',' order by id)
  from budget, outlines`;

const CLUSTERS = sql`
  string_agg(format(
    '{"lat":%s,"lon":%s,"count":%s}',
    round((grid_y_sum::float8 / area_count * ${CELL_SIZE_DEGREES} - 90) * 1e6) / 1e6,
    round((grid_x_sum::float8 / area_count * ${CELL_SIZE_DEGREES} - 180) * 1e6) / 1e6,
    area_count
  ), ',' order by x, y)`;

const IS_GRID_CELL = sql`x = any(request.columns) and y between request.min_y and request.max_y`;

const CLUSTER_QUERIES: Record<ClusterSource, SQL> = {
  stored: sql`
    select ${CLUSTERS} from (
      select x, y, sum(grid_x_sum) as grid_x_sum, sum(grid_y_sum) as grid_y_sum, sum(area_count) as area_count
      from area_cells
      where zoom = request.zoom and flags = any(request.cell_flags) and ${IS_GRID_CELL}
      group by x, y having sum(area_count) > 0
    ) cells`,
  live: sql`
    select ${CLUSTERS} from (
      select
        grid_x >> ${ZOOM_SHIFT} as x, grid_y >> ${ZOOM_SHIFT} as y,
        sum(grid_x) as grid_x_sum, sum(grid_y) as grid_y_sum, count(*) as area_count
      from matches group by x, y offset 0
    ) cells
    where ${IS_GRID_CELL}`,
};

/** Returns the stored clusters if the cells wholly inside the viewport already exceed the limit. */
export const CROWDED_VIEWPORT_STATEMENT: Statement = {
  name: 'viewport_crowded',
  buildQuery: () => sql`
    select '{"areas":[],"clusters":[' || (
      ${CLUSTER_QUERIES.stored}
      having sum(area_count) filter (
        where x = any(request.inner_columns) and y > request.min_y and y < request.max_y
      ) > ${FEATURE_LIMIT}
    ) || ']}'`,
};

/** Returns outlines up to the limit, clusters above it, and nothing if no area matches. */
export function createViewportStatement(
  textMode: TextMode,
  indexName: IndexName,
  clusterSource: ClusterSource
): Statement {
  return {
    name: `viewport_${textMode}_${indexName}_${clusterSource}`,
    // PostgreSQL computes only as many rows of `matches` as are read. COALESCE keeps the planner
    // from estimating one match, for which it would group by sorting instead of hashing.
    buildQuery: () => sql`
      with matches as materialized (
        select
          id, rating_avg, rating_count, grid_x, grid_y,
          outline_bounds && request.viewport or outline_bounds && request.wrapped_viewport as is_visible
        from ${CANDIDATES[indexName]} where coalesce(${FILTER_CONDITIONS[textMode]}, false)
      ),
      visible as (select id, rating_avg, rating_count from matches where is_visible limit ${FEATURE_LIMIT} + 1)
      select case
        when count(*) > ${FEATURE_LIMIT}
          then concat('{"areas":[],"clusters":[', (${CLUSTER_QUERIES[clusterSource]}), ']}')
        when count(*) > 0 then concat('{"areas":[', (${OUTLINE_QUERY}), '],"clusters":[]}')
      end
      from visible`,
  };
}
