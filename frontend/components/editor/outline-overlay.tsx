import { toLatLon } from '@ferngate/domain/geometry';
import { buildOutlinePath, type Projection } from '@ferngate/domain/projection';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { OUTLINE_FILL_OPACITY } from '@/components/map/map-drawing';
import { usePalette } from '@/hooks/use-palette';
import { getDraftPolygon, moveVertex } from '@/lib/outline-draft';
import type { OutlineDraft } from '@/types/area-draft';
import { DragHandle } from './drag-handle';

interface OutlineOverlayProps {
  projection: Projection;
  outline: OutlineDraft;
  /** `outline`, or its preview during a drag. */
  shownOutline: OutlineDraft;
  hasError: boolean;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
  /** Called during a drag, and with null when it ends. */
  onPreview: (outline: OutlineDraft | null) => void;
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
  shownOutline,
  hasError,
  selectedIndex,
  onSelect,
  onPreview,
  onChange,
}: OutlineOverlayProps): ReactNode {
  const palette = usePalette();
  const colour = hasError ? palette.destructive : palette.primary;
  const isPolygon = outline.mode === 'polygon';

  function moveHandle(index: number, position: LatLon): OutlineDraft {
    return isPolygon ? moveVertex(outline, index, position) : { ...outline, centre: position };
  }

  return (
    <>
      <View aria-hidden pointerEvents="none">
        <Svg {...projection.size}>
          <Path
            d={buildOutlinePath(getDraftPolygon(shownOutline), projection)}
            fill={colour}
            fillOpacity={OUTLINE_FILL_OPACITY}
            stroke={colour}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {listHandlePositions(shownOutline)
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
          onDrag={(dragged) => onPreview(dragged && moveHandle(index, dragged))}
          onDrop={(dropped) => onChange(moveHandle(index, dropped))}
        />
      ))}
    </>
  );
}
