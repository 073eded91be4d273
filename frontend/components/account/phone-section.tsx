import { formatCount } from '@ferngate/domain/format';
import type { ReactNode } from 'react';
import { showErrorToast } from '@/components/ui/error-toast';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { useUnsentChanges } from '@/hooks/use-outbox';
import { signOut } from '@/services/session';
import { useSessionStore } from '@/store/session-store';
import { ScreenLinkRow } from './screen-link-row';

export function PhoneSection(): ReactNode {
  const expiredUser = useSessionStore((state) => state.expiredUser);
  const unsentChanges = useUnsentChanges();
  const refusedCount = unsentChanges.filter((entry) => entry.refusal).length;
  return (
    <ListSection title="On this phone">
      <ScreenLinkRow screen="Trips" icon="bag-personal-outline" title="Saved trips" />
      {unsentChanges.length > 0 && (
        <ScreenLinkRow
          screen="UnsentChanges"
          icon="clock-outline"
          title="Unsent changes"
          subtitle={
            refusedCount > 0
              ? `${formatCount(refusedCount, 'change')} to retry or discard`
              : undefined
          }
          count={unsentChanges.length}
        />
      )}
      {expiredUser && (
        <ListRow
          icon="logout"
          title={`Forget ${expiredUser.email}`}
          subtitle="Removes this account’s data from the phone"
          onPress={() => void signOut().catch(showErrorToast)}
        />
      )}
    </ListSection>
  );
}
