import type { Page } from '@ferngate/domain/schemas/common';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

export type Pages<Item> = InfiniteData<Page<Item>>;
export type PagedQueryOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  Pages<Item>,
  QueryKey,
  number
>;

/** Spread into the options of an infinite query over one of the API's lists. */
export const PAGE_PARAMS = {
  initialPageParam: 1,
  getNextPageParam: (page: { nextPage: number | null }): number | null => page.nextPage,
};

/** Keeps the first item with each id. */
export function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

/** An insertion between two requests shifts the pages, so an item can arrive twice. */
export function flattenPages<Item extends { id: string }>(data: Pages<Item> | undefined): Item[] {
  return removeDuplicates(data?.pages.flatMap((page) => page.items) ?? []);
}

export function mapPages<Item>(
  data: Pages<Item>,
  mapItems: (items: Item[], pageIndex: number) => Item[]
): Pages<Item> {
  return {
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) })),
  };
}
