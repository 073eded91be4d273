import { PALETTES, type Palette } from '@ferngate/domain/palette';
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { CONTENT_MAX_WIDTH, FONT_FAMILIES } from './lib/theme';

/** Writes each colour as `R G B`, so that a class such as `bg-primary/10` can add an opacity. */
function createColourVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([role, hex]) => {
      const channels = [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));
      return [`--${role}`, channels.join(' ')];
    })
  );
}

const colourVariablesPlugin = plugin(({ addBase }) => {
  addBase({
    ':root': createColourVariables(PALETTES.light),
    '@media (prefers-color-scheme: dark)': { ':root': createColourVariables(PALETTES.dark) },
  });
});

export default {
  content: ['{app,components}/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  // NativeWind throws in a development build on the web with `media`. The variables still follow
  // the device, so no `dark:` class is needed.
  darkMode: 'class',
  plugins: [colourVariablesPlugin],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((role) => [role, `rgb(var(--${role}) / <alpha-value>)`])
      ),
      fontFamily: FONT_FAMILIES,
      maxWidth: { content: `${CONTENT_MAX_WIDTH}px` },
    },
  },
} satisfies Config;
