import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { MapMarker } from '@/types/map-view';

const badgeVariants = cva('items-center justify-center rounded-full border-2 border-card', {
  variants: {
    shape: { icon: 'h-8 w-8', selected: 'h-10 w-10', text: 'h-10 min-w-10 px-1', dot: 'h-4 w-4' },
  },
});

/** A marker's picture, which an adapter for a map library can use as its marker view. */
export function MarkerBadge({ marker }: { marker: MapMarker }): ReactElement {
  const { colour, icon, text, isSelected } = marker;
  const style = { backgroundColor: colour };

  if (icon) {
    return (
      <View className={badgeVariants({ shape: isSelected ? 'selected' : 'icon' })} style={style}>
        <Icon name={icon} size={isSelected ? 22 : 18} colour="primary-foreground" />
      </View>
    );
  }
  if (text) {
    return (
      <View className={badgeVariants({ shape: 'text' })} style={style}>
        <Text allowFontScaling={false} className="font-strong text-xs text-primary-foreground">
          {text}
        </Text>
      </View>
    );
  }
  return (
    <View className="h-9 w-9 items-center justify-center">
      <View className="absolute inset-0 rounded-full opacity-20" style={style} />
      <View className={badgeVariants({ shape: 'dot' })} style={style} />
    </View>
  );
}
