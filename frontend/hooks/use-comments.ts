import { useInfiniteQuery } from '@tanstack/react-query';
import type { ListSource } from '@/components/ui/infinite-list';
import { usePendingChanges } from '@/hooks/use-outbox';
import { flattenPages } from '@/lib/pages';
import { getDataLayer } from '@/services/active-data-layer';
import { getCommentsOptions } from '@/services/cache/comments-query';
import { applyCommentChanges, type ShownComment } from '@/services/outbox/apply-changes';
import { getOwner, useSessionStore } from '@/store/session-store';

/** An area's comments, newest first, with the member's pending ones. */
export function useComments(areaId: string): ListSource<ShownComment> {
  const query = useInfiniteQuery(getCommentsOptions(getDataLayer(), areaId));
  const author = useSessionStore(getOwner);
  const changes = usePendingChanges().filter((change) => change.areaId === areaId);
  return {
    items: applyCommentChanges(flattenPages(query.data), changes, author),
    isLoading: query.isLoading,
    error: query.isRefetchError ? null : query.error,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => query.fetchNextPage(),
    refetch: () => query.refetch(),
  };
}
