import { MAX_ENTRANCE_DISTANCE_M } from '@ferngate/domain/limits';
import { sql } from 'drizzle-orm';
import type { AreaEntrances } from '../staging/entrance-writes';
import { toDistanceSql, toSearchBoxSql } from '../staging/sql-helpers';
import type { EntranceCandidate } from './select-entrances';

const MAX_PATH_DISTANCE_M = 30;
const MAX_PARKING_DISTANCE_M = 200;
const MAX_STOP_DISTANCE_M = 400;
// Mappers draw a fence and an outline separately, so a gate is seldom exactly on the outline.
const MAX_GATE_DISTANCE_M = 3;
const MAX_GATE_ON_PATH_DISTANCE_M = 15;

// These fragments describe the row `area`. Its outer rings are cut into short edges, so that the
// index finds what lies along a large outline and not all that lies inside it.
const EDGES = sql`select ST_Subdivide(ST_ExteriorRing(geom), 32) as edge from ST_Dump(area.geometry)`;

const GATES = sql`
  select gate.id, gate.name, gate.geometry as point, distance_m,
    gate.is_closed or coalesce(paths.are_closed, false) as is_closed
  from (
    select distinct on (id) gate.*, ${toDistanceSql(sql`edge`, sql`gate.geometry`)} as distance_m
    from edges join osm_elements gate
      on role = 'gate' and gate.geometry && ${toSearchBoxSql(sql`edge`, MAX_GATE_ON_PATH_DISTANCE_M)}
    where ST_Dimension(gate.geometry) = 0
    order by id, distance_m
  ) gate, lateral (
    select bool_and(path.is_closed) as are_closed,
      bool_or(ST_Intersects(area.geometry, path.geometry)) as lead_inside
    from osm_elements path where path.role = 'footpath' and ST_Intersects(path.geometry, gate.geometry)
  ) paths
  where distance_m <= ${MAX_GATE_DISTANCE_M}
    or (distance_m <= ${MAX_GATE_ON_PATH_DISTANCE_M} and paths.lead_inside)`;

const CROSSINGS = sql`
  select distinct path.id, path.name, crossing.geom as point
  from edges
  join osm_elements path on role = 'footpath' and not is_closed and ST_Intersects(edge, path.geometry),
    ST_DumpPoints(ST_Intersection(edge, path.geometry)) crossing
  where not exists (
    select from gates where gates.is_closed and ST_Intersects(path.geometry, gates.point)
      and ${toDistanceSql(sql`gates.point`, sql`crossing.geom`)} <= ${MAX_PATH_DISTANCE_M})`;

// Longitudes are scaled first, or the closest point would be the closest in degrees.
const CLOSEST_PATH_POINT = sql`ST_Scale(
  ST_ClosestPoint(ST_Scale(path.geometry, lon_scale, 1), ST_Scale(ST_Boundary(area.geometry), lon_scale, 1)),
  1 / lon_scale, 1)`;

const NEARBY_PATHS = sql`
  select path.id, path.name, point, distance_m
  from osm_elements path, cosd(ST_YMin(area.geometry)) as lon_scale, ${CLOSEST_PATH_POINT} as point,
    ${toDistanceSql(sql`area.geometry`, sql`point`)} as distance_m
  where not exists (select from crossings) and role = 'footpath' and not is_closed
    and path.geometry && ${toSearchBoxSql(sql`area.geometry`, MAX_PATH_DISTANCE_M)}
    and distance_m <= ${MAX_PATH_DISTANCE_M}
    and not exists (select from gates where gates.is_closed and ST_Intersects(path.geometry, gates.point))`;

const CAR_PARKS_AND_STOPS = sql`
  select id, name, role, point, distance_m
  from osm_elements element, ST_PointOnSurface(element.geometry) as point,
    ${toDistanceSql(sql`area.geometry`, sql`element.geometry`)} as distance_m
  where role in ('parking', 'transit') and not is_closed
    and element.geometry && ${toSearchBoxSql(sql`area.geometry`, MAX_STOP_DISTANCE_M)}
    and distance_m <= case role when 'parking' then ${MAX_PARKING_DISTANCE_M}::int else ${MAX_STOP_DISTANCE_M} end
    and ${toDistanceSql(sql`area.geometry`, sql`point`)} <= ${MAX_ENTRANCE_DISTANCE_M}`;

export interface AreaCandidates extends AreaEntrances<EntranceCandidate> {
  diagonalM: number;
}

/** Selects an `AreaCandidates` row for each staged area that has a candidate. */
export const ENTRANCE_CANDIDATES_QUERY = sql`
  select area_id as "areaId", entrances,
    ST_Length(ST_BoundingDiagonal(area.geometry)::geography, false) as "diagonalM",
    json_build_object('lat', ST_Y(centroid), 'lon', ST_X(centroid)) as centre
  from staged_areas area, ST_Centroid(area.geometry) as centroid, lateral (
    with edges as (${EDGES}), gates as (${GATES}), crossings as (${CROSSINGS})
    select json_agg(json_build_object(
      'elementId', id, 'label', name, 'kind', kind, 'distanceM', distance_m,
      'lat', round(ST_Y(point)::numeric, 7), 'lon', round(ST_X(point)::numeric, 7)
    ) order by id, ST_X(point), ST_Y(point)) as entrances
    from (
      select id, name, 'gate' as kind, point, distance_m from gates where not is_closed
      union all select id, name, 'footpath', point, 0 from crossings
      union all select id, name, 'footpath', point, distance_m from (${NEARBY_PATHS}) nearby_paths
      union all ${CAR_PARKS_AND_STOPS}
    ) candidates
  ) found
  where entrances is not null`;
