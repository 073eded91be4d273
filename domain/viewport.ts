import { createAreaMatcher, listEntranceKinds } from './area-filter';
import { containsCell, findCell, findCellRange, findFinestZoom, type CellRange } from './grid';
import { MAX_VIEWPORT_FEATURES } from './limits';
import type { Area } from './schemas/area';
import type { Bbox } from './schemas/geometry';
import type { Cluster, MapArea, Viewport, ViewportQuery } from './schemas/search';

// More markers than this overlap on a phone's screen.
const MAX_CLUSTER_CELL_COUNT = 150;
// Below this fraction of the viewport's height, a sketch looks the same as the full outline.
const MAX_SKETCH_HEIGHT_FRACTION = 0.1;

/**
 * Normalises `bbox` to longitudes within ±180: one box, or two if it crosses the 180th meridian.
 * Accepts both a west that is greater than the east and longitudes beyond ±180.
 */
export function wrapBbox([west, south, east, north]: Bbox): Bbox[] {
  if (east - west >= 360) return [[-180, south, 180, north]];

  const [wrappedWest, wrappedEast] = [wrapLongitude(west), wrapLongitude(east)];
  if (wrappedWest <= wrappedEast) return [[wrappedWest, south, wrappedEast, north]];
  return [
    [wrappedWest, south, 180, north],
    [-180, south, wrappedEast, north],
  ];
}

export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

export interface ClusterGrid {
  zoom: number;
  ranges: CellRange[];
}

/** A cluster is a whole grid cell that touches the viewport, so panning does not move it. */
export function findClusterGrid(boxes: Bbox[]): ClusterGrid {
  const zoom = findFinestZoom(boxes, MAX_CLUSTER_CELL_COUNT);
  const ranges = boxes.map((box) => findCellRange(box, zoom));
  const [first, second] = ranges;
  // The two ends of a viewport that nearly circles the world can be in one column of cells.
  if (first && second && second.maxX >= first.minX)
    return { zoom, ranges: [{ ...first, minX: 0 }] };
  return { zoom, ranges };
}

function intersectsBbox(left: Bbox, right: Bbox): boolean {
  return left[0] <= right[2] && left[2] >= right[0] && left[1] <= right[3] && left[3] >= right[1];
}

function buildClusters(areas: Area[], { zoom, ranges }: ClusterGrid): Cluster[] {
  const clustersByCell = new Map<string, Cluster>();
  for (const { centroid } of areas) {
    const cell = findCell(centroid, zoom);
    if (!ranges.some((range) => containsCell(range, cell))) continue;

    const key = `${cell.x},${cell.y}`;
    const cluster = clustersByCell.get(key) ?? { lat: 0, lon: 0, count: 0 };
    cluster.count += 1;
    cluster.lat += (centroid.lat - cluster.lat) / cluster.count;
    cluster.lon += (centroid.lon - cluster.lon) / cluster.count;
    clustersByCell.set(key, cluster);
  }
  return [...clustersByCell.values()];
}

function toMapArea(area: Area, [, south, , north]: Bbox): MapArea {
  const isSmall = area.bbox[3] - area.bbox[1] < (north - south) * MAX_SKETCH_HEIGHT_FRACTION;
  const usesSketch = isSmall && area.geometry.type === 'Polygon';
  return {
    id: area.id,
    name: area.name,
    type: area.type,
    centroid: area.centroid,
    entranceKinds: listEntranceKinds(area),
    ratingAvg: area.ratingAvg,
    ratingCount: area.ratingCount,
    geometry: usesSketch ? { type: 'Polygon', coordinates: [area.sketch] } : area.geometry,
  };
}

/** The in-memory equivalent of GET /areas with `bbox`. */
export function searchViewport(areas: Area[], query: ViewportQuery): Viewport {
  const boxes = wrapBbox(query.bbox);
  const candidates = areas.filter((area) => boxes.some((box) => intersectsBbox(area.bbox, box)));
  const matchArea = createAreaMatcher(query, candidates);
  const matches = candidates.filter(matchArea);

  return matches.length <= MAX_VIEWPORT_FEATURES
    ? { areas: matches.map((area) => toMapArea(area, query.bbox)), clusters: [] }
    : { areas: [], clusters: buildClusters(areas.filter(matchArea), findClusterGrid(boxes)) };
}
