import {
  createConflictError,
  createNotFoundError,
  createRuleError,
  type ApiError,
} from '@ferngate/domain/errors';
import type { Actor } from '@ferngate/domain/permissions';
import type { CaseAction, Target } from '@ferngate/domain/schemas/moderation';
import { and, desc, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../db/client';
import { reports } from '../db/schema/moderation';
import { users } from '../db/schema/users';
import { runMemberTransaction } from './member-transaction';
import { recordModerationAction } from './moderation-log';
import { lockTarget, setVisibility, type LockedTarget } from './moderation-target';
import { autoHideIfReported, closeReports, isReportOn } from './reports';

type CaseHandler = (tx: Transaction, moderator: Actor, target: LockedTarget) => Promise<void>;

function createAlreadyHandledError(): ApiError {
  return createConflictError('already_handled', 'Another moderator has already dealt with this');
}

/** An open report if there is one, since nulls sort first, and otherwise the one closed last. */
async function findLatestReport(
  tx: Transaction,
  target: Target
): Promise<typeof reports.$inferSelect | undefined> {
  const [report] = await tx
    .select()
    .from(reports)
    .where(isReportOn(target))
    .orderBy(desc(reports.closedAt))
    .limit(1);
  return report;
}

/** Needs no report, but does not overrule a case that another moderator has closed. */
const hideTarget: CaseHandler = async (tx, moderator, target) => {
  const closedById = (await findLatestReport(tx, target))?.closedById;
  if (target.visibility === 'hidden' || (closedById && closedById !== moderator.id)) {
    throw createAlreadyHandledError();
  }
  await closeReports(tx, moderator, isReportOn(target), 'resolved');
  await setVisibility(tx, target, 'hidden');
};

const dismissReports: CaseHandler = async (tx, moderator, target) => {
  const closedCount = await closeReports(tx, moderator, isReportOn(target), 'dismissed');
  if (closedCount === 0) throw createAlreadyHandledError();
  if (target.visibility === 'auto_hidden') await setVisibility(tx, target, 'visible');
};

/** Also dismisses the reports, so that the same members cannot hide the same text again. */
const restoreTarget: CaseHandler = async (tx, moderator, target) => {
  if (target.visibility === 'visible') throw createAlreadyHandledError();
  await closeReports(tx, moderator, isReportOn(target), 'dismissed');
  await tx.update(reports).set({ state: 'dismissed', closedById: null }).where(isReportOn(target));
  await setVisibility(tx, target, 'visible');
};

/** Undoes the moderator's own hide or dismissal, and returns the case to the queue. */
const reopenCase: CaseHandler = async (tx, moderator, target) => {
  const latestReport = await findLatestReport(tx, target);
  if (!latestReport?.closedAt || latestReport.closedById !== moderator.id)
    throw createAlreadyHandledError();
  await tx
    .update(reports)
    .set({ state: 'open', closedById: null, closedAt: null })
    .where(and(isReportOn(target), eq(reports.closedAt, latestReport.closedAt)));
  await setVisibility(tx, target, 'visible');
  await autoHideIfReported(tx, target);
};

const CASE_HANDLERS: Record<CaseAction, CaseHandler> = {
  hide: hideTarget,
  dismiss: dismissReports,
  restore: restoreTarget,
  reopen: reopenCase,
};

export function applyCaseAction(
  db: Database,
  moderator: Actor,
  action: CaseAction,
  request: Target
): Promise<void> {
  return runMemberTransaction(db, moderator, async (tx) => {
    const target = await lockTarget(tx, request);
    // The area was merged meanwhile, and the moderator has not looked at its survivor.
    if (target.targetId !== request.targetId) throw createAlreadyHandledError();
    await recordModerationAction(tx, {
      ...request,
      action,
      moderatorId: moderator.id,
      areaId: target.areaId,
    });
    await CASE_HANDLERS[action](tx, moderator, target);
  });
}

export function setSuspension(
  db: Database,
  moderator: Actor,
  userId: string,
  suspended: boolean
): Promise<void> {
  return runMemberTransaction(db, moderator, async (tx) => {
    const [member] = await tx.select().from(users).where(eq(users.id, userId));
    if (!member || member.deleted) throw createNotFoundError('member');
    if (suspended && member.role === 'moderator')
      throw createRuleError('userId', 'A moderator can’t be suspended');

    const { rowCount } = await tx
      .update(users)
      .set({ suspended })
      .where(and(eq(users.id, userId), eq(users.suspended, !suspended)));
    if (rowCount === 0) return;
    await recordModerationAction(tx, {
      moderatorId: moderator.id,
      action: suspended ? 'suspend' : 'unsuspend',
      targetType: 'user',
      targetId: userId,
      areaId: null,
    });
  });
}
