import { createUnauthorizedError, type ApiError } from '@ferngate/domain/errors';
import { MAX_WRONG_CODES } from '@ferngate/domain/limits';
import { verify } from '@node-rs/argon2';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { computeSha256 } from '../core/secrets';
import type { Executor } from '../db/client';
import { signInLinks, type MailPurpose } from '../db/schema/auth';

export type SignInLink = typeof signInLinks.$inferSelect;

const IS_UNEXPIRED = gt(signInLinks.expiresAt, sql`now()`);

function createInvalidLinkError(): ApiError {
  return createUnauthorizedError('This link has expired or was already used. Ask for a new one');
}

export async function getLinkByToken(db: Executor, token: string): Promise<SignInLink> {
  const [link] = await db
    .select()
    .from(signInLinks)
    .where(and(eq(signInLinks.tokenHash, computeSha256(token)), IS_UNEXPIRED));
  if (!link) throw createInvalidLinkError();
  return link;
}

/** Counts the attempt against every live code of the address before it compares any of them. */
export async function getLinkByCode(
  db: Executor,
  { email, code, purpose }: { email: string; code: string; purpose: MailPurpose }
): Promise<SignInLink> {
  const links = await db
    .update(signInLinks)
    .set({ codeAttemptCount: sql`${signInLinks.codeAttemptCount} + 1` })
    .where(
      and(
        eq(signInLinks.email, email),
        eq(signInLinks.purpose, purpose),
        lt(signInLinks.codeAttemptCount, MAX_WRONG_CODES),
        IS_UNEXPIRED
      )
    )
    .returning();

  for (const link of links) {
    if (!(await verify(link.codeHash, code))) continue;
    await db
      .update(signInLinks)
      .set({ codeAttemptCount: sql`${signInLinks.codeAttemptCount} - 1` })
      .where(
        inArray(
          signInLinks.tokenHash,
          links.map(({ tokenHash }) => tokenHash)
        )
      );
    return link;
  }
  throw createUnauthorizedError('This code is wrong or has expired');
}

/** Of several transactions that consume one link, only the first succeeds. */
export async function consumeLink(tx: Executor, link: SignInLink): Promise<void> {
  const { rowCount } = await tx
    .delete(signInLinks)
    .where(eq(signInLinks.tokenHash, link.tokenHash));
  if (rowCount === 0) throw createInvalidLinkError();
}
