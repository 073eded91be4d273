import '../global.css';

import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import iconFont from '@mdi/font/fonts/materialdesignicons-webfont.ttf';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ICON_FONT_FAMILY } from '@/components/ui/icon-glyphs';
import type { Dependencies } from '@/hooks/use-dependencies';
import { FONT_FAMILIES } from '@/lib/theme';
import { Providers } from './providers';
import { RootNavigator } from './root-navigator';

const FONT_ASSETS = {
  [FONT_FAMILIES.sans]: Inter_400Regular,
  [FONT_FAMILIES.strong]: Inter_600SemiBold,
  [FONT_FAMILIES.heading]: Fraunces_600SemiBold,
  [ICON_FONT_FAMILY]: iconFont,
};

void SplashScreen.preventAutoHideAsync();

export function Root(dependencies: Dependencies): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app runs in the system's typeface.
  const isReady = areFontsLoaded || fontError !== null;
  return (
    <Providers dependencies={dependencies}>
      {isReady && <RootNavigator onReady={SplashScreen.hide} />}
    </Providers>
  );
}
