import type { ColourRole } from '@ferngate/domain/palette';
import {
  createProjection,
  enclosePositions,
  fitCamera,
  listVertices,
  type Projection,
  type Size,
} from '@ferngate/domain/projection';
import type { Area } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { EntranceCreate } from '@ferngate/domain/schemas/entrance';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDependencies } from '@/hooks/use-dependencies';
import { usePalette } from '@/hooks/use-palette';
import { toEntranceMarker } from './map-features';
import { PaperView } from './paper-view';
import { ScaleBar } from './scale-bar';

const PADDING = 28;

interface FigureArea extends Pick<Area, 'id' | 'name' | 'type' | 'geometry'> {
  /** Defaults to the colour of the area's type. */
  colour?: ColourRole;
}

interface OutlineFigureProps {
  /** At least one. */
  areas: readonly FigureArea[];
  entrances?: readonly EntranceCreate[];
  height: number;
  /** The part of `height` that a status bar or buttons cover. */
  topInset?: number;
}

function fitBelowInset(positions: LatLon[], size: Size, topInset: number): Projection {
  const camera = fitCamera(
    enclosePositions(positions),
    { ...size, height: size.height - topInset },
    PADDING
  );
  return createProjection({ ...camera, y: camera.y - (topInset / 2) * camera.resolution }, size);
}

/** A still picture of outlines and entrances. It takes no touches, so a list scrolls over it. */
export function OutlineFigure({
  areas,
  entrances = [],
  height,
  topInset = 0,
}: OutlineFigureProps): ReactElement {
  const { MapView = PaperView } = useDependencies();
  const palette = usePalette();
  const [width, setWidth] = useState(0);

  const positions = [...areas.flatMap((area) => listVertices(area.geometry)), ...entrances];
  const projection = width > 0 ? fitBelowInset(positions, { width, height }, topInset) : null;
  const entranceColour = palette[areas[0]?.type ?? 'primary'];

  return (
    <View
      accessible
      role="img"
      aria-label={`Outline of ${areas.map((area) => area.name).join(' and ')}`}
      className="overflow-hidden bg-muted"
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {projection && (
        <View aria-hidden pointerEvents="none" className="flex-1">
          <MapView
            isInteractive={false}
            isDoubleTapZoomEnabled={false}
            size={projection.size}
            bbox={projection.bbox}
            polygons={areas.map(({ id, type, geometry, colour }) => ({
              id,
              outline: geometry,
              colour: palette[colour ?? type],
            }))}
            markers={entrances.map((entrance) => toEntranceMarker(entrance, entranceColour))}
          />
          <View className="absolute bottom-3 left-4">
            <ScaleBar projection={projection} />
          </View>
        </View>
      )}
    </View>
  );
}
