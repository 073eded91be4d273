import { formatCount } from '@ferngate/domain/format';
import {
  buildGridPath,
  buildLinePath,
  buildOutlinePath,
  chooseScaleBar,
  enclosePositions,
  fitProjection,
  listVertices,
  measurePixelDistance,
  type Point,
} from '@ferngate/domain/projection';
import type { Area } from '@ferngate/domain/schemas/area';
import type { JSX } from 'hono/jsx/jsx-runtime';

const SIZE = { width: 400, height: 300 };
const PADDING = 36;
const MARKER_RADIUS = 11;
const MAX_SCALE_WIDTH = 90;
const MAX_PLACEMENT_ATTEMPTS = 200;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Searches a spiral round `anchor` for the first point where a marker covers no other. */
function findFreePoint(anchor: Point, occupiedPoints: Point[]): Point {
  for (let attempt = 0; attempt < MAX_PLACEMENT_ATTEMPTS; attempt++) {
    const distance = MARKER_RADIUS * Math.sqrt(attempt);
    const x = Math.round(anchor.x + distance * Math.cos(attempt * GOLDEN_ANGLE));
    const y = Math.round(anchor.y + distance * Math.sin(attempt * GOLDEN_ANGLE));
    const isInside = Math.min(x, y, SIZE.width - x, SIZE.height - y) > MARKER_RADIUS;
    if (
      isInside &&
      occupiedPoints.every((other) => measurePixelDistance({ x, y }, other) >= 2 * MARKER_RADIUS)
    )
      return { x, y };
  }
  return anchor;
}

function EntranceMarkers({ anchors }: { anchors: Point[] }): JSX.Element {
  const points: Point[] = [];
  let leaderPath = '';
  for (const anchor of anchors) {
    const point = findFreePoint(anchor, points);
    points.push(point);
    leaderPath += buildLinePath([anchor, point]);
  }

  return (
    <>
      <path class="leader" d={leaderPath} />
      {points.map(({ x, y }, index) => (
        <g class="marker" transform={`translate(${x},${y})`}>
          <circle r={MARKER_RADIUS} />
          <text y="4">{index + 1}</text>
        </g>
      ))}
    </>
  );
}

/** The outline, north up, with the entrances numbered in the order of `area.entrances`. */
export function AreaFigure({ area }: { area: Area }): JSX.Element {
  const bbox = enclosePositions([...listVertices(area.geometry), ...area.entrances]);
  const projection = fitProjection(bbox, SIZE, PADDING);
  const scaleBar = chooseScaleBar(projection, MAX_SCALE_WIDTH);

  return (
    <svg
      class="figure"
      viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
      role="img"
      aria-label={`Outline of ${area.name}, with ${formatCount(area.entrances.length, 'entrance')}`}>
      <path class="grid" d={buildGridPath(projection)} />
      <path class="outline" d={buildOutlinePath(area.geometry, projection)} />
      <g class="legend">
        <text x="14" y={SIZE.height - 18}>
          {scaleBar.label}
        </text>
        <rect x="14" y={SIZE.height - 14} width={scaleBar.width.toFixed(1)} height="2" />
        <text x={SIZE.width - 20} y="40" text-anchor="middle">
          N
        </text>
        <path d={`M${SIZE.width - 20},12l5,14-5,-3-5,3z`} />
      </g>
      <EntranceMarkers anchors={area.entrances.map(projection.project)} />
    </svg>
  );
}
