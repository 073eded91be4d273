import { randomUUID } from 'node:crypto';
import { AUTO_HIDE_REPORT_COUNT } from '@ferngate/domain/limits';
import type { Area } from '@ferngate/domain/schemas/area';
import { getReportableText, type Target } from '@ferngate/domain/schemas/moderation';
import { getArea } from './areas';
import { getComment } from './comments';
import { filterValues, type FakeState, type StoredLogEntry, type StoredReport } from './state';

type Visibility = 'visible' | 'auto_hidden' | 'hidden';

/** An area or a comment, as reports and moderators see either. */
export interface ResolvedTarget extends Target {
  area: Area;
  authorId: string | null;
  text: string;
  visibility: Visibility;
}

/** For a merged area, the result is its survivor. */
export function resolveTarget(state: FakeState, { targetType, targetId }: Target): ResolvedTarget {
  if (targetType === 'comment') {
    const { areaId, userId, text, status, autoHidden } = getComment(state, targetId);
    const visibility = autoHidden ? 'auto_hidden' : status;
    return {
      targetType,
      targetId,
      area: getArea(state, areaId),
      authorId: userId,
      text,
      visibility,
    };
  }
  const area = getArea(state, targetId);
  const visibility = area.status === 'active' ? 'visible' : 'hidden';
  return {
    targetType,
    targetId: area.id,
    area,
    authorId: area.authorId,
    text: getReportableText(area),
    visibility,
  };
}

export function setVisibility(
  state: FakeState,
  target: ResolvedTarget,
  visibility: Visibility
): void {
  const isVisible = visibility === 'visible';
  if (target.targetType === 'area') {
    target.area.status = isVisible ? 'active' : 'hidden';
    return;
  }
  const comment = getComment(state, target.targetId);
  comment.status = isVisible ? 'visible' : 'hidden';
  comment.autoHidden = visibility === 'auto_hidden';
}

/** Oldest first. */
export function listReports(state: FakeState, { targetType, targetId }: Target): StoredReport[] {
  return filterValues(
    state.reports,
    (report) => report.targetType === targetType && report.targetId === targetId
  );
}

export function listOpenReports(state: FakeState, target: Target): StoredReport[] {
  return listReports(state, target).filter((report) => report.state === 'open');
}

export function updateReports(reports: StoredReport[], update: Partial<StoredReport>): void {
  for (const report of reports) Object.assign(report, update);
}

export function recordAction(
  state: FakeState,
  fields: Omit<StoredLogEntry, 'id' | 'createdAt'>
): StoredLogEntry {
  const entry = { ...fields, id: randomUUID(), createdAt: state.getTimestamp() };
  state.moderationLog.push(entry);
  return entry;
}

export function autoHideIfReported(state: FakeState, target: ResolvedTarget): void {
  const { targetType, targetId, area } = target;
  const reportCount = listOpenReports(state, target).filter(
    (report) => report.reporterId !== null
  ).length;
  if (targetType !== 'comment' || reportCount < AUTO_HIDE_REPORT_COUNT) return;

  setVisibility(state, target, 'auto_hidden');
  recordAction(state, {
    moderatorId: null,
    action: 'auto_hide',
    targetType,
    targetId,
    areaId: area.id,
  });
}
