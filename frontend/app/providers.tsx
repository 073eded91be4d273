import { PALETTES } from '@ferngate/domain/palette';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from '@/components/offline/data-provider';
import { ConfirmHost } from '@/components/ui/confirm';
import { ToastHost } from '@/components/ui/toast';
import { DependenciesContext, type Dependencies } from '@/hooks/use-dependencies';
import { PaletteContext } from '@/hooks/use-palette';

interface ProvidersProps {
  dependencies: Dependencies;
  children: ReactNode;
}

export function Providers({ dependencies, children }: ProvidersProps): ReactNode {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaletteContext value={palette}>
            <DependenciesContext value={dependencies}>
              <DataProvider api={dependencies.api} tokenStore={dependencies.tokenStore}>
                {children}
              </DataProvider>
              <ConfirmHost />
              <ToastHost />
            </DependenciesContext>
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
