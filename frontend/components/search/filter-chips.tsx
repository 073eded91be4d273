import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { useFilterStore } from '@/store/filter-store';
import {
  createQueryOption,
  createRatingOption,
  listAccessOptions,
  listFactOptions,
  listTypeOptions,
  type FilterOption,
} from './filter-options';

interface FilterChipsProps {
  /** Shows just the filters that are on, the text query among them. */
  activeOnly?: boolean;
  leading?: ReactNode;
}

function isSelected(option: FilterOption): boolean {
  return option.selected;
}

/** The common filters in a scrolling row. The others join it while they are on. */
export function FilterChips({ activeOnly = false, leading }: FilterChipsProps): ReactNode {
  const filter = useFilterStore((state) => state.filter);
  const commonOptions = [...listAccessOptions(filter), ...listTypeOptions(filter)];
  const otherOptions = [createRatingOption(filter), ...listFactOptions(filter)];
  const options = activeOnly
    ? [createQueryOption(filter), ...otherOptions, ...commonOptions].filter(isSelected)
    : [...otherOptions.filter(isSelected), ...commonOptions];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="max-w-full shrink-0 grow-0 self-start"
      contentContainerClassName="items-center gap-2 px-4">
      {leading}
      {options.map((option) => (
        <Chip key={option.label} {...option} />
      ))}
    </ScrollView>
  );
}
