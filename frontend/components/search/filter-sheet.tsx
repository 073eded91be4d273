import { SEARCH_RADIUS_KM } from '@ferngate/domain/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { SliderField } from '@/components/ui/slider-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { clearFilters, hasActiveFilters, updateFilter, useFilterStore } from '@/store/filter-store';
import {
  formatMinRating,
  listFactOptions,
  listTypeOptions,
  type FilterOption,
} from './filter-options';

interface FilterSheetProps {
  visible: boolean;
  onClose: () => void;
  /** False on the Map, which ignores the radius. */
  showRadius?: boolean;
}

function OptionGroup({ label, options }: { label: string; options: FilterOption[] }): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip key={option.label} {...option} />
        ))}
      </View>
    </View>
  );
}

/** Each change applies at once, so the results are ready when the sheet closes. */
export function FilterSheet({ visible, onClose, showRadius = true }: FilterSheetProps): ReactNode {
  const filter = useFilterStore((state) => state.filter);
  return (
    <Sheet
      visible={visible}
      title="Filters"
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Clear filters"
            variant="secondary"
            className="grow"
            disabled={!hasActiveFilters(filter)}
            onPress={clearFilters}
          />
          <Button label="Show results" className="grow-[4]" onPress={onClose} />
        </View>
      }>
      <View>
        {showRadius && (
          <SliderField
            label="Distance"
            value={filter.radiusKm}
            min={SEARCH_RADIUS_KM.min}
            max={SEARCH_RADIUS_KM.max}
            step={1}
            formatValue={(radiusKm) => `Within ${radiusKm} km`}
            onChange={(radiusKm) => updateFilter({ radiusKm })}
          />
        )}
        <SliderField
          label="Minimum rating"
          value={filter.minRating}
          min={0}
          max={5}
          step={0.5}
          formatValue={formatMinRating}
          onChange={(minRating) => updateFilter({ minRating })}
        />
        <SwitchRow
          label="Has parking entrance"
          value={filter.parkingOnly}
          onValueChange={(parkingOnly) => updateFilter({ parkingOnly })}
        />
        <SwitchRow
          label="Has public transport stop"
          value={filter.transitOnly}
          onValueChange={(transitOnly) => updateFilter({ transitOnly })}
        />
      </View>
      <OptionGroup label="Type of area" options={listTypeOptions(filter)} />
      <OptionGroup label="Good to know" options={listFactOptions(filter)} />
    </Sheet>
  );
}
