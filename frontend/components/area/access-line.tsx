import { formatAccess } from '@ferngate/domain/format';
import { ENTRANCE_KIND_LABELS } from '@ferngate/domain/labels';
import type { AreaCard } from '@ferngate/domain/schemas/area';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

type Access = Pick<AreaCard, 'distanceM' | 'nearestEntrance' | 'entranceKinds'>;

/** The line as a screen reader should speak it, with its icons in words. */
export function describeAccessLine(area: Access): string {
  const kinds = area.entranceKinds.map((kind) => ENTRANCE_KIND_LABELS[kind].text.toLowerCase());
  return [formatAccess(area), ...kinds].join(', ');
}

/** `650 m to North gate`, and an icon for each kind of entrance that the area has. */
export function AccessLine({ area }: { area: Access }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="muted" className="flex-1" numberOfLines={1}>
        {formatAccess(area)}
      </Text>
      {area.entranceKinds.map((kind, index) => (
        <Icon
          key={index}
          name={ENTRANCE_KIND_LABELS[kind].icon}
          size={16}
          colour="muted-foreground"
        />
      ))}
    </View>
  );
}
