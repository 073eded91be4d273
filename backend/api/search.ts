import { areaCardSchema } from '@ferngate/domain/schemas/area';
import { createPageSchema } from '@ferngate/domain/schemas/common';
import {
  areasQuerySchema,
  tripPackQuerySchema,
  tripPackSchema,
  viewportSchema,
} from '@ferngate/domain/schemas/search';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import type { Executor } from '../db/client';
import { consumeRateLimit } from '../services/rate-limits';
import { searchAreasAsJson } from '../services/area-search';
import { getTripPack } from '../services/trip-pack';
import { searchViewportAsJson } from '../services/viewport';
import { getClientAddress } from './client-address';
import { createRouter, describeJson, ERROR_RESPONSES } from './route-helpers';
import { sendJson, sendJsonText } from './send';

const areasResponseSchema = z.union([createPageSchema(areaCardSchema), viewportSchema]);

function findAreasAsJson(db: Executor, query: z.infer<typeof areasQuerySchema>): Promise<string> {
  const { bbox, centre } = query;
  if (bbox) return searchViewportAsJson(db, { ...query, bbox });
  if (centre) return searchAreasAsJson(db, { ...query, centre });
  throw new Error('Expected areasQuerySchema to require bbox or centre');
}

export const searchRoutes = createRouter();

searchRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/areas',
    summary: 'Search around a centre, or list what is in a viewport',
    request: { query: areasQuerySchema },
    responses: {
      200: describeJson(
        'A page of cards for centre; outlines or clusters for bbox',
        areasResponseSchema
      ),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) =>
    sendJsonText<z.infer<typeof areasResponseSchema>>(
      c,
      await findAreasAsJson(c.get('readDb'), c.req.valid('query'))
    )
);

searchRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/trip-pack',
    summary: 'Get the nearest 500 areas in full, for use offline',
    request: { query: tripPackQuerySchema },
    responses: {
      200: describeJson('The areas, nearest first', tripPackSchema),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    await consumeRateLimit(c.var.db, 'tripPacks', getClientAddress(c));
    return sendJson(c, await getTripPack(c.var.readDb, c.var.actor, c.req.valid('query')));
  }
);
