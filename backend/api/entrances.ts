import { idParamsSchema } from '@ferngate/domain/schemas/common';
import {
  entranceCreateSchema,
  entranceSchema,
  entranceUpdateSchema,
} from '@ferngate/domain/schemas/entrance';
import { createRoute } from '@hono/zod-openapi';
import { createEntrance, deleteEntrance, updateEntrance } from '../services/entrances';
import { getActor } from './context';
import {
  createRouter,
  describeBody,
  describeJson,
  ERROR_RESPONSES,
  requireAccess,
} from './route-helpers';

export const entranceRoutes = createRouter();

entranceRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/areas/{id}/entrances',
    summary: 'Add an entrance to any active area',
    ...requireAccess('contributor'),
    request: { params: idParamsSchema, body: describeBody(entranceCreateSchema) },
    responses: {
      200: describeJson(
        'The entrance that this member already added under this id',
        entranceSchema
      ),
      201: describeJson('The new entrance', entranceSchema),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    const input = c.req.valid('json');
    const { entrance, isNew } = await createEntrance(c.var.db, getActor(c), id, input);
    return c.json(entrance, isNew ? 201 : 200);
  }
);

entranceRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/entrances/{id}',
    summary: 'Edit an entrance',
    ...requireAccess('contributor'),
    request: { params: idParamsSchema, body: describeBody(entranceUpdateSchema) },
    responses: { 200: describeJson('The edited entrance', entranceSchema), ...ERROR_RESPONSES },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await updateEntrance(c.var.db, getActor(c), id, c.req.valid('json')), 200);
  }
);

entranceRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/entrances/{id}',
    summary: 'Remove an entrance',
    ...requireAccess('contributor'),
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The entrance was removed' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await deleteEntrance(c.var.db, getActor(c), c.req.valid('param').id);
    return c.body(null, 204);
  }
);
