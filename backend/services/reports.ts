import { createNotFoundError, createRuleError } from '@ferngate/domain/errors';
import { AUTO_HIDE_REPORT_COUNT } from '@ferngate/domain/limits';
import type { Actor } from '@ferngate/domain/permissions';
import type { OwnReport, ReportCreate, Target } from '@ferngate/domain/schemas/moderation';
import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database, type Transaction } from '../db/client';
import { toIsoStringSql } from '../db/column-types';
import { reports } from '../db/schema/moderation';
import { runMemberTransaction } from './member-transaction';
import { recordModerationAction } from './moderation-log';
import { lockTarget, setVisibility, type LockedTarget } from './moderation-target';
import { consumeRateLimit } from './rate-limits';

export const REPORT_COLUMNS = {
  id: reports.id,
  targetType: reports.targetType,
  targetId: reports.targetId,
  reason: reports.reason,
  note: reports.note,
  state: reports.state,
  createdAt: toIsoStringSql(reports.createdAt),
};

export const IS_OPEN_REPORT = eq(reports.state, 'open');

export function isReportOn({ targetType, targetId }: Target): SQL {
  return eq(targetType === 'area' ? reports.areaId : reports.commentId, targetId);
}

/** Former members' reports do not count, or one person could rejoin and report three times. */
export async function autoHideIfReported(tx: Transaction, target: LockedTarget): Promise<void> {
  const { targetType, targetId, areaId } = target;
  if (targetType !== 'comment') return;
  const reportCount = await tx.$count(
    reports,
    and(isReportOn(target), IS_OPEN_REPORT, isNotNull(reports.reporterId))
  );
  if (reportCount < AUTO_HIDE_REPORT_COUNT) return;

  await setVisibility(tx, target, 'auto_hidden');
  await recordModerationAction(tx, {
    moderatorId: null,
    action: 'auto_hide',
    targetType,
    targetId,
    areaId,
  });
}

/** Returns the member's earlier report if it is still open, or was dismissed for the same text. */
export function createReport(
  db: Database,
  actor: Actor,
  request: ReportCreate
): Promise<{ report: OwnReport; isNew: boolean }> {
  return runMemberTransaction(db, actor, async (tx) => {
    const target = await lockTarget(tx, request);
    if (target.targetType === 'comment' && target.authorId === actor.id) {
      throw createRuleError('targetId', 'You can’t report your own comment');
    }

    const isDismissedForSameText = and(
      eq(reports.state, 'dismissed'),
      eq(reports.reportedText, target.text)
    );
    const [earlierReport] = await tx
      .select(REPORT_COLUMNS)
      .from(reports)
      .where(
        and(
          isReportOn(target),
          eq(reports.reporterId, actor.id),
          or(IS_OPEN_REPORT, isDismissedForSameText)
        )
      );
    if (earlierReport) return { report: earlierReport, isNew: false };
    if (target.visibility !== 'visible' || !target.isAreaActive)
      throw createNotFoundError(target.targetType);

    await consumeRateLimit(tx, 'reports', actor.id);
    const rows = await tx
      .insert(reports)
      .values({
        ...request,
        targetId: target.targetId,
        reporterId: actor.id,
        reportedText: target.text,
      })
      .returning(REPORT_COLUMNS);
    await autoHideIfReported(tx, target);
    return { report: getFirstRow(rows), isNew: true };
  });
}

/** Closes the open reports that match `condition`, and returns how many there were. */
export async function closeReports(
  tx: Transaction,
  moderator: Actor,
  condition: SQL | undefined,
  state: 'resolved' | 'dismissed'
): Promise<number> {
  const { rowCount } = await tx
    .update(reports)
    .set({ state, closedById: moderator.id, closedAt: sql`now()` })
    .where(and(condition, IS_OPEN_REPORT));
  return rowCount ?? 0;
}
