import { formatDistance } from '@ferngate/domain/format';
import type { Area } from '@ferngate/domain/schemas/area';
import type { MergeCandidate } from '@ferngate/domain/schemas/moderation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AreaRow } from '@/components/area/area-row';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useMergeCandidates } from '@/hooks/use-merge';

interface MergeCandidateListProps {
  area: Area;
  onSelect: (candidate: Area) => void;
}

function describeLikeness({ overlaps, hasSimilarName, distanceM }: MergeCandidate): string {
  const proximity = overlaps ? 'Overlaps' : `${formatDistance(distanceM)} away`;
  return hasSimilarName ? `${proximity} · Similar name` : proximity;
}

export function MergeCandidateList({ area, onSelect }: MergeCandidateListProps): ReactNode {
  const { data: candidates, error, refetch } = useMergeCandidates(area.id);
  if (!candidates) return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;
  if (candidates.length === 0) {
    return (
      <EmptyState
        icon="call-merge"
        title="No likely duplicates"
        message={`No other area is close to ${area.name}. Go back to dismiss the report or hide the area.`}
      />
    );
  }

  return (
    <View className="gap-3 px-4 pb-6 pt-2">
      <Text className="text-muted-foreground">
        Which of these is the same place as <Text variant="strong">{area.name}</Text>?
      </Text>
      {candidates.map((candidate) => (
        <AreaRow
          key={candidate.area.id}
          area={candidate.area}
          detail={describeLikeness(candidate)}
          onPress={() => onSelect(candidate.area)}
        />
      ))}
    </View>
  );
}
