import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useDependencies } from '@/hooks/use-dependencies';

/** Holds the handed-in banner, and takes no space unless that has loaded. */
export function AdSlot(): ReactElement | null {
  const { AdBanner } = useDependencies();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  if (!AdBanner || status === 'failed') return null;

  const isLoaded = status === 'loaded';
  const handleError = (): void => setStatus('failed');
  return (
    <View
      testID="ad-slot"
      aria-hidden={!isLoaded}
      className={isLoaded ? 'border-t border-border bg-muted' : 'h-0 overflow-hidden'}>
      <ErrorBoundary fallback={null} onError={handleError}>
        <AdBanner onLoad={() => setStatus('loaded')} onError={handleError} />
      </ErrorBoundary>
    </View>
  );
}
