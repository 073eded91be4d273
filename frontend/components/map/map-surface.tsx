import type { Projection } from '@ferngate/domain/projection';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { useDependencies } from '@/hooks/use-dependencies';
import { useMapViewport } from '@/hooks/use-map-viewport';
import type { MapViewProps } from '@/types/map-view';
import { MapButton } from './map-button';
import { MapOverlay, type MapOverlayHandle } from './map-overlay';
import { PaperView } from './paper-view';
import { ScaleBar } from './scale-bar';

export interface MapSurfaceHandle {
  /** Fits `bbox`, with a margin. */
  showBbox: (bbox: Bbox) => void;
  /** Moves to `position` at the current scale. */
  showPosition: (position: LatLon) => void;
  zoomBy: (factor: number, centre?: LatLon) => void;
}

interface MapSurfaceProps extends Partial<
  Pick<MapViewProps, 'polygons' | 'markers' | 'onPress' | 'onLongPress'>
> {
  ref?: Ref<MapSurfaceHandle>;
  /** The accessible name. */
  label: string;
  initialBbox: Bbox;
  /** Called after the first layout, and when each movement ends. */
  onProjectionChange?: (projection: Projection) => void;
  /** Draws above the map. Touches that miss the returned views reach the map. */
  renderOverlay?: (projection: Projection) => ReactNode;
  /** `MapButton`s to show below the zoom buttons. */
  controls?: ReactNode;
  /** Floats along the bottom edge, below the scale and the buttons. */
  footer?: ReactNode;
}

/** The handed-in `MapView`, or else plain paper, with a scale and zoom buttons. Fills its parent. */
export function MapSurface({
  ref,
  label,
  initialBbox,
  polygons = [],
  markers = [],
  onPress,
  onLongPress,
  onProjectionChange,
  renderOverlay,
  controls,
  footer,
}: MapSurfaceProps): ReactElement {
  const { MapView = PaperView } = useDependencies();
  const { projection, resizeViewport, showBbox, zoomBy } = useMapViewport(initialBbox);
  const overlayRef = useRef<MapOverlayHandle>(null);
  // As the overlay's key, this resets its transform in the same frame as it is redrawn.
  const [gestureCount, setGestureCount] = useState(0);

  useImperativeHandle(ref, () => ({
    showBbox,
    showPosition: (position) => zoomBy(1, position),
    zoomBy,
  }));

  const reportProjection = useEffectEvent((changed: Projection) => onProjectionChange?.(changed));
  useEffect(() => {
    if (projection) reportProjection(projection);
  }, [projection]);

  function handleViewportChange(bbox: Bbox): void {
    showBbox(bbox, 0);
    setGestureCount((count) => count + 1);
  }

  return (
    <View
      testID="map-surface"
      role="group"
      aria-label={label}
      className="flex-1 overflow-hidden bg-muted"
      onLayout={(event) => resizeViewport(event.nativeEvent.layout)}>
      {projection && (
        <>
          <View className="absolute left-0 top-0" style={projection.size}>
            <MapView
              isInteractive
              isDoubleTapZoomEnabled={!renderOverlay}
              size={projection.size}
              bbox={projection.bbox}
              polygons={polygons}
              markers={markers}
              onPress={onPress}
              onLongPress={onLongPress}
              onViewportMove={renderOverlay && ((bbox) => overlayRef.current?.followViewport(bbox))}
              onViewportChange={handleViewportChange}
            />
          </View>
          {renderOverlay && (
            <MapOverlay key={gestureCount} ref={overlayRef} projection={projection}>
              {renderOverlay(projection)}
            </MapOverlay>
          )}
        </>
      )}
      <View pointerEvents="box-none" className="absolute inset-4 gap-3">
        <View pointerEvents="box-none" className="flex-1 flex-row items-end">
          {projection && <ScaleBar projection={projection} />}
          {/* The column wraps when large text leaves the map too short for it. */}
          <View
            pointerEvents="box-none"
            className="flex-1 flex-wrap content-end justify-end gap-2 self-stretch">
            <MapButton icon="plus" label="Zoom in" onPress={() => zoomBy(2)} />
            <MapButton icon="minus" label="Zoom out" onPress={() => zoomBy(0.5)} />
            {controls}
          </View>
        </View>
        {footer}
      </View>
    </View>
  );
}
