import { useState, type ReactNode } from 'react';
import { AdSlot } from '@/components/ads/ad-slot';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { FilterSheet } from '@/components/search/filter-sheet';
import { SearchHeader } from '@/components/search/search-header';
import { SearchResults } from '@/components/search/search-results';
import { Screen } from '@/components/ui/screen';
import { useFilterStore } from '@/store/filter-store';

export function SearchScreen(): ReactNode {
  const isFilterRestored = useFilterStore((state) => state.isRestored);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen banner={<OfflineBanner />}>
      {isFilterRestored && (
        <SearchResults header={<SearchHeader onOpenFilters={() => setIsSheetOpen(true)} />} />
      )}
      <AdSlot />
      <FilterSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}
