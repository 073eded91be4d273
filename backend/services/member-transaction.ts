import { createUnauthorizedError } from '@ferngate/domain/errors';
import { and, eq, sql } from 'drizzle-orm';
import { ADVISORY_LOCKS } from '../db/advisory-locks';
import { runTransaction, type Database, type Transaction } from '../db/client';
import { users } from '../db/schema/users';

/** `startedAt` is from the database's clock, which every server process shares. */
type MemberWork<Result> = (tx: Transaction, startedAt: Date) => Promise<Result>;

async function lockMember(tx: Transaction, userId: string): Promise<Date> {
  const [member] = await tx
    .select({ startedAt: sql`now()`.mapWith(users.createdAt) })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.deleted, false)))
    .for('no key update');
  if (!member) throw createUnauthorizedError();
  return member.startedAt;
}

/**
 * Runs one write of a member. It locks the member's row first, so that their writes run one at a
 * time and none can follow the deletion of their account. Lock order: member, then areas by id.
 */
export function runMemberTransaction<Result>(
  db: Database,
  actor: { id: string },
  work: MemberWork<Result>
): Promise<Result> {
  return runTransaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock_shared(${ADVISORY_LOCKS.memberWrites})`);
    return work(tx, await lockMember(tx, actor.id));
  });
}

/** Runs a write while no other member's write runs, so that it may change any member's rows. */
export function runExclusiveTransaction<Result>(
  db: Database,
  actor: { id: string },
  work: MemberWork<Result>
): Promise<Result> {
  return runTransaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.memberWrites})`);
    return work(tx, await lockMember(tx, actor.id));
  });
}
