import { MIN_RESOLUTION, type Camera, type Point, type Size } from '@ferngate/domain/projection';

// These functions are worklets, since gestures call them on the UI thread.

export type CameraTransform = [{ translateX: number }, { translateY: number }, { scale: number }];

/** Zooming out stops when the world fills the view. */
function clampResolution(resolution: number, size: Size): number {
  'worklet';
  return Math.max(MIN_RESOLUTION, Math.min(resolution, 1 / Math.max(size.width, size.height)));
}

export function clampCamera(camera: Camera, size: Size): Camera {
  'worklet';
  const resolution = clampResolution(camera.resolution, size);
  const halfHeight = (size.height / 2) * resolution;
  return { x: camera.x, y: Math.max(halfHeight, Math.min(1 - halfHeight, camera.y)), resolution };
}

/** Moves the ground by `offset` pixels. */
export function panCamera(camera: Camera, size: Size, offset: Point): Camera {
  'worklet';
  const { x, y, resolution } = camera;
  return clampCamera(
    { x: x - offset.x * resolution, y: y - offset.y * resolution, resolution },
    size
  );
}

/** Magnifies by `factor`, and keeps the ground at `focus` where it is on the screen. */
export function zoomCamera(camera: Camera, size: Size, focus: Point, factor: number): Camera {
  'worklet';
  const resolution = clampResolution(camera.resolution / factor, size);
  const change = camera.resolution - resolution;
  const x = camera.x + (focus.x - size.width / 2) * change;
  const y = camera.y + (focus.y - size.height / 2) * change;
  return clampCamera({ x, y, resolution }, size);
}

/** Returns the view transform that makes a drawing for `drawn` appear as `live` sees it. */
export function getCameraTransform(drawn: Camera, live: Camera): CameraTransform {
  'worklet';
  return [
    { translateX: (drawn.x - live.x) / live.resolution },
    { translateY: (drawn.y - live.y) / live.resolution },
    { scale: drawn.resolution / live.resolution },
  ];
}

/** True if the centres are within `maxPixels`, and the scales within a ratio of `maxRatio`. */
export function isCameraNear(
  first: Camera,
  second: Camera,
  maxPixels: number,
  maxRatio: number
): boolean {
  'worklet';
  const coarser = Math.max(first.resolution, second.resolution);
  const finer = Math.min(first.resolution, second.resolution);
  return (
    Math.hypot(first.x - second.x, first.y - second.y) / coarser <= maxPixels &&
    coarser / finer <= maxRatio
  );
}

/** Tolerates the rounding of a round trip through a bounding box. */
export function isSameCamera(first: Camera, second: Camera): boolean {
  'worklet';
  return isCameraNear(first, second, 0.01, 1.0001);
}
