import {
  createConflictError,
  createForbiddenError,
  createIdConflictError,
  createNotFoundError,
} from '@ferngate/domain/errors';
import { slicePage } from '@ferngate/domain/paging';
import { canEditComment, canSeeHidden } from '@ferngate/domain/permissions';
import { commentCreateSchema, commentUpdateSchema } from '@ferngate/domain/schemas/comment';
import { idParamsSchema, pageQuerySchema } from '@ferngate/domain/schemas/common';
import { getActiveArea, getArea, getVisibleArea, isAreaVisible } from '../areas';
import { deleteComments, getComment, toComment } from '../comments';
import {
  createFakeRouter,
  getViewer,
  parseBody,
  parseParams,
  parseQuery,
  requireMember,
} from '../context';
import { consumeRateLimit } from '../rate-limits';
import {
  filterValues,
  sortNewestFirst,
  type FakeState,
  type Member,
  type StoredComment,
} from '../state';

function isCommentVisible(viewer: Member | null, comment: StoredComment): boolean {
  return comment.status === 'visible' || canSeeHidden(viewer, comment.userId);
}

function getOwnComment(state: FakeState, member: Member, commentId: string): StoredComment {
  const comment = getComment(state, commentId);
  if (canEditComment(member, comment)) return comment;

  if (!isAreaVisible(member, getArea(state, comment.areaId))) throw createNotFoundError('area');
  throw isCommentVisible(member, comment)
    ? createForbiddenError('Only its author can change a comment')
    : createNotFoundError('comment');
}

export const commentRoutes = createFakeRouter();

commentRoutes.get('/areas/:id/comments', (c) => {
  const { state } = c.var;
  const viewer = getViewer(c);
  const { page } = parseQuery(c, pageQuerySchema);
  const area = getVisibleArea(state, viewer, parseParams(c, idParamsSchema).id);
  const comments = filterValues(state.comments, (comment) => comment.areaId === area.id)
    .filter((comment) => isCommentVisible(viewer, comment))
    .filter(({ userId }) => userId === null || !viewer?.blockedUserIds.has(userId))
    .map((comment) => toComment(state, comment));
  return c.json(slicePage(sortNewestFirst(comments), page));
});

commentRoutes.post('/areas/:id/comments', async (c) => {
  const { state } = c.var;
  const member = requireMember(c, 'contributor');
  const { id: areaId } = parseParams(c, idParamsSchema);
  const { id, text } = await parseBody(c, commentCreateSchema);

  const stored = state.comments.get(id);
  if (stored?.userId === member.id) return c.json(toComment(state, stored));
  if (stored) throw createIdConflictError();
  if (state.deletedCommentIds.has(id)) {
    throw createConflictError(
      'comment_deleted',
      'This comment was sent and has since been deleted'
    );
  }

  const area = getActiveArea(state, areaId);
  consumeRateLimit(state, 'comments', member.id);
  const comment: StoredComment = {
    id,
    text,
    areaId: area.id,
    userId: member.id,
    status: 'visible',
    autoHidden: false,
    createdAt: state.getTimestamp(),
    editedAt: null,
  };
  state.comments.set(id, comment);
  return c.json(toComment(state, comment), 201);
});

commentRoutes.patch('/comments/:id', async (c) => {
  const { state } = c.var;
  const member = requireMember(c, 'contributor');
  const { id } = parseParams(c, idParamsSchema);
  const { text } = await parseBody(c, commentUpdateSchema);
  const comment = getOwnComment(state, member, id);
  if (getArea(state, comment.areaId).status !== 'active') throw createNotFoundError('area');

  Object.assign(comment, { text, editedAt: state.getTimestamp() });
  return c.json(toComment(state, comment));
});

commentRoutes.delete('/comments/:id', (c) => {
  const { state } = c.var;
  const member = requireMember(c, 'contributor');
  const { id } = getOwnComment(state, member, parseParams(c, idParamsSchema).id);
  deleteComments(state, (comment) => comment.id === id);
  state.deletedCommentIds.add(id);
  return c.body(null, 204);
});
