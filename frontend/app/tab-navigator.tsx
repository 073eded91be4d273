import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { TabParamList } from './navigation-types';
import { renderInErrorBoundary } from './screen-error-boundary';
import { FavouritesScreen } from './screens/favourites-screen';
import { MapScreen } from './screens/map-screen';
import { ProfileScreen } from './screens/profile-screen';
import { SearchScreen } from './screens/search-screen';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Search: 'magnify',
  Map: 'map-outline',
  Favourites: 'heart-outline',
  Profile: 'account-outline',
};

const HEIGHT_WITHOUT_LABEL = 46;
const LABEL_HEIGHT = 16;
/** Above this scale, "Favourites" no longer fits a quarter of a small phone's width. */
const MAX_LABEL_SCALE = 1.1;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const height = HEIGHT_WITHOUT_LABEL + LABEL_HEIGHT * labelScale + insets.bottom;
  return (
    <Tab.Navigator
      screenLayout={renderInErrorBoundary}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarStyle: { height, paddingTop: 2 },
        tabBarLabelPosition: 'below-icon',
        tabBarAccessibilityLabel: route.name,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            size={24}
            colour={focused ? 'primary' : 'muted-foreground'}
          />
        ),
        tabBarLabel: ({ focused }) => (
          <Text
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            className={`font-strong text-[12px] leading-[16px] ${focused ? 'text-primary' : 'text-muted-foreground'}`}>
            {route.name}
          </Text>
        ),
      })}>
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
