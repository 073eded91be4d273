import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { ErrorState } from './error-state';
import { ListSkeleton } from './skeleton';

/** The part of TanStack Query's infinite query result that the list reads. */
interface PagedQuery<Item> {
  data: { pages: { items: Item[] }[] } | undefined;
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options?: { cancelRefetch: boolean }) => Promise<unknown>;
  refetch: () => Promise<unknown>;
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'keyExtractor'> {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  keyExtractor: (item: Item) => string;
  header?: ReactNode;
  empty: ReactNode;
}

/** A write between two page requests can shift an item onto both pages. */
function listUniqueItems<Item>(
  data: PagedQuery<Item>['data'],
  getKey: (item: Item) => string
): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

/** An endless list with its loading, empty and error states. */
export function PagedList<Item>({
  query,
  renderItem,
  keyExtractor,
  header,
  empty,
  ...props
}: PagedListProps<Item>): ReactNode {
  const { data, error, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    query;
  const items = listUniqueItems(data, keyExtractor);

  function renderStatus(): ReactNode {
    if (error && !isFetching) {
      return <ErrorState error={error} onRetry={isFetchNextPageError ? fetchNextPage : refetch} />;
    }
    if (!data) return <ListSkeleton />;
    if (hasNextPage) return <ListSkeleton rowCount={1} />;
    return items.length === 0 ? empty : null;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyExtractor}
      renderItem={(info) => <View className="px-4 pb-3">{renderItem?.(info)}</View>}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={<>{renderStatus()}</>}
      onEndReached={() => {
        if (hasNextPage && !isFetchNextPageError) void fetchNextPage();
      }}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
