import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AdSlot } from '@/components/ads/ad-slot';
import { SearchMap } from '@/components/map/search-map';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { FilterChips } from '@/components/search/filter-chips';
import { FilterSheet } from '@/components/search/filter-sheet';
import { PlacePrompt } from '@/components/search/place-prompt';
import { Chip } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { useDependencies } from '@/hooks/use-dependencies';
import { usePositionUpdates } from '@/hooks/use-position';
import { useSearchQuery } from '@/hooks/use-search-centre';
import { useFilterStore } from '@/store/filter-store';
import { usePositionStore } from '@/store/position-store';

export function MapScreen(): ReactElement {
  const { MapView } = useDependencies();
  const search = useSearchQuery();
  const place = useFilterStore((state) => state.place);
  const isFilterRestored = useFilterStore((state) => state.isRestored);
  const isPositionUnknown = usePositionStore((state) => state.status === 'unknown');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  usePositionUpdates(isFilterRestored && !place && isPositionUnknown);

  // Picking a place opens the map afresh there. A moving device leaves the viewport alone.
  const mapKey = place ? `${place.lat},${place.lon}` : String(search !== null);

  return (
    <Screen fullBleed banner={<OfflineBanner />}>
      <View className="flex-1">
        {search || MapView ? (
          <>
            <SearchMap key={mapKey} search={search} />
            <View pointerEvents="box-none" className="absolute inset-x-0 top-3">
              <FilterChips
                activeOnly
                leading={
                  <Chip label="Filters" icon="tune-variant" onPress={() => setIsSheetOpen(true)} />
                }
              />
            </View>
          </>
        ) : (
          <ScrollView>
            <PlacePrompt />
          </ScrollView>
        )}
      </View>
      <AdSlot />
      <FilterSheet visible={isSheetOpen} showRadius={false} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}
