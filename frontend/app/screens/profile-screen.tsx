import { isModerator } from '@ferngate/domain/permissions';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AboutSection } from '@/components/account/about-section';
import { AccountSection } from '@/components/account/account-section';
import { MemberCard } from '@/components/account/member-card';
import { ModerationSection } from '@/components/account/moderation-section';
import { PhoneSection } from '@/components/account/phone-section';
import { ListSection } from '@/components/ui/list-section';
import { ScreenLinkRow } from '@/components/account/screen-link-row';
import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { refreshSessionUser } from '@/services/session';
import { useSessionStore } from '@/store/session-store';

export function ProfileScreen(): ReactNode {
  const user = useSessionStore((state) => state.user);
  // A promotion or a suspension happens on the server, without any action in this app.
  useFocusEffect(useCallback(() => void refreshSessionUser(), []));

  return (
    <Screen banner={<OfflineBanner />}>
      <ScrollView contentContainerClassName="gap-4 p-4">
        <Text variant="title">Profile</Text>
        {user ? (
          <MemberCard user={user} />
        ) : (
          <Card className="p-0">
            <SignInPrompt
              title="Make it yours"
              message="Keep favourites, rate the places you visit and add the ones we’ve missed."
            />
          </Card>
        )}
        {isModerator(user) && <ModerationSection />}
        {user && (
          <ListSection title="Contributions">
            <ScreenLinkRow screen="MyAreas" icon="vector-polygon" title="My areas" />
            <ScreenLinkRow screen="MyComments" icon="comment-outline" title="My comments" />
          </ListSection>
        )}
        <PhoneSection />
        {user && <AccountSection user={user} />}
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}
