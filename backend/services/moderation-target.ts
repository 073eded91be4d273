import { createNotFoundError } from '@ferngate/domain/errors';
import { getReportableText, type Target } from '@ferngate/domain/schemas/moderation';
import { eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../db/client';
import { areas } from '../db/schema/areas';
import { comments } from '../db/schema/comments';
import { refreshAreaIndex } from './area-index';
import { lockArea } from './area-lock';
import { lockComment } from './comments';

export type Visibility = 'visible' | 'auto_hidden' | 'hidden';

/** An area or a comment, as reports and moderators see either. */
export interface LockedTarget extends Target {
  areaId: string;
  isAreaActive: boolean;
  authorId: string | null;
  text: string;
  visibility: Visibility;
}

/** For a merged area, the result is its survivor. */
export async function lockTarget(
  tx: Transaction,
  { targetType, targetId }: Target
): Promise<LockedTarget> {
  if (targetType === 'comment') {
    const { comment, area } = await lockComment(tx, targetId);
    return {
      targetType,
      targetId,
      areaId: area.id,
      isAreaActive: area.status === 'active',
      authorId: comment.userId,
      text: comment.text,
      visibility: comment.autoHidden ? 'auto_hidden' : comment.status,
    };
  }

  const area = await lockArea(tx, targetId);
  if (!area) throw createNotFoundError('area');
  const details = getFirstRow(
    await tx
      .select({ name: areas.name, description: areas.description })
      .from(areas)
      .where(eq(areas.id, area.id))
  );
  return {
    targetType,
    targetId: area.id,
    areaId: area.id,
    isAreaActive: area.status === 'active',
    authorId: area.authorId,
    text: getReportableText(details),
    visibility: area.status === 'active' ? 'visible' : 'hidden',
  };
}

export async function setVisibility(
  tx: Transaction,
  target: Target,
  visibility: Visibility
): Promise<void> {
  const isVisible = visibility === 'visible';
  if (target.targetType === 'comment') {
    await tx
      .update(comments)
      .set({ status: isVisible ? 'visible' : 'hidden', autoHidden: visibility === 'auto_hidden' })
      .where(eq(comments.id, target.targetId));
  } else {
    await tx
      .update(areas)
      .set({ status: isVisible ? 'active' : 'hidden' })
      .where(eq(areas.id, target.targetId));
    await refreshAreaIndex(tx, [target.targetId]);
  }
}
