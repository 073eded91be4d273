import { moveFavourite } from '@ferngate/domain/favourite-order';
import type { User } from '@ferngate/domain/schemas/account';
import type { Area } from '@ferngate/domain/schemas/area';
import type { Comment } from '@ferngate/domain/schemas/comment';
import type { Favourite } from '@ferngate/domain/schemas/favourite';
import type { RatingSummary } from '@ferngate/domain/schemas/rating';
import {
  isCommentChange,
  isFavouriteChange,
  isRatingChange,
  type AreaPreview,
  type Change,
  type FavouriteChange,
  type RatingChange,
} from '@/services/outbox/change';

// The cache holds only what the server said. These functions lay pending changes over it when it
// is read, so a refresh cannot hide them and a refusal needs no rollback. Each is idempotent,
// since the server's data may already include a change whose response was lost.

export function applyRatingChange(area: Area, change: RatingChange): Area {
  const myRating = change.kind === 'setRating' ? change.stars : null;
  const ratingHistogram = area.ratingHistogram.map((count, index) => {
    const stars = index + 1;
    return Math.max(0, count - Number(stars === area.myRating)) + Number(stars === myRating);
  });
  const ratingCount = ratingHistogram.reduce((total, count) => total + count, 0);
  const starCount = ratingHistogram.reduce((total, count, index) => total + count * (index + 1), 0);
  const ratingAvg = ratingCount === 0 ? 0 : starCount / ratingCount;
  return { ...area, myRating, ratingHistogram, ratingCount, ratingAvg };
}

export function findLastRatingChange(changes: Change[], areaId: string): RatingChange | undefined {
  return changes.filter(isRatingChange).findLast((change) => change.areaId === areaId);
}

type RatedItem = RatingSummary & { id: string };

function applyRatingSummary<Item extends RatedItem>(item: Item, changes: Change[]): Item {
  const summary = findLastRatingChange(changes, item.id)?.expectedSummary;
  return summary ? { ...item, ...summary } : item;
}

export function applyRatingSummaries<Item extends RatedItem>(
  items: Item[],
  changes: Change[]
): Item[] {
  return changes.some(isRatingChange)
    ? items.map((item) => applyRatingSummary(item, changes))
    : items;
}

/** `areaName` is that of the change for a comment that only the phone has. */
export type ShownComment<Item extends Comment = Comment> = (
  Item | (Comment & { areaName: string })
) & {
  isPending: boolean;
};

/** `comments` are newest first. `author` is the member who made `changes`. */
export function applyCommentChanges<Item extends Comment>(
  comments: Item[],
  changes: Change[],
  author: Pick<User, 'id' | 'displayName'> | null
): ShownComment<Item>[] {
  let shown: ShownComment<Item>[] = comments.map((comment) => ({ ...comment, isPending: false }));
  if (!author) return shown;

  for (const change of changes.filter(isCommentChange)) {
    const { commentId: id, areaId, areaName } = change;
    if (change.kind === 'deleteComment') {
      shown = shown.filter((comment) => comment.id !== id);
    } else if (change.kind === 'updateComment') {
      shown = shown.map((comment) =>
        comment.id === id ? { ...comment, text: change.text, isPending: true } : comment
      );
    } else if (!shown.some((comment) => comment.id === id)) {
      shown.unshift({
        id,
        areaId,
        areaName,
        text: change.text,
        userId: author.id,
        authorName: author.displayName,
        status: 'visible',
        createdAt: new Date().toISOString(),
        editedAt: null,
        isPending: true,
      });
    }
  }
  return shown;
}

export interface ShownFavourite extends Pick<Favourite, 'areaId' | 'note' | 'mergedNotes'> {
  /** Null while the area is hidden. Only a preview until a new favourite has been sent. */
  area: AreaPreview | null;
  isPending?: boolean;
}

function applyFavouriteChange(
  favourites: ShownFavourite[],
  change: FavouriteChange
): ShownFavourite[] {
  const { areaId } = change;
  const current = favourites.find((favourite) => favourite.areaId === areaId);
  if (change.kind === 'deleteFavourite')
    return favourites.filter((favourite) => favourite !== current);

  const updated = {
    areaId,
    note: change.note ?? current?.note ?? '',
    mergedNotes: change.mergedNotes ?? current?.mergedNotes ?? [],
    area: current ? current.area : (change.preview ?? null),
    isPending: true,
  };
  return upsertFavourite<ShownFavourite>(favourites, updated, change.after);
}

/** Replaces or appends `favourite`, then moves it if `after` is given. */
export function upsertFavourite<Item extends { areaId: string }>(
  favourites: Item[],
  favourite: Item,
  after: string | null | undefined
): Item[] {
  const isSameArea = (other: Item): boolean => other.areaId === favourite.areaId;
  const updated = favourites.some(isSameArea)
    ? favourites.map((other) => (isSameArea(other) ? favourite : other))
    : [...favourites, favourite];
  return after === undefined ? updated : moveFavourite(updated, favourite.areaId, after);
}

export function applyFavouriteChanges(
  favourites: ShownFavourite[],
  changes: Change[]
): ShownFavourite[] {
  return changes
    .filter(isFavouriteChange)
    .reduce(applyFavouriteChange, favourites)
    .map((favourite) => {
      const area = favourite.area && applyRatingSummary(favourite.area, changes);
      return area === favourite.area ? favourite : { ...favourite, area, isPending: true };
    });
}
