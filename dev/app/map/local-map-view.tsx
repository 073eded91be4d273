import type { ReactElement, WheelEvent } from 'react';
import { View } from 'react-native';
import { MapCanvas } from '@/components/map/map-canvas';
import { useLiveCamera } from '@/hooks/use-live-camera';
import type { MapViewProps } from '@/types/map-view';
import { WorldBackdrop } from './world-backdrop';

declare module 'react-native' {
  interface ViewProps {
    /** react-native-web forwards this to the element, and a phone ignores it. */
    onWheel?: (event: WheelEvent) => void;
  }
}

const WHEEL_PIXELS_PER_DOUBLING = 200;
const WHEEL_PIXELS_PER_LINE = 40;

/** A world map that needs no network: Natural Earth's outlines, and the names of large towns. */
export function LocalMapView(props: MapViewProps): ReactElement {
  const liveCamera = useLiveCamera(props);

  function handleWheel({ currentTarget, clientX, clientY, deltaY, deltaMode }: WheelEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const pixels = deltaMode === 0 ? deltaY : deltaY * WHEEL_PIXELS_PER_LINE;
    liveCamera.animateZoom(
      { x: clientX - left, y: clientY - top },
      2 ** (-pixels / WHEEL_PIXELS_PER_DOUBLING)
    );
  }

  return (
    <View className="flex-1" onWheel={handleWheel}>
      <MapCanvas {...props} liveCamera={liveCamera} Backdrop={WorldBackdrop} />
    </View>
  );
}
