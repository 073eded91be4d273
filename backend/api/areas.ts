import { areaCreateSchema, areaSchema, areaUpdateSchema } from '@ferngate/domain/schemas/area';
import { idParamsSchema } from '@ferngate/domain/schemas/common';
import { createRoute } from '@hono/zod-openapi';
import { createArea, deleteArea, updateArea } from '../services/area-writes';
import { getActor } from './context';
import {
  createRouter,
  describeBody,
  describeJson,
  ERROR_RESPONSES,
  requireAccess,
} from './route-helpers';

export const areaRoutes = createRouter();

areaRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/areas/{id}',
    summary: 'Add an area with its entrances',
    ...requireAccess('contributor'),
    request: { params: idParamsSchema, body: describeBody(areaCreateSchema) },
    responses: {
      200: describeJson('The area that this member already added under this id', areaSchema),
      201: describeJson('The new area', areaSchema),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    const { area, isNew } = await createArea(c.var.db, getActor(c), id, c.req.valid('json'));
    return c.json(area, isNew ? 201 : 200);
  }
);

areaRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/areas/{id}',
    summary: 'Edit an area and, in the same transaction, its entrances',
    ...requireAccess('contributor'),
    request: { params: idParamsSchema, body: describeBody(areaUpdateSchema) },
    responses: { 200: describeJson('The edited area', areaSchema), ...ERROR_RESPONSES },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await updateArea(c.var.db, getActor(c), id, c.req.valid('json')), 200);
  }
);

areaRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/areas/{id}',
    summary: 'Delete an area that holds no other member’s comment',
    ...requireAccess('contributor'),
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The area was deleted' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await deleteArea(c.var.db, getActor(c), c.req.valid('param').id);
    return c.body(null, 204);
  }
);
