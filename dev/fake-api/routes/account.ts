import { isCommonPassword } from '@ferngate/backend/core/password-hash';
import { ApiError, createRuleError } from '@ferngate/domain/errors';
import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@ferngate/domain/limits';
import { slicePage } from '@ferngate/domain/paging';
import {
  accountDeleteQuerySchema,
  accountUpdateSchema,
  passwordUpdateSchema,
} from '@ferngate/domain/schemas/account';
import type { AccountExport } from '@ferngate/domain/schemas/account-export';
import { areaSummarySchema } from '@ferngate/domain/schemas/area';
import { pageQuerySchema } from '@ferngate/domain/schemas/common';
import { ownReportSchema } from '@ferngate/domain/schemas/moderation';
import { recountRatings, toAreaResponse } from '../areas';
import { deleteComments, toComment, toCommentWithArea } from '../comments';
import { createFakeRouter, parseBody, parseQuery, requireMember, requireSession } from '../context';
import { listEntrances } from '../entrances';
import { listFavourites } from '../favourites';
import { listBlockedMembers, toUser } from '../members';
import { updateReports } from '../moderation';
import { limitFailures } from '../rate-limits';
import {
  deleteValues,
  filterValues,
  sortNewestFirst,
  type FakeState,
  type Member,
  type StoredSession,
} from '../state';

function assertReauthenticated(
  state: FakeState,
  session: StoredSession,
  currentPassword: string | undefined
): void {
  const { member, createdByLink, createdAt } = session;
  if (createdByLink && state.measureAgeMinutes(createdAt) < SIGN_IN_LINK_LIFETIME_MINUTES) return;

  const field = 'currentPassword';
  if (currentPassword === undefined) {
    const message = 'Enter your current password, or sign in again with an e-mail link';
    throw new ApiError(403, { code: 'reauthentication_required', message, field });
  }
  limitFailures(state, 'wrongPasswords', member.email, () => {
    if (currentPassword === member.password) return;
    throw new ApiError(403, {
      code: 'wrong_password',
      message: 'This isn’t your current password',
      field,
    });
  });
}

function deleteMember(state: FakeState, member: Member): void {
  state.members.delete(member.id);
  deleteValues(state.sessions, (session) => session.member === member);
  for (const link of state.signInLinks) {
    if (link.email === member.email) state.signInLinks.delete(link);
  }
  for (const area of filterValues(state.areas, ({ id }) => member.ratings.has(id)))
    recountRatings(state, area);
  for (const item of [...state.areas.values(), ...listEntrances(state)]) {
    if (item.authorId === member.id) item.authorId = null;
  }
  for (const comment of state.comments.values()) {
    if (comment.userId === member.id) comment.userId = null;
  }
  const reports = filterValues(state.reports, (report) => report.reporterId === member.id);
  updateReports(reports, { reporterId: null, note: '' });
}

function exportAccount(state: FakeState, member: Member): AccountExport {
  const areas = filterValues(state.areas, (area) => area.authorId === member.id);
  const comments = filterValues(state.comments, (comment) => comment.userId === member.id);
  const reports = filterValues(state.reports, (report) => report.reporterId === member.id);
  const sessions = filterValues(state.sessions, (session) => session.member === member);
  return {
    user: toUser(member),
    areas: areas.map((area) => toAreaResponse(member, area)),
    entrances: listEntrances(state).filter((entrance) => entrance.authorId === member.id),
    ratings: [...member.ratings].map(([areaId, { stars, updatedAt }]) => ({
      areaId,
      stars,
      updatedAt: updatedAt.toISOString(),
    })),
    comments: comments.map((comment) => toComment(state, comment)),
    favourites: listFavourites(member),
    removedFavourites: [...member.favourites]
      .filter(([, favourite]) => favourite.removed)
      .map(([areaId, { updatedAt }]) => ({ areaId, removedAt: updatedAt.toISOString() })),
    reports: ownReportSchema.array().parse(reports),
    blocks: listBlockedMembers(state, member),
    sessions: sessions.map(({ createdAt, lastUsedAt }) => ({
      createdAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt.toISOString(),
    })),
  };
}

export const accountRoutes = createFakeRouter();

accountRoutes.get('/account', (c) => c.json(toUser(requireMember(c, 'member'))));

accountRoutes.patch('/account', async (c) => {
  const member = requireMember(c, 'contributor');
  member.displayName = (await parseBody(c, accountUpdateSchema)).displayName;
  return c.json(toUser(member));
});

accountRoutes.delete('/account', (c) => {
  const { state } = c.var;
  const member = requireMember(c, 'member');
  if (parseQuery(c, accountDeleteQuerySchema).deleteComments) {
    deleteComments(state, (comment) => comment.userId === member.id);
  }
  deleteMember(state, member);
  return c.body(null, 204);
});

accountRoutes.put('/account/password', async (c) => {
  const { state } = c.var;
  const session = requireSession(c, 'contributor');
  const { password, currentPassword } = await parseBody(c, passwordUpdateSchema);
  if (await isCommonPassword(password)) {
    throw createRuleError('password', 'This password is too common. Choose another');
  }
  assertReauthenticated(state, session, currentPassword);

  session.member.password = password;
  deleteValues(state.sessions, (other) => other.member === session.member && other !== session);
  return c.body(null, 204);
});

accountRoutes.get('/account/areas', (c) => {
  const member = requireMember(c, 'member');
  const areas = filterValues(
    c.var.state.areas,
    (area) => area.authorId === member.id && area.status !== 'merged'
  );
  const summaries = areaSummarySchema.array().parse(sortNewestFirst(areas));
  return c.json(slicePage(summaries, parseQuery(c, pageQuerySchema).page));
});

accountRoutes.get('/account/comments', (c) => {
  const { state } = c.var;
  const member = requireMember(c, 'member');
  const comments = filterValues(state.comments, (comment) => comment.userId === member.id);
  const items = sortNewestFirst(comments).map((comment) =>
    toCommentWithArea(state, member, comment)
  );
  return c.json(slicePage(items, parseQuery(c, pageQuerySchema).page));
});

accountRoutes.get('/account/export', (c) =>
  c.json(exportAccount(c.var.state, requireMember(c, 'member')))
);
