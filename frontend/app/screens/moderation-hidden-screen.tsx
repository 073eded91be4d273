import type { ReactNode } from 'react';
import { MemberScreen } from '@/components/account/member-screen';
import { CaseActionButton } from '@/components/moderation/case-action-button';
import { CaseCard } from '@/components/moderation/case-card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { useHiddenCases } from '@/hooks/use-moderation';
import { useCaseAction } from '@/hooks/use-moderation-actions';

export function ModerationHiddenScreen(): ReactNode {
  const query = useHiddenCases();
  const mutation = useCaseAction();
  return (
    <MemberScreen title="Hidden">
      <PagedList
        query={query}
        keyExtractor={(item) => item.targetId}
        renderItem={({ item }) => (
          <CaseCard moderationCase={item}>
            <CaseActionButton
              mutation={mutation}
              action="restore"
              target={item}
              label="Restore"
              icon="eye-outline"
              variant="secondary"
              className="grow"
            />
          </CaseCard>
        )}
        empty={
          <EmptyState
            icon="eye-off-outline"
            title="Nothing is hidden"
            message="Hidden areas and comments wait here, in case you want to restore them."
          />
        }
      />
    </MemberScreen>
  );
}
