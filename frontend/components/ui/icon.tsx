import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColourRole } from '@ferngate/domain/palette';
import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/use-palette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourRole;
}

/** Hidden from screen readers: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, colour = 'foreground' }: IconProps): ReactNode {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[colour]} />;
}
