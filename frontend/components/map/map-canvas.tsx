import { createProjection, fitCamera, type Camera, type Point } from '@ferngate/domain/projection';
import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { LiveCamera } from '@/hooks/use-live-camera';
import { useMapGestures } from '@/hooks/use-map-gestures';
import type { MapMarker, MapViewProps } from '@/types/map-view';
import { CameraLayer } from './camera-layer';
import { MapDrawing, type MapBackdrop } from './map-drawing';
import { findMarkerAt } from './marker-layout';

// Android keeps an SVG as a bitmap, so a dense screen gets fewer points of overscan.
const MAX_OVERSCAN = { points: 240, pixels: 480 };
const OVERSCAN = Math.min(MAX_OVERSCAN.points, Math.floor(MAX_OVERSCAN.pixels / PixelRatio.get()));

interface MapCanvasProps extends MapViewProps {
  liveCamera: LiveCamera;
  Backdrop: MapBackdrop;
}

function InteractiveCanvas(props: MapCanvasProps): ReactElement {
  const {
    liveCamera,
    size,
    bbox,
    markers,
    isDoubleTapZoomEnabled,
    onPress,
    onLongPress,
    onViewportMove,
  } = props;
  const { camera } = liveCamera;
  const drawnCamera = fitCamera(bbox, size);

  const handleTap = (point: Point): void => {
    const projection = createProjection(camera.get(), size);
    const marker = findMarkerAt(markers, projection, point);
    if (marker) marker.onPress?.();
    else onPress?.(projection.unproject(point));
  };

  const { moveGesture, pressGesture, hasPanned } = useMapGestures({
    liveCamera,
    size,
    isDoubleTapZoomEnabled,
    onTap: handleTap,
    onLongPress:
      onLongPress &&
      ((point) => onLongPress(createProjection(camera.get(), size).unproject(point))),
  });

  // A marker moves with the pointer, so a drag that starts on it also ends on it.
  const handleMarkerPress = (marker: MapMarker): void => {
    if (!hasPanned.get()) marker.onPress?.();
  };

  const hasMoveListener = onViewportMove !== undefined;
  const reportMove = (movedCamera: Camera): void =>
    onViewportMove?.(createProjection(movedCamera, size).bbox);
  useAnimatedReaction(
    () => ({ ...camera.get() }),
    (movedCamera, previousCamera) => {
      if (hasMoveListener && previousCamera) scheduleOnRN(reportMove, movedCamera);
    }
  );

  // The key remounts the layer, so that a new drawing and its transform appear in the same frame.
  const layerKey = `${drawnCamera.x},${drawnCamera.y},${drawnCamera.resolution}`;
  return (
    <GestureDetector gesture={moveGesture}>
      <View collapsable={false} className="flex-1">
        <GestureDetector gesture={pressGesture}>
          <View collapsable={false} className="flex-1" />
        </GestureDetector>
        <CameraLayer
          key={layerKey}
          drawnCamera={drawnCamera}
          liveCamera={camera}
          overscan={OVERSCAN}>
          <MapDrawing
            {...props}
            camera={drawnCamera}
            overscan={OVERSCAN}
            onMarkerPress={handleMarkerPress}
          />
        </CameraLayer>
      </View>
    </GestureDetector>
  );
}

/** A `MapView` on react-native-svg, over any backdrop. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  return (
    <View className="flex-1 overflow-hidden bg-muted">
      {props.isInteractive ? (
        <InteractiveCanvas {...props} />
      ) : (
        <MapDrawing {...props} camera={fitCamera(props.bbox, props.size)} overscan={0} />
      )}
    </View>
  );
}
