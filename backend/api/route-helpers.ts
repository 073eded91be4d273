import { createValidationError } from '@ferngate/domain/errors';
import { assertAccess, type AccessLevel } from '@ferngate/domain/permissions';
import { errorBodySchema } from '@ferngate/domain/schemas/error';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import type { z } from 'zod';
import type { AppEnv } from './context';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error);
    },
  });
}

export function describeBody<Schema extends z.ZodType>(
  schema: Schema
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJson<Schema extends z.ZodType>(
  description: string,
  schema: Schema
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

/** Spread into a route's `responses`. */
export const ERROR_RESPONSES = {
  '4XX': describeJson('The request was refused', errorBodySchema.meta({ id: 'Error' })),
};

/** Spread into a route. The check runs before validation, so a visitor gets 401 and never 422. */
export function requireAccess(level: AccessLevel): {
  middleware: MiddlewareHandler<AppEnv>;
  security: { bearer: string[] }[];
} {
  return {
    middleware: (c, next) => {
      assertAccess(c.var.actor, level);
      return next();
    },
    security: [{ bearer: [] }],
  };
}
