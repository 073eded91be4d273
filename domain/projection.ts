import { EARTH_RADIUS_M, listParts, toLatLon } from './geometry';
import type { LatLon } from './schemas/common';
import type { Bbox, Outline, Ring } from './schemas/geometry';

/** In pixels (points on a phone) from the top left corner, unless it is a world point. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A north-up Web Mercator view. `x` and `y` are the world point at the centre of the view. */
export interface Camera extends Point {
  /** World units per pixel. */
  resolution: number;
}

export interface Projection {
  camera: Camera;
  size: Size;
  /** West is always below east, so either may pass ±180. */
  bbox: Bbox;
  centre: LatLon;
  /** At the centre's latitude. */
  metresPerPixel: number;
  project: (position: LatLon) => Point;
  unproject: (point: Point) => LatLon;
}

export interface ScaleBar {
  width: number;
  label: string;
}

const EARTH_CIRCUMFERENCE_M = 2 * Math.PI * EARTH_RADIUS_M;
const RADIANS_PER_DEGREE = Math.PI / 180;
// Mercator's y is infinite at the poles.
const MAX_LATITUDE = 89.9;

/** About 7 cm per pixel at the equator. */
export const MIN_RESOLUTION = 2 ** -29;

/** The world spans 0 to 1 from 180° W to 180° E, and from 85.05° N to 85.05° S. */
export function toWorldPoint({ lat, lon }: LatLon): Point {
  const radians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function toLatitude(worldY: number): number {
  return Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

function toLongitude(worldX: number): number {
  return (worldX - 0.5) * 360;
}

export function measurePixelDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function createProjection(camera: Camera, size: Size): Projection {
  const { resolution } = camera;
  const halfWidth = (size.width / 2) * resolution;
  const halfHeight = (size.height / 2) * resolution;

  function project(position: LatLon): Point {
    const world = toWorldPoint(position);
    // The world repeats from east to west: take the copy nearest to the camera.
    const offsetX = world.x - camera.x - Math.round(world.x - camera.x);
    return {
      x: (offsetX + halfWidth) / resolution,
      y: (world.y - camera.y + halfHeight) / resolution,
    };
  }

  function unproject({ x, y }: Point): LatLon {
    const worldX = camera.x - halfWidth + x * resolution;
    const worldY = camera.y - halfHeight + y * resolution;
    return { lat: toLatitude(worldY), lon: toLongitude(worldX - Math.floor(worldX)) };
  }

  const centre = unproject({ x: size.width / 2, y: size.height / 2 });
  const bbox: Bbox = [
    toLongitude(camera.x - halfWidth),
    toLatitude(camera.y + halfHeight),
    toLongitude(camera.x + halfWidth),
    toLatitude(camera.y - halfHeight),
  ];
  const metresPerPixel =
    resolution * EARTH_CIRCUMFERENCE_M * Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return { camera, size, bbox, centre, metresPerPixel, project, unproject };
}

/** Returns the closest camera that shows all of `bbox`, with `padding` pixels free on each side. */
export function fitCamera([west, south, east, north]: Bbox, size: Size, padding = 0): Camera {
  const topLeft = toWorldPoint({ lat: north, lon: west });
  const bottomRight = toWorldPoint({ lat: south, lon: east < west ? east + 360 : east });
  return {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    resolution: Math.max(
      (bottomRight.x - topLeft.x) / Math.max(1, size.width - 2 * padding),
      (bottomRight.y - topLeft.y) / Math.max(1, size.height - 2 * padding),
      MIN_RESOLUTION
    ),
  };
}

export function fitProjection(bbox: Bbox, size: Size, padding = 0): Projection {
  return createProjection(fitCamera(bbox, size, padding), size);
}

/** Encloses nearby positions, across the 180th meridian too. `positions` must not be empty. */
export function enclosePositions(positions: readonly LatLon[]): Bbox {
  const [first] = positions;
  if (!first) throw new RangeError('positions must not be empty');

  let [west, south, east, north] = [first.lon, first.lat, first.lon, first.lat];
  for (const { lat, lon } of positions) {
    const unwrappedLon = lon - 360 * Math.round((lon - first.lon) / 360);
    west = Math.min(west, unwrappedLon);
    south = Math.min(south, lat);
    east = Math.max(east, unwrappedLon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

/** Approximate, for framing a view. */
export function encloseCircle({ lat, lon }: LatLon, radiusM: number): Bbox {
  const latSpan = (360 * radiusM) / EARTH_CIRCUMFERENCE_M;
  const lonSpan = Math.min(180, latSpan / Math.cos(lat * RADIANS_PER_DEGREE));
  return [lon - lonSpan, Math.max(-90, lat - latSpan), lon + lonSpan, Math.min(90, lat + latSpan)];
}

export function listVertices(outline: Outline): LatLon[] {
  return listParts(outline).flat(2).map(toLatLon);
}

/** Builds open SVG path data, rounded to a tenth of a pixel and without repeated points. */
export function buildLinePath(points: readonly Point[]): string {
  const pairs = points
    .map(({ x, y }) => `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`)
    .filter((pair, index, allPairs) => pair !== allPairs[index - 1]);
  return pairs.length === 0 ? '' : `M${pairs.join(' ')}`;
}

/** Builds SVG path data, to be filled with the `evenodd` rule so that holes stay empty. */
export function buildOutlinePath(outline: Outline, { project }: Projection): string {
  return listParts(outline)
    .flat()
    .filter((ring) => ring.length > 0)
    .map((ring) => `${buildLinePath(ring.map(toLatLon).map(project))}Z`)
    .join('');
}

/** Builds the path of a card's sketch, fitted to a square with sides of `length` pixels. */
export function buildSketchPath(ring: Ring, length: number): string {
  if (ring.length === 0) return '';
  const outline: Outline = { type: 'Polygon', coordinates: [ring] };
  const bbox = enclosePositions(listVertices(outline));
  return buildOutlinePath(
    outline,
    fitProjection(bbox, { width: length, height: length }, length / 8)
  );
}

/** Builds the path of a square grid that is fixed to the ground, with cells of 48 to 96 pixels. */
export function buildGridPath({ camera, size }: Projection): string {
  const cellUnits = 2 ** Math.ceil(Math.log2(48 * camera.resolution));
  const cellPixels = cellUnits / camera.resolution;

  function listOffsets(centreUnits: number, length: number): number[] {
    const edgeCells = centreUnits / cellUnits - length / 2 / cellPixels;
    const firstOffset = (Math.ceil(edgeCells) - edgeCells) * cellPixels;
    const lineCount = Math.ceil((length - firstOffset) / cellPixels);
    return Array.from({ length: lineCount }, (_, index) => firstOffset + index * cellPixels);
  }

  return [
    ...listOffsets(camera.x, size.width).map((x) => `M${x.toFixed(1)},0V${size.height}`),
    ...listOffsets(camera.y, size.height).map((y) => `M0,${y.toFixed(1)}H${size.width}`),
  ].join('');
}

/** Returns the longest bar of 1, 2 or 5 times a power of ten metres that fits `maxWidth`. */
export function chooseScaleBar({ metresPerPixel }: Projection, maxWidth: number): ScaleBar {
  const maxMetres = metresPerPixel * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMetres) ?? 1);
  const label = metres >= 1000 ? `${metres / 1000} km` : `${Number(metres.toPrecision(1))} m`;
  return { width: metres / metresPerPixel, label };
}
