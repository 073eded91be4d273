import { createRateLimitError } from '@ferngate/domain/errors';
import { RATE_LIMITS, type RateLimitName } from '@ferngate/domain/limits';
import type { FakeState } from './state';

/** The in-memory API counts every request as coming from one IP address. */
export const CLIENT_KEY = 'client';

/** Counts `hitCount` hits against a rolling window, or throws 429 and counts none. */
export function consumeRateLimit(
  state: FakeState,
  name: RateLimitName,
  key: string,
  hitCount = 1
): void {
  const { max, windowSeconds } = RATE_LIMITS[name];
  const nowMs = state.getNow().getTime();
  const windowStartMs = nowMs - windowSeconds * 1000;
  const hits = (state.rateLimitHits.get(`${name}:${key}`) ?? []).filter(
    (hitMs) => hitMs > windowStartMs
  );
  if (hits.length + hitCount > max) {
    throw createRateLimitError(name, Math.ceil(((hits[0] ?? nowMs) - windowStartMs) / 1000));
  }
  state.rateLimitHits.set(`${name}:${key}`, [...hits, ...Array<number>(hitCount).fill(nowMs)]);
}

/** Runs `attempt` under a limit that counts it only if it throws. */
export function limitFailures<Result>(
  state: FakeState,
  name: RateLimitName,
  key: string,
  attempt: () => Result
): Result {
  consumeRateLimit(state, name, key);
  const result = attempt();
  state.rateLimitHits.get(`${name}:${key}`)?.pop();
  return result;
}
