import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/screen-header';
import { useSessionStore } from '@/store/session-store';
import { SignInPrompt } from './sign-in-prompt';

interface MemberScreenProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** A screen of a member's own data, which asks to sign in again if the session ends. */
export function MemberScreen({ children, ...headerProps }: MemberScreenProps): ReactNode {
  const isSignedIn = useSessionStore((state) => state.user !== null);
  return (
    <Screen banner={<OfflineBanner />}>
      <ScreenHeader {...headerProps} />
      {isSignedIn ? (
        children
      ) : (
        <ScrollView>
          <SignInPrompt title="You’re signed out" message="Sign in again to see this." />
        </ScrollView>
      )}
    </Screen>
  );
}
