import { MAX_SEARCH_PAGE, PAGE_SIZE } from '@ferngate/domain/limits';
import { formatCount } from '@ferngate/domain/format';
import type { ReactNode } from 'react';
import { AreaCard } from '@/components/area/area-card';
import { InfiniteList } from '@/components/ui/infinite-list';
import { Text } from '@/components/ui/text';
import { useAreaSearch } from '@/hooks/use-area-search';
import { usePositionUpdates } from '@/hooks/use-position';
import { useSearchQuery } from '@/hooks/use-search-centre';
import { useFilterStore } from '@/store/filter-store';
import { NoResults } from './no-results';
import { PlacePrompt } from './place-prompt';

const MAX_RESULT_COUNT = MAX_SEARCH_PAGE * PAGE_SIZE;

export function SearchResults({ header }: { header: ReactNode }): ReactNode {
  const hasPlace = useFilterStore((state) => state.place !== null);
  const search = useSearchQuery();
  const results = useAreaSearch(search);
  usePositionUpdates(!hasPlace);

  return (
    <InfiniteList
      testID="search-results"
      source={search ? results : { ...results, items: [], isLoading: false }}
      keyExtractor={(area) => area.id}
      renderItem={({ item }) => <AreaCard area={item} />}
      header={header}
      empty={search ? <NoResults /> : <PlacePrompt />}
      footer={
        results.items.length >= MAX_RESULT_COUNT && (
          <Text variant="muted" className="px-4 pb-6 pt-2 text-center">
            These are the first {formatCount(MAX_RESULT_COUNT, 'area')}. Use the filters to see
            others.
          </Text>
        )
      }
    />
  );
}
