import type { ColourRole } from '@ferngate/domain/palette';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { ICON_CODE_POINTS, ICON_FONT_FAMILY } from './icon-glyphs';

export type IconName = keyof typeof ICON_CODE_POINTS;

interface IconProps {
  /** A list is drawn as a row in one text node, which is cheaper for a list row to recycle. */
  name: IconName | IconName[];
  size?: number;
  colour?: ColourRole;
}

/**
 * Hidden from screen readers: the control or text beside an icon carries its meaning. `Root` loads
 * the icon font.
 */
export function Icon({ name, size = 20, colour = 'foreground' }: IconProps): ReactNode {
  const palette = usePalette();
  const codePoints = [name].flat().map((key) => ICON_CODE_POINTS[key]);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        Array.isArray(name) && styles.row,
        { fontSize: size, color: palette[colour] },
      ]}>
      {String.fromCodePoint(...codePoints)}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: ICON_FONT_FAMILY, userSelect: 'none' },
  row: { letterSpacing: 4 },
});
