import { SESSION_IDLE_DAYS } from '@ferngate/domain/limits';
import type { Actor } from '@ferngate/domain/permissions';
import { and, eq, gt, sql } from 'drizzle-orm';
import { computeSha256, generateToken } from '../core/secrets';
import type { Executor } from '../db/client';
import { cachePreparedQuery } from '../db/prepared-query';
import { sessions } from '../db/schema/auth';
import { users } from '../db/schema/users';

export interface SessionActor extends Actor {
  tokenHash: Buffer;
}

export const SESSION_IDLE_CUTOFF = sql`now() - make_interval(days => ${SESSION_IDLE_DAYS})`;

/** Returns the new session's token, of which only the hash is stored. */
export async function createSession(
  db: Executor,
  session: { userId: string; createdByLink: boolean }
): Promise<string> {
  const token = generateToken();
  await db.insert(sessions).values({ ...session, tokenHash: computeSha256(token) });
  return token;
}

const getSessionQuery = cachePreparedQuery((db) =>
  db
    .select({
      actor: { id: users.id, role: users.role, suspended: users.suspended },
      // Recording use at most hourly keeps almost every read free of a write.
      isUseRecorded: sql<boolean>`${sessions.lastUsedAt} > now() - interval '1 hour'`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.lastUsedAt, SESSION_IDLE_CUTOFF)
      )
    )
    .prepare('find_session')
);

export async function findSessionActor(db: Executor, token: string): Promise<SessionActor | null> {
  const tokenHash = computeSha256(token);
  const [row] = await getSessionQuery(db).execute({ tokenHash });
  if (!row) return null;

  if (!row.isUseRecorded) {
    await db
      .update(sessions)
      .set({ lastUsedAt: sql`now()` })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { ...row.actor, tokenHash };
}

export async function deleteSession(db: Executor, actor: SessionActor): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, actor.tokenHash));
}
