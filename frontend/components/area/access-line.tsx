import { formatAccess } from '@ferngate/domain/format';
import { ENTRANCE_KIND_LABELS } from '@ferngate/domain/labels';
import type { AreaCard } from '@ferngate/domain/schemas/area';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/hooks/use-large-text';

type Access = Pick<AreaCard, 'distanceM' | 'nearestEntrance' | 'entranceKinds'>;

/** The line as a screen reader should speak it, with its icons in words. */
export function describeAccessLine(area: Access): string {
  const kinds = area.entranceKinds.map((kind) => ENTRANCE_KIND_LABELS[kind].text.toLowerCase());
  return [formatAccess(area), ...kinds].join(', ');
}

/** `650 m to North gate`, and an icon for each kind of entrance that the area has. */
export function AccessLine({ area }: { area: Access }): ReactNode {
  const isTextLarge = useLargeText();
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="muted" className="flex-1" numberOfLines={isTextLarge ? undefined : 1}>
        {formatAccess(area)}
      </Text>
      <Icon
        name={area.entranceKinds.map((kind) => ENTRANCE_KIND_LABELS[kind].icon)}
        size={16}
        colour="muted-foreground"
      />
    </View>
  );
}
