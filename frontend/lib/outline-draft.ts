import {
  createCircleOutline,
  createPolygon,
  listEdges,
  measureDistanceM,
  toLatLon,
  toPosition,
} from '@ferngate/domain/geometry';
import { OUTLINE_VERTEX_COUNT } from '@ferngate/domain/limits';
import { findOutlineViolation, listDistinctVertices } from '@ferngate/domain/outline-rules';
import { encloseCircle, enclosePositions } from '@ferngate/domain/projection';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Bbox, Circle, Polygon } from '@ferngate/domain/schemas/geometry';
import { wrapLongitude } from '@ferngate/domain/viewport';
import type { OutlineDraft } from '@/types/area-draft';

// About 1 cm. The server returns such a coordinate unchanged, so drafts compare exactly.
const COORDINATE_DECIMALS = 7;
const DRAWING_RADIUS_M = 500;
const FRAME_MARGIN_FRACTION = 0.15;

/** Rounds a point for a draft, and wraps its longitude into the range that the API takes. */
export function normalisePoint({ lat, lon }: LatLon): LatLon {
  const roundCoordinate = (degrees: number): number => Number(degrees.toFixed(COORDINATE_DECIMALS));
  return { lat: roundCoordinate(lat), lon: roundCoordinate(wrapLongitude(lon)) };
}

export function getDraftCircle({ mode, centre, radiusM }: OutlineDraft): Circle | null {
  return mode === 'circle' && centre ? { ...centre, radiusM } : null;
}

/** The polygon as drawn so far, which may be empty or invalid. */
export function getDraftPolygon(outline: OutlineDraft): Polygon {
  if (outline.mode === 'polygon') return createPolygon(outline.vertices);
  const circle = getDraftCircle(outline);
  return circle ? createCircleOutline(circle) : createPolygon([]);
}

/** An outline with too few vertices is invalid but only unfinished, so it has no `error`. */
export function checkOutlineDraft(outline: OutlineDraft): { isValid: boolean; error?: string } {
  const violation = findOutlineViolation(getDraftPolygon(outline));
  const isUnfinished = violation?.code === 'too_few_vertices';
  return { isValid: !violation, error: isUnfinished ? undefined : violation?.message };
}

function spliceVertices(
  outline: OutlineDraft,
  index: number,
  deleteCount: number,
  points: LatLon[]
): OutlineDraft {
  const vertices = [...outline.vertices];
  vertices.splice(index, deleteCount, ...points.map(normalisePoint).map(toPosition));
  return { ...outline, vertices };
}

export function insertVertex(outline: OutlineDraft, index: number, point: LatLon): OutlineDraft {
  return spliceVertices(outline, index, 0, [point]);
}

export function moveVertex(outline: OutlineDraft, index: number, point: LatLon): OutlineDraft {
  return spliceVertices(outline, index, 1, [point]);
}

export function removeVertex(outline: OutlineDraft, index: number): OutlineDraft {
  return spliceVertices(outline, index, 1, []);
}

/** Adds a vertex in the middle of the edge that starts at vertex `index`. */
export function splitEdge(outline: OutlineDraft, index: number): OutlineDraft {
  const [ring = []] = createPolygon(outline.vertices).coordinates;
  const [west, south, east, north] = enclosePositions(ring.slice(index, index + 2).map(toLatLon));
  return insertVertex(outline, index + 1, { lat: (south + north) / 2, lon: (west + east) / 2 });
}

/** The index at which `point` lengthens the outline least. */
export function findInsertionIndex({ vertices }: OutlineDraft, point: LatLon): number {
  const detoursM = createPolygon(vertices)
    .coordinates.flatMap(listEdges)
    .map(([start, end]) => {
      const [from, to] = [toLatLon(start), toLatLon(end)];
      return (
        measureDistanceM(from, point) + measureDistanceM(point, to) - measureDistanceM(from, to)
      );
    });
  return detoursM.lastIndexOf(Math.min(...detoursM)) + 1;
}

/** Leaves a margin for entrances outside the outline, which also clears the map's buttons. */
export function framePositions(positions: LatLon[]): Bbox {
  const [west, south, east, north] = enclosePositions(positions);
  const lonMargin = (east - west) * FRAME_MARGIN_FRACTION;
  const latMargin = (north - south) * FRAME_MARGIN_FRACTION;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

/** The viewport for `outline`, or for drawing one at `start`. Null if there is no position at all. */
export function frameOutlineDraft(outline: OutlineDraft, start: LatLon | null): Bbox | null {
  const vertices = listDistinctVertices(getDraftPolygon(outline)).map(toLatLon);
  if (vertices.length >= OUTLINE_VERTEX_COUNT.min) return framePositions(vertices);

  const centre = outline.vertices.map(toLatLon).at(-1) ?? outline.centre ?? start;
  return centre && encloseCircle(centre, DRAWING_RADIUS_M);
}
