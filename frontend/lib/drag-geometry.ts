const EDGE_HEIGHT = 72;
/** In points per millisecond, reached at the list's edge. */
const MAX_SCROLL_SPEED = 1.2;

interface RowLayout {
  y: number;
  height: number;
}

/** Negative near the top of the viewport, positive near its bottom, and 0 between them. */
export function getAutoScrollSpeed(y: number, viewportHeight: number): number {
  const topDepth = Math.max(0, EDGE_HEIGHT - y);
  const bottomDepth = Math.max(0, y - (viewportHeight - EDGE_HEIGHT));
  return Math.max(-1, Math.min(1, (bottomDepth - topDepth) / EDGE_HEIGHT)) * MAX_SCROLL_SPEED;
}

/** The index of the row at `y`, or of the nearest row when `y` is beyond the list. */
export function findRowIndex(rows: RowLayout[], y: number): number {
  return Math.max(
    0,
    rows.findLastIndex((row) => row.y <= y)
  );
}

/** The direction in which the row at `index` makes way: -1 for up, 1 for down, or 0. */
export function getShiftDirection(index: number, fromIndex: number, toIndex: number): number {
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
}
