import type { Place } from '@ferngate/domain/schemas/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { usePosition } from '@/hooks/use-position';
import { useFilterStore } from '@/store/filter-store';
import { PlaceList } from './place-list';

/** What Place Search offers before any typing. `onPick` gets null for the device's position. */
export function PlaceSuggestions({ onPick }: { onPick: (place: Place | null) => void }): ReactNode {
  const recentPlaces = useFilterStore((state) => state.recentPlaces);
  const { isLocating, locate } = usePosition();

  async function pickDevicePosition(): Promise<void> {
    if (await locate()) onPick(null);
  }

  return (
    <View className="gap-2 px-4">
      <Button
        label="Use my location"
        icon="crosshairs-gps"
        variant="secondary"
        loading={isLocating}
        onPress={pickDevicePosition}
      />
      {recentPlaces.length === 0 ? (
        <EmptyState
          icon="map-search-outline"
          message="Type a town or village, or paste coordinates, to see the nature around it."
        />
      ) : (
        <>
          <Text variant="heading" className="mt-3">
            Recent
          </Text>
          <PlaceList places={recentPlaces} icon="history" onPick={onPick} />
        </>
      )}
    </View>
  );
}
