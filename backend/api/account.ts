import {
  accountDeleteQuerySchema,
  accountUpdateSchema,
  passwordUpdateSchema,
  userSchema,
} from '@ferngate/domain/schemas/account';
import { accountExportSchema } from '@ferngate/domain/schemas/account-export';
import { areaSummarySchema } from '@ferngate/domain/schemas/area';
import { commentWithAreaSchema } from '@ferngate/domain/schemas/comment';
import { createPageSchema, pageQuerySchema } from '@ferngate/domain/schemas/common';
import { createRoute } from '@hono/zod-openapi';
import { getAccount, listOwnAreas, updateAccount } from '../services/account';
import { deleteAccount } from '../services/account-deletion';
import { exportAccount } from '../services/account-export';
import { listOwnComments } from '../services/comment-lists';
import { setPassword } from '../services/passwords';
import { getClientAddress } from './client-address';
import { getActor } from './context';
import {
  createRouter,
  describeBody,
  describeJson,
  ERROR_RESPONSES,
  requireAccess,
} from './route-helpers';
import { sendJson } from './send';

export const accountRoutes = createRouter();

accountRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/account',
    summary: 'Get my account',
    ...requireAccess('member'),
    responses: { 200: describeJson('The account', userSchema), ...ERROR_RESPONSES },
  }),
  async (c) => sendJson(c, await getAccount(c.var.db, getActor(c)))
);

accountRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/account',
    summary: 'Change my name',
    ...requireAccess('contributor'),
    request: { body: describeBody(accountUpdateSchema) },
    responses: { 200: describeJson('The account', userSchema), ...ERROR_RESPONSES },
  }),
  async (c) => c.json(await updateAccount(c.var.db, getActor(c), c.req.valid('json')), 200)
);

accountRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/account',
    summary: 'Delete my account',
    ...requireAccess('member'),
    request: { query: accountDeleteQuerySchema },
    responses: { 204: { description: 'Deleted' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await deleteAccount(c.var.db, getActor(c), c.req.valid('query'));
    return c.body(null, 204);
  }
);

accountRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/account/password',
    summary: 'Set my password and sign my other devices out',
    ...requireAccess('contributor'),
    request: { body: describeBody(passwordUpdateSchema) },
    responses: { 204: { description: 'Set' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await setPassword(c.var.db, getActor(c), c.req.valid('json'), getClientAddress(c));
    return c.body(null, 204);
  }
);

accountRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/account/areas',
    summary: 'List the areas that I added',
    ...requireAccess('member'),
    request: { query: pageQuerySchema },
    responses: {
      200: describeJson('Newest first', createPageSchema(areaSummarySchema)),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => sendJson(c, await listOwnAreas(c.var.db, getActor(c), c.req.valid('query').page))
);

accountRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/account/comments',
    summary: 'List my comments',
    ...requireAccess('member'),
    request: { query: pageQuerySchema },
    responses: {
      200: describeJson('Newest first', createPageSchema(commentWithAreaSchema)),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => sendJson(c, await listOwnComments(c.var.db, getActor(c), c.req.valid('query').page))
);

accountRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/account/export',
    summary: 'Get everything that is held about me',
    ...requireAccess('member'),
    responses: { 200: describeJson('The data', accountExportSchema), ...ERROR_RESPONSES },
  }),
  async (c) => sendJson(c, await exportAccount(c.var.db, getActor(c)))
);
