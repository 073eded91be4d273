import type { Comment } from '@ferngate/domain/schemas/comment';
import type { Favourite } from '@ferngate/domain/schemas/favourite';
import type { RatingSummary } from '@ferngate/domain/schemas/rating';
import { hasStatus } from '@/lib/errors';
import type { Change, OutboxEntry } from '@/services/outbox/change';
import type { Api } from '@/types/api';

/** Bounds the age after the phone's clock was reset and corrected, so that the server takes it. */
const MAX_AGE_MS = 365 * 24 * 60 * 60 * 1000;

/** The response to a change. It is empty for most deletions. */
export interface ChangeResult {
  summary?: RatingSummary;
  comment?: Comment;
  favourite?: Favourite | null;
}

async function requestChange(api: Api, change: Change, ageMs: number): Promise<ChangeResult> {
  const { areaId } = change;
  switch (change.kind) {
    case 'setRating':
      return { summary: await api.setRating(areaId, { stars: change.stars, ageMs }) };
    case 'deleteRating':
      return { summary: await api.deleteRating(areaId, ageMs) };
    case 'createComment':
      return {
        comment: await api.createComment(areaId, { id: change.commentId, text: change.text }),
      };
    case 'updateComment':
      return { comment: await api.updateComment(change.commentId, change.text) };
    case 'deleteComment':
      await api.deleteComment(change.commentId);
      return {};
    case 'saveFavourite': {
      const { note, mergedNotes, after } = change;
      return { favourite: await api.saveFavourite({ areaId, note, mergedNotes, after, ageMs }) };
    }
    case 'deleteFavourite':
      await api.deleteFavourite(areaId, ageMs);
      return {};
  }
}

/** Every request is idempotent, so it is safe to repeat when its response was lost. */
export async function sendChange(
  api: Api,
  { change, actedAt }: OutboxEntry
): Promise<ChangeResult> {
  const ageMs = Math.min(MAX_AGE_MS, Math.max(0, Date.now() - actedAt));
  try {
    return await requestChange(api, change, ageMs);
  } catch (error) {
    const isAlreadyGone = change.kind.startsWith('delete') && hasStatus(error, 404);
    const wasDeletedSince = hasStatus(error, 409) && error.body.code === 'comment_deleted';
    if (isAlreadyGone || wasDeletedSince) return {};
    throw error;
  }
}
