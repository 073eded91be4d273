import type { Area } from '@ferngate/domain/schemas/area';
import type { ReactNode } from 'react';
import { OutlineSketch } from '@/components/map/outline-sketch';
import { Tile } from '@/components/ui/tile';

/** An area's outline at the size of a list row's icon. */
export function SketchTile({ area }: { area: Pick<Area, 'type' | 'sketch'> }): ReactNode {
  return (
    <Tile colour={area.type} size={40}>
      <OutlineSketch ring={area.sketch} type={area.type} size={32} />
    </Tile>
  );
}
