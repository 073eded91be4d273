import { ageQuerySchema, idParamsSchema } from '@ferngate/domain/schemas/common';
import { ratingSummarySchema, ratingUpdateSchema } from '@ferngate/domain/schemas/rating';
import { createRoute } from '@hono/zod-openapi';
import { setRating } from '../services/ratings';
import { getActor } from './context';
import {
  createRouter,
  describeBody,
  describeJson,
  ERROR_RESPONSES,
  requireAccess,
} from './route-helpers';

export const ratingRoutes = createRouter();

ratingRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/areas/{id}/rating',
    summary: 'Set my rating of an area',
    ...requireAccess('contributor'),
    request: { params: idParamsSchema, body: describeBody(ratingUpdateSchema) },
    responses: { 200: describeJson('The area’s rating', ratingSummarySchema), ...ERROR_RESPONSES },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await setRating(c.var.db, getActor(c), id, c.req.valid('json')), 200);
  }
);

ratingRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/areas/{id}/rating',
    summary: 'Remove my rating of an area',
    ...requireAccess('contributor'),
    request: { params: idParamsSchema, query: ageQuerySchema },
    responses: { 200: describeJson('The area’s rating', ratingSummarySchema), ...ERROR_RESPONSES },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    const { ageMs } = c.req.valid('query');
    return c.json(await setRating(c.var.db, getActor(c), id, { stars: null, ageMs }), 200);
  }
);
