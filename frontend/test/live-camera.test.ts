import { fitProjection } from '@ferngate/domain/projection';
import { renderHook } from '@testing-library/react-native';
import { useLiveCamera } from '@/hooks/use-live-camera';
import { panCamera } from '@/lib/camera-motion';
import type { MapViewProps } from '@/types/map-view';

// Calls from the UI thread wait here, as they do on a phone while the JS thread is busy.
const mockPendingCalls: (() => void)[] = [];
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  scheduleOnRN: (callback: (argument: unknown) => void, argument: unknown) =>
    mockPendingCalls.push(() => callback(argument)),
}));
// The library's mock creates a new shared value on each render.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated/mock');
  const { useState } = jest.requireActual('react');
  return {
    ...reanimated,
    useSharedValue: (initial: unknown) => useState(reanimated.useSharedValue(initial))[0],
  };
});

test('a late render of one pan does not undo the next pan', () => {
  const { bbox, size } = fitProjection([9.4, 47, 9.6, 47.2], { width: 390, height: 600 });
  const onViewportChange = jest.fn();
  const props: MapViewProps = {
    bbox,
    size,
    polygons: [],
    markers: [],
    isInteractive: true,
    isDoubleTapZoomEnabled: true,
    onViewportChange,
  };
  const { result, rerender } = renderHook(useLiveCamera, { initialProps: props });
  const { camera, commitCamera } = result.current;
  for (const x of [100, 50]) {
    camera.set(panCamera(camera.get(), size, { x, y: 0 }));
    commitCamera();
  }
  const expected = camera.get();

  mockPendingCalls[0]();
  rerender({ ...props, bbox: onViewportChange.mock.lastCall[0] });

  expect(camera.get()).toEqual(expected);
});
