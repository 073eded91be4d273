import { createConflictError, createNotFoundError, createRuleError } from '@ferngate/domain/errors';
import { userIdParamsSchema } from '@ferngate/domain/schemas/common';
import { CASE_ACTIONS, targetSchema, type CaseAction } from '@ferngate/domain/schemas/moderation';
import {
  createFakeRouter,
  parseBody,
  parseParams,
  requireMember,
  type FakeContext,
} from '../context';
import {
  autoHideIfReported,
  listOpenReports,
  listReports,
  recordAction,
  resolveTarget,
  setVisibility,
  updateReports,
  type ResolvedTarget,
} from '../moderation';
import type { FakeState, Member, StoredLogEntry } from '../state';

/** The action that closed the target's newest report. Null while that report is open. */
function findClosingAction(state: FakeState, target: ResolvedTarget): StoredLogEntry | null {
  return listReports(state, target).at(-1)?.closedBy ?? null;
}

function canApplyAction(
  state: FakeState,
  moderator: Member,
  action: CaseAction,
  target: ResolvedTarget
): boolean {
  const closingAction = findClosingAction(state, target);
  const isClosedBySelf = closingAction?.moderatorId === moderator.id;
  switch (action) {
    case 'hide':
      return target.visibility !== 'hidden' && (!closingAction || isClosedBySelf);
    case 'dismiss':
      return listOpenReports(state, target).length > 0;
    case 'restore':
      return target.visibility !== 'visible';
    case 'reopen':
      return isClosedBySelf;
  }
}

function applyAction(
  state: FakeState,
  action: CaseAction,
  target: ResolvedTarget,
  entry: StoredLogEntry
): void {
  switch (action) {
    case 'hide':
      updateReports(listOpenReports(state, target), { state: 'resolved', closedBy: entry });
      setVisibility(state, target, 'hidden');
      break;
    case 'dismiss':
      updateReports(listOpenReports(state, target), { state: 'dismissed', closedBy: entry });
      if (target.visibility === 'auto_hidden') setVisibility(state, target, 'visible');
      break;
    case 'restore':
      updateReports(listReports(state, target), { state: 'dismissed', closedBy: null });
      setVisibility(state, target, 'visible');
      break;
    case 'reopen': {
      const closingAction = findClosingAction(state, target);
      const closedReports = listReports(state, target).filter(
        (report) => report.closedBy === closingAction
      );
      updateReports(closedReports, { state: 'open', closedBy: null });
      setVisibility(state, target, 'visible');
      autoHideIfReported(state, target);
    }
  }
}

function setSuspension(c: FakeContext, suspended: boolean): Response {
  const { state } = c.var;
  const moderator = requireMember(c, 'moderator');
  const member = state.findMember(parseParams(c, userIdParamsSchema).userId);
  if (!member) throw createNotFoundError('member');
  if (suspended && member.role === 'moderator')
    throw createRuleError('userId', 'A moderator can’t be suspended');

  if (member.suspended !== suspended) {
    member.suspended = suspended;
    const action = suspended ? 'suspend' : 'unsuspend';
    recordAction(state, {
      moderatorId: moderator.id,
      action,
      targetType: 'user',
      targetId: member.id,
      areaId: null,
    });
  }
  return c.body(null, 204);
}

export const moderationActionRoutes = createFakeRouter();

for (const action of CASE_ACTIONS) {
  moderationActionRoutes.post(`/moderation/${action}`, async (c) => {
    const { state } = c.var;
    const moderator = requireMember(c, 'moderator');
    const request = await parseBody(c, targetSchema);
    const target = resolveTarget(state, request);
    const wasMerged = target.targetId !== request.targetId;
    if (wasMerged || !canApplyAction(state, moderator, action, target)) {
      throw createConflictError('already_handled', 'Another moderator has already dealt with this');
    }

    const entry = recordAction(state, {
      ...request,
      action,
      moderatorId: moderator.id,
      areaId: target.area.id,
    });
    applyAction(state, action, target, entry);
    return c.body(null, 204);
  });
}

moderationActionRoutes.put('/moderation/suspensions/:userId', (c) => setSuspension(c, true));
moderationActionRoutes.delete('/moderation/suspensions/:userId', (c) => setSuspension(c, false));
