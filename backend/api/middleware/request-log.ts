import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { AppEnv } from '../context';

/** Logs the route's pattern and never the URL, whose query can hold a position or a token. */
export const logRequest: MiddlewareHandler<AppEnv> = async (c, next) => {
  const startTime = performance.now();
  await next();
  const durationMs = Math.round(performance.now() - startTime);
  c.get('logger').info(
    { method: c.req.method, route: routePath(c), status: c.res.status, durationMs },
    'Request completed'
  );
};
