import { useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { AdBannerProps } from '@/types/ad-banner';

/** A fixed banner of the usual 50-point height. */
export function PlaceholderAd({ onLoad }: AdBannerProps): ReactElement {
  useLayoutEffect(() => {
    onLoad();
  }, [onLoad]);

  return (
    <View className="h-[50px] items-center justify-center">
      <Text variant="caption">Advertisement</Text>
    </View>
  );
}
