import { createContext, use } from 'react';
import type { AdBanner } from '@/types/ad-banner';
import type { Api } from '@/types/api';
import type { MapView } from '@/types/map-view';
import type { TokenStore } from '@/types/token-store';

/** What an entry point hands to `Root`. */
export interface Dependencies {
  api: Api;
  tokenStore: TokenStore;
  MapView?: MapView;
  AdBanner?: AdBanner;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called inside <Root>');
  return dependencies;
}
