import type { User } from '@ferngate/domain/schemas/account';
import type { ReactNode } from 'react';
import { showErrorToast } from '@/components/ui/error-toast';
import { ListRow } from '@/components/ui/list-row';
import { useAccountExport } from '@/hooks/use-account';
import { signOut } from '@/services/session';
import { ListSection } from '@/components/ui/list-section';
import { ScreenLinkRow } from './screen-link-row';

export function AccountSection({ user }: { user: User }): ReactNode {
  const accountExport = useAccountExport();
  return (
    <ListSection title="Account">
      {!user.suspended && (
        <>
          <ScreenLinkRow screen="AccountName" icon="account-edit-outline" title="Change name" />
          <ScreenLinkRow
            screen="AccountPassword"
            icon="lock-outline"
            title={user.hasPassword ? 'Change password' : 'Set a password'}
          />
          <ScreenLinkRow
            screen="BlockedMembers"
            icon="account-cancel-outline"
            title="Blocked members"
          />
        </>
      )}
      <ListRow
        icon="tray-arrow-down"
        title="Get a copy of my data"
        subtitle={accountExport.isPending ? 'Preparing the file…' : undefined}
        onPress={() => {
          if (!accountExport.isPending) accountExport.mutate();
        }}
      />
      <ListRow
        icon="logout"
        title="Sign out"
        onPress={() => void signOut().catch(showErrorToast)}
      />
      <ScreenLinkRow
        destructive
        screen="DeleteAccount"
        icon="trash-can-outline"
        title="Delete account"
      />
    </ListSection>
  );
}
