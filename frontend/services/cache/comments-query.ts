import { commentSchema, type Comment } from '@ferngate/domain/schemas/comment';
import { createPageSchema } from '@ferngate/domain/schemas/common';
import { z } from 'zod';
import { mapPages, PAGE_PARAMS, type PagedQueryOptions, type Pages } from '@/lib/pages';
import { queryKeys } from '@/lib/query-keys';
import type { CacheContext } from '@/services/cache/cache-context';
import { restoreQuery, updateQuery, type PersistedQuery } from '@/services/cache/persisted-query';

export const COMMENTS_PREFIX = 'cache/comments/';
const MAX_STORED_PAGE_COUNT = 5;

const storedPagesSchema = z.array(createPageSchema(commentSchema)).min(1);

export function getPersistedComments(
  { storage }: CacheContext,
  areaId: string
): PersistedQuery<Pages<Comment>> {
  const key = `${COMMENTS_PREFIX}${areaId}` as const;
  return {
    queryKey: queryKeys.comments(areaId),
    async load() {
      const pages = await storage.read(key, storedPagesSchema);
      return pages && { pages, pageParams: pages.map((_, index) => index + 1) };
    },
    save: ({ pages }) => storage.write([key, pages.slice(0, MAX_STORED_PAGE_COUNT)]),
  };
}

export function getCommentsOptions(
  context: CacheContext,
  areaId: string
): PagedQueryOptions<Comment> {
  const persisted = getPersistedComments(context, areaId);
  return {
    ...PAGE_PARAMS,
    queryKey: persisted.queryKey,
    queryFn: async ({ pageParam, signal }) => {
      await restoreQuery(context, persisted);
      return context.api.listComments(areaId, pageParam, signal);
    },
    meta: { onData: persisted.save },
  };
}

/** Takes a blocked member's comments out of every saved list, which may next be opened offline. */
export async function removeAuthorComments(context: CacheContext, userId: string): Promise<void> {
  for (const key of await context.storage.listKeys(COMMENTS_PREFIX)) {
    const persisted = getPersistedComments(context, key.slice(COMMENTS_PREFIX.length));
    await updateQuery(context, persisted, (data) =>
      mapPages(data, (comments) => comments.filter((comment) => comment.userId !== userId))
    );
  }
}
