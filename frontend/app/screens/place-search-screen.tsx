import type { Place } from '@ferngate/domain/schemas/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { RootScreenProps } from '@/app/navigation-types';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { PlaceResults } from '@/components/places/place-results';
import { PlaceSuggestions } from '@/components/places/place-suggestions';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { setPlace } from '@/store/filter-store';

export function PlaceSearchScreen({ navigation }: RootScreenProps<'PlaceSearch'>): ReactNode {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  function pickPlace(place: Place | null): void {
    // The device's position can arrive after the user has left.
    if (!navigation.isFocused()) return;
    setPlace(place);
    navigation.goBack();
  }

  return (
    <Screen banner={<OfflineBanner />}>
      <ScreenHeader title="Pick a place" />
      <SearchField
        autoFocus
        label="Town or coordinates"
        value={text}
        onChangeText={setText}
        className="mx-4"
      />
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled">
        <View className="py-3">
          {query === '' ? (
            <PlaceSuggestions onPick={pickPlace} />
          ) : (
            <PlaceResults query={query} onPick={pickPlace} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
