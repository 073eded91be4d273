import { measureDistanceM, toLatLon } from '@ferngate/domain/geometry';
import type { Position, Ring } from '@ferngate/domain/schemas/geometry';
import type { Geometry } from 'geojson';

export const OUT_OF_RANGE_REASON =
  'coordinates outside ±180° and ±90° (name their system with --crs)';

// A recorded walk around an area does not end exactly where it began.
const MAX_TRACK_GAP_M = 50;
const MIN_RING_LENGTH = 4;

function flattenGeometry(geometry: Geometry | null): Geometry[] {
  if (!geometry) return [];
  return geometry.type === 'GeometryCollection'
    ? geometry.geometries.flatMap(flattenGeometry)
    : [geometry];
}

function closeRing(ring: Ring): Ring {
  const [first] = ring;
  return first && String(first) !== String(ring.at(-1)) ? [...ring, first] : ring;
}

/** Closes each ring, and drops those with too few vertices to enclose anything. */
function closePolygons(polygons: Ring[][]): Ring[][] {
  return polygons
    .map((rings) => rings.map(closeRing))
    .filter(([exterior]) => exterior && exterior.length >= MIN_RING_LENGTH)
    .map((rings) => rings.filter((ring) => ring.length >= MIN_RING_LENGTH));
}

/** Returns the coordinates of a MultiPolygon, which are empty if `geometry` has no polygon. */
export function extractPolygons(geometry: Geometry | null): Ring[][] {
  const polygons = flattenGeometry(geometry).flatMap((part) => {
    if (part.type === 'Polygon') return [part.coordinates];
    return part.type === 'MultiPolygon' ? part.coordinates : [];
  });
  return closePolygons(polygons as Ring[][]);
}

function isLoop(line: Ring): boolean {
  const [start] = line;
  const end = line.at(-1);
  return Boolean(
    start && end && measureDistanceM(toLatLon(start), toLatLon(end)) <= MAX_TRACK_GAP_M
  );
}

/**
 * GPX has no polygons, so the loops of a track become the rings of one. Repairing that polygon
 * separates them into parts and holes.
 */
export function extractTrackPolygons(geometry: Geometry | null): Ring[][] {
  const lines = flattenGeometry(geometry).flatMap((part) => {
    if (part.type === 'LineString') return [part.coordinates];
    return part.type === 'MultiLineString' ? part.coordinates : [];
  });
  return closePolygons([(lines as Ring[]).filter(isLoop)]);
}

export function extractPoints(geometry: Geometry | null): Position[] {
  return flattenGeometry(geometry).flatMap((part) => {
    if (part.type === 'Point') return [part.coordinates];
    return part.type === 'MultiPoint' ? part.coordinates : [];
  }) as Position[];
}

export function isPositionInRange([lon, lat]: Position): boolean {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}
