import { PALETTES } from '@ferngate/domain/palette';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.ferngate';
/** Raise this for every build that goes to a store. */
const BUILD_NUMBER = 1;

const LOCATION_PURPOSE =
  'Ferngate uses your location to find nature near you, and to place an entrance where you stand.';

/** The config that the release and the dev entry share. `assetDirectory` is relative to each. */
export function createBaseConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Ferngate',
    slug: 'ferngate',
    scheme: 'ferngate',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PALETTES.light.primary,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: PALETTES.light.primary,
      },
      // Expo's template and expo-file-system declare these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-light.png`,
          imageWidth: 240,
          backgroundColor: PALETTES.light.background,
          dark: {
            image: `${assetDirectory}/splash-dark.png`,
            backgroundColor: PALETTES.dark.background,
          },
        },
      ],
    ],
  };
}
