import { randomUUID } from 'node:crypto';
import { createNotFoundError, createRuleError } from '@ferngate/domain/errors';
import { ownReportSchema, reportCreateSchema } from '@ferngate/domain/schemas/moderation';
import { createFakeRouter, parseBody, requireMember } from '../context';
import { autoHideIfReported, listReports, resolveTarget } from '../moderation';
import { consumeRateLimit } from '../rate-limits';
import type { StoredReport } from '../state';

export const reportRoutes = createFakeRouter();

reportRoutes.post('/reports', async (c) => {
  const { state } = c.var;
  const member = requireMember(c, 'contributor');
  const request = await parseBody(c, reportCreateSchema);
  const target = resolveTarget(state, request);
  if (target.targetType === 'comment' && target.authorId === member.id) {
    throw createRuleError('targetId', 'You can’t report your own comment');
  }

  const earlierReport = listReports(state, target)
    .filter((report) => report.reporterId === member.id)
    .find(
      (report) =>
        report.state === 'open' ||
        (report.state === 'dismissed' && report.reportedText === target.text)
    );
  if (earlierReport) return c.json(ownReportSchema.parse(earlierReport));
  if (target.visibility !== 'visible' || target.area.status !== 'active')
    throw createNotFoundError(target.targetType);

  consumeRateLimit(state, 'reports', member.id);
  const report: StoredReport = {
    note: '',
    ...request,
    id: randomUUID(),
    targetId: target.targetId,
    reporterId: member.id,
    reportedText: target.text,
    state: 'open',
    closedBy: null,
    createdAt: state.getTimestamp(),
  };
  state.reports.set(report.id, report);
  autoHideIfReported(state, target);
  return c.json(ownReportSchema.parse(report), 201);
});
