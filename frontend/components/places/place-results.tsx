import type { Place } from '@ferngate/domain/schemas/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { usePlaces } from '@/hooks/use-places';
import { PlaceList } from './place-list';

interface PlaceResultsProps {
  query: string;
  onPick: (place: Place) => void;
}

export function PlaceResults({ query, onPick }: PlaceResultsProps): ReactNode {
  const { data: places, error, isFetching, refetch } = usePlaces(query);

  if (!places && error && !isFetching) {
    return <ErrorState title="Couldn't find places" error={error} onRetry={refetch} />;
  }
  if (!places || (places.length === 0 && isFetching)) return <ListSkeleton rowCount={2} />;
  if (places.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title="No places found"
        message="Check the spelling, try a larger town nearby, or paste coordinates."
      />
    );
  }
  return (
    <View className="gap-2 px-4">
      <PlaceList places={places} icon="map-marker" onPick={onPick} />
      <Text variant="caption">Place names: GeoNames and © OpenStreetMap contributors</Text>
    </View>
  );
}
