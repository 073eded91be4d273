import { fitCamera, type Projection } from '@ferngate/domain/projection';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { getCameraTransform } from '@/lib/camera-motion';

export interface MapOverlayHandle {
  followViewport: (bbox: Bbox) => void;
}

interface MapOverlayProps {
  ref: Ref<MapOverlayHandle>;
  projection: Projection;
  children: ReactNode;
}

/** Keeps children that were drawn for `projection` on their ground while the map moves. */
export function MapOverlay({ ref, projection, children }: MapOverlayProps): ReactElement {
  const { camera, size } = projection;
  const transform = useSharedValue(getCameraTransform(camera, camera));
  const animatedStyle = useAnimatedStyle(() => ({ transform: transform.get() }));

  useImperativeHandle(ref, () => ({
    followViewport: (bbox) => transform.set(getCameraTransform(camera, fitCamera(bbox, size))),
  }));

  return (
    <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
