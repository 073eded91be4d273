import { ApiError, createRuleError, createUnauthorizedError } from '@ferngate/domain/errors';
import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@ferngate/domain/limits';
import type { PasswordSignIn, PasswordUpdate, Session } from '@ferngate/domain/schemas/account';
import { and, eq, ne, sql } from 'drizzle-orm';
import { hashPassword, isCommonPassword, verifyPassword } from '../core/password-hash';
import { runTransaction, type Database } from '../db/client';
import { sessions } from '../db/schema/auth';
import { users } from '../db/schema/users';
import { toUser } from './account';
import { runMemberTransaction } from './member-transaction';
import { limitFailures } from './rate-limits';
import { createSession, type SessionActor } from './sessions';

const WRONG_CREDENTIALS_MESSAGE = 'Wrong e-mail address or password';

function limitPasswordAttempts<Result>(
  db: Database,
  { email, clientAddress }: { email: string; clientAddress: string },
  attempt: () => Promise<Result>
): Promise<Result> {
  return limitFailures(db, 'failedSignIns', clientAddress, () =>
    limitFailures(db, 'wrongPasswords', `${clientAddress} ${email}`, attempt)
  );
}

export function signInWithPassword(
  db: Database,
  { email, password }: PasswordSignIn,
  clientAddress: string
): Promise<Session> {
  return limitPasswordAttempts(db, { email, clientAddress }, async () => {
    const [user] = await db.select().from(users).where(eq(users.email, email));
    const isCorrect = await verifyPassword(user?.passwordHash, password);
    if (!user || !isCorrect) throw createUnauthorizedError(WRONG_CREDENTIALS_MESSAGE);

    return runTransaction(db, async (tx) => {
      // The password may have been changed, or the account deleted, while it was being verified.
      const [lockedUser] = await tx.select().from(users).where(eq(users.id, user.id)).for('share');
      if (lockedUser?.passwordHash !== user.passwordHash) {
        throw createUnauthorizedError(WRONG_CREDENTIALS_MESSAGE);
      }
      return {
        token: await createSession(tx, { userId: user.id, createdByLink: false }),
        user: toUser(lockedUser),
      };
    });
  });
}

/** Refuses with 403 and not 401, because the session itself is still valid. */
async function assertReauthenticated(
  db: Database,
  actor: SessionActor,
  currentPassword: string | undefined,
  clientAddress: string
): Promise<void> {
  const [account] = await db
    .select({
      email: users.email,
      passwordHash: users.passwordHash,
      isRecentLinkSignIn: sql<boolean>`${sessions.createdByLink} and ${sessions.createdAt} > now() - make_interval(mins => ${SIGN_IN_LINK_LIFETIME_MINUTES})`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, actor.tokenHash));
  if (!account?.email) throw createUnauthorizedError();
  if (account.isRecentLinkSignIn) return;

  const field = 'currentPassword';
  if (currentPassword === undefined) {
    const message = 'Enter your current password, or sign in again with an e-mail link';
    throw new ApiError(403, { code: 'reauthentication_required', message, field });
  }
  await limitPasswordAttempts(db, { email: account.email, clientAddress }, async () => {
    if (await verifyPassword(account.passwordHash, currentPassword)) return;
    throw new ApiError(403, {
      code: 'wrong_password',
      message: 'This isn’t your current password',
      field,
    });
  });
}

/** Sets the password and ends the member's other sessions. */
export async function setPassword(
  db: Database,
  actor: SessionActor,
  update: PasswordUpdate,
  clientAddress: string
): Promise<void> {
  if (await isCommonPassword(update.password)) {
    throw createRuleError('password', 'This password is too common. Choose another');
  }
  await assertReauthenticated(db, actor, update.currentPassword, clientAddress);
  const passwordHash = await hashPassword(update.password);

  await runMemberTransaction(db, actor, async (tx) => {
    // A change on another device may have ended this session since the request began.
    if ((await tx.$count(sessions, eq(sessions.tokenHash, actor.tokenHash))) === 0) {
      throw createUnauthorizedError();
    }
    await tx.update(users).set({ passwordHash }).where(eq(users.id, actor.id));
    await tx
      .delete(sessions)
      .where(and(eq(sessions.userId, actor.id), ne(sessions.tokenHash, actor.tokenHash)));
  });
}
