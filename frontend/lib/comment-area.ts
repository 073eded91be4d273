import type { CommentWithArea } from '@ferngate/domain/schemas/comment';

export function getCommentAreaName(comment: CommentWithArea): string {
  return comment.areaName ?? 'Area no longer available';
}

/** The fields that identify `comment` in a queued edit or deletion. */
export function toCommentChangeTarget(comment: CommentWithArea): {
  areaId: string;
  areaName: string;
  commentId: string;
} {
  return { areaId: comment.areaId, areaName: getCommentAreaName(comment), commentId: comment.id };
}
