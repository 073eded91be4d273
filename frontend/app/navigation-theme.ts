import { PALETTES, type Palette } from '@ferngate/domain/palette';
import type { Theme } from '@react-navigation/native';
import { FONT_FAMILIES } from '@/lib/theme';

const REGULAR_FONT = { fontFamily: FONT_FAMILIES.sans, fontWeight: 'normal' } as const;
const STRONG_FONT = { fontFamily: FONT_FAMILIES.strong, fontWeight: 'normal' } as const;

export function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette === PALETTES.dark,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.card,
      text: palette.foreground,
      border: palette.border,
      notification: palette.destructive,
    },
    fonts: { regular: REGULAR_FONT, medium: STRONG_FONT, bold: STRONG_FONT, heavy: STRONG_FONT },
  };
}
