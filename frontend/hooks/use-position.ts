import type { LatLon } from '@ferngate/domain/schemas/common';
import { openSettings } from 'expo-linking';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '@/components/ui/toast';
import { refreshPosition, requestPosition } from '@/services/location';
import { usePositionStore } from '@/store/position-store';

interface DevicePosition {
  position: LatLon | null;
  isLocating: boolean;
  /** For a press on a "my location" control. Explains a failure in a toast, and resolves to null. */
  locate: () => Promise<LatLon | null>;
}

function openAppSettings(): void {
  openSettings().catch(() => showToast({ message: 'Allow location in your device’s settings' }));
}

async function locateUser(): Promise<LatLon | null> {
  const result = await requestPosition();
  if (result.status === 'found') return result.position;
  showToast(
    result.status === 'denied'
      ? {
          message: 'Ferngate isn’t allowed to use your location',
          action: { label: 'Settings', onPress: openAppSettings },
        }
      : { message: 'Couldn’t find your location' }
  );
  return null;
}

export function usePosition(): DevicePosition {
  const position = usePositionStore((state) => state.position);
  const isLocating = usePositionStore((state) => state.isLocating);
  return { position, isLocating, locate: locateUser };
}

/** While `isEnabled`, requests the position, and refreshes it on each return to the app. */
export function usePositionUpdates(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    void requestPosition();
    // Android reports the end of its own dialogs as a return to the app, so this must show none.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPosition();
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
