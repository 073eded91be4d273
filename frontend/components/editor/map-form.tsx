import type { Projection } from '@ferngate/domain/projection';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import { selectionAsync } from 'expo-haptics';
import { useLayoutEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MapButton } from '@/components/map/map-button';
import { toPositionMarker } from '@/components/map/map-features';
import { MapSurface, type MapSurfaceHandle } from '@/components/map/map-surface';
import { ErrorText } from '@/components/ui/error-text';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNeighbourPolygons } from '@/hooks/use-neighbour-polygons';
import { usePalette } from '@/hooks/use-palette';
import { usePosition } from '@/hooks/use-position';
import { normalisePoint } from '@/lib/outline-draft';
import type { MapMarker, MapPolygon } from '@/types/map-view';
import { CoordinatesSheet } from './coordinates-sheet';

// Of the height below the header. With large text the panel scrolls, and the map stays in view.
const MAX_PANEL_FRACTION = 0.42;

export interface MapFormProps {
  /** For a parent that also moves the map. */
  mapRef?: RefObject<MapSurfaceHandle | null>;
  banner: ReactNode;
  header: ReactNode;
  /** The area being edited, which is left out of the neighbouring outlines. */
  areaId: string;
  initialBbox: Bbox;
  polygons?: MapPolygon[];
  markers?: MapMarker[];
  renderOverlay: (projection: Projection) => ReactNode;
  /** Map buttons above the location button. */
  controls?: ReactNode;
  locateLabel: string;
  /** Called for a tap on the map, the device's position and typed coordinates. */
  onPick: (position: LatLon) => void;
  summary: string;
  hint: string;
  /** Replaces `hint`. */
  error: string | undefined;
  /** More of the panel, above `action`. */
  children?: ReactNode;
  action: ReactNode;
}

/** A screen on which the member picks positions: a map, and under it a panel with the main action. */
export function MapForm({
  mapRef: parentMapRef,
  banner,
  header,
  areaId,
  polygons = [],
  markers = [],
  controls,
  locateLabel,
  onPick,
  summary,
  hint,
  error,
  children,
  action,
  ...surfaceProps
}: MapFormProps): ReactNode {
  const ownMapRef = useRef<MapSurfaceHandle>(null);
  const mapRef = parentMapRef ?? ownMapRef;
  const [viewportBbox, setViewportBbox] = useState<Bbox | null>(null);
  const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false);
  const neighbours = useNeighbourPolygons(viewportBbox, areaId);
  const palette = usePalette();
  const { position: devicePosition, isLocating, locate } = usePosition();
  const { height } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  useAnnouncement(summary);

  // A slow location fix, or a quick second tap, must not call the `onPick` of an earlier render,
  // which would undo the changes made since.
  const latestOnPick = useRef<typeof onPick | null>(null);
  useLayoutEffect(() => {
    latestOnPick.current = onPick;
    return () => {
      latestOnPick.current = null;
    };
  }, [onPick]);

  function pickAndShowPosition(position: LatLon | null): void {
    if (!position) return;
    mapRef.current?.showPosition(position);
    latestOnPick.current?.(normalisePoint(position));
  }

  function handleMapPress(position: LatLon): void {
    void selectionAsync();
    latestOnPick.current?.(normalisePoint(position));
  }

  const footer = (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="gap-2"
        style={{ maxHeight: (height - headerHeight) * MAX_PANEL_FRACTION }}>
        <View className="flex-row items-center gap-1">
          <View className="flex-1">
            <Text variant="strong">{summary}</Text>
            {error ? <ErrorText message={error} /> : <Text variant="muted">{hint}</Text>}
          </View>
          <IconButton
            variant="plain"
            icon="keyboard-outline"
            colour="muted-foreground"
            label="Enter coordinates"
            onPress={() => setIsEnteringCoordinates(true)}
          />
        </View>
        {children}
      </ScrollView>
      {action}
    </>
  );

  return (
    <Screen fullBleed banner={banner} footer={footer}>
      <View
        className="border-b border-border"
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
        {header}
      </View>
      <MapSurface
        {...surfaceProps}
        ref={mapRef}
        label="Map"
        polygons={[...neighbours, ...polygons]}
        markers={devicePosition ? [...markers, toPositionMarker(devicePosition, palette)] : markers}
        onPress={handleMapPress}
        onProjectionChange={({ bbox }) => setViewportBbox(bbox)}
        controls={
          <>
            {controls}
            <MapButton
              icon="crosshairs-gps"
              label={locateLabel}
              disabled={isLocating}
              onPress={async () => pickAndShowPosition(await locate())}
            />
          </>
        }
      />
      <CoordinatesSheet
        visible={isEnteringCoordinates}
        onPick={pickAndShowPosition}
        onClose={() => setIsEnteringCoordinates(false)}
      />
    </Screen>
  );
}
