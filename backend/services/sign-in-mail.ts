import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@ferngate/domain/limits';
import { hash } from '@node-rs/argon2';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Logger } from '../core/logger';
import { renderAccountDeletionMail, renderSignInMail } from '../core/mail-templates';
import type { Mailer } from '../core/mailer';
import { computeSha256, generateSignInCode, generateToken } from '../core/secrets';
import type { Settings } from '../core/settings';
import { runTransaction, type Database } from '../db/client';
import { signInLinks, signInRequests, type MailPurpose } from '../db/schema/auth';
import { users } from '../db/schema/users';
import { consumeRateLimit } from './rate-limits';

export const MAIL_RETRY_CUTOFF = sql`now() - interval '15 minutes'`;

const BATCH_SIZE = 8;
// If this process dies during an attempt, another takes the mail over once the lease ends.
const LEASE_EXPIRY = sql`now() + interval '1 minute'`;
// The delay doubles with the request's age, from 1 s up to 30 s.
const NEXT_ATTEMPT_TIME = sql`now() + least(now() - ${signInRequests.createdAt} + interval '1 second', interval '30 seconds')`;

type SignInRequest = typeof signInRequests.$inferSelect;

interface MailDependencies {
  db: Database;
  mailer: Mailer;
  settings: Settings;
  logger: Logger;
}

export async function requestSignInMail(
  db: Database,
  { email, purpose, clientAddress }: { email: string; purpose: MailPurpose; clientAddress: string }
): Promise<void> {
  await runTransaction(db, async (tx) => {
    await consumeRateLimit(tx, 'signInMailsPerIp', clientAddress);
    // Counted by purpose, so that a stranger's deletion requests cannot block a sign-in.
    await consumeRateLimit(tx, 'signInMailsPerEmail', `${purpose}:${email}`);
    if (purpose === 'delete_account' && (await tx.$count(users, eq(users.email, email))) === 0)
      return;

    await tx.insert(signInRequests).values({ email, purpose });
  });
}

/** Returns false if the request is gone, because its address's account has just been deleted. */
function storeLink(
  db: Database,
  request: SignInRequest,
  hashes: { tokenHash: Buffer; codeHash: string }
): Promise<boolean> {
  return runTransaction(db, async (tx) => {
    const rows = await tx
      .select()
      .from(signInRequests)
      .where(eq(signInRequests.id, request.id))
      .for('share');
    if (rows.length === 0) return false;
    await tx.insert(signInLinks).values({
      ...hashes,
      email: request.email,
      purpose: request.purpose,
      expiresAt: sql`now() + make_interval(mins => ${SIGN_IN_LINK_LIFETIME_MINUTES})`,
    });
    return true;
  });
}

/** Makes the link and the code only now, so that the queue never holds them. */
async function deliverMail(
  { db, mailer, settings, logger }: MailDependencies,
  request: SignInRequest
): Promise<void> {
  const token = generateToken();
  const code = generateSignInCode();
  const tokenHash = computeSha256(token);
  if (!(await storeLink(db, request, { tokenHash, codeHash: await hash(code) }))) return;

  const content =
    request.purpose === 'sign_in'
      ? renderSignInMail(`${settings.PUBLIC_URL}/sign-in?token=${token}`, code)
      : renderAccountDeletionMail(code);
  const isThisRequest = eq(signInRequests.id, request.id);
  try {
    await mailer.send({ ...content, to: request.email });
  } catch (error) {
    logger.warn({ error, requestId: request.id }, 'SMTP delivery failed');
    await db.delete(signInLinks).where(eq(signInLinks.tokenHash, tokenHash));
    await db.update(signInRequests).set({ nextAttemptAt: NEXT_ATTEMPT_TIME }).where(isThisRequest);
    return;
  }
  await db.delete(signInRequests).where(isThisRequest);
}

/** Leases a batch of queued mails and sends them. Any number of processes may call it at once. */
export async function deliverDueMails(dependencies: MailDependencies): Promise<void> {
  const { db } = dependencies;
  const dueIds = db
    .select({ id: signInRequests.id })
    .from(signInRequests)
    .where(
      and(
        lte(signInRequests.nextAttemptAt, sql`now()`),
        gt(signInRequests.createdAt, MAIL_RETRY_CUTOFF)
      )
    )
    .orderBy(signInRequests.nextAttemptAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const requests = await db
    .update(signInRequests)
    .set({ nextAttemptAt: LEASE_EXPIRY })
    .where(sql`${signInRequests.id} = any(array${dueIds})`)
    .returning();
  await Promise.all(requests.map((request) => deliverMail(dependencies, request)));
}
