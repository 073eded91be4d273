import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { RootScreenProps } from '@/app/navigation-types';
import { AreaDetail } from '@/components/area/area-detail';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton, Skeleton } from '@/components/ui/skeleton';
import { useArea } from '@/hooks/use-area';
import { hasStatus } from '@/lib/errors';

export function AreaDetailScreen({ route, navigation }: RootScreenProps<'AreaDetail'>): ReactNode {
  const { area, isRatingPending, isLoading, error, refetch } = useArea(route.params.areaId);
  if (area) {
    return <AreaDetail key={route.params.areaId} area={area} isRatingPending={isRatingPending} />;
  }

  function renderStatus(): ReactNode {
    // A link with a malformed id gets a 422.
    if (hasStatus(error, 404) || hasStatus(error, 422)) {
      return (
        <EmptyState
          icon="eye-off-outline"
          title="No longer available"
          message="This area has been removed, or the link is wrong.">
          <Button
            label="Find other areas"
            onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
          />
        </EmptyState>
      );
    }
    if (error && !isLoading) {
      return <ErrorState title="Couldn’t load this area" error={error} onRetry={refetch} />;
    }
    return (
      <>
        <Skeleton className="mx-4 h-40 rounded-2xl" />
        <Skeleton className="m-4 h-8 w-3/5" />
        <ListSkeleton rowCount={2} />
      </>
    );
  }

  return (
    <Screen banner={<OfflineBanner />}>
      <ScreenHeader title="Area" />
      <ScrollView>{renderStatus()}</ScrollView>
    </Screen>
  );
}
