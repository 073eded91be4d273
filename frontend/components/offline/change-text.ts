import { formatCount } from '@ferngate/domain/format';
import type { IconName } from '@/components/ui/icon';
import { isPendingEntry, type Change, type OutboxEntry } from '@/services/outbox/change';

interface ChangeDescription {
  icon: IconName;
  summary: string;
  /** What the member typed. */
  text?: string;
}

export function describeChange(change: Change): ChangeDescription {
  switch (change.kind) {
    case 'setRating':
      return { icon: 'star-outline', summary: `Rated ${formatCount(change.stars, 'star')}` };
    case 'deleteRating':
      return { icon: 'star-off-outline', summary: 'Rating removed' };
    case 'createComment':
      return { icon: 'comment-outline', summary: 'New comment', text: change.text };
    case 'updateComment':
      return { icon: 'comment-edit-outline', summary: 'Comment edited', text: change.text };
    case 'deleteComment':
      return { icon: 'comment-remove-outline', summary: 'Comment deleted' };
    case 'deleteFavourite':
      return { icon: 'heart-off-outline', summary: 'Favourite removed' };
    case 'saveFavourite': {
      const isMove = change.after !== undefined && change.note === undefined;
      return {
        icon: 'heart-outline',
        summary: isMove ? 'Favourite moved' : 'Favourite saved',
        text: change.note,
      };
    }
  }
}

/** Says what will happen to the unsent changes. A refusal comes first, as it needs a decision. */
export function describeOutbox(
  entries: OutboxEntry[],
  status: { isOnline: boolean; isSignedIn: boolean }
): string {
  const refusedCount = entries.filter((entry) => !isPendingEntry(entry)).length;
  if (refusedCount > 0) return `${formatCount(refusedCount, 'change')} couldn’t be sent`;

  const changes = formatCount(entries.length, 'change');
  if (!status.isSignedIn) return `${changes} will be sent when you sign in again`;
  return status.isOnline
    ? `${changes} waiting to be sent`
    : `${changes} will be sent when you are back online`;
}
