import { ENTRANCE_KIND_LABELS, getEntranceName } from '@ferngate/domain/labels';
import type { Area } from '@ferngate/domain/schemas/area';
import type { Entrance } from '@ferngate/domain/schemas/entrance';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OutlineFigure } from '@/components/map/outline-figure';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useDeleteEntrance } from '@/hooks/use-entrance-mutations';

/** For a moderator, who may remove someone else's entrance but not edit it. */
export function EntranceReview({ area, entrance }: { area: Area; entrance: Entrance }): ReactNode {
  const { mutate: deleteEntrance, isPending } = useDeleteEntrance(area.id);
  const kindLabel = ENTRANCE_KIND_LABELS[entrance.kind];

  return (
    <FormScreen
      title="Review entrance"
      backIcon="close"
      banner={<OfflineBanner message="Removing an entrance needs a connection" />}
      footer={
        <Button
          variant="destructive"
          label="Remove entrance"
          disabled={isPending}
          onPress={() => deleteEntrance(entrance)}
        />
      }>
      <View className="overflow-hidden rounded-2xl">
        <OutlineFigure areas={[area]} entrances={[entrance]} height={280} />
      </View>
      <Card className="py-1">
        <ListRow
          icon={kindLabel.icon}
          title={getEntranceName(entrance)}
          subtitle={`${kindLabel.text} · ${area.name}`}
        />
      </Card>
      <Text variant="muted">
        As a moderator you can remove a wrong entrance. To correct one, add the right entrance
        first.
      </Text>
    </FormScreen>
  );
}
