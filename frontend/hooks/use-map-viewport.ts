import {
  createProjection,
  fitCamera,
  toWorldPoint,
  type Camera,
  type Projection,
  type Size,
} from '@ferngate/domain/projection';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import { useMemo, useState } from 'react';
import { clampCamera, panCamera } from '@/lib/camera-motion';

const FIT_PADDING = 48;

interface ViewportState {
  camera: Camera;
  size: Size;
}

interface MapViewport {
  /** Null until the first `resizeViewport`. */
  projection: Projection | null;
  resizeViewport: (size: Size) => void;
  showBbox: (bbox: Bbox, padding?: number) => void;
  /** Magnifies by `factor`, and moves to `centre` if it is given. */
  zoomBy: (factor: number, centre?: LatLon) => void;
}

export function useMapViewport(initialBbox: Bbox): MapViewport {
  const [state, setState] = useState<ViewportState | null>(null);
  const projection = useMemo(() => state && createProjection(state.camera, state.size), [state]);

  function updateCamera(getCamera: (previous: ViewportState) => Camera): void {
    setState(
      (previous) =>
        previous && { ...previous, camera: clampCamera(getCamera(previous), previous.size) }
    );
  }

  function resizeViewport({ width, height }: Size): void {
    // A screen that another covers is laid out with no size.
    if (width === 0 || height === 0) return;
    const size = { width, height };

    setState((previous) => {
      if (!previous)
        return {
          size,
          camera: clampCamera(fitCamera(initialBbox, size, FIT_PADDING), size),
        };

      // The top left corner stays, so that a growing footer moves nothing under the finger.
      const offset = {
        x: (previous.size.width - width) / 2,
        y: (previous.size.height - height) / 2,
      };
      return offset.x === 0 && offset.y === 0
        ? previous
        : { size, camera: panCamera(previous.camera, size, offset) };
    });
  }

  function showBbox(bbox: Bbox, padding = FIT_PADDING): void {
    updateCamera(({ size }) => fitCamera(bbox, size, padding));
  }

  function zoomBy(factor: number, centre?: LatLon): void {
    updateCamera(({ camera }) => {
      const { x, y } = centre ? toWorldPoint(centre) : camera;
      return { x, y, resolution: camera.resolution / factor };
    });
  }

  return { projection, resizeViewport, showBbox, zoomBy };
}
