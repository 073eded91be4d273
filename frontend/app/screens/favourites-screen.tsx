import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { AdSlot } from '@/components/ads/ad-slot';
import { FavouriteList } from '@/components/favourites/favourite-list';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { OutboxNotice } from '@/components/offline/outbox-notice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useFavourites } from '@/hooks/use-favourites';
import { requireMember } from '@/services/require-member';
import { shareGpx } from '@/services/share-gpx';
import { getOwner, useSessionStore } from '@/store/session-store';

export function FavouritesScreen(): ReactNode {
  const navigation = useNavigation();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const ownerId = useSessionStore((state) => getOwner(state)?.id);
  const { favourites, areas, isLoading, error, refetch } = useFavourites();

  // Picks up what the member changed on another device.
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) void refetch({ cancelRefetch: false });
    }, [isSignedIn, refetch])
  );

  function shareFavourites(): void {
    shareGpx(areas, 'Ferngate favourites').catch(() =>
      showToast({ message: 'Couldn’t share the GPX file' })
    );
  }

  function renderStatus(): ReactNode {
    if (!isSignedIn) {
      return (
        <EmptyState
          icon="heart-outline"
          title="Keep the places you love"
          message="Sign in to save favourites, add notes and find them without a signal.">
          <Button label="Sign in" onPress={requireMember} />
        </EmptyState>
      );
    }
    if (isLoading) return <ListSkeleton />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState icon="heart-outline" message="No favourites yet – tap the heart on any area.">
        <Button
          label="Find areas"
          variant="secondary"
          icon="magnify"
          onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
        />
      </EmptyState>
    );
  }

  const header = (
    <>
      <View className="min-h-[72px] flex-row flex-wrap items-center justify-between gap-x-3 px-4 pb-3 pt-4">
        <Text variant="title" className="shrink">
          Favourites
        </Text>
        {areas.length > 0 && (
          <IconButton icon="share-variant-outline" label="Share as GPX" onPress={shareFavourites} />
        )}
      </View>
      <OutboxNotice onPress={() => navigation.navigate('UnsentChanges')} />
    </>
  );

  // The key outlasts a 401, so a note being edited survives Sign-in, but not a change of account.
  return (
    <Screen banner={<OfflineBanner />}>
      <FavouriteList
        key={ownerId}
        favourites={isSignedIn ? favourites : []}
        header={header}
        status={renderStatus()}
      />
      <AdSlot />
    </Screen>
  );
}
