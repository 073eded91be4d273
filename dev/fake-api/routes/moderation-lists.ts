import { slicePage } from '@ferngate/domain/paging';
import { FORMER_MEMBER_NAME } from '@ferngate/domain/schemas/comment';
import { pageQuerySchema } from '@ferngate/domain/schemas/common';
import {
  reportSchema,
  type LogEntry,
  type ModerationCase,
  type Report,
  type Target,
} from '@ferngate/domain/schemas/moderation';
import { toAreaResponse } from '../areas';
import { getComment, toCommentWithArea } from '../comments';
import { createFakeRouter, parseQuery, requireMember, type FakeContext } from '../context';
import { listReports, resolveTarget } from '../moderation';
import { filterValues, type FakeState, type Member, type StoredLogEntry } from '../state';

function toCase(
  state: FakeState,
  moderator: Member,
  target: Target,
  reportStates: Report['state'][]
): ModerationCase {
  const { targetType, targetId, area, authorId } = resolveTarget(state, target);
  const author = state.findMember(authorId);
  const reports = listReports(state, target).filter((report) =>
    reportStates.includes(report.state)
  );
  const fields = {
    targetId,
    author: author
      ? { id: author.id, displayName: author.displayName, suspended: author.suspended }
      : null,
    reports: reportSchema.array().parse(reports),
  };
  if (targetType === 'area')
    return { ...fields, targetType, target: toAreaResponse(moderator, area) };
  return {
    ...fields,
    targetType,
    target: toCommentWithArea(state, moderator, getComment(state, targetId)),
  };
}

function sendCases(c: FakeContext, targets: Target[], reportStates: Report['state'][]): Response {
  const moderator = requireMember(c, 'moderator');
  const cases = targets.map((target) => toCase(c.var.state, moderator, target, reportStates));
  return c.json({ ...slicePage(cases, parseQuery(c, pageQuerySchema).page), total: cases.length });
}

/** The target with the oldest open report comes first. */
function listReportedTargets(state: FakeState): Target[] {
  const openReports = filterValues(state.reports, (report) => report.state === 'open');
  return [...new Map(openReports.map((report) => [report.targetId, report])).values()];
}

/** The most recently hidden target comes first. */
function listHiddenTargets(state: FakeState): Target[] {
  const areas = filterValues(state.areas, (area) => area.status === 'hidden');
  const comments = filterValues(state.comments, (comment) => comment.status === 'hidden');
  const findLogIndex = ({ targetId }: Target): number =>
    state.moderationLog.findLastIndex((entry) => entry.targetId === targetId);
  return [
    ...areas.map(({ id }): Target => ({ targetType: 'area', targetId: id })),
    ...comments.map(({ id }): Target => ({ targetType: 'comment', targetId: id })),
  ].sort((a, b) => findLogIndex(b) - findLogIndex(a));
}

function toLogEntry(state: FakeState, { areaId, ...entry }: StoredLogEntry): LogEntry {
  const moderator = state.findMember(entry.moderatorId);
  const targetMember = state.findMember(entry.targetId);
  const target =
    areaId === null
      ? {
          targetId: targetMember?.id ?? null,
          targetName: targetMember?.displayName ?? FORMER_MEMBER_NAME,
        }
      : { targetName: state.areas.get(areaId)?.name ?? 'Deleted area' };
  return {
    ...entry,
    ...target,
    moderatorId: moderator?.id ?? null,
    moderatorName: entry.moderatorId && (moderator?.displayName ?? FORMER_MEMBER_NAME),
  };
}

export const moderationListRoutes = createFakeRouter();

moderationListRoutes.get('/moderation/queue', (c) =>
  sendCases(c, listReportedTargets(c.var.state), ['open'])
);

moderationListRoutes.get('/moderation/hidden', (c) =>
  sendCases(c, listHiddenTargets(c.var.state), ['open', 'resolved'])
);

moderationListRoutes.get('/moderation/log', (c) => {
  const { state } = c.var;
  requireMember(c, 'moderator');
  const entries = state.moderationLog.toReversed().map((entry) => toLogEntry(state, entry));
  return c.json(slicePage(entries, parseQuery(c, pageQuerySchema).page));
});
