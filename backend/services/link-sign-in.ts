import { createRuleError } from '@ferngate/domain/errors';
import type { RedeemRequest, Session } from '@ferngate/domain/schemas/account';
import { eq } from 'drizzle-orm';
import { getFirstRow, runTransaction, type Database, type Transaction } from '../db/client';
import { users } from '../db/schema/users';
import { toUser, type UserRow } from './account';
import { limitFailures } from './rate-limits';
import { createSession } from './sessions';
import { consumeLink, getLinkByCode, getLinkByToken } from './sign-in-links';

async function createUser(
  tx: Transaction,
  email: string,
  displayName: string | undefined
): Promise<UserRow> {
  if (!displayName) {
    throw createRuleError('displayName', 'Choose a name to finish joining', 'name_required');
  }
  // Two links of one new address can be redeemed at once; the second gets the first's account.
  const rows = await tx
    .insert(users)
    .values({ email, displayName })
    .onConflictDoUpdate({ target: users.email, set: { deleted: false } })
    .returning();
  return getFirstRow(rows);
}

/** Signs in by a link's token or by its code, and creates the account of a new address. */
export async function redeemLink(
  db: Database,
  request: RedeemRequest,
  clientAddress: string
): Promise<Session> {
  const { token, email = '', code = '', displayName } = request;
  const link = await limitFailures(db, 'failedSignIns', clientAddress, () =>
    token ? getLinkByToken(db, token) : getLinkByCode(db, { email, code, purpose: 'sign_in' })
  );

  return runTransaction(db, async (tx) => {
    const [existingUser] = await tx
      .select()
      .from(users)
      .where(eq(users.email, link.email))
      .for('no key update');
    await consumeLink(tx, link);
    const user = existingUser ?? (await createUser(tx, link.email, displayName));
    return {
      token: await createSession(tx, { userId: user.id, createdByLink: true }),
      user: toUser(user),
    };
  });
}
