import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RootStackParamList } from './navigation-types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['ferngate://', createURL('/')],
  config: {
    // Puts the tabs under a screen that a link opens, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Search: '', Map: 'map', Favourites: 'favourites', Profile: 'profile' } },
      AreaDetail: 'area/:areaId',
      SignIn: 'sign-in',
    },
  },
};
