import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { usePosition } from '@/hooks/use-position';
import { usePositionStore } from '@/store/position-store';

const MESSAGES = {
  denied: 'Location is off for Ferngate. Pick a place to see the nature around it.',
  unavailable: 'We can’t tell where you are. Pick a place to see the nature around it.',
};

/** Takes the place of the results while the search has no centre. */
export function PlacePrompt(): ReactNode {
  const navigation = useNavigation();
  const status = usePositionStore((state) => state.status);
  const { isLocating, locate } = usePosition();

  if (status === 'unknown' || status === 'found') return <ListSkeleton />;
  return (
    <EmptyState icon="map-search-outline" title="Where shall we look?" message={MESSAGES[status]}>
      <Button label="Pick a place" onPress={() => navigation.navigate('PlaceSearch')} />
      <Button label="Use my location" variant="secondary" loading={isLocating} onPress={locate} />
    </EmptyState>
  );
}
