import { setTimeout as sleep } from 'node:timers/promises';
import { createUnauthorizedError } from '@ferngate/domain/errors';
import { and, DrizzleQueryError, eq, sql, type SQL } from 'drizzle-orm';
import pg from 'pg';
import { createUnavailableError } from '../core/errors';
import { ADVISORY_LOCKS } from '../db/advisory-locks';
import { getFirstRow, runTransaction, type Database, type Transaction } from '../db/client';
import { users } from '../db/schema/users';

const ROW_LOCK_TIMEOUT = '200ms';
const RETRY_DELAY_MS = 500;
const MAX_WAIT_MS = 10_000;
const LOCK_TIMEOUT_SQLSTATE = '55P03';

const SHARED_WRITE_LOCK = sql`pg_advisory_xact_lock_shared(${ADVISORY_LOCKS.memberWrites})`;
const EXCLUSIVE_WRITE_LOCK = sql`pg_advisory_xact_lock(${ADVISORY_LOCKS.memberWrites})`;

/**
 * May be rolled back and run again, so it must have no effect outside `tx`. `startedAt` is the time
 * of the first attempt, from the database's clock, which every server process shares.
 */
type MemberWork<Result> = (tx: Transaction, startedAt: Date) => Promise<Result>;

/** Waits for `writeLock`, limits the wait for later locks, and returns the transaction's start. */
async function acquireWriteLock(tx: Transaction, writeLock: SQL): Promise<Date> {
  const rows = await tx
    .select({
      startedAt: sql`now()`.mapWith(users.createdAt),
      lockTimeout: sql`set_config('lock_timeout', ${ROW_LOCK_TIMEOUT}, true)`,
    })
    .from(writeLock);
  return getFirstRow(rows).startedAt;
}

async function lockMember(tx: Transaction, userId: string): Promise<void> {
  const [member] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.deleted, false)))
    .for('no key update');
  if (!member) throw createUnauthorizedError();
}

function isLockTimeout(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === LOCK_TIMEOUT_SQLSTATE
  );
}

/**
 * An import holds the areas that it changes until it commits. A write waits for them between
 * attempts, when it holds neither a pooled connection nor `writeLock`, and so blocks nobody.
 */
async function runWithRetries<Result>(
  db: Database,
  userId: string,
  writeLock: SQL,
  work: MemberWork<Result>
): Promise<Result> {
  const deadline = performance.now() + MAX_WAIT_MS;
  let startedAt: Date | undefined;
  while (performance.now() < deadline) {
    try {
      return await runTransaction(db, async (tx) => {
        const attemptStartedAt = await acquireWriteLock(tx, writeLock);
        startedAt ??= attemptStartedAt;
        await lockMember(tx, userId);
        return work(tx, startedAt);
      });
    } catch (error) {
      if (!isLockTimeout(error)) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
  throw createUnavailableError();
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
  return runWithRetries(db, actor.id, SHARED_WRITE_LOCK, work);
}

/** Runs a write while no other member's write runs, so that it may change any member's rows. */
export function runExclusiveTransaction<Result>(
  db: Database,
  actor: { id: string },
  work: MemberWork<Result>
): Promise<Result> {
  return runWithRetries(db, actor.id, EXCLUSIVE_WRITE_LOCK, work);
}
