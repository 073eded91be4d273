import { ApiError } from '@ferngate/domain/errors';
import { MAX_BODY_BYTES } from '@ferngate/domain/limits';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { createUnavailableError } from '../../core/errors';
import type { AppEnv } from '../context';

export const MAX_QUEUED_QUERIES = 200;

export const limitBodySize: MiddlewareHandler = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: (c) => {
    // The rest of the body is never read, so the connection cannot carry another request.
    c.header('Connection', 'close');
    const message = `A request can be at most ${MAX_BODY_BYTES / 1000} kB`;
    throw new ApiError(413, { code: 'too_large', message });
  },
});

/** Responds with 503 at once while the queue for database connections is full. */
export const rejectOverload: MiddlewareHandler<AppEnv> = (c, next) => {
  const queueLength = Math.max(
    c.get('db').$client.waitingCount,
    c.get('readDb').$client.waitingCount
  );
  if (queueLength >= MAX_QUEUED_QUERIES) throw createUnavailableError();
  return next();
};
