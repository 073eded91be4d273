import { createNotFoundError } from '@ferngate/domain/errors';
import { SKETCH_VERTEX_COUNT } from '@ferngate/domain/limits';
import { canSeeHidden, type Actor } from '@ferngate/domain/permissions';
import type { Area } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Entrance } from '@ferngate/domain/schemas/entrance';
import type { Bbox, Outline, Ring } from '@ferngate/domain/schemas/geometry';
import { eq, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { toIsoStringSql } from '../db/column-types';
import { cachePreparedQuery } from '../db/prepared-query';
import { areas } from '../db/schema/areas';
import { entrances } from '../db/schema/entrances';
import { ratings } from '../db/schema/ratings';
import { toSurvivorIdSql } from './area-lock';

const RESPONSE_GEOMETRY = sql`coalesce(${areas.simplifiedGeometry}, ${areas.geometry})`;

function toLatLonSql(point: SQLWrapper): SQL<LatLon> {
  return sql`(select json_build_object('lat', ST_Y(point), 'lon', ST_X(point)) from unnest(array[${point}]) point)`;
}

export const ENTRANCE_COLUMNS = {
  id: entrances.id,
  areaId: entrances.areaId,
  lat: entrances.lat,
  lon: entrances.lon,
  label: entrances.label,
  kind: entrances.kind,
  authorId: entrances.authorId,
  createdAt: toIsoStringSql(entrances.createdAt),
};

const ENTRANCE_JSON = sql`json_build_object(${sql.join(
  Object.entries(ENTRANCE_COLUMNS).map(([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`),
  sql`, `
)})`;

export const AREA_SUMMARY_COLUMNS = {
  id: areas.id,
  name: areas.name,
  type: areas.type,
  status: areas.status,
  centroid: toLatLonSql(areas.centroid),
  ratingAvg: areas.ratingAvg,
  ratingCount: areas.ratingCount,
  sketch: sql<Ring>`build_sketch(${RESPONSE_GEOMETRY}, ${SKETCH_VERTEX_COUNT})`,
};

const AREA_COLUMNS = {
  ...AREA_SUMMARY_COLUMNS,
  description: areas.description,
  geometry: sql<Outline>`ST_AsGeoJSON(${RESPONSE_GEOMETRY})::json`,
  circle: areas.circle,
  interiorPoint: toLatLonSql(sql`ST_PointOnSurface(${areas.geometry})`),
  bbox: sql<Bbox>`json_build_array(ST_XMin(${areas.geometry}), ST_YMin(${areas.geometry}), ST_XMax(${areas.geometry}), ST_YMax(${areas.geometry}))`,
  sizeM2: sql<number>`ST_Area(${areas.geometry}::geography, false)`,
  authorId: areas.authorId,
  mergedIntoId: areas.mergedIntoId,
  entrances: sql<Entrance[]>`(
    select coalesce(json_agg(${ENTRANCE_JSON} order by ${entrances.createdAt}, ${entrances.label}, ${entrances.id}), '[]')
    from ${entrances} where ${entrances.areaId} = ${areas.id}
  )`,
  ratingHistogram: areas.ratingHistogram,
  facts: areas.facts,
  alternateNames: areas.alternateNames,
  credit: areas.credit,
  myRating: ratings.stars,
  createdAt: toIsoStringSql(areas.createdAt),
  updatedAt: toIsoStringSql(areas.updatedAt),
};

function isRatingBy(userId: string | null | Placeholder): SQL {
  return sql`${ratings.areaId} = ${areas.id} and ${ratings.userId} = ${userId}`;
}

function omitMyRating({ myRating, ...area }: Area): Area {
  return area;
}

/** Loads areas in full, whatever their status: `condition` must exclude what `actor` may not see. */
export async function selectAreas(
  db: Executor,
  actor: Actor | null,
  condition: SQL | undefined
): Promise<Area[]> {
  const rows = await db
    .select(AREA_COLUMNS)
    .from(areas)
    .leftJoin(ratings, isRatingBy(actor?.id ?? null))
    .where(condition);
  return actor ? rows : rows.map(omitMyRating);
}

/** Like `selectAreas`, in the order of `areaIds`. */
export async function selectAreasById(
  db: Executor,
  actor: Actor | null,
  areaIds: string[]
): Promise<Area[]> {
  if (areaIds.length === 0) return [];
  const rows = await selectAreas(db, actor, sql`${areas.id} = any(${sql.param(areaIds)})`);
  const areasById = new Map(rows.map((area) => [area.id, area]));
  return areaIds.flatMap((areaId) => areasById.get(areaId) ?? []);
}

export function assertAreaVisible<Row extends Pick<Area, 'status' | 'authorId'>>(
  actor: Actor | null,
  area: Row | undefined
): asserts area is Row {
  if (!area || (area.status === 'hidden' && !canSeeHidden(actor, area.authorId))) {
    throw createNotFoundError('area');
  }
}

const getAreaQuery = cachePreparedQuery((db) =>
  db
    .select(AREA_COLUMNS)
    .from(areas)
    .leftJoin(ratings, isRatingBy(sql.placeholder('userId')))
    .where(eq(areas.id, toSurvivorIdSql(sql.placeholder('areaId'))))
    .prepare('get_area')
);

/** Returns the area, or its survivor. Throws 404 if it is missing or hidden from `actor`. */
export async function getArea(db: Executor, actor: Actor | null, areaId: string): Promise<Area> {
  const [area] = await getAreaQuery(db).execute({ areaId, userId: actor?.id ?? null });
  assertAreaVisible(actor, area);
  return actor ? area : omitMyRating(area);
}
