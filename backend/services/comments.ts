import {
  createConflictError,
  createForbiddenError,
  createIdConflictError,
  createNotFoundError,
} from '@ferngate/domain/errors';
import { canEditComment, canSeeHidden, type Actor } from '@ferngate/domain/permissions';
import type { Comment, CommentCreate } from '@ferngate/domain/schemas/comment';
import { eq } from 'drizzle-orm';
import { getFirstRow, type Database, type Transaction } from '../db/client';
import { comments, deletedComments } from '../db/schema/comments';
import { assertAreaVisible } from './area-detail';
import { lockActiveArea, lockArea, type LockedArea } from './area-lock';
import { COMMENT_COLUMNS } from './comment-lists';
import { runMemberTransaction } from './member-transaction';
import { consumeRateLimit } from './rate-limits';

interface LockedComment {
  comment: typeof comments.$inferSelect;
  area: LockedArea;
}

/** Locks the comment's area, whose lock covers its comments and their reports. */
export async function lockComment(tx: Transaction, commentId: string): Promise<LockedComment> {
  const [location] = await tx
    .select({ areaId: comments.areaId })
    .from(comments)
    .where(eq(comments.id, commentId));
  const area = location && (await lockArea(tx, location.areaId));
  const [comment] = await tx.select().from(comments).where(eq(comments.id, commentId));
  if (!area || !comment) throw createNotFoundError('comment');
  return { comment, area };
}

async function lockOwnComment(
  tx: Transaction,
  actor: Actor,
  commentId: string
): Promise<LockedComment> {
  const { comment, area } = await lockComment(tx, commentId);
  if (canEditComment(actor, comment)) return { comment, area };

  assertAreaVisible(actor, area);
  throw comment.status === 'hidden' && !canSeeHidden(actor, comment.userId)
    ? createNotFoundError('comment')
    : createForbiddenError('Only its author can change a comment');
}

/** Idempotent: for an id that this member has already sent, returns the stored comment. */
export function createComment(
  db: Database,
  actor: Actor,
  areaId: string,
  { id, text }: CommentCreate
): Promise<{ comment: Comment; isNew: boolean }> {
  return runMemberTransaction(db, actor, async (tx) => {
    const [stored] = await tx.select(COMMENT_COLUMNS).from(comments).where(eq(comments.id, id));
    if (stored?.userId === actor.id) return { comment: stored, isNew: false };
    if (stored) throw createIdConflictError();
    if ((await tx.$count(deletedComments, eq(deletedComments.id, id))) > 0) {
      throw createConflictError(
        'comment_deleted',
        'This comment was sent and has since been deleted'
      );
    }

    const area = await lockActiveArea(tx, areaId);
    await consumeRateLimit(tx, 'comments', actor.id);
    const [comment] = await tx
      .insert(comments)
      .values({ id, text, areaId: area.id, userId: actor.id })
      .onConflictDoNothing()
      .returning(COMMENT_COLUMNS);
    if (!comment) throw createIdConflictError();
    return { comment, isNew: true };
  });
}

export function updateComment(
  db: Database,
  actor: Actor,
  commentId: string,
  text: string
): Promise<Comment> {
  return runMemberTransaction(db, actor, async (tx, startedAt) => {
    const { area } = await lockOwnComment(tx, actor, commentId);
    if (area.status !== 'active') throw createNotFoundError('area');
    return getFirstRow(
      await tx
        .update(comments)
        .set({ text, editedAt: startedAt })
        .where(eq(comments.id, commentId))
        .returning(COMMENT_COLUMNS)
    );
  });
}

/** Members can withdraw their own words even from a hidden area. */
export function deleteComment(db: Database, actor: Actor, commentId: string): Promise<void> {
  return runMemberTransaction(db, actor, async (tx) => {
    await lockOwnComment(tx, actor, commentId);
    await tx.delete(comments).where(eq(comments.id, commentId));
    await tx.insert(deletedComments).values({ id: commentId });
  });
}
