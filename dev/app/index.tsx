import '@expo/metro-runtime';
import './browser.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Root } from '@/app/root';
import { createApiClient } from '@/services/api-client';
import { secureTokenStore } from '@/services/secure-token-store';
import { browserTokenStore } from './browser-token-store';
import { LocalMapView } from './map/local-map-view';
import { PlaceholderAd } from './placeholder-ad';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');

const api = createApiClient(apiUrl);
const isBrowser = Platform.OS === 'web';
// Set this key in a browser to see the app as a release with no map provider shows it.
const isMapOmitted = isBrowser && localStorage.getItem('ferngate-dev:no-map') !== null;

function DevApp(): ReactNode {
  return (
    <Root
      api={api}
      tokenStore={isBrowser ? browserTokenStore : secureTokenStore}
      MapView={isMapOmitted ? undefined : LocalMapView}
      AdBanner={PlaceholderAd}
    />
  );
}

registerRootComponent(DevApp);
