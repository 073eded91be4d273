import type { ColourRole } from '@ferngate/domain/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';

const TINT_ALPHA_HEX = '1F';

interface TileProps {
  colour: ColourRole;
  size: number;
  children: ReactNode;
}

/** A rounded square in a tint of `colour`. */
export function Tile({ colour, size, children }: TileProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      className="items-center justify-center rounded-xl"
      style={{ width: size, height: size, backgroundColor: palette[colour] + TINT_ALPHA_HEX }}>
      {children}
    </View>
  );
}
