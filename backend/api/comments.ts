import {
  commentCreateSchema,
  commentSchema,
  commentUpdateSchema,
} from '@ferngate/domain/schemas/comment';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@ferngate/domain/schemas/common';
import { createRoute } from '@hono/zod-openapi';
import { listComments } from '../services/comment-lists';
import { createComment, deleteComment, updateComment } from '../services/comments';
import { getActor } from './context';
import {
  createRouter,
  describeBody,
  describeJson,
  ERROR_RESPONSES,
  requireAccess,
} from './route-helpers';
import { sendJson } from './send';

export const commentRoutes = createRouter();

commentRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/areas/{id}/comments',
    summary: 'List an area’s comments',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: {
      200: describeJson('Newest first', createPageSchema(commentSchema)),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    const { page } = c.req.valid('query');
    return sendJson(c, await listComments(c.var.readDb, c.var.actor, id, page));
  }
);

commentRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/areas/{id}/comments',
    summary: 'Comment on an area',
    ...requireAccess('contributor'),
    request: { params: idParamsSchema, body: describeBody(commentCreateSchema) },
    responses: {
      200: describeJson('The comment that already has this id', commentSchema),
      201: describeJson('The new comment', commentSchema),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    const { comment, isNew } = await createComment(c.var.db, getActor(c), id, c.req.valid('json'));
    return isNew ? c.json(comment, 201) : c.json(comment, 200);
  }
);

commentRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/comments/{id}',
    summary: 'Edit my comment',
    ...requireAccess('contributor'),
    request: { params: idParamsSchema, body: describeBody(commentUpdateSchema) },
    responses: { 200: describeJson('The comment', commentSchema), ...ERROR_RESPONSES },
  }),
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await updateComment(c.var.db, getActor(c), id, c.req.valid('json').text), 200);
  }
);

commentRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/comments/{id}',
    summary: 'Delete my comment',
    ...requireAccess('contributor'),
    request: { params: idParamsSchema },
    responses: { 204: { description: 'Deleted' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await deleteComment(c.var.db, getActor(c), c.req.valid('param').id);
    return c.body(null, 204);
  }
);
