import type { Area } from '@ferngate/domain/schemas/area';
import type { ReactNode } from 'react';
import { OutlineSketch } from '@/components/map/outline-sketch';
import { Tile } from '@/components/ui/tile';

const TILE_SIZE = 68;
const SKETCH_SIZE = 56;

export function AreaTile({ area }: { area: Pick<Area, 'type' | 'sketch'> }): ReactNode {
  return (
    <Tile colour={area.type} size={TILE_SIZE}>
      <OutlineSketch ring={area.sketch} type={area.type} size={SKETCH_SIZE} />
    </Tile>
  );
}
