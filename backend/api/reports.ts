import { ownReportSchema, reportCreateSchema } from '@ferngate/domain/schemas/moderation';
import { createRoute } from '@hono/zod-openapi';
import { createReport } from '../services/reports';
import { getActor } from './context';
import {
  createRouter,
  describeBody,
  describeJson,
  ERROR_RESPONSES,
  requireAccess,
} from './route-helpers';

export const reportRoutes = createRouter();

reportRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/reports',
    summary: 'Report an area or a comment',
    ...requireAccess('contributor'),
    request: { body: describeBody(reportCreateSchema) },
    responses: {
      200: describeJson('My earlier report on this target', ownReportSchema),
      201: describeJson('The new report', ownReportSchema),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { report, isNew } = await createReport(c.var.db, getActor(c), c.req.valid('json'));
    return isNew ? c.json(report, 201) : c.json(report, 200);
  }
);
