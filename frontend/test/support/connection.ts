import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

/** Reports a network change, on which the app calls `Api.checkHealth`. */
export function checkConnection() {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  return act(async () => listener?.({ isConnected: true } as NetInfoState));
}
