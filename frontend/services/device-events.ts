import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { DataLayer } from '@/services/data-layer';

/** Checks the server when the network changes or the app returns. Returns the unsubscriber. */
export function subscribeToDeviceEvents({
  api,
  connectivity,
  outbox,
  session,
}: DataLayer): () => void {
  // NetInfo's own probe goes to a Google host by default, and takes any page for an answer.
  NetInfo.configure({
    reachabilityUrl: `${api.baseUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(() => void connectivity.probe());

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status !== 'active') return connectivity.pause();
    void connectivity.probe();
    void session.refreshUser();
    outbox.flush();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
