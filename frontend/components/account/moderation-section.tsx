import type { ReactNode } from 'react';
import { useOpenCaseCount } from '@/hooks/use-moderation';
import { ListSection } from '@/components/ui/list-section';
import { ScreenLinkRow } from './screen-link-row';

export function ModerationSection(): ReactNode {
  const openCaseCount = useOpenCaseCount();
  return (
    <ListSection title="Moderation">
      <ScreenLinkRow
        screen="ModerationQueue"
        icon="flag-outline"
        title="Moderation queue"
        count={openCaseCount}
      />
      <ScreenLinkRow screen="ModerationHidden" icon="eye-off-outline" title="Hidden" />
      <ScreenLinkRow screen="ModerationLog" icon="history" title="Moderation log" />
    </ListSection>
  );
}
