import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { OutboxNotice } from '@/components/offline/outbox-notice';
import { UnsentChangeCard } from '@/components/offline/unsent-change-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RecyclingList } from '@/components/ui/recycling-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useUnsentChanges } from '@/hooks/use-outbox';
import { getEntryKey } from '@/services/outbox/entry-store';
import { requireMember } from '@/services/require-member';
import { useSessionStore } from '@/store/session-store';

export function UnsentChangesScreen(): ReactNode {
  const entries = useUnsentChanges();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const needsSignIn = !isSignedIn && entries.length > 0;
  return (
    <Screen
      banner={<OfflineBanner />}
      footer={needsSignIn && <Button label="Sign in to send" onPress={requireMember} />}>
      <ScreenHeader title="Unsent changes" />
      <RecyclingList
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={({ item }) => (
          <View className="px-4 pb-3">
            <UnsentChangeCard entry={item} />
          </View>
        )}
        ListHeaderComponent={<OutboxNotice />}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            title="Nothing is waiting"
            message="Ratings, comments and favourites made without a signal wait here until you are back online."
          />
        }
      />
    </Screen>
  );
}
