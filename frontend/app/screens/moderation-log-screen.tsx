import type { ReactNode } from 'react';
import { MemberScreen } from '@/components/account/member-screen';
import { LogEntryCard } from '@/components/moderation/log-entry-card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { useModerationLog } from '@/hooks/use-moderation';
import { useCaseAction } from '@/hooks/use-moderation-actions';
import { findLatestEntryIds } from '@/lib/moderation';
import { flattenPages } from '@/lib/pages';

export function ModerationLogScreen(): ReactNode {
  const query = useModerationLog();
  const caseMutation = useCaseAction();
  const latestEntryIds = findLatestEntryIds(flattenPages(query.data));
  return (
    <MemberScreen title="Moderation log">
      <PagedList
        query={query}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <LogEntryCard
            entry={item}
            isLatest={latestEntryIds.has(item.id)}
            caseMutation={caseMutation}
          />
        )}
        empty={
          <EmptyState
            icon="history"
            title="Nothing yet"
            message="Everything that moderators do is listed here."
          />
        }
      />
    </MemberScreen>
  );
}
