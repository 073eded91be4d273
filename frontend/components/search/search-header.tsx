import type { SortOrder } from '@ferngate/domain/schemas/search';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SaveTripButton } from '@/components/trips/save-trip-button';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { useSearchQuery } from '@/hooks/use-search-centre';
import { updateFilter, useFilterStore } from '@/store/filter-store';
import { FilterChips } from './filter-chips';
import { QueryField } from './query-field';

const SORT_OPTIONS: { value: SortOrder; label: string }[] = [
  { value: 'distance', label: 'Nearest first' },
  { value: 'rating', label: 'Best rated first' },
];

export function SearchHeader({ onOpenFilters }: { onOpenFilters: () => void }): ReactNode {
  const navigation = useNavigation();
  const { radiusKm, sort } = useFilterStore((state) => state.filter);
  const placeName = useFilterStore((state) => state.place?.name ?? null);
  const search = useSearchQuery();

  return (
    <View className="pt-5">
      <View className="px-4 pb-2">
        <Text variant="title">Find nature</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="min-w-[60%] flex-1 flex-row items-center gap-1.5 py-1">
            <Icon name={placeName ? 'map-marker' : 'crosshairs-gps'} size={18} colour="primary" />
            <Text className="shrink text-sm">
              Within {radiusKm} km of <Text variant="label">{placeName ?? 'you'}</Text>
            </Text>
          </View>
          <Button
            variant="link"
            label="Pick place"
            onPress={() => navigation.navigate('PlaceSearch')}
          />
        </View>
        <View className="flex-row items-center gap-2">
          <QueryField />
          <IconButton icon="tune-variant" label="Filters" onPress={onOpenFilters} />
        </View>
      </View>
      <FilterChips />
      <View className="flex-row flex-wrap items-start justify-between gap-x-4 px-4">
        <Select
          variant="inline"
          label="Sort order"
          value={sort}
          options={SORT_OPTIONS}
          onChange={(nextSort) => updateFilter({ sort: nextSort })}
        />
        {search && <SaveTripButton search={search} placeName={placeName} />}
      </View>
    </View>
  );
}
