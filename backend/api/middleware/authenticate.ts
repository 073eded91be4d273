import { createUnauthorizedError } from '@ferngate/domain/errors';
import type { MiddlewareHandler } from 'hono';
import { findSessionActor } from '../../services/sessions';
import type { AppEnv } from '../context';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** A dead token gets 401 on every route, so that the app learns that its session has ended. */
export const authenticateRequest: MiddlewareHandler<AppEnv> = async (c, next) => {
  const header = c.req.header('Authorization');
  if (header !== undefined) {
    const token = BEARER_PATTERN.exec(header)?.[1];
    const actor = token ? await findSessionActor(c.var.db, token) : null;
    if (!actor) throw createUnauthorizedError('You have been signed out. Sign in again');
    c.set('actor', actor);
    c.set('readDb', c.var.db);
  }
  await next();
};
