import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { RootScreenProps } from '@/app/navigation-types';
import { MemberScreen } from '@/components/account/member-screen';
import { MergeCandidateList } from '@/components/moderation/merge-candidate-list';
import { MergePreview, type MergeChoice } from '@/components/moderation/merge-preview';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useArea } from '@/hooks/use-area';

export function MergeAreasScreen({ route }: RootScreenProps<'MergeAreas'>): ReactNode {
  const { area, error, refetch } = useArea(route.params.areaId);
  // A snapshot, so that a refetch cannot swap an area for its survivor under the moderator's choice.
  const [choice, setChoice] = useState<MergeChoice | null>(null);

  function renderCandidates(): ReactNode {
    if (!area) return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;
    if (area.id !== route.params.areaId || area.status !== 'active') {
      return (
        <EmptyState
          icon="check-all"
          title="Already dealt with"
          message="Another moderator has merged or hidden this area."
        />
      );
    }
    return (
      <MergeCandidateList
        area={area}
        onSelect={(candidate) => setChoice({ reportedArea: area, candidate })}
      />
    );
  }

  if (choice) return <MergePreview {...choice} onBack={() => setChoice(null)} />;
  return (
    <MemberScreen title="Merge areas" caption="1 of 2">
      <ScrollView>{renderCandidates()}</ScrollView>
    </MemberScreen>
  );
}
