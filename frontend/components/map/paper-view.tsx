import { buildGridPath, type Projection } from '@ferngate/domain/projection';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useLiveCamera } from '@/hooks/use-live-camera';
import { usePalette } from '@/hooks/use-palette';
import type { MapViewProps } from '@/types/map-view';
import { MapCanvas } from './map-canvas';

export function PaperGrid({ projection }: { projection: Projection }): ReactElement {
  const palette = usePalette();
  return (
    <Path d={buildGridPath(projection)} stroke={palette.border} strokeOpacity={0.7} fill="none" />
  );
}

/** Outlines on squared paper: what figures and editors show when no map is handed in. */
export function PaperView(props: MapViewProps): ReactElement {
  const liveCamera = useLiveCamera(props);
  return <MapCanvas {...props} liveCamera={liveCamera} Backdrop={PaperGrid} />;
}
