import { TRIP_PACK_SIZE } from '@ferngate/domain/limits';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { TripCard } from '@/components/trips/trip-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useTrips } from '@/hooks/use-trips';

export function TripsScreen(): ReactNode {
  const navigation = useNavigation();
  const { data: trips, isLoading, isLoadingError, refetch } = useTrips();
  return (
    <Screen banner={<OfflineBanner />}>
      <ScreenHeader title="Saved trips" />
      <ScrollView>
        {isLoading && <ListSkeleton />}
        {isLoadingError && (
          <ErrorState message="Couldn’t read this phone’s storage" onRetry={refetch} />
        )}
        {trips?.length === 0 && (
          <EmptyState
            icon="bag-personal-outline"
            title="No saved trips"
            message={`Search where you are going, then tap “Save for a trip”. The nearest ${TRIP_PACK_SIZE} areas will work without a signal.`}>
            <Button
              label="Go to Search"
              onPress={() => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })}
            />
          </EmptyState>
        )}
        <View className="gap-3 px-4 pb-4">
          {trips?.map((trip) => (
            <TripCard key={trip.id} trip={trip} />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}
