import {
  buildOutlinePath,
  createProjection,
  type Camera,
  type Point,
  type Projection,
  type Size,
} from '@ferngate/domain/projection';
import type { ComponentType, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import type { MapMarker, MapPolygon } from '@/types/map-view';
import { MarkerBadge } from './marker-badge';
import { layOutMarkers, MARKER_TARGET_SIZE } from './marker-layout';

export const OUTLINE_FILL_OPACITY = 0.24;

/** Renders the SVG elements under the outlines. */
export type MapBackdrop = ComponentType<{ projection: Projection }>;

interface MapDrawingProps {
  camera: Camera;
  size: Size;
  /** How far the drawing extends past each edge of the viewport. */
  overscan: number;
  polygons: readonly MapPolygon[];
  markers: readonly MapMarker[];
  Backdrop: MapBackdrop;
  onMarkerPress?: (marker: MapMarker) => void;
}

export function MapDrawing({
  camera,
  size,
  overscan,
  polygons,
  markers,
  Backdrop,
  onMarkerPress,
}: MapDrawingProps): ReactElement {
  const palette = usePalette();
  const drawingSize = { width: size.width + 2 * overscan, height: size.height + 2 * overscan };
  const projection = createProjection(camera, drawingSize);
  const { badges, dots } = layOutMarkers(markers, projection);

  function isInViewport({ x, y }: Point): boolean {
    return (
      x >= overscan && x <= overscan + size.width && y >= overscan && y <= overscan + size.height
    );
  }

  return (
    <>
      <View aria-hidden style={styles.inert}>
        <Svg {...drawingSize}>
          <Backdrop projection={projection} />
          {polygons.map(({ id, outline, colour, isSelected }) => (
            <Path
              key={id}
              testID="map-outline"
              d={buildOutlinePath(outline, projection)}
              fill={colour}
              fillOpacity={OUTLINE_FILL_OPACITY}
              fillRule="evenodd"
              stroke={colour}
              strokeWidth={isSelected ? 3 : 1.5}
              strokeLinejoin="round"
            />
          ))}
          {dots.map(({ marker, point }) => (
            <Circle
              key={marker.id}
              cx={point.x}
              cy={point.y}
              r={4}
              fill={marker.colour}
              stroke={palette.card}
            />
          ))}
        </Svg>
      </View>
      {badges.map(({ marker, point }) => {
        const position = {
          left: point.x - MARKER_TARGET_SIZE / 2,
          top: point.y - MARKER_TARGET_SIZE / 2,
        };
        const isVisible = isInViewport(point);
        return marker.onPress && isVisible ? (
          <Pressable
            key={marker.id}
            role="button"
            aria-label={marker.label}
            onPress={() => onMarkerPress?.(marker)}
            // On Android a radius gives the view a background. Without one, gesture-handler also
            // passes the touch to the map underneath.
            className="rounded-full active:opacity-70"
            style={[styles.marker, position]}>
            <MarkerBadge marker={marker} />
          </Pressable>
        ) : (
          <View
            key={marker.id}
            accessible={isVisible}
            role="img"
            aria-label={marker.label}
            aria-hidden={!isVisible}
            style={[styles.marker, styles.inert, position]}>
            <MarkerBadge marker={marker} />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    width: MARKER_TARGET_SIZE,
    height: MARKER_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
