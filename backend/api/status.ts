import { aboutSchema } from '@ferngate/domain/schemas/account';
import { createRoute } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { createRouter, describeJson } from './route-helpers';
import { sendJson } from './send';

export const statusRoutes = createRouter();

statusRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database responds',
    responses: {
      200: describeJson('The database responds', z.object({ status: z.literal('ok') })),
      503: { description: 'The database is unavailable' },
    },
  }),
  async (c) => {
    await c.var.db.execute(sql`select 1`);
    return c.json({ status: 'ok' as const }, 200);
  }
);

statusRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/about',
    summary: 'Get the operator’s contact address',
    responses: { 200: describeJson('The public settings', aboutSchema) },
  }),
  (c) => sendJson(c, { contactEmail: c.var.settings.CONTACT_EMAIL ?? null })
);
