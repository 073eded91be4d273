import { blockedMemberSchema } from '@ferngate/domain/schemas/account';
import { createPageSchema, userIdParamsSchema } from '@ferngate/domain/schemas/common';
import { createRoute } from '@hono/zod-openapi';
import { blockMember, listBlockedMembers, unblockMember } from '../services/blocks';
import { getActor } from './context';
import { createRouter, describeJson, ERROR_RESPONSES, requireAccess } from './route-helpers';
import { sendJson } from './send';

export const blockRoutes = createRouter();

blockRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/blocks',
    summary: 'List the members whose comments I don’t see',
    ...requireAccess('member'),
    responses: {
      200: describeJson('All on one page', createPageSchema(blockedMemberSchema)),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) =>
    sendJson(c, { items: await listBlockedMembers(c.var.db, getActor(c)), nextPage: null })
);

blockRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/blocks/{userId}',
    summary: 'Block a member',
    ...requireAccess('contributor'),
    request: { params: userIdParamsSchema },
    responses: { 204: { description: 'Blocked' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await blockMember(c.var.db, getActor(c), c.req.valid('param').userId);
    return c.body(null, 204);
  }
);

blockRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/blocks/{userId}',
    summary: 'Unblock a member',
    ...requireAccess('contributor'),
    request: { params: userIdParamsSchema },
    responses: { 204: { description: 'Not blocked' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await unblockMember(c.var.db, getActor(c), c.req.valid('param').userId);
    return c.body(null, 204);
  }
);
