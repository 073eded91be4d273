import { createPageSchema } from '@ferngate/domain/schemas/common';
import {
  favouriteDeleteQuerySchema,
  favouriteSchema,
  favouriteUpdateSchema,
} from '@ferngate/domain/schemas/favourite';
import { createRoute } from '@hono/zod-openapi';
import { listFavourites, removeFavourite, saveFavourite } from '../services/favourites';
import { getActor } from './context';
import {
  createRouter,
  describeBody,
  describeJson,
  ERROR_RESPONSES,
  requireAccess,
} from './route-helpers';
import { sendJson } from './send';

export const favouriteRoutes = createRouter();

favouriteRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/favourites',
    summary: 'List my favourites',
    ...requireAccess('member'),
    responses: {
      200: describeJson('All on one page, in my order', createPageSchema(favouriteSchema)),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => sendJson(c, { items: await listFavourites(c.var.db, getActor(c)), nextPage: null })
);

favouriteRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/favourites',
    summary: 'Add, annotate or move a favourite',
    ...requireAccess('member'),
    request: { body: describeBody(favouriteUpdateSchema) },
    responses: {
      200: describeJson('The favourite', favouriteSchema),
      204: { description: 'Ignored, because I have removed the favourite since' },
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const favourite = await saveFavourite(c.var.db, getActor(c), c.req.valid('json'));
    return favourite ? c.json(favourite, 200) : c.body(null, 204);
  }
);

favouriteRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/favourites',
    summary: 'Remove a favourite',
    ...requireAccess('member'),
    request: { query: favouriteDeleteQuerySchema },
    responses: { 204: { description: 'Removed, or not a favourite' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await removeFavourite(c.var.db, getActor(c), c.req.valid('query'));
    return c.body(null, 204);
  }
);
