import type { Area } from '@ferngate/domain/schemas/area';
import type { Comment } from '@ferngate/domain/schemas/comment';
import { flattenPages, mapPages, type Pages } from '@/lib/pages';
import { queryKeys } from '@/lib/query-keys';
import { AREA_LIST_KEYS, listAreaAliases } from '@/services/cache/area-query';
import { ignoreCacheError, type CacheContext } from '@/services/cache/cache-context';
import { getPersistedComments } from '@/services/cache/comments-query';
import { updateFavourites } from '@/services/cache/favourites-query';
import { updateQuery } from '@/services/cache/persisted-query';
import { markInvalidated } from '@/services/cache/query-client';
import { getPersistedArea } from '@/services/cache/saved-areas';
import { updateCards } from '@/services/cache/search-queries';
import { applyRatingChange, upsertFavourite } from '@/services/outbox/apply-changes';
import {
  isCommentChange,
  isRatingChange,
  type Change,
  type CommentChange,
  type FavouriteChange,
  type RatingChange,
} from '@/services/outbox/change';
import type { ChangeResult } from '@/services/outbox/send-change';

async function recordRating(
  context: CacheContext,
  change: RatingChange,
  { summary }: ChangeResult
): Promise<void> {
  const updateArea = (area: Area): Area => ({ ...applyRatingChange(area, change), ...summary });
  const areaIds = listAreaAliases(context, change.areaId);
  await Promise.all([
    ...areaIds.map((areaId) => updateQuery(context, getPersistedArea(context, areaId), updateArea)),
    updateFavourites(context, (favourites) =>
      favourites.map((favourite) =>
        favourite.area?.id === change.areaId
          ? { ...favourite, area: updateArea(favourite.area) }
          : favourite
      )
    ),
    updateCards(context, change.areaId, (card) => ({ ...card, ...summary })).catch(
      ignoreCacheError
    ),
  ]);
  markInvalidated(context.queryClient, ...areaIds.map(queryKeys.area), ...AREA_LIST_KEYS);
}

/** Adds, replaces or removes one comment. `comment` is undefined after a deletion. */
function updateCommentPages(
  data: Pages<Comment>,
  change: CommentChange,
  comment: Comment | undefined
): Pages<Comment> {
  const isTarget = (other: Comment): boolean => other.id === change.commentId;
  if (!comment) return mapPages(data, (items) => items.filter((other) => !isTarget(other)));
  if (change.kind === 'createComment' && !flattenPages(data).some(isTarget)) {
    return mapPages(data, (items, pageIndex) => (pageIndex === 0 ? [comment, ...items] : items));
  }
  return mapPages(data, (items) => items.map((other) => (isTarget(other) ? comment : other)));
}

async function recordComment(
  context: CacheContext,
  change: CommentChange,
  { comment }: ChangeResult
): Promise<void> {
  const { queryClient } = context;
  const myComment = comment && { ...comment, areaName: change.areaName };
  queryClient.setQueriesData<Pages<Comment>>(
    { queryKey: queryKeys.myComments },
    (data) => data && updateCommentPages(data, change, myComment)
  );
  await updateQuery(context, getPersistedComments(context, change.areaId), (data) =>
    updateCommentPages(data, change, comment)
  );
  // The two ids differ when the area was merged meanwhile.
  const areaIds = [change.areaId, comment?.areaId ?? change.areaId];
  markInvalidated(queryClient, queryKeys.myComments, ...areaIds.map(queryKeys.comments));
}

async function recordFavourite(
  context: CacheContext,
  change: FavouriteChange,
  { favourite }: ChangeResult
): Promise<void> {
  const isSavedAsRequested = favourite?.areaId === change.areaId;
  await updateFavourites(context, (favourites) => {
    const remaining = favourites.filter(
      ({ areaId }) => isSavedAsRequested || areaId !== change.areaId
    );
    return change.kind === 'saveFavourite' && favourite
      ? upsertFavourite(remaining, favourite, change.after)
      : remaining;
  });
  // A merge, or a later removal on another device, decided the result.
  if (change.kind === 'saveFavourite' && !isSavedAsRequested)
    markInvalidated(context.queryClient, queryKeys.allFavourites);
}

/**
 * Writes a change that the server took into every cached copy, so that it stays on screen even if
 * the signal ends before the next refresh.
 */
export function recordSentChange(
  context: CacheContext,
  change: Change,
  result: ChangeResult
): Promise<void> {
  if (isRatingChange(change)) return recordRating(context, change, result);
  if (isCommentChange(change)) return recordComment(context, change, result);
  return recordFavourite(context, change, result);
}
