import {
  createPageSchema,
  pageQuerySchema,
  userIdParamsSchema,
} from '@ferngate/domain/schemas/common';
import {
  CASE_ACTIONS,
  casePageSchema,
  logEntrySchema,
  mergeCandidateQuerySchema,
  mergeCandidateSchema,
  mergeRequestSchema,
  mergeResultSchema,
  targetSchema,
  type CaseAction,
} from '@ferngate/domain/schemas/moderation';
import { createRoute } from '@hono/zod-openapi';
import { mergeAreas } from '../services/merge';
import { listMergeCandidates } from '../services/merge-candidates';
import { applyCaseAction, setSuspension } from '../services/moderation-actions';
import { listCases } from '../services/moderation-cases';
import { listModerationLog } from '../services/moderation-log';
import { getActor } from './context';
import {
  createRouter,
  describeBody,
  describeJson,
  ERROR_RESPONSES,
  requireAccess,
} from './route-helpers';
import { sendJson } from './send';

const CASE_ACTION_SUMMARIES: Record<CaseAction, string> = {
  hide: 'Hide an area or a comment, and resolve its reports',
  dismiss: 'Dismiss the reports, and lift an automatic hide',
  restore: 'Show a hidden area or comment again',
  reopen: 'Undo my own hide or dismissal',
};

export const moderationRoutes = createRouter();

moderationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/moderation/queue',
    summary: 'List the open cases',
    ...requireAccess('moderator'),
    request: { query: pageQuerySchema },
    responses: { 200: describeJson('Oldest first', casePageSchema), ...ERROR_RESPONSES },
  }),
  async (c) =>
    sendJson(c, await listCases(c.var.db, getActor(c), 'queue', c.req.valid('query').page))
);

moderationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/moderation/hidden',
    summary: 'List what is hidden',
    ...requireAccess('moderator'),
    request: { query: pageQuerySchema },
    responses: {
      200: describeJson('Most recently hidden first', casePageSchema),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) =>
    sendJson(c, await listCases(c.var.db, getActor(c), 'hidden', c.req.valid('query').page))
);

moderationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/moderation/log',
    summary: 'List the moderators’ actions',
    ...requireAccess('moderator'),
    request: { query: pageQuerySchema },
    responses: {
      200: describeJson('Newest first', createPageSchema(logEntrySchema)),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => sendJson(c, await listModerationLog(c.var.db, c.req.valid('query').page))
);

for (const action of CASE_ACTIONS) {
  moderationRoutes.openapi(
    createRoute({
      method: 'post',
      path: `/moderation/${action}`,
      summary: CASE_ACTION_SUMMARIES[action],
      ...requireAccess('moderator'),
      request: { body: describeBody(targetSchema) },
      responses: { 204: { description: 'Done' }, ...ERROR_RESPONSES },
    }),
    async (c) => {
      await applyCaseAction(c.var.db, getActor(c), action, c.req.valid('json'));
      return c.body(null, 204);
    }
  );
}

moderationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/moderation/merge-candidates',
    summary: 'Suggest duplicates of an area',
    ...requireAccess('moderator'),
    request: { query: mergeCandidateQuerySchema },
    responses: {
      200: describeJson('Likeliest first', createPageSchema(mergeCandidateSchema)),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const items = await listMergeCandidates(c.var.db, getActor(c), c.req.valid('query').areaId);
    return sendJson(c, { items, nextPage: null });
  }
);

moderationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/moderation/merge',
    summary: 'Merge two areas, or preview the merge',
    ...requireAccess('moderator'),
    request: { body: describeBody(mergeRequestSchema) },
    responses: {
      200: describeJson('What moves and what is dropped', mergeResultSchema),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => c.json(await mergeAreas(c.var.db, getActor(c), c.req.valid('json')), 200)
);

moderationRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/moderation/suspensions/{userId}',
    summary: 'Suspend a member',
    ...requireAccess('moderator'),
    request: { params: userIdParamsSchema },
    responses: { 204: { description: 'Suspended' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await setSuspension(c.var.db, getActor(c), c.req.valid('param').userId, true);
    return c.body(null, 204);
  }
);

moderationRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/moderation/suspensions/{userId}',
    summary: 'Lift a suspension',
    ...requireAccess('moderator'),
    request: { params: userIdParamsSchema },
    responses: { 204: { description: 'Not suspended' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await setSuspension(c.var.db, getActor(c), c.req.valid('param').userId, false);
    return c.body(null, 204);
  }
);
