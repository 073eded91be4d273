import type { LatLon } from './schemas/common';
import type { Bbox } from './schemas/geometry';

/** At zoom z the grid has square cells of 360 / 2^z degrees, counted from 180° W and 90° S. */
export const MAX_GRID_ZOOM = 30;

export interface GridCell {
  x: number;
  y: number;
}

/** The limits are inclusive. */
export interface CellRange {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function getCellSizeDegrees(zoom: number): number {
  return 360 / 2 ** zoom;
}

export function findCell({ lat, lon }: LatLon, zoom: number): GridCell {
  const cellSize = getCellSizeDegrees(zoom);
  return {
    x: Math.min(Math.floor((lon + 180) / cellSize), 2 ** zoom - 1),
    y: Math.floor((lat + 90) / cellSize),
  };
}

/** `bbox` must not cross the 180th meridian. */
export function findCellRange([west, south, east, north]: Bbox, zoom: number): CellRange {
  const min = findCell({ lat: south, lon: west }, zoom);
  const max = findCell({ lat: north, lon: east }, zoom);
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

export function getCellRangeBbox(range: CellRange, zoom: number): Bbox {
  const cellSize = getCellSizeDegrees(zoom);
  return [
    range.minX * cellSize - 180,
    range.minY * cellSize - 90,
    (range.maxX + 1) * cellSize - 180,
    (range.maxY + 1) * cellSize - 90,
  ];
}

export function containsCell(range: CellRange, { x, y }: GridCell): boolean {
  return x >= range.minX && x <= range.maxX && y >= range.minY && y <= range.maxY;
}

/** Returns the highest zoom at which at most `maxCellCount` cells cover `boxes`. */
export function findFinestZoom(boxes: Bbox[], maxCellCount: number): number {
  for (let zoom = 1; zoom <= MAX_GRID_ZOOM; zoom += 1) {
    const cellCount = boxes
      .map((box) => findCellRange(box, zoom))
      .reduce(
        (sum, range) => sum + (range.maxX - range.minX + 1) * (range.maxY - range.minY + 1),
        0
      );
    if (cellCount > maxCellCount) return zoom - 1;
  }
  return MAX_GRID_ZOOM;
}
