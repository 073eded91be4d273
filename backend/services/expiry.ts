import { lte, sql } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { rateLimits, sessions, signInLinks, signInRequests } from '../db/schema/auth';
import { SESSION_IDLE_CUTOFF } from './sessions';
import { MAIL_RETRY_CUTOFF } from './sign-in-mail';

export async function deleteExpiredRows(db: Executor): Promise<void> {
  await db.delete(signInRequests).where(lte(signInRequests.createdAt, MAIL_RETRY_CUTOFF));
  await db.delete(signInLinks).where(lte(signInLinks.expiresAt, sql`now()`));
  await db.delete(sessions).where(lte(sessions.lastUsedAt, SESSION_IDLE_CUTOFF));
  await db.delete(rateLimits).where(lte(rateLimits.expiresAt, sql`now()`));
}
