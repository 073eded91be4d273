import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Root } from '@/app/root';
import { createApiClient } from '@/services/api-client';
import { secureTokenStore } from '@/services/secure-token-store';

// app.config.ts stops the build unless this is an HTTPS address.
const api = createApiClient(process.env.EXPO_PUBLIC_API_URL as string);

function App(): ReactNode {
  return <Root api={api} tokenStore={secureTokenStore} />;
}

registerRootComponent(App);
