import { createProjection, fitCamera, type Camera, type Point } from '@ferngate/domain/projection';
import { useLayoutEffect, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isCameraNear, isSameCamera, zoomCamera } from '@/lib/camera-motion';
import type { MapViewProps } from '@/types/map-view';

const TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };
// A longer jump would animate over ground that is not drawn.
const MAX_ANIMATED_PIXELS = 500;
const MAX_ANIMATED_RATIO = 8;

/** The functions are worklets, and can be called from either thread. */
export interface LiveCamera {
  camera: SharedValue<Camera>;
  /** Reports the viewport if the camera has moved since the last report. */
  commitCamera: () => void;
  animateCamera: (target: Camera) => void;
  animateZoom: (focus: Point, factor: number) => void;
  stopAnimation: () => void;
}

/** Keeps the camera outside React state, so that a movement renders nothing until it ends. */
export function useLiveCamera({
  bbox,
  size,
  onViewportMove,
  onViewportChange,
}: MapViewProps): LiveCamera {
  const { x, y, resolution } = fitCamera(bbox, size);
  const camera = useSharedValue<Camera>({ x, y, resolution });
  const committedCamera = useSharedValue<Camera>({ x, y, resolution });
  // The JS thread's copy of `committedCamera`, which the UI thread can be a whole gesture ahead of.
  const reportedCamera = useRef<Camera>({ x, y, resolution });
  const animationTarget = useSharedValue<Camera | null>(null);
  const hasOverlay = onViewportMove !== undefined;

  useLayoutEffect(() => {
    const target = { x, y, resolution };
    if (isSameCamera(target, reportedCamera.current)) return;
    reportedCamera.current = target;

    // An overlay is redrawn for the new viewport at once, so the map must not lag behind it.
    const isAnimated =
      !hasOverlay && isCameraNear(target, camera.get(), MAX_ANIMATED_PIXELS, MAX_ANIMATED_RATIO);
    committedCamera.set(target);
    animationTarget.set(null);
    camera.set(isAnimated ? withTiming(target, TIMING) : target);
  }, [x, y, resolution, hasOverlay, camera, committedCamera, animationTarget]);

  const reportViewport = (movedCamera: Camera): void => {
    reportedCamera.current = movedCamera;
    onViewportChange?.(createProjection(movedCamera, size).bbox);
  };

  const commitCamera = (): void => {
    'worklet';
    animationTarget.set(null);
    const movedCamera = { ...camera.get() };
    if (isSameCamera(movedCamera, committedCamera.get())) return;
    committedCamera.set(movedCamera);
    scheduleOnRN(reportViewport, movedCamera);
  };

  const animateCamera = (target: Camera): void => {
    'worklet';
    animationTarget.set(target);
    camera.set(
      withTiming({ ...target }, TIMING, (isFinished) => {
        'worklet';
        if (isFinished) commitCamera();
      })
    );
  };

  const animateZoom = (focus: Point, factor: number): void => {
    'worklet';
    animateCamera(zoomCamera(animationTarget.get() ?? camera.get(), size, focus, factor));
  };

  const stopAnimation = (): void => {
    'worklet';
    animationTarget.set(null);
    cancelAnimation(camera);
  };

  return { camera, commitCamera, animateCamera, animateZoom, stopAnimation };
}
