import type { Projection } from '@ferngate/domain/projection';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { EntranceCreate } from '@ferngate/domain/schemas/entrance';
import type { ReactNode } from 'react';
import { toEntranceMarker } from '@/components/map/map-features';
import { MarkerBadge } from '@/components/map/marker-badge';
import { usePalette } from '@/hooks/use-palette';
import { DragHandle } from './drag-handle';

interface EntranceHandleProps {
  projection: Projection;
  entrance: EntranceCreate;
  isSelected: boolean;
  isTooFar: boolean;
  onPress?: () => void;
  onDrop: (position: LatLon) => void;
}

export function EntranceHandle({
  entrance,
  isSelected,
  isTooFar,
  ...handleProps
}: EntranceHandleProps): ReactNode {
  const palette = usePalette();
  const marker = toEntranceMarker(entrance, isTooFar ? palette.destructive : palette.primary);
  return (
    <DragHandle {...handleProps} label={`${marker.label} on the map`} position={entrance}>
      <MarkerBadge marker={{ ...marker, isSelected }} />
    </DragHandle>
  );
}
