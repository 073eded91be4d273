import type { OpenAPIHono } from '@hono/zod-openapi';
import { cors } from 'hono/cors';
import { accountRoutes } from './api/account';
import { areaDetailRoutes } from './api/area-detail';
import { areaRoutes } from './api/areas';
import { authRoutes } from './api/auth';
import { blockRoutes } from './api/blocks';
import { commentRoutes } from './api/comments';
import type { AppContext, AppDependencies, AppEnv } from './api/context';
import { entranceRoutes } from './api/entrances';
import { favouriteRoutes } from './api/favourites';
import { authenticateRequest } from './api/middleware/authenticate';
import { limitBodySize, rejectOverload } from './api/middleware/request-limits';
import { logRequest } from './api/middleware/request-log';
import { moderationRoutes } from './api/moderation';
import { placeRoutes } from './api/places';
import { ratingRoutes } from './api/ratings';
import { reportRoutes } from './api/reports';
import { createRouter } from './api/route-helpers';
import { searchRoutes } from './api/search';
import { sendJson } from './api/send';
import { statusRoutes } from './api/status';
import { toApiError } from './core/errors';
import { version } from './package.json';
import { isPageRequest, sendErrorPage, siteRoutes } from './site/routes';

const API_ROUTERS = [
  statusRoutes,
  searchRoutes,
  placeRoutes,
  areaDetailRoutes,
  areaRoutes,
  entranceRoutes,
  authRoutes,
  accountRoutes,
  blockRoutes,
  ratingRoutes,
  commentRoutes,
  favouriteRoutes,
  reportRoutes,
  moderationRoutes,
];

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function sendError(error: Error, c: AppContext): Response | Promise<Response> {
  if (isPageRequest(c)) return sendErrorPage(error, c);

  const { status, body, retryAfterSeconds } = toApiError(error);
  if (status === 500) c.var.logger.error({ error }, 'Unhandled error');
  if (retryAfterSeconds !== undefined) c.header('Retry-After', String(retryAfterSeconds));
  if (status === 401) c.header('WWW-Authenticate', 'Bearer');
  return c.json(body, status as 400);
}

export function createApp(dependencies: AppDependencies): OpenAPIHono<AppEnv> {
  const { db, replicaDb, settings, logger } = dependencies;
  const app = createRouter();

  app.use((c, next) => {
    c.set('db', db);
    c.set('readDb', replicaDb);
    c.set('settings', settings);
    c.set('logger', logger);
    c.set('actor', null);
    // The safe default, which `sendText` relaxes for a visitor's GET.
    c.header('Cache-Control', 'private, no-store');
    c.header('X-Content-Type-Options', 'nosniff');
    return next();
  });
  app.use(logRequest);
  if (settings.CORS_ORIGINS.length > 0) {
    app.use(
      cors({
        origin: settings.CORS_ORIGINS,
        exposeHeaders: ['Retry-After'],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      })
    );
  }
  app.on(['POST', 'PUT', 'PATCH'], '*', limitBodySize);
  app.use(rejectOverload, authenticateRequest);

  for (const router of API_ROUTERS) app.route('/', router);

  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  const openApiDocument = app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Ferngate', version },
    servers: [{ url: settings.PUBLIC_URL }],
  });
  app.get('/openapi.json', (c) => sendJson<unknown>(c, openApiDocument));

  app.route('/', siteRoutes);
  app.notFound((c) =>
    c.json({ code: 'not_found', message: 'There is nothing at this address' }, 404)
  );
  app.onError(sendError);
  return app;
}
