import { PALETTES, type Palette } from '@ferngate/domain/palette';
import { createContext, use } from 'react';

/** `Providers` supplies the palette, so the app subscribes to the device's theme only once. */
export const PaletteContext = createContext(PALETTES.light);

/** For colours that a class cannot set, such as those of SVG shapes and native controls. */
export function usePalette(): Palette {
  return use(PaletteContext);
}
