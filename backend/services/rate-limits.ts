import { createRateLimitError } from '@ferngate/domain/errors';
import { RATE_LIMITS, type RateLimitName } from '@ferngate/domain/limits';
import { eq, sql } from 'drizzle-orm';
import { computeSha256 } from '../core/secrets';
import type { Executor } from '../db/client';
import { rateLimits } from '../db/schema/auth';

function hashKey(name: RateLimitName, key: string): Buffer {
  return computeSha256(`${name}:${key}`);
}

/**
 * Counts `hitCount` hits against a rolling window, or throws 429 and counts none. Inside a
 * transaction the hits roll back with the write that they count.
 */
export async function consumeRateLimit(
  db: Executor,
  name: RateLimitName,
  key: string,
  hitCount = 1
): Promise<void> {
  const { max, windowSeconds } = RATE_LIMITS[name];
  const keyHash = hashKey(name, key);
  const window = sql`make_interval(secs => ${windowSeconds})`;
  const liveHits = sql`array(select hit from unnest(rate_limits.hits) hit where hit > now() - ${window})`;
  const newHits = sql`array_fill(now(), array[${hitCount}::int])`;
  const expiresAt = sql`now() + ${window}`;

  const { rowCount } = await db
    .insert(rateLimits)
    .values({ keyHash, hits: newHits, expiresAt })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: { hits: sql`${liveHits} || ${newHits}`, expiresAt },
      setWhere: sql`cardinality(${liveHits}) <= ${max - hitCount}`,
    });
  if (rowCount === 1) return;

  // The new hits fit once this one has left the window.
  const blockingHit = sql`(${liveHits})[cardinality(${liveHits}) - ${max - hitCount}]`;
  const [counter] = await db
    .select({
      waitSeconds: sql<number>`ceil(extract(epoch from ${blockingHit} + ${window} - now()))::int`,
    })
    .from(rateLimits)
    .where(eq(rateLimits.keyHash, keyHash));
  throw createRateLimitError(name, Math.max(counter?.waitSeconds ?? 1, 1));
}

/**
 * Runs `attempt` under a limit that counts only failures. The hit is counted first and taken back
 * on success, so that parallel attempts cannot exceed the limit.
 */
export async function limitFailures<Result>(
  db: Executor,
  name: RateLimitName,
  key: string,
  attempt: () => Promise<Result>
): Promise<Result> {
  await consumeRateLimit(db, name, key);
  const result = await attempt();
  await db
    .update(rateLimits)
    .set({ hits: sql`${rateLimits.hits}[:cardinality(${rateLimits.hits}) - 1]` })
    .where(eq(rateLimits.keyHash, hashKey(name, key)));
  return result;
}
