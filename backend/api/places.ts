import { placeListSchema, placeQuerySchema } from '@ferngate/domain/schemas/search';
import { createRoute } from '@hono/zod-openapi';
import { searchPlaces } from '../services/places';
import { createRouter, describeJson, ERROR_RESPONSES } from './route-helpers';
import { sendJson } from './send';

export const placeRoutes = createRouter();

placeRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/places',
    summary: 'Find towns by name, or parse pasted coordinates',
    request: { query: placeQuerySchema },
    responses: {
      200: describeJson('At most 10 places, the best match first', placeListSchema),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => sendJson(c, { items: await searchPlaces(c.var.readDb, c.req.valid('query').q) })
);
