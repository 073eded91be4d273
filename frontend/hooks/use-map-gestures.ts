import type { Point, Size } from '@ferngate/domain/projection';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { panCamera, zoomCamera } from '@/lib/camera-motion';
import type { LiveCamera } from './use-live-camera';

const TOUCH_SLOP = 8;
/** Where there is no long press, a slow tap still counts. */
export const TAP_MAX_DURATION_MS = 10_000;
const DOUBLE_TAP_MAX_DELAY_MS = 220;
const DOUBLE_TAP_MAX_DISTANCE = 32;
const MIN_FLING_SPEED = 300;
const FLING_SECONDS = 0.08;
const MAX_FLING_DISTANCE = 200;

interface MapGestureOptions {
  liveCamera: LiveCamera;
  size: Size;
  isDoubleTapZoomEnabled: boolean;
  onTap: (point: Point) => void;
  onLongPress: ((point: Point) => void) | undefined;
}

interface MapGestures {
  moveGesture: ComposedGesture;
  pressGesture: ComposedGesture;
  /** Whether the current or latest touch has dragged the map. */
  hasPanned: SharedValue<boolean>;
}

export function useMapGestures({
  liveCamera,
  size,
  isDoubleTapZoomEnabled,
  onTap,
  onLongPress,
}: MapGestureOptions): MapGestures {
  const { camera, commitCamera, animateCamera, animateZoom, stopAnimation } = liveCamera;
  const hasPanned = useSharedValue(false);
  const isMotionReduced = useReducedMotion();

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onBegin(() => {
      'worklet';
      hasPanned.set(false);
      stopAnimation();
    })
    .onChange(({ changeX, changeY }) => {
      'worklet';
      hasPanned.set(true);
      camera.set(panCamera(camera.get(), size, { x: changeX, y: changeY }));
    })
    .onFinalize(({ velocityX, velocityY }, isSuccess) => {
      'worklet';
      const speed = Math.hypot(velocityX, velocityY);
      if (isSuccess && speed >= MIN_FLING_SPEED && !isMotionReduced) {
        const seconds = Math.min(FLING_SECONDS, MAX_FLING_DISTANCE / speed);
        animateCamera(
          panCamera(camera.get(), size, { x: velocityX * seconds, y: velocityY * seconds })
        );
      } else {
        commitCamera();
      }
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      'worklet';
      // As one finger lifts, the focal point jumps to the other.
      if (numberOfPointers === 1) return;
      camera.set(zoomCamera(camera.get(), size, { x: focalX, y: focalY }, scaleChange));
    })
    .onEnd(() => {
      'worklet';
      if (!hasPanned.get()) commitCamera();
    });

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      'worklet';
      animateZoom({ x, y }, 2);
    });

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onStart(onTap);

  const longPress = Gesture.LongPress()
    .withTestId('map-long-press')
    .runOnJS(true)
    .enabled(onLongPress !== undefined)
    .onStart((point) => onLongPress?.(point));

  return {
    moveGesture: Gesture.Simultaneous(pan, pinch),
    pressGesture: Gesture.Race(
      longPress,
      isDoubleTapZoomEnabled ? Gesture.Exclusive(doubleTap, tap) : tap
    ),
    hasPanned,
  };
}
