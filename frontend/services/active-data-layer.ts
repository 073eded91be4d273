import type { DataLayer } from '@/services/data-layer';

let activeDataLayer: DataLayer | null = null;

export function setDataLayer(dataLayer: DataLayer): void {
  activeDataLayer = dataLayer;
}

/** The data layer of the mounted `DataProvider`, for code outside components. */
export function getDataLayer(): DataLayer {
  if (!activeDataLayer) throw new Error('getDataLayer was called before DataProvider mounted');
  return activeDataLayer;
}
