import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { InfiniteList, type InfiniteListProps } from './infinite-list';

interface PagedListProps<Item> extends Omit<InfiniteListProps<Item>, 'source'> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
}

/** An `InfiniteList` of the pages of a TanStack infinite query. */
export function PagedList<Item>({ query, ...props }: PagedListProps<Item>): ReactNode {
  const { data, error, isFetching, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } =
    query;
  const allItems = data?.pages.flatMap((page) => page.items) ?? [];
  // A write between two page requests can shift an item onto both pages.
  const items = [...new Map(allItems.map((item) => [props.keyExtractor(item), item])).values()];
  const isLoading = !data && (isFetching || !error);
  return (
    <InfiniteList
      source={{ items, isLoading, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch }}
      {...props}
    />
  );
}
