import { RATE_LIMITS } from '@ferngate/domain/limits';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { runTransaction } from '../db/client';
import { consumeRateLimit } from '../services/rate-limits';
import { createTestDatabase } from './support/database';

const database = await createTestDatabase();
afterAll(() => database.drop());

const { max, windowSeconds } = RATE_LIMITS.newEntrances;

test.each([
  [1, windowSeconds - 60],
  [2, windowSeconds],
])('Retry-After is the time until %i more hits fit', async (hitCount, retryAfterSeconds) => {
  // One transaction, so that now() does not advance.
  const attempt = runTransaction(database.db, async (tx) => {
    await consumeRateLimit(tx, 'newEntrances', 'member', max);
    await tx.execute(sql`update rate_limits set hits[1] = hits[1] - interval '60 seconds'`);
    await consumeRateLimit(tx, 'newEntrances', 'member', hitCount);
  });
  // Hits are rounded to milliseconds, which can add a second.
  await expect(attempt).rejects.toMatchObject({
    retryAfterSeconds: expect.toBeOneOf([retryAfterSeconds, retryAfterSeconds + 1]),
  });
});
