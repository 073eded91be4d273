import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ICON_CODE_POINTS } from '@/components/ui/icon-glyphs';

const FONT_DIRECTORY = dirname(require.resolve('@mdi/font/package.json'));
const GLYPH_RULE_PATTERN = /\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g;

test('each icon has the code point that the font’s stylesheet gives it', () => {
  const stylesheet = readFileSync(join(FONT_DIRECTORY, 'css/materialdesignicons.css'), 'utf8');
  const fontCodePoints = Object.fromEntries(
    [...stylesheet.matchAll(GLYPH_RULE_PATTERN)].map(([, name, hex]) => [name, Number(`0x${hex}`)])
  );

  expect(fontCodePoints).toMatchObject(ICON_CODE_POINTS);
});
