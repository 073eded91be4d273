import { SEARCH_RADIUS_KM } from '@ferngate/domain/limits';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useOnline } from '@/hooks/use-online';
import { clearFilters, hasActiveFilters, updateFilter, useFilterStore } from '@/store/filter-store';

const RADIUS_STEPS_KM = [10, SEARCH_RADIUS_KM.default, 50, SEARCH_RADIUS_KM.max];

export function NoResults(): ReactNode {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const filter = useFilterStore((state) => state.filter);
  const widerRadiusKm = RADIUS_STEPS_KM.find((radiusKm) => radiusKm > filter.radiusKm);
  const subject = isOnline ? 'Nothing' : 'Nothing saved on this phone';

  return (
    <EmptyState
      icon="magnify"
      title="No areas found"
      message={`${subject} matches within ${filter.radiusKm} km.`}>
      {widerRadiusKm !== undefined && (
        <Button
          label={`Widen to ${widerRadiusKm} km`}
          onPress={() => updateFilter({ radiusKm: widerRadiusKm })}
        />
      )}
      {hasActiveFilters(filter) && (
        <Button label="Clear filters" variant="secondary" onPress={clearFilters} />
      )}
      <Button
        label="Pick another place"
        variant="secondary"
        onPress={() => navigation.navigate('PlaceSearch')}
      />
    </EmptyState>
  );
}
