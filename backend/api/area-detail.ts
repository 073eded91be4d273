import { areaSchema } from '@ferngate/domain/schemas/area';
import { idParamsSchema } from '@ferngate/domain/schemas/common';
import { createRoute } from '@hono/zod-openapi';
import { getArea } from '../services/area-detail';
import { createRouter, describeJson, ERROR_RESPONSES } from './route-helpers';
import { sendJson } from './send';

export const areaDetailRoutes = createRouter();

areaDetailRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/areas/{id}',
    summary: 'Get an area in full',
    request: { params: idParamsSchema },
    responses: {
      200: describeJson('The area, or the survivor if it was merged', areaSchema),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => sendJson(c, await getArea(c.var.readDb, c.var.actor, c.req.valid('param').id))
);
