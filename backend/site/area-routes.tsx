import { createNotFoundError, createValidationError } from '@ferngate/domain/errors';
import { buildGpx, buildGpxFileName } from '@ferngate/domain/gpx';
import type { Area, AreaCard } from '@ferngate/domain/schemas/area';
import { idSchema, pageQuerySchema } from '@ferngate/domain/schemas/common';
import { searchQuerySchema } from '@ferngate/domain/schemas/search';
import { Hono } from 'hono';
import type { AppContext, AppEnv } from '../api/context';
import { sendText } from '../api/send';
import type { Executor } from '../db/client';
import { getArea } from '../services/area-detail';
import { searchAreas } from '../services/area-search';
import { selectCommentPage } from '../services/comment-lists';
import { AreaPage } from './pages/area-page';
import { sendPage } from './render';

const NEARBY_AREA_COUNT = 6;
const DEFAULT_SEARCH = searchQuerySchema.omit({ centre: true }).parse({});

function parseAreaId(c: AppContext): string {
  const result = idSchema.safeParse(c.req.param('id'));
  if (!result.success) throw createNotFoundError('area');
  return result.data;
}

function detectPlatform(userAgent = ''): string {
  if (userAgent.includes('Android')) return 'android';
  return /iPhone|iPad/.test(userAgent) ? 'ios' : 'web';
}

async function listNearbyAreas(db: Executor, area: Area): Promise<AreaCard[]> {
  const { items } = await searchAreas(db, { ...DEFAULT_SEARCH, centre: area.centroid });
  return items.filter((card) => card.id !== area.id).slice(0, NEARBY_AREA_COUNT);
}

export const areaPageRoutes = new Hono<AppEnv>();

areaPageRoutes.get('/area/:id', async (c) => {
  const db = c.var.readDb;
  const areaId = parseAreaId(c);
  const query = pageQuerySchema.safeParse(c.req.query());
  if (!query.success) throw createValidationError(query.error);

  const { page } = query.data;
  const [area, comments] = await Promise.all([
    getArea(db, null, areaId),
    selectCommentPage(db, null, areaId, page),
  ]);
  if (area.id !== areaId) return c.redirect(`/area/${area.id}`, 301);
  if (page > 1 && comments.items.length === 0) return c.redirect(`/area/${area.id}`);

  c.header('Vary', 'User-Agent', { append: true });
  return sendPage(
    c,
    <AreaPage
      area={area}
      comments={comments}
      commentPage={page}
      nearbyAreas={await listNearbyAreas(db, area)}
      platform={detectPlatform(c.req.header('User-Agent'))}
    />
  );
});

areaPageRoutes.get('/area/:id/gpx', async (c) => {
  const area = await getArea(c.var.readDb, null, parseAreaId(c));
  const fileName = encodeURIComponent(buildGpxFileName(area.name));
  c.header('Content-Disposition', `attachment; filename="area.gpx"; filename*=UTF-8''${fileName}`);
  return sendText(c, buildGpx([area]), 'application/gpx+xml');
});
