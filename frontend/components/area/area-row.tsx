import type { Area } from '@ferngate/domain/schemas/area';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/hooks/use-large-text';
import { AreaTile } from './area-tile';
import { RatingLine, type RatedArea } from './rating-line';

interface AreaRowProps extends Omit<PressableProps, 'children'> {
  area: RatedArea & Pick<Area, 'name' | 'sketch'>;
  /** The third line. A string is shown as muted text. */
  detail?: ReactNode;
  /** Beside the press target and not inside it, so it may be a control. */
  trailing?: ReactNode;
}

/** The card that shows an area in any list. */
export function AreaRow({ area, detail, trailing, ...props }: AreaRowProps): ReactNode {
  const isTextLarge = useLargeText();
  return (
    <Card className="flex-row items-center p-0">
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-[12px] py-[12px] pl-[12px] active:opacity-60"
        {...props}>
        {!isTextLarge && <AreaTile area={area} />}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={isTextLarge ? undefined : 2}>
            {area.name}
          </Text>
          <RatingLine area={area} />
          {typeof detail === 'string' ? <Text variant="muted">{detail}</Text> : detail}
        </View>
      </Pressable>
      <View className={trailing ? 'min-w-[44px] items-center' : 'w-3'}>{trailing}</View>
    </Card>
  );
}
