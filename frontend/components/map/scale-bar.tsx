import { chooseScaleBar, type Projection } from '@ferngate/domain/projection';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

const MAX_WIDTH = 96;

export function ScaleBar({ projection }: { projection: Projection }): ReactElement {
  const { width, label } = chooseScaleBar(projection, MAX_WIDTH);
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${label}`}
      pointerEvents="none"
      className="-ml-1 rounded bg-muted/80 px-1 pb-1">
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <View
        testID="scale-bar"
        className="h-0.5 rounded-full bg-muted-foreground"
        style={{ width }}
      />
    </View>
  );
}
