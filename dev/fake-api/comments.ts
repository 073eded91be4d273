import { createNotFoundError } from '@ferngate/domain/errors';
import {
  FORMER_MEMBER_NAME,
  type Comment,
  type CommentWithArea,
} from '@ferngate/domain/schemas/comment';
import { getArea, isAreaVisible } from './areas';
import {
  deleteValues,
  filterValues,
  type FakeState,
  type Member,
  type StoredComment,
} from './state';

export function getComment(state: FakeState, commentId: string): StoredComment {
  const comment = state.comments.get(commentId);
  if (!comment) throw createNotFoundError('comment');
  return comment;
}

export function toComment(state: FakeState, { autoHidden, ...comment }: StoredComment): Comment {
  return {
    ...comment,
    authorName: state.findMember(comment.userId)?.displayName ?? FORMER_MEMBER_NAME,
  };
}

export function toCommentWithArea(
  state: FakeState,
  viewer: Member,
  comment: StoredComment
): CommentWithArea {
  const area = getArea(state, comment.areaId);
  return { ...toComment(state, comment), areaName: isAreaVisible(viewer, area) ? area.name : null };
}

/** Also deletes their reports. */
export function deleteComments(
  state: FakeState,
  predicate: (comment: StoredComment) => boolean
): void {
  for (const { id } of filterValues(state.comments, predicate)) {
    state.comments.delete(id);
    deleteValues(state.reports, (report) => report.targetId === id);
  }
}
