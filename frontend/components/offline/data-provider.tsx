import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { navigationRef } from '@/app/navigation-ref';
import { showToast } from '@/components/ui/toast';
import { showErrorToast } from '@/components/ui/error-toast';
import { setDataLayer } from '@/services/active-data-layer';
import { createDataLayer, type DataLayer } from '@/services/data-layer';
import { subscribeToDeviceEvents } from '@/services/device-events';
import { clearMemberState } from '@/services/member-state';
import { requireMember } from '@/services/require-member';
import { appStorage } from '@/services/storage/app-storage';
import { useSessionStore } from '@/store/session-store';
import type { Api } from '@/types/api';
import type { TokenStore } from '@/types/token-store';

interface DataProviderProps {
  api: Api;
  tokenStore: TokenStore;
  children: ReactNode;
}

function showRefusalToast(): void {
  if (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'UnsentChanges') return;
  showToast({
    message: 'A change couldn’t be sent',
    action: { label: 'Review', onPress: () => navigationRef.navigate('UnsentChanges') },
  });
}

/** Runs the data layer, and renders `children` once the stored session is restored. */
export function DataProvider({ api, tokenStore, children }: DataProviderProps): ReactNode {
  const [startedLayer, setStartedLayer] = useState<DataLayer | null>(null);

  useEffect(() => {
    const dataLayer = createDataLayer({
      api,
      tokenStore,
      storage: appStorage,
      sessionStore: useSessionStore,
      onStorageError: showErrorToast,
      onPrivateDataCleared: clearMemberState,
      onSignInRequired: requireMember,
      onChangeRefused: showRefusalToast,
    });
    let isMounted = true;
    setDataLayer(dataLayer);
    void dataLayer
      .start()
      .catch(showErrorToast)
      .then(() => isMounted && setStartedLayer(dataLayer));
    const unsubscribe = subscribeToDeviceEvents(dataLayer);

    return () => {
      isMounted = false;
      unsubscribe();
      dataLayer.stop();
    };
  }, [api, tokenStore]);

  if (!startedLayer) return null;
  return <QueryClientProvider client={startedLayer.queryClient}>{children}</QueryClientProvider>;
}
