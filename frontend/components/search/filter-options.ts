import { AREA_TYPE_LABELS, ENTRANCE_KIND_LABELS, VISIT_FACT_LABELS } from '@ferngate/domain/labels';
import { AREA_TYPES, VISIT_FACTS } from '@ferngate/domain/schemas/area';
import type { AreaFilter } from '@ferngate/domain/schemas/search';
import type { IconName } from '@/components/ui/icon';
import { updateFilter } from '@/store/filter-store';

/** The props of a `Chip` that toggles one part of the filter. */
export interface FilterOption {
  label: string;
  icon: IconName;
  selected: boolean;
  onPress: () => void;
}

/** Keeps the order of `allItems`, so that equal selections make equal cache keys. */
function toggleItem<Item>(allItems: readonly Item[], selection: Item[], item: Item): Item[] {
  return allItems.filter((candidate) =>
    candidate === item ? !selection.includes(item) : selection.includes(candidate)
  );
}

export function formatMinRating(minRating: number): string {
  if (minRating === 0) return 'Any';
  return minRating === 5 ? '5 stars' : `${minRating}+ stars`;
}

export function listAccessOptions({ parkingOnly, transitOnly }: AreaFilter): FilterOption[] {
  return [
    {
      label: 'Parking',
      icon: ENTRANCE_KIND_LABELS.parking.icon,
      selected: parkingOnly,
      onPress: () => updateFilter({ parkingOnly: !parkingOnly }),
    },
    {
      label: 'Public transport',
      icon: ENTRANCE_KIND_LABELS.transit.icon,
      selected: transitOnly,
      onPress: () => updateFilter({ transitOnly: !transitOnly }),
    },
  ];
}

export function listTypeOptions({ types }: AreaFilter): FilterOption[] {
  return AREA_TYPES.map((type) => ({
    label: AREA_TYPE_LABELS[type].text,
    icon: AREA_TYPE_LABELS[type].icon,
    selected: types.includes(type),
    onPress: () => updateFilter({ types: toggleItem(AREA_TYPES, types, type) }),
  }));
}

export function listFactOptions({ facts }: AreaFilter): FilterOption[] {
  return VISIT_FACTS.map((fact) => ({
    label: VISIT_FACT_LABELS[fact].text,
    icon: VISIT_FACT_LABELS[fact].icon,
    selected: facts.includes(fact),
    onPress: () => updateFilter({ facts: toggleItem(VISIT_FACTS, facts, fact) }),
  }));
}

/** Selected while a minimum rating is set, and removes it when pressed. */
export function createRatingOption({ minRating }: AreaFilter): FilterOption {
  return {
    label: formatMinRating(minRating),
    icon: 'star',
    selected: minRating > 0,
    onPress: () => updateFilter({ minRating: 0 }),
  };
}

/** Selected while there is a text query, and removes it when pressed. */
export function createQueryOption({ query }: AreaFilter): FilterOption {
  return {
    label: `“${query}”`,
    icon: 'magnify',
    selected: query !== '',
    onPress: () => updateFilter({ query: '' }),
  };
}
