import type { ColourRole } from '@ferngate/domain/palette';
import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Tile } from './tile';

interface IconTileProps {
  icon: IconName;
  colour?: ColourRole;
}

export function IconTile({ icon, colour = 'primary' }: IconTileProps): ReactNode {
  return (
    <Tile colour={colour} size={40}>
      <Icon name={icon} colour={colour} />
    </Tile>
  );
}
