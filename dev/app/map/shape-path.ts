import {
  createProjection,
  measurePixelDistance,
  toWorldPoint,
  type Point,
  type Projection,
} from '@ferngate/domain/projection';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import { bboxClip } from '@turf/bbox-clip';
import type { Position } from 'geojson';
import { listLines, type Shape } from './natural-earth';

const MIN_EDGE_PIXELS = 2;
const MAX_CORNER_RADIUS = 32;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

function cutCorner(corner: Point, neighbour: Point): Point {
  const fraction = Math.min(0.5, MAX_CORNER_RADIUS / measurePixelDistance(corner, neighbour));
  return {
    x: corner.x + (neighbour.x - corner.x) * fraction,
    y: corner.y + (neighbour.y - corner.y) * fraction,
  };
}

/** Rounds each corner, which hides the grid of about 3 km that the data is snapped to. */
function buildRoundedPath(points: Point[]): string {
  const commands = points.map((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    if (!previous) return `M${formatPoint(point)}`;
    if (!next) return `L${formatPoint(point)}`;
    return `L${formatPoint(cutCorner(point, previous))}Q${formatPoint(point)} ${formatPoint(cutCorner(point, next))}`;
  });
  return commands.join('');
}

function projectLine(line: Position[], worldIndex: number, { camera, size }: Projection): Point[] {
  const points: Point[] = [];
  line.forEach(([lon = 0, lat = 0], index) => {
    const world = toWorldPoint({ lat, lon });
    const point = {
      x: (world.x + worldIndex - camera.x) / camera.resolution + size.width / 2,
      y: (world.y - camera.y) / camera.resolution + size.height / 2,
    };
    const previous = points.at(-1);
    const isLast = index === line.length - 1;
    if (!previous || isLast || measurePixelDistance(point, previous) >= MIN_EDGE_PIXELS)
      points.push(point);
  });
  return points;
}

function clipShape({ positions, bbox }: Shape, kind: 'ring' | 'line', view: Bbox): Position[][] {
  if (bbox[0] > view[2] || bbox[2] < view[0] || bbox[1] > view[3] || bbox[3] < view[1]) return [];
  const clipped =
    kind === 'ring'
      ? bboxClip({ type: 'Polygon', coordinates: [positions] }, view)
      : bboxClip({ type: 'LineString', coordinates: positions }, view);
  return listLines(clipped.geometry);
}

/** Builds one SVG path of the visible parts of `shapes`, in each copy of the world that is in view. */
export function buildShapesPath(
  shapes: Shape[],
  kind: 'ring' | 'line',
  projection: Projection
): string {
  // The margin keeps the corners that clipping makes out of sight.
  const { width, height } = projection.size;
  const clipSize = { width: width + 2 * MAX_CORNER_RADIUS, height: height + 2 * MAX_CORNER_RADIUS };
  const [west, south, east, north] = createProjection(projection.camera, clipSize).bbox;
  const centreIndex = Math.floor(projection.camera.x);

  return [centreIndex - 1, centreIndex, centreIndex + 1]
    .flatMap((worldIndex) => {
      const view: Bbox = [west - 360 * worldIndex, south, east - 360 * worldIndex, north];
      return shapes
        .flatMap((shape) => clipShape(shape, kind, view))
        .map((line) => buildRoundedPath(projectLine(line, worldIndex, projection)));
    })
    .join('');
}
