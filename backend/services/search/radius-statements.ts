import { EARTH_RADIUS_M } from '@ferngate/domain/geometry';
import type { SortOrder } from '@ferngate/domain/schemas/search';
import { sql, type SQL } from 'drizzle-orm';
import { RATING_RANK } from '../../db/schema/area-index';
import { FILTER_CONDITIONS, TOKEN_CANDIDATES, type TextMode } from './filter';
import { toConstantSql, type Statement } from './statement';

export type ItemFormat = 'card' | 'id';

export interface StatementOptions {
  textMode: TextMode;
  sort: SortOrder;
  format: ItemFormat;
}

const EARTH_RADIUS = sql`${toConstantSql(EARTH_RADIUS_M)}::float8`;

/** The haversine of the angle between the search centre and `location`. */
const HAVERSINE = sql`
  sin((location[1] - request.lat_radians) / 2) ^ 2
  + request.lat_cosine * cos(location[1]) * sin((location[0] - request.lon_radians) / 2) ^ 2`;

/** Rounds to millimetres, so that floating-point error cannot break a tie. */
function toMetresSql(haversine: SQL): SQL {
  return sql`round(2000 * ${EARTH_RADIUS} * asin(sqrt(least(${haversine}, 1)))) / 1000`;
}

const ORDERINGS: Record<SortOrder, SQL> = {
  distance: sql`distance_m, id`,
  rating: sql`rating_avg desc, rating_count desc, distance_m, id`,
};

const ITEMS: Record<ItemFormat, SQL> = {
  id: sql`id::text`,
  card: sql`(
    select concat(
      '{', fields, ',"distanceM":', distance_m,
      ',"nearestEntrance":', (
        select coalesce(entrance, 'null')
        from (select unnest(points) as location, unnest(entrances) as entrance) candidate
        where ${toMetresSql(HAVERSINE)} = distance_m limit 1
      ),
      ',"ratingAvg":', rating_avg, ',"ratingCount":', rating_count, ',"sketch":', sketch, '}'
    )
    from area_cards where area_cards.id = page.id
  )`,
};

const DISTANCE = sql`(
  select ${toMetresSql(sql`min(${HAVERSINE})`)} from (select unnest(points) as location) locations
)`;

const CANDIDATE_COLUMNS = sql`id, rating_avg, rating_count, points, ${DISTANCE} as distance_m`;

// The bounding box of a large area can hold the centre while its entrances are far away. These
// extra rows keep a few such areas from widening the scan radius.
const EXTRA_SAMPLE_SIZE = toConstantSql(6);

const NEAREST_BY_BOUNDS = sql`
  select * from area_search where bounds && request.box order by bounds <-> request.centre`;

/**
 * A radius that holds the nearest `row_limit` matches, because it holds that many of the rows of
 * `matchQuery`. Null if `matchQuery` has fewer rows.
 */
function buildSampleRadius(matchQuery: SQL): SQL {
  return sql`(
    select least(${DISTANCE}, request.radius_m)
    from (${matchQuery} limit request.row_limit + ${EXTRA_SAMPLE_SIZE}) sample
    order by 1 offset request.row_limit - 1 limit 1
  )`;
}

/** A box around the circle of `radiusM`, and its copy on the other side of the 180th meridian. */
function buildScanBoxes(radiusM: SQL): SQL {
  return sql`(
    select array[scan_box, scan_box - point(sign(request.centre[0]) * 360, 0)]
    from (
      select box(point(-lon_span, -lat_span), point(lon_span, lat_span)) + request.centre as scan_box
      from
        (select degrees((${radiusM} + 0.001) / ${EARTH_RADIUS}) as lat_span offset 0) latitude,
        lateral (
          select least(180, lat_span / cos(radians(least(90, abs(request.centre[1]) + lat_span)))) as lon_span
        ) longitude
      offset 0
    ) unwrapped
  )::box[]`;
}

/** Rating order evaluates `scanRadiusM` only if the rated areas do not fill the page. */
function buildScanCandidateQuery(condition: SQL, sort: SortOrder, scanRadiusM: SQL): SQL {
  const nearest = sql`
    select ${CANDIDATE_COLUMNS} from area_search
    where bounds && any(${buildScanBoxes(scanRadiusM)}) and ${condition}`;
  if (sort === 'distance') return nearest;

  return sql`
    with top_rated as (
      select ${CANDIDATE_COLUMNS} from (
        select *, ${RATING_RANK} <-> 6::float8 as rank from area_search
        where rating_count > 0 and bounds && request.box order by rank offset 0
      ) rated
      where ${condition} and ${DISTANCE} <= request.radius_m
      order by rank
      fetch first (request.row_limit) rows with ties
    )
    select * from top_rated
    union all
    ${nearest} and rating_count = 0 and (select count(*) from top_rated) < request.row_limit`;
}

/** Returns `COUNT;ITEMS`: the number of matches up to `row_limit`, then the page's items. */
function buildPageQuery(candidateQuery: SQL, { sort, format }: StatementOptions): SQL {
  // OFFSET 0 keeps the radius test out of the subquery, where it would compute each distance again.
  return sql`
    with matches as (
      select * from (${candidateQuery} offset 0) candidates
      where distance_m <= request.radius_m
      order by ${ORDERINGS[sort]} limit request.row_limit
    )
    select concat((select count(*) from matches), ';', array_to_string(array(
      select ${ITEMS[format]}
      from (select * from matches offset request.row_offset limit request.page_size) page
    ), ','))`;
}

/** Searches outwards from the centre, for a filter that every area passes. */
export function createUnfilteredStatement(options: StatementOptions): Statement {
  return {
    name: `search_unfiltered_${options.sort}_${options.format}`,
    buildQuery: () => {
      const scanRadiusM = sql`coalesce(${buildSampleRadius(NEAREST_BY_BOUNDS)}, request.radius_m)`;
      return buildPageQuery(buildScanCandidateQuery(sql`true`, options.sort, scanRadiusM), options);
    },
  };
}

/**
 * Searches outwards from the centre. Returns no row if the first `scan_limit` areas hold too few
 * matches and the region holds more areas.
 */
export function createScanStatement(options: StatementOptions): Statement {
  return {
    name: `search_scan_${options.textMode}_${options.sort}_${options.format}`,
    buildQuery: () => {
      const condition = FILTER_CONDITIONS[options.textMode];
      const sampleRadiusM = buildSampleRadius(
        sql`select points from (${NEAREST_BY_BOUNDS} limit request.scan_limit) scanned where ${condition}`
      );
      const candidateQuery = buildScanCandidateQuery(condition, options.sort, sql`scan.radius_m`);
      return sql`
        select (${buildPageQuery(candidateQuery, options)})
        from (
          select coalesce(${sampleRadiusM}, case
            when not exists (select from area_search where bounds && request.box offset request.scan_limit)
              then request.radius_m
          end) as radius_m
          offset 0
        ) scan
        where scan.radius_m is not null`;
    },
  };
}

/** Reads every match in the region through the token index. */
export function createTokenStatement(options: StatementOptions): Statement {
  return {
    name: `search_tokens_${options.textMode}_${options.sort}_${options.format}`,
    buildQuery: () =>
      buildPageQuery(
        sql`
          select ${CANDIDATE_COLUMNS} from ${TOKEN_CANDIDATES}
          where bounds && request.box and ${FILTER_CONDITIONS[options.textMode]}`,
        options
      ),
  };
}
