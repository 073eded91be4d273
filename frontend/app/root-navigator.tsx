import { NavigationContainer, type NavigationContainerProps } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/hooks/use-palette';
import { linking } from './linking';
import { navigationRef } from './navigation-ref';
import { createNavigationTheme } from './navigation-theme';
import type { RootStackParamList } from './navigation-types';
import { renderInErrorBoundary } from './screen-error-boundary';
import { AccountNameScreen } from './screens/account-name-screen';
import { AccountPasswordScreen } from './screens/account-password-screen';
import { AreaDetailScreen } from './screens/area-detail-screen';
import { AreaEditorScreen } from './screens/area-editor-screen';
import { BlockedMembersScreen } from './screens/blocked-members-screen';
import { DeleteAccountScreen } from './screens/delete-account-screen';
import { EntranceEditorScreen } from './screens/entrance-editor-screen';
import { MergeAreasScreen } from './screens/merge-areas-screen';
import { ModerationHiddenScreen } from './screens/moderation-hidden-screen';
import { ModerationLogScreen } from './screens/moderation-log-screen';
import { ModerationQueueScreen } from './screens/moderation-queue-screen';
import { MyAreasScreen } from './screens/my-areas-screen';
import { MyCommentsScreen } from './screens/my-comments-screen';
import { PlaceSearchScreen } from './screens/place-search-screen';
import { SignInScreen } from './screens/sign-in-screen';
import { TripsScreen } from './screens/trips-screen';
import { UnsentChangesScreen } from './screens/unsent-changes-screen';
import { TabNavigator } from './tab-navigator';

// Since iOS 26 a swipe from anywhere goes back, which would compete with drags on an editor's map.
const EDITOR_OPTIONS = { fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator<RootStackParamList>();
type RootStack = typeof Stack;

// Gives `useNavigation` the app's routes.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

export function RootNavigator(
  props: Pick<NavigationContainerProps, 'onReady' | 'initialState'>
): ReactNode {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={createNavigationTheme(palette)}
      documentTitle={{ enabled: false }}
      {...props}>
      <Stack.Navigator
        screenLayout={renderInErrorBoundary}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
        <Stack.Screen name="AreaDetail" component={AreaDetailScreen} />
        <Stack.Screen name="AreaEditor" component={AreaEditorScreen} options={EDITOR_OPTIONS} />
        <Stack.Screen
          name="EntranceEditor"
          component={EntranceEditorScreen}
          options={EDITOR_OPTIONS}
        />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="AccountName" component={AccountNameScreen} />
        <Stack.Screen name="AccountPassword" component={AccountPasswordScreen} />
        <Stack.Screen name="MyAreas" component={MyAreasScreen} />
        <Stack.Screen name="MyComments" component={MyCommentsScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
        <Stack.Screen name="Trips" component={TripsScreen} />
        <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
        <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
        <Stack.Screen name="ModerationHidden" component={ModerationHiddenScreen} />
        <Stack.Screen name="ModerationLog" component={ModerationLogScreen} />
        <Stack.Screen name="MergeAreas" component={MergeAreasScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
