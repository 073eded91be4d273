import type { Camera } from '@ferngate/domain/projection';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getCameraTransform } from '@/lib/camera-motion';

interface CameraLayerProps {
  drawnCamera: Camera;
  liveCamera: SharedValue<Camera>;
  /** How far the layer extends past each edge of its parent. */
  overscan: number;
  children: ReactNode;
}

/** Follows the live camera by transforming children that were drawn for `drawnCamera`. */
export function CameraLayer({
  drawnCamera,
  liveCamera,
  overscan,
  children,
}: CameraLayerProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getCameraTransform(drawnCamera, liveCamera.get()),
  }));
  const edges = { top: -overscan, right: -overscan, bottom: -overscan, left: -overscan };

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[{ position: 'absolute', ...edges }, animatedStyle]}>
      {/* A phone composites every view. A browser repaints on each frame without this hint. */}
      <View pointerEvents="box-none" className="flex-1 web:will-change-transform">
        {children}
      </View>
    </Animated.View>
  );
}
