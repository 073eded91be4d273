import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { Hono } from 'hono';
import type { AppEnv } from '../api/context';
import { sendText } from '../api/send';
import { AREA_STYLES } from './styles/areas';
import { BASE_STYLES } from './styles/base';

const FONT_STYLESHEETS = [
  '@fontsource/fraunces/600.css',
  '@fontsource/inter/400.css',
  '@fontsource/inter/600.css',
];
const FONT_PATH_PATTERN = /files\/[\w-]+\.woff2/g;
const WEEK_CACHE_CONTROL = 'public, max-age=604800';

const fonts = FONT_STYLESHEETS.map((specifier) => {
  const path = createRequire(import.meta.url).resolve(specifier);
  return { directory: dirname(path), styles: readFileSync(path, 'utf8') };
});
const stylesheet = [...fonts.map((font) => font.styles), BASE_STYLES, AREA_STYLES].join('\n');

/** The query changes with the content, so that a release is not shown with a cached stylesheet. */
export const STYLESHEET_URL = `/assets/site.css?v=${hash('sha1', stylesheet).slice(0, 12)}`;
export const ICON_URL = '/assets/icon.png';

export const assetRoutes = new Hono<AppEnv>();

assetRoutes.use('/assets/*', async (c, next) => {
  await next();
  if (c.res.status < 400) c.header('Cache-Control', WEEK_CACHE_CONTROL);
});
assetRoutes.get('/assets/site.css', (c) => sendText(c, stylesheet, 'text/css; charset=utf-8'));

/** Each file has a route of its own, so no request supplies a file path. */
function addFileRoute(url: string, path: string, contentType: string): void {
  assetRoutes.get(url, async (c) =>
    c.body(await readFile(path), 200, { 'Content-Type': contentType })
  );
}

addFileRoute(ICON_URL, join(import.meta.dirname, 'images/icon.png'), 'image/png');
for (const { directory, styles } of fonts) {
  for (const path of styles.match(FONT_PATH_PATTERN) ?? []) {
    addFileRoute(`/assets/${path}`, join(directory, path), 'font/woff2');
  }
}
