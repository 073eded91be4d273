import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import { CIRCLE_VERTEX_COUNT, SKETCH_VERTEX_COUNT } from './limits';
import type { LatLon } from './schemas/common';
import type { Bbox, Circle, Outline, Polygon, Position, Ring } from './schemas/geometry';

/** The radius of the sphere on which PostGIS measures: the mean radius of WGS 84. */
export const EARTH_RADIUS_M = 6_371_008.771415059;

const RADIANS_PER_DEGREE = Math.PI / 180;

export type Edge = [start: Position, end: Position];

export function toPosition({ lat, lon }: LatLon): Position {
  return [lon, lat];
}

export function toLatLon([lon, lat]: Position): LatLon {
  return { lat, lon };
}

/** Closes the ring through `vertices`. */
export function createPolygon(vertices: Position[]): Polygon {
  return { type: 'Polygon', coordinates: [[...vertices, ...vertices.slice(0, 1)]] };
}

/** Each part is an exterior ring followed by its holes. */
export function listParts(outline: Outline): Ring[][] {
  return outline.type === 'Polygon' ? [outline.coordinates] : outline.coordinates;
}

export function listEdges(ring: Ring): Edge[] {
  return ring.flatMap((start, index): Edge[] => {
    const end = ring[index + 1];
    return end ? [[start, end]] : [];
  });
}

export function measureDistanceM(from: LatLon, to: LatLon): number {
  return distance(toPosition(from), toPosition(to), { units: 'radians' }) * EARTH_RADIUS_M;
}

/** `bearingDegrees` runs clockwise from north. The longitude of the result is not wrapped. */
export function movePoint(origin: LatLon, distanceM: number, bearingDegrees: number): LatLon {
  const angle = distanceM / EARTH_RADIUS_M;
  const point = destination(toPosition(origin), angle, bearingDegrees, { units: 'radians' });
  return toLatLon(point.geometry.coordinates as Position);
}

/** A point on the boundary is inside. */
export function containsPoint(outline: Outline, point: LatLon): boolean {
  return booleanPointInPolygon(toPosition(point), outline);
}

/** Returns 0 for a point inside the outline. */
export function measureDistanceToOutlineM(outline: Outline, point: LatLon): number {
  if (containsPoint(outline, point)) return 0;
  return pointToPolygonDistance(toPosition(point), outline, { units: 'radians' }) * EARTH_RADIUS_M;
}

/** Sums the spherical excess under each edge. Turf's `area` does not follow great circles. */
function measureRingM2(ring: Ring): number {
  const getHalfTangent = (degrees: number): number => Math.tan((degrees * RADIANS_PER_DEGREE) / 2);
  let excess = 0;
  for (const [[startLon, startLat], [endLon, endLat]] of listEdges(ring)) {
    const start = getHalfTangent(startLat);
    const end = getHalfTangent(endLat);
    excess += 2 * Math.atan2(getHalfTangent(endLon - startLon) * (start + end), 1 + start * end);
  }
  return Math.abs(excess) * EARTH_RADIUS_M ** 2;
}

export function measureSizeM2(outline: Outline): number {
  return listParts(outline)
    .flatMap((rings) => rings.map((ring, index) => (index === 0 ? 1 : -1) * measureRingM2(ring)))
    .reduce((total, sizeM2) => total + sizeM2, 0);
}

export function findBbox(outline: Outline): Bbox {
  return bbox(outline) as Bbox;
}

interface PlanarRing {
  squareDegrees: number;
  centroid: LatLon;
}

/** The shoelace formula, relative to the first vertex so that small rings keep their precision. */
function measurePlanarRing(ring: Ring): PlanarRing {
  const [originLon, originLat] = ring[0] ?? [0, 0];
  const offsets = ring.map(([lon, lat]): Position => [lon - originLon, lat - originLat]);
  let doubleArea = 0;
  let lonMoment = 0;
  let latMoment = 0;
  for (const [[startX, startY], [endX, endY]] of listEdges(offsets)) {
    const crossProduct = startX * endY - endX * startY;
    doubleArea += crossProduct;
    lonMoment += (startX + endX) * crossProduct;
    latMoment += (startY + endY) * crossProduct;
  }
  const scale = doubleArea === 0 ? 0 : 1 / (3 * doubleArea);
  return {
    squareDegrees: Math.abs(doubleArea) / 2,
    centroid: { lat: originLat + latMoment * scale, lon: originLon + lonMoment * scale },
  };
}

/** The size of a ring whose edges are straight on a map, where `measureSizeM2` curves them. */
export function measurePlanarSizeM2(ring: Ring): number {
  const { squareDegrees, centroid } = measurePlanarRing(ring);
  const metresPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  return squareDegrees * metresPerDegree ** 2 * Math.cos(centroid.lat * RADIANS_PER_DEGREE);
}

/** The centre of mass, as `ST_Centroid` computes it. It can lie outside a concave outline. */
export function findCentroid(outline: Outline): LatLon {
  const total = { weight: 0, lat: 0, lon: 0 };
  for (const rings of listParts(outline)) {
    for (const [index, ring] of rings.entries()) {
      const { squareDegrees, centroid } = measurePlanarRing(ring);
      const weight = index === 0 ? squareDegrees : -squareDegrees;
      total.weight += weight;
      total.lat += centroid.lat * weight;
      total.lon += centroid.lon * weight;
    }
  }
  return { lat: total.lat / total.weight, lon: total.lon / total.weight };
}

function findLargestPart(outline: Outline): Ring[] {
  const measurePartM2 = ([exterior = []]: Ring[]): number => measureRingM2(exterior);
  return listParts(outline).reduce((largest, part) =>
    measurePartM2(part) > measurePartM2(largest) ? part : largest
  );
}

/** The middle of the widest interior span of the parallel that bisects the largest part. */
export function findInteriorPoint(outline: Outline): LatLon {
  const rings = findLargestPart(outline);
  const [west, south, , north] = findBbox({ type: 'Polygon', coordinates: rings });
  const lat = (south + north) / 2;
  const crossingLons = rings
    .flatMap(listEdges)
    .filter(([[, y1], [, y2]]) => Math.min(y1, y2) <= lat && lat < Math.max(y1, y2))
    .map(([[x1, y1], [x2, y2]]) => x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1))
    .sort((first, second) => first - second);

  let widest = { width: 0, lon: west };
  for (let index = 0; index < crossingLons.length; index += 2) {
    const [entryLon = west, exitLon = west] = crossingLons.slice(index, index + 2);
    const width = exitLon - entryLon;
    if (width > widest.width) widest = { width, lon: entryLon + width / 2 };
  }
  return { lat, lon: widest.lon };
}

export function createCircleOutline(circle: Circle): Polygon {
  const stepDegrees = 360 / CIRCLE_VERTEX_COUNT;
  return createPolygon(
    Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
      toPosition(movePoint(circle, circle.radiusM, -index * stepDegrees))
    )
  );
}

/** The exterior ring of the largest part, closed and thinned to `SKETCH_VERTEX_COUNT` vertices. */
export function createSketch(outline: Outline): Ring {
  const [exterior = []] = findLargestPart(outline);
  const lastIndex = exterior.length - 1;
  const step = Math.ceil(lastIndex / SKETCH_VERTEX_COUNT);
  return exterior.filter((_, index) => index % step === 0 || index === lastIndex);
}
