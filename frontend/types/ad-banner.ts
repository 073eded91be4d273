import type { ComponentType } from 'react';

export interface AdBannerProps {
  /** Call when an ad is ready. The slot takes no space until then. */
  onLoad: () => void;
  /** Call when no ad could be loaded. The slot collapses and unmounts the banner. */
  onError: () => void;
}

/** The banner sets its own height. See docs/providers.md. */
export type AdBanner = ComponentType<AdBannerProps>;
