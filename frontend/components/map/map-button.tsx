import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, type IconButtonProps } from '@/components/ui/icon-button';

/** A disabled `Pressable` takes no touches, so an opaque disc keeps them from reaching the map. */
export function MapButton(props: IconButtonProps): ReactElement {
  return (
    <View className="rounded-full bg-card">
      <IconButton {...props} />
    </View>
  );
}
