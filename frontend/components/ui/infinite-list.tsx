import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from './error-state';
import { RecyclingList } from './recycling-list';
import { ListSkeleton } from './skeleton';

export interface ListSource<Item> {
  items: Item[];
  isLoading: boolean;
  /** With `items`, this is the error of the next page. */
  error: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export interface InfiniteListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'keyExtractor'
> {
  source: ListSource<Item>;
  keyExtractor: (item: Item) => string;
  header?: ReactNode;
  /** Shown under the last page. */
  footer?: ReactNode;
  empty: ReactNode;
}

/** A list that loads pages as it scrolls, with its loading, empty and error states. */
export function InfiniteList<Item>({
  source,
  renderItem,
  header,
  footer,
  empty,
  ...props
}: InfiniteListProps<Item>): ReactNode {
  const { items, isLoading, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } =
    source;
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  function renderStatus(): ReactNode {
    if (isLoading) return <ListSkeleton />;
    if (error && !isFetchingNextPage) {
      return <ErrorState error={error} onRetry={hasNextPage ? fetchNextPage : refetch} />;
    }
    if (hasNextPage) return <ListSkeleton rowCount={1} />;
    return items.length === 0 ? empty : footer;
  }

  return (
    <RecyclingList
      ref={listRef}
      data={items}
      renderItem={(info) => <View className="px-4 pb-3">{renderItem?.(info)}</View>}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={<>{renderStatus()}</>}
      onEndReached={() => {
        if (hasNextPage && !isFetchingNextPage && !error) fetchNextPage();
      }}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
