import { eq, or } from 'drizzle-orm';
import { getFirstRow, type Database } from '../db/client';
import { areas } from '../db/schema/areas';
import { sessions, signInLinks, signInRequests } from '../db/schema/auth';
import { comments } from '../db/schema/comments';
import { entrances } from '../db/schema/entrances';
import { favourites } from '../db/schema/favourites';
import { reports } from '../db/schema/moderation';
import { blocks, users } from '../db/schema/users';
import { toUser } from './account';
import { runExclusiveTransaction } from './member-transaction';
import { limitFailures } from './rate-limits';
import { deleteRatingsOfMember } from './ratings';
import { getLinkByCode } from './sign-in-links';

export function deleteAccount(
  db: Database,
  member: { id: string },
  { deleteComments }: { deleteComments: boolean }
): Promise<void> {
  const userId = member.id;
  // Exclusive, because it writes to the rows of many areas, in no order that others could share.
  return runExclusiveTransaction(db, member, async (tx) => {
    const { email } = toUser(
      getFirstRow(await tx.select().from(users).where(eq(users.id, userId)))
    );
    await tx.delete(signInRequests).where(eq(signInRequests.email, email));
    await tx.delete(signInLinks).where(eq(signInLinks.email, email));
    await tx.delete(sessions).where(eq(sessions.userId, userId));

    await deleteRatingsOfMember(tx, userId);
    await tx.delete(favourites).where(eq(favourites.userId, userId));
    await tx.delete(blocks).where(or(eq(blocks.userId, userId), eq(blocks.blockedUserId, userId)));
    if (deleteComments) await tx.delete(comments).where(eq(comments.userId, userId));

    await tx.update(comments).set({ userId: null }).where(eq(comments.userId, userId));
    await tx.update(areas).set({ authorId: null }).where(eq(areas.authorId, userId));
    await tx.update(entrances).set({ authorId: null }).where(eq(entrances.authorId, userId));
    await tx
      .update(reports)
      .set({ reporterId: null, note: '' })
      .where(eq(reports.reporterId, userId));

    await tx
      .update(users)
      .set({ deleted: true, role: 'member', email: null, displayName: null, passwordHash: null })
      .where(eq(users.id, userId));
  });
}

/** Deletes the account of whoever proves the address with a mailed code. */
export async function deleteAccountByCode(
  db: Database,
  request: { email: string; code: string; deleteComments: boolean; clientAddress: string }
): Promise<void> {
  const link = await limitFailures(db, 'failedSignIns', request.clientAddress, () =>
    getLinkByCode(db, { ...request, purpose: 'delete_account' })
  );
  const [member] = await db.select({ id: users.id }).from(users).where(eq(users.email, link.email));
  if (member) await deleteAccount(db, member, request);
}
