import type { Projection } from '@ferngate/domain/projection';
import { Fragment, type ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { PaperGrid } from '@/components/map/paper-view';
import { usePalette } from '@/hooks/use-palette';
import { FONT_FAMILIES } from '@/lib/theme';
import { getWorldLayers } from './natural-earth';
import { buildShapesPath } from './shape-path';
import { placeTownLabels } from './town-labels';

// Zoom levels count doublings from a world that is 256 pixels wide.
const MIN_DETAILED_ZOOM = 4.5;
// The coast is accurate to a few kilometres. Closer in it would put parks in the sea, so it fades.
const FADE_ZOOM = { start: 10, end: 11.5 };
const WATER_OPACITY = 0.2;

function Geography({ projection, zoom }: { projection: Projection; zoom: number }): ReactElement {
  const palette = usePalette();
  const { land, lakes, rivers, borders } = getWorldLayers(
    zoom < MIN_DETAILED_ZOOM ? 'coarse' : 'detailed'
  );
  const lakesPath = buildShapesPath(lakes, 'ring', projection);
  const shore = { stroke: palette.water, strokeOpacity: 0.35, fillRule: 'evenodd' } as const;

  return (
    <>
      <Rect {...projection.size} fill={palette.water} fillOpacity={WATER_OPACITY} />
      <Path d={buildShapesPath(land, 'ring', projection)} fill={palette.muted} {...shore} />
      <Path
        d={buildShapesPath(rivers, 'line', projection)}
        fill="none"
        strokeWidth={Math.max(0.75, zoom / 4)}
        strokeLinecap="round"
        {...shore}
      />
      <Path d={lakesPath} fill={palette.muted} fillRule="evenodd" />
      <Path d={lakesPath} fill={palette.water} fillOpacity={WATER_OPACITY} {...shore} />
      <Path
        d={buildShapesPath(borders, 'line', projection)}
        fill="none"
        stroke={palette['muted-foreground']}
        strokeOpacity={0.3}
      />
    </>
  );
}

export function WorldBackdrop({ projection }: { projection: Projection }): ReactElement {
  const ink = usePalette()['muted-foreground'];
  const zoom = -Math.log2(projection.camera.resolution * 256);
  const opacity = Math.max(
    0,
    Math.min(1, (FADE_ZOOM.end - zoom) / (FADE_ZOOM.end - FADE_ZOOM.start))
  );

  return (
    <>
      {opacity > 0 && (
        <G opacity={opacity}>
          <Geography projection={projection} zoom={zoom} />
        </G>
      )}
      {opacity < 1 && (
        <G opacity={1 - opacity}>
          <PaperGrid projection={projection} />
        </G>
      )}
      {placeTownLabels(projection).map(({ name, x, y }) => (
        <Fragment key={`${x},${y}`}>
          <Circle cx={x} cy={y} r={2.5} fill={ink} />
          <Text
            x={x}
            y={y - 8}
            fill={ink}
            fontFamily={FONT_FAMILIES.strong}
            fontSize={12}
            textAnchor="middle">
            {name}
          </Text>
        </Fragment>
      ))}
    </>
  );
}
