import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { usePosition } from '@/hooks/use-position';

/** Takes the place of the map while there is no position to centre it on. */
export function StartPrompt(): ReactNode {
  const navigation = useNavigation();
  const { isLocating, locate } = usePosition();
  return (
    <ScrollView>
      <EmptyState
        icon="map-marker-plus-outline"
        title="Where is it?"
        message="Pick a place near the area, then draw its outline.">
        <Button label="Pick a place" onPress={() => navigation.navigate('PlaceSearch')} />
        <Button label="Use my location" variant="secondary" loading={isLocating} onPress={locate} />
      </EmptyState>
    </ScrollView>
  );
}
