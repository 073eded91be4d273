import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@ferngate/domain/limits';
import { hash } from '@node-rs/argon2';
import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Logger } from '../core/logger';
import { renderAccountDeletionMail, renderSignInMail } from '../core/mail-templates';
import type { Mailer } from '../core/mailer';
import { computeSha256, generateSignInCode, generateToken } from '../core/secrets';
import type { Settings } from '../core/settings';
import { getFirstRow, runTransaction, type Database } from '../db/client';
import { signInLinks, signInRequests, type MailPurpose } from '../db/schema/auth';
import { users } from '../db/schema/users';
import { consumeRateLimit } from './rate-limits';

export const SIGN_IN_MAIL_TASK = 'send_sign_in_mail';
export const MAIL_RETRY_CUTOFF = sql`now() - interval '15 minutes'`;

const LEASE_EXPIRY = sql`now() + interval '50 seconds'`;
const IS_UNLEASED = sql`coalesce(${signInRequests.leaseExpiresAt} < now(), true)`;
// The delay doubles with the request's age, from 1 s up to 30 s.
const NEXT_ATTEMPT_TIME = sql`now() + least(now() - ${signInRequests.createdAt} + interval '1 second', interval '30 seconds')`;

type SignInRequest = typeof signInRequests.$inferSelect;

interface MailDependencies {
  db: Database;
  mailer: Mailer;
  settings: Settings;
  logger: Logger;
}

/** The job key keeps one waiting job for each request. */
function toAddJobSql(requestId: string | SQLWrapper, runAt: SQL = sql`now()`): SQL {
  return sql`(graphile_worker.add_job(${SIGN_IN_MAIL_TASK}, json_build_object('requestId', ${requestId}::text), run_at => ${runAt}, job_key => ${requestId}::text)).id`;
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

    const request = getFirstRow(
      await tx.insert(signInRequests).values({ email, purpose }).returning()
    );
    await tx.execute(sql`select ${toAddJobSql(request.id)}`);
  });
}

/** Queues again the mail of a process that was killed, whose job stays locked for hours. */
export async function requeueSignInMails(db: Database): Promise<void> {
  await db.execute(
    sql`select ${toAddJobSql(signInRequests.id)} from ${signInRequests} where ${IS_UNLEASED}`
  );
}

/** Leases the request and stores its link. Returns nothing if it is sent, leased or too old. */
function leaseRequest(
  db: Database,
  requestId: string,
  hashes: { tokenHash: Buffer; codeHash: string }
): Promise<SignInRequest | undefined> {
  return runTransaction(db, async (tx) => {
    const [request] = await tx
      .update(signInRequests)
      .set({ leaseExpiresAt: LEASE_EXPIRY })
      .where(
        and(
          eq(signInRequests.id, requestId),
          gt(signInRequests.createdAt, MAIL_RETRY_CUTOFF),
          IS_UNLEASED
        )
      )
      .returning();
    if (request) {
      await tx.insert(signInLinks).values({
        ...hashes,
        email: request.email,
        purpose: request.purpose,
        expiresAt: sql`now() + make_interval(mins => ${SIGN_IN_LINK_LIFETIME_MINUTES})`,
      });
    }
    return request;
  });
}

/** Makes the link and the code only now, so that no job or row ever holds them in clear. */
export async function deliverSignInMail(
  { db, mailer, settings, logger }: MailDependencies,
  requestId: string
): Promise<void> {
  const token = generateToken();
  const code = generateSignInCode();
  const tokenHash = computeSha256(token);
  const request = await leaseRequest(db, requestId, { tokenHash, codeHash: await hash(code) });
  if (!request) return;

  const content =
    request.purpose === 'sign_in'
      ? renderSignInMail(`${settings.PUBLIC_URL}/sign-in?token=${token}`, code)
      : renderAccountDeletionMail(code);
  try {
    await mailer.send({ ...content, to: request.email });
  } catch (error) {
    logger.warn({ error, requestId }, 'SMTP delivery failed');
    await db.delete(signInLinks).where(eq(signInLinks.tokenHash, tokenHash));
    await db
      .update(signInRequests)
      .set({ leaseExpiresAt: null })
      .where(eq(signInRequests.id, requestId))
      .returning({ jobId: toAddJobSql(requestId, NEXT_ATTEMPT_TIME) });
    return;
  }
  await db.delete(signInRequests).where(eq(signInRequests.id, requestId));
}
