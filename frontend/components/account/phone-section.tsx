import { formatCount } from '@ferngate/domain/format';
import type { ReactNode } from 'react';
import { useUnsentChanges } from '@/hooks/use-outbox';
import { ListSection } from '@/components/ui/list-section';
import { ScreenLinkRow } from './screen-link-row';

export function PhoneSection(): ReactNode {
  const unsentChanges = useUnsentChanges();
  const refusedCount = unsentChanges.filter((entry) => entry.refusal).length;
  return (
    <ListSection title="On this phone">
      <ScreenLinkRow screen="Trips" icon="bag-personal-outline" title="Saved trips" />
      {unsentChanges.length > 0 && (
        <ScreenLinkRow
          screen="UnsentChanges"
          icon="clock-outline"
          title="Unsent changes"
          subtitle={
            refusedCount > 0
              ? `${formatCount(refusedCount, 'change')} to retry or discard`
              : undefined
          }
          count={unsentChanges.length}
        />
      )}
    </ListSection>
  );
}
