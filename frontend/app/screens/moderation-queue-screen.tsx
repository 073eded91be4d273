import { formatCount } from '@ferngate/domain/format';
import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/app/navigation-types';
import { MemberScreen } from '@/components/account/member-screen';
import { CaseActionButton } from '@/components/moderation/case-action-button';
import { CaseCard } from '@/components/moderation/case-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { useOpenCases } from '@/hooks/use-moderation';
import { useCaseAction } from '@/hooks/use-moderation-actions';

export function ModerationQueueScreen({
  navigation,
}: RootScreenProps<'ModerationQueue'>): ReactNode {
  const query = useOpenCases();
  const mutation = useCaseAction();
  const total = query.data?.pages.at(-1)?.total ?? 0;

  return (
    <MemberScreen title="Moderation queue">
      <PagedList
        query={query}
        keyExtractor={(item) => item.targetId}
        header={
          total > 0 && (
            <Text variant="muted" className="px-4 pb-3">
              {formatCount(total, 'case')}, oldest first
            </Text>
          )
        }
        renderItem={({ item }) => (
          <CaseCard moderationCase={item}>
            <CaseActionButton
              mutation={mutation}
              action="dismiss"
              target={item}
              label="Dismiss"
              variant="secondary"
              className="grow"
            />
            {item.targetType === 'area' && (
              <Button
                label="Merge"
                variant="secondary"
                className="grow"
                onPress={() => navigation.navigate('MergeAreas', { areaId: item.targetId })}
              />
            )}
            <CaseActionButton
              mutation={mutation}
              action="hide"
              target={item}
              label="Hide"
              className="grow"
            />
          </CaseCard>
        )}
        empty={
          <EmptyState
            icon="check-all"
            title="All clear"
            message="New reports from members will appear here.">
            <Button
              label="Check again"
              variant="secondary"
              icon="refresh"
              loading={query.isRefetching}
              onPress={() => void query.refetch()}
            />
          </EmptyState>
        }
      />
    </MemberScreen>
  );
}
