import { createUnauthorizedError, createValidationError } from '@ferngate/domain/errors';
import { assertAccess, type AccessLevel } from '@ferngate/domain/permissions';
import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { z } from 'zod';
import type { FakeState, Member, StoredSession } from './state';

export interface FakeEnv {
  Variables: { state: FakeState; session: StoredSession | null };
}
export type FakeContext = Context<FakeEnv>;

export function createFakeRouter(): Hono<FakeEnv> {
  return new Hono<FakeEnv>();
}

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

export function parseParams<Output>(c: FakeContext, schema: z.ZodType<Output>): Output {
  return parseInput(schema, c.req.param());
}

export function parseQuery<Output>(c: FakeContext, schema: z.ZodType<Output>): Output {
  return parseInput(schema, c.req.query());
}

export async function parseBody<Output>(
  c: FakeContext,
  schema: z.ZodType<Output>
): Promise<Output> {
  const body: unknown = await c.req.json().catch(() => {
    throw new HTTPException(400);
  });
  return parseInput(schema, body);
}

/** Null for a visitor. */
export function getViewer(c: FakeContext): Member | null {
  return c.var.session?.member ?? null;
}

export function requireSession(c: FakeContext, level: AccessLevel): StoredSession {
  const { session } = c.var;
  if (!session) throw createUnauthorizedError();
  assertAccess(session.member, level);
  return session;
}

export function requireMember(c: FakeContext, level: AccessLevel): Member {
  return requireSession(c, level).member;
}
