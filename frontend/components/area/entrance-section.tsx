import { ENTRANCE_KIND_LABELS, getEntranceName } from '@ferngate/domain/labels';
import { sortByDistance, toDestination } from '@ferngate/domain/navigation-url';
import { canDeleteEntrance } from '@ferngate/domain/permissions';
import type { Area } from '@ferngate/domain/schemas/area';
import type { Entrance } from '@ferngate/domain/schemas/entrance';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useSearchCentre } from '@/hooks/use-search-centre';
import { openNavigationApp } from '@/services/hand-off';
import { requireContributor } from '@/services/require-contributor';
import { useSessionStore } from '@/store/session-store';
import { describeEntrance } from './entrance-text';

const COLLAPSED_ROW_COUNT = 4;

function EntranceRow({ entrance, area }: { entrance: Entrance; area: Area }): ReactNode {
  const navigation = useNavigation();
  const user = useSessionStore((state) => state.user);
  const name = getEntranceName(entrance);
  const description = describeEntrance(entrance, useSearchCentre());
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          icon={ENTRANCE_KIND_LABELS[entrance.kind].icon}
          title={name}
          subtitle={description}
          aria-label={`Directions to ${name}, ${description}`}
          trailing={<Icon name="navigation-variant-outline" colour="primary" />}
          onPress={() => openNavigationApp(toDestination(entrance))}
        />
      </View>
      {area.status === 'active' && canDeleteEntrance(user, entrance, area) && (
        <IconButton
          variant="plain"
          icon="pencil-outline"
          colour="muted-foreground"
          label={`Edit ${name}`}
          className="-mr-2 ml-1"
          onPress={() =>
            navigation.navigate('EntranceEditor', { areaId: area.id, entranceId: entrance.id })
          }
        />
      )}
    </View>
  );
}

/** "Ways in": the area's entrances, nearest to the search centre first. */
export function EntranceSection({ area }: { area: Area }): ReactNode {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const entrances = sortByDistance(area.entrances, useSearchCentre());
  // The button that expands the list takes the room of one row.
  const isCollapsed = !isExpanded && entrances.length > COLLAPSED_ROW_COUNT + 1;

  async function addEntrance(): Promise<void> {
    if (await requireContributor()) navigation.navigate('EntranceEditor', { areaId: area.id });
  }

  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-4">
        <Text variant="heading">Ways in</Text>
        {area.status === 'active' && (
          <Button variant="link" label="Add an entrance" onPress={addEntrance} />
        )}
      </View>
      <Card className="py-1.5">
        {entrances.length === 0 && (
          <Text variant="muted" className="py-2">
            No entrance is known yet. Navigate takes you to a point inside the area.
          </Text>
        )}
        {(isCollapsed ? entrances.slice(0, COLLAPSED_ROW_COUNT) : entrances).map((entrance) => (
          <EntranceRow key={entrance.id} entrance={entrance} area={area} />
        ))}
        {isCollapsed && (
          <Button
            variant="link"
            label={`Show all ${entrances.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </View>
  );
}
