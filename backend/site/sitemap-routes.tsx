import { Hono } from 'hono';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { AppContext, AppEnv } from '../api/context';
import { sendText } from '../api/send';
import { countActiveAreas, listActiveAreaIds, listShardPrefixes } from '../services/sitemap';

const SITEMAP_NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';
const STATIC_PAGE_PATHS = ['/', '/explore', '/terms', '/privacy', '/delete-account'];

function sendXml(c: AppContext, root: JSX.Element): Promise<Response> {
  return sendText(c, `<?xml version="1.0" encoding="UTF-8"?>${root.toString()}`, 'application/xml');
}

function sendUrlSet(c: AppContext, paths: string[]): Promise<Response> {
  return sendXml(
    c,
    <urlset xmlns={SITEMAP_NAMESPACE}>
      {paths.map((path) => (
        <url>
          <loc>{c.var.settings.PUBLIC_URL + path}</loc>
        </url>
      ))}
    </urlset>
  );
}

export const sitemapRoutes = new Hono<AppEnv>();

sitemapRoutes.get('/robots.txt', (c) => {
  const lines = [
    'User-agent: *',
    'Disallow: /explore?',
    'Disallow: /sign-in',
    `Sitemap: ${c.var.settings.PUBLIC_URL}/sitemap.xml`,
  ];
  return sendText(c, `${lines.join('\n')}\n`, 'text/plain; charset=utf-8');
});

sitemapRoutes.get('/sitemap.xml', async (c) => {
  const areaCount = await countActiveAreas(c.var.readDb);
  // A sitemap must have at least one URL.
  const prefixes = areaCount === 0 ? [] : listShardPrefixes(areaCount);
  const paths = [
    '/sitemap-pages.xml',
    ...prefixes.map((prefix) => `/sitemap-areas.xml?prefix=${prefix}`),
  ];
  return sendXml(
    c,
    <sitemapindex xmlns={SITEMAP_NAMESPACE}>
      {paths.map((path) => (
        <sitemap>
          <loc>{c.var.settings.PUBLIC_URL + path}</loc>
        </sitemap>
      ))}
    </sitemapindex>
  );
});

sitemapRoutes.get('/sitemap-pages.xml', (c) => sendUrlSet(c, STATIC_PAGE_PATHS));

sitemapRoutes.get('/sitemap-areas.xml', async (c) => {
  const prefix = c.req.query('prefix') ?? '';
  if (!/^[0-9a-f]{0,8}$/.test(prefix)) return c.notFound();

  const areaIds = await listActiveAreaIds(c.var.readDb, prefix);
  return sendUrlSet(
    c,
    areaIds.map((areaId) => `/area/${areaId}`)
  );
});
