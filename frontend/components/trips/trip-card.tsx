import { formatAge, formatCount } from '@ferngate/domain/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createQueryOption,
  createRatingOption,
  listAccessOptions,
  listFactOptions,
  listTypeOptions,
} from '@/components/search/filter-options';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { askToConfirm } from '@/components/ui/confirm';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useSaveTrip } from '@/hooks/use-trips';
import { showErrorToast } from '@/components/ui/error-toast';
import { getDataLayer } from '@/services/active-data-layer';
import type { Trip } from '@/services/storage/trip-storage';
import { removeTrip } from '@/services/trips';
import { setPlace, updateFilter } from '@/store/filter-store';

function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

function describeQuery(query: Trip['query']): string {
  const filterLabels = [
    createQueryOption(query),
    ...listTypeOptions(query),
    createRatingOption(query),
    ...listAccessOptions(query),
    ...listFactOptions(query),
  ].flatMap((option) => (option.selected ? option.label : []));
  return [`Within ${query.radiusKm} km`, ...filterLabels].join(' · ');
}

export function TripCard({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation();
  const { mutate: saveTrip, isPending } = useSaveTrip();
  const name = trip.placeName ?? `Near ${trip.nearestAreaName}`;
  const areaCount = formatCount(trip.areaCount, 'area');

  function openSearch(): void {
    const { centre, ...filter } = trip.query;
    setPlace({
      ...centre,
      name: trip.placeName ?? trip.nearestAreaName,
      region: null,
      country: null,
    });
    updateFilter(filter);
    navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: 'Remove this trip?',
      message: `Its ${areaCount} will no longer be on this phone when you have no signal.`,
      confirmLabel: 'Remove trip',
      destructive: true,
    });
    if (isConfirmed) await removeTrip(getDataLayer(), trip.id).catch(showErrorToast);
  }

  return (
    <Card className="pb-1 pt-2">
      <ListRow
        icon="bag-personal-outline"
        title={name}
        subtitle={describeQuery(trip.query)}
        trailing={<Icon name="chevron-right" colour="muted-foreground" />}
        onPress={openSearch}
      />
      <Text variant="muted">
        {areaCount} · {formatBytes(trip.sizeBytes)} · Saved {formatAge(trip.savedAt)}
      </Text>
      <View className="flex-row flex-wrap gap-x-6">
        <Button
          variant="link"
          label="Refresh"
          aria-label={`Refresh ${name}`}
          loading={isPending}
          onPress={() => saveTrip(trip)}
        />
        <Button
          variant="destructiveLink"
          label="Remove"
          aria-label={`Remove ${name}`}
          disabled={isPending}
          onPress={confirmRemoval}
        />
      </View>
    </Card>
  );
}
