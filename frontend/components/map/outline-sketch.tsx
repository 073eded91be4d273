import { buildSketchPath } from '@ferngate/domain/projection';
import type { AreaType } from '@ferngate/domain/schemas/area';
import type { Ring } from '@ferngate/domain/schemas/geometry';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { OUTLINE_FILL_OPACITY } from './map-drawing';

interface OutlineSketchProps {
  ring: Ring;
  type: AreaType;
  size: number;
}

export function OutlineSketch({ ring, type, size }: OutlineSketchProps): ReactElement {
  const colour = usePalette()[type];
  return (
    <Svg aria-hidden width={size} height={size}>
      <Path
        d={buildSketchPath(ring, size)}
        fill={colour}
        fillOpacity={OUTLINE_FILL_OPACITY}
        stroke={colour}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
