import { toLatLon } from '@ferngate/domain/geometry';
import { buildOutlinePath, type Projection } from '@ferngate/domain/projection';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { OUTLINE_FILL_OPACITY } from '@/components/map/map-drawing';
import { usePalette } from '@/hooks/use-palette';
import { checkOutlineDraft, getDraftPolygon, moveVertex } from '@/lib/outline-draft';
import type { OutlineDraft } from '@/types/area-draft';
import { DragHandle } from './drag-handle';

interface OutlineOverlayProps {
  projection: Projection;
  outline: OutlineDraft;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
  onChange: (outline: OutlineDraft) => void;
}

function listHandlePositions({ mode, vertices, centre }: OutlineDraft): LatLon[] {
  if (mode === 'polygon') return vertices.map(toLatLon);
  return centre ? [centre] : [];
}

/** The outline with a handle on each vertex, or on a circle's centre. */
export function OutlineOverlay({
  projection,
  outline,
  selectedIndex,
  onSelect,
  onChange,
}: OutlineOverlayProps): ReactNode {
  const palette = usePalette();
  // Local state, so that a drag redraws the overlay and not the map under it.
  const [draggedOutline, setDraggedOutline] = useState<OutlineDraft | null>(null);
  const drawnOutline = draggedOutline ?? outline;
  const colour = checkOutlineDraft(drawnOutline).error ? palette.destructive : palette.primary;
  const isPolygon = outline.mode === 'polygon';

  function moveHandle(index: number, position: LatLon): OutlineDraft {
    return isPolygon ? moveVertex(outline, index, position) : { ...outline, centre: position };
  }

  return (
    <>
      <View aria-hidden pointerEvents="none">
        <Svg {...projection.size}>
          <Path
            d={buildOutlinePath(getDraftPolygon(drawnOutline), projection)}
            fill={colour}
            fillOpacity={OUTLINE_FILL_OPACITY}
            stroke={colour}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {listHandlePositions(drawnOutline)
            .map(projection.project)
            .map(({ x, y }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={index === selectedIndex ? 12 : 9}
                fill={index === selectedIndex ? colour : palette.card}
                stroke={index === selectedIndex ? palette.card : colour}
                strokeWidth={3}
              />
            ))}
        </Svg>
      </View>
      {listHandlePositions(outline).map((position, index) => (
        <DragHandle
          key={`${outline.mode}-${index}`}
          label={isPolygon ? `Corner ${index + 1}` : 'Centre'}
          projection={projection}
          position={position}
          onPress={isPolygon ? () => onSelect(index === selectedIndex ? null : index) : undefined}
          onDrag={(dragged) => setDraggedOutline(dragged && moveHandle(index, dragged))}
          onDrop={(dropped) => onChange(moveHandle(index, dropped))}
        />
      ))}
    </>
  );
}
