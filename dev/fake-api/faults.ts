import { once } from 'node:events';
import { createUnavailableError } from '@ferngate/backend/core/errors';
import {
  createRateLimitError,
  createRuleError,
  createUnauthorizedError,
} from '@ferngate/domain/errors';
import type { MiddlewareHandler } from 'hono';
import { z } from 'zod';

const RETRY_AFTER_SECONDS = 5;

export const faultSchema = z.object({
  /** `timeout` never responds. `lost-response` handles the request, then responds as a failed proxy does. */
  kind: z.literal([401, 422, 429, 503, 'timeout', 'lost-response']),
  /** Defaults to every method. */
  method: z.string().toUpperCase().optional(),
  /** Matches any path that contains it. Defaults to every path. */
  path: z.string().optional(),
  /** How many requests fail. Defaults to all, until the fault is cleared. */
  count: z.int().positive().optional(),
});
type Fault = z.infer<typeof faultSchema>;

export interface FaultSwitch {
  /** Replaces the current fault. Null clears it. */
  setFault: (fault: Fault | null) => void;
  injectFault: MiddlewareHandler;
}

export function createFaultSwitch(): FaultSwitch {
  let fault: Fault | null = null;
  let remainingCount = 0;

  function takeFaultKind(method: string, path: string): Fault['kind'] | null {
    if (!fault || remainingCount === 0) return null;
    if (method !== (fault.method ?? method) || !path.includes(fault.path ?? '')) return null;
    remainingCount -= 1;
    return fault.kind;
  }

  return {
    setFault: (newFault) => {
      fault = newFault;
      remainingCount = newFault?.count ?? Infinity;
    },
    injectFault: async (c, next) => {
      switch (takeFaultKind(c.req.method, c.req.path)) {
        case 401:
          throw createUnauthorizedError();
        case 422:
          throw createRuleError('body', 'The 422 switch of the in-memory API is on');
        case 429:
          throw createRateLimitError('comments', RETRY_AFTER_SECONDS);
        case 503:
          throw createUnavailableError();
        case 'timeout':
          if (!c.req.raw.signal.aborted) await once(c.req.raw.signal, 'abort');
          break;
        case 'lost-response':
          await next();
          break;
        case null:
          return next();
      }
      c.res = new Response('Gateway Timeout', { status: 504 });
    },
  };
}
