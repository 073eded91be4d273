import type { User } from '@ferngate/domain/schemas/account';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { navigationRef } from '@/app/navigation-ref';
import type { RootStackParamList, TabParamList } from '@/app/navigation-types';
import { Providers } from '@/app/providers';
import { RootNavigator } from '@/app/root-navigator';
import { hideToast } from '@/components/ui/toast';
import type { Dependencies } from '@/hooks/use-dependencies';
import { appStorage } from '@/services/storage/app-storage';
import { useFilterStore } from '@/store/filter-store';
import { usePositionStore } from '@/store/position-store';
import { useSessionStore } from '@/store/session-store';
import type { Api } from '@/types/api';
import { createApiStub } from './api-stub';

interface RenderOptions extends Pick<Dependencies, 'MapView' | 'AdBanner'> {
  api?: Partial<Api>;
  /** The signed-in member. Defaults to a visitor. */
  user?: User;
}

interface AppRenderOptions extends RenderOptions {
  tab?: keyof TabParamList;
  /** A screen to open above the tabs. */
  route?: { name: keyof RootStackParamList; params?: object };
}

const Stack = createNativeStackNavigator();

beforeEach(async () => {
  hideToast();
  useSessionStore.setState(useSessionStore.getInitialState());
  usePositionStore.setState(usePositionStore.getInitialState());
  useFilterStore.setState({ ...useFilterStore.getInitialState(), isRestored: true });
  await appStorage.removeAll('cache/', 'device/', 'favourites/', 'member/', 'outbox/', 'trips/');
});

async function renderWithProviders(children: ReactElement, options: RenderOptions) {
  const { user, MapView, AdBanner } = options;
  const api = createApiStub({ ...(user && { getAccount: async () => user }), ...options.api });
  const tokenStore = {
    getToken: jest.fn(async () => (user ? 'session-token' : null)),
    setToken: jest.fn(async () => undefined),
    deleteToken: jest.fn(async () => undefined),
  };
  if (user) await appStorage.write(['member/user', user]);

  render(<Providers dependencies={{ api, tokenStore, MapView, AdBanner }}>{children}</Providers>);
  await flushEffects();
  return { api, tokenStore };
}

/** Lets pending promises settle, and React commit what they changed. */
export function flushEffects() {
  return act(async () => undefined);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushEffects();
}

/** Renders the whole app on a stubbed API. */
export function renderApp({ tab = 'Search', route, ...options }: AppRenderOptions = {}) {
  const tabsRoute = { name: 'Tabs', state: { routes: [{ name: tab }] } };
  const routes = route ? [tabsRoute, route] : [tabsRoute];
  return renderWithProviders(<RootNavigator initialState={{ routes }} />, options);
}

/** Renders `element` as a screen. `SignIn` is an empty screen, and there is no other. */
export function renderInScreen(element: ReactElement, options: RenderOptions = {}) {
  return renderWithProviders(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs">{() => element}</Stack.Screen>
        <Stack.Screen name="SignIn">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    options
  );
}
