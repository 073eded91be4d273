import { orient2d } from 'robust-predicates';
import { createRuleError } from './errors';
import {
  createCircleOutline,
  createPolygon,
  findBbox,
  listEdges,
  measureDistanceToOutlineM,
  measurePlanarSizeM2,
  measureSizeM2,
  type Edge,
} from './geometry';
import { getEntranceName } from './labels';
import { AREA_SIZE_M2, MAX_ENTRANCE_DISTANCE_M, OUTLINE_VERTEX_COUNT } from './limits';
import type { EntranceFields } from './schemas/entrance';
import type { Circle, Outline, Polygon, Position, Ring } from './schemas/geometry';

/** A broken rule: the form shows `message`, and the API sends both fields in a 422. */
export interface Violation {
  code: string;
  message: string;
}

// PostGIS raises an error for an edge between antipodes, which a thin enough outline could have.
const MAX_SPAN_DEGREES = 90;

const OUTLINE_MESSAGES = {
  has_holes: 'An outline can’t have holes',
  too_few_vertices: `An outline needs at least ${OUTLINE_VERTEX_COUNT.min} corners`,
  too_many_vertices: `An outline can have at most ${OUTLINE_VERTEX_COUNT.max} corners`,
  crosses_antimeridian: 'An outline can’t cross the 180th meridian',
  too_long: 'The corners are too far apart',
  self_intersection: 'Outline crosses itself',
  too_small: `An area must be at least ${AREA_SIZE_M2.min} m²`,
  too_large: `An area can be at most ${AREA_SIZE_M2.max / 1_000_000} km²`,
};

const ENTRANCE_RANGE_RULE = `must be within ${MAX_ENTRANCE_DISTANCE_M} m of the outline`;

/** For a position that is not a named entrance yet. */
export const ENTRANCE_RANGE_MESSAGE = `An entrance ${ENTRANCE_RANGE_RULE}`;

function isSamePosition(first: Position, second: Position | undefined): boolean {
  return first[0] === second?.[0] && first[1] === second[1];
}

/** The exterior ring's vertices, without consecutive repeats or the closing one. */
export function listDistinctVertices(polygon: Polygon): Position[] {
  const [ring = []] = polygon.coordinates;
  return ring.filter((vertex, index) => !isSamePosition(vertex, ring[(index + 1) % ring.length]));
}

function straddlesLine([start, end]: Edge, [lineStart, lineEnd]: Edge): boolean {
  const getSide = (point: Position): number =>
    Math.sign(orient2d(...lineStart, ...lineEnd, ...point));
  return getSide(start) * getSide(end) <= 0;
}

function overlapsOnAxis([a, b]: Edge, [c, d]: Edge, axis: 0 | 1): boolean {
  return (
    Math.min(a[axis], b[axis]) <= Math.max(c[axis], d[axis]) &&
    Math.min(c[axis], d[axis]) <= Math.max(a[axis], b[axis])
  );
}

function intersectsEdge(first: Edge, second: Edge): boolean {
  return (
    overlapsOnAxis(first, second, 0) &&
    overlapsOnAxis(first, second, 1) &&
    straddlesLine(first, second) &&
    straddlesLine(second, first)
  );
}

/**
 * Touching and collinear edges count, with exact arithmetic, as in `ST_IsValid`. Turf's `kinks`
 * misses some of those, which the database's constraint would then reject.
 */
function hasSelfIntersection(ring: Ring): boolean {
  const edges = listEdges(ring);
  return edges.some((edge, index) => {
    const nonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return nonAdjacentEdges.some((other) => intersectsEdge(edge, other));
  });
}

function findViolationCode(polygon: Polygon): keyof typeof OUTLINE_MESSAGES | null {
  if (polygon.coordinates.length > 1) return 'has_holes';
  const vertices = listDistinctVertices(polygon);
  if (vertices.length < OUTLINE_VERTEX_COUNT.min) return 'too_few_vertices';
  if (vertices.length > OUTLINE_VERTEX_COUNT.max) return 'too_many_vertices';

  const outline = createPolygon(vertices);
  const [west, south, east, north] = findBbox(outline);
  if (west < -180 || east > 180 || east - west > 180) return 'crosses_antimeridian';
  if (Math.max(east - west, north - south) > MAX_SPAN_DEGREES) return 'too_long';

  const [ring = []] = outline.coordinates;
  if (hasSelfIntersection(ring)) return 'self_intersection';

  const sizeM2 = measureSizeM2(outline);
  // Vertices that are collinear on the map still enclose a sliver on the sphere.
  if (Math.min(sizeM2, measurePlanarSizeM2(ring)) < AREA_SIZE_M2.min) return 'too_small';
  return sizeM2 > AREA_SIZE_M2.max ? 'too_large' : null;
}

/** Takes an open or closed ring of either winding, and ignores repeated vertices. */
export function findOutlineViolation(polygon: Polygon): Violation | null {
  const code = findViolationCode(polygon);
  return code && { code, message: OUTLINE_MESSAGES[code] };
}

export function findEntranceViolation(
  outline: Outline,
  entrance: EntranceFields
): Violation | null {
  if (measureDistanceToOutlineM(outline, entrance) <= MAX_ENTRANCE_DISTANCE_M) return null;
  return {
    code: 'entrance_too_far',
    message: `Entrance “${getEntranceName(entrance)}” ${ENTRANCE_RANGE_RULE}`,
  };
}

export interface StoredOutline {
  geometry: Polygon;
  circle: Circle | null;
}

/** Turns a request's `geometry` or `circle` into the outline to store, or throws 422. */
export function resolveOutline({
  geometry,
  circle,
}: {
  geometry?: Polygon;
  circle?: Circle;
}): StoredOutline {
  const polygon = circle ? createCircleOutline(circle) : (geometry ?? createPolygon([]));
  const violation = findOutlineViolation(polygon);
  if (violation) {
    throw createRuleError(circle ? 'circle' : 'geometry', violation.message, violation.code);
  }
  return { geometry: createPolygon(listDistinctVertices(polygon)), circle: circle ?? null };
}
