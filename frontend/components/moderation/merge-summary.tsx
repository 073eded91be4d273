import { formatCount } from '@ferngate/domain/format';
import { ENTRANCE_KIND_LABELS, getEntranceName } from '@ferngate/domain/labels';
import { MAX_ENTRANCE_DISTANCE_M } from '@ferngate/domain/limits';
import type { MergeResult } from '@ferngate/domain/schemas/moderation';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';

const DROP_REASONS = {
  duplicate: 'The kept area has the same entrance',
  too_far: `Over ${MAX_ENTRANCE_DISTANCE_M} m from the kept outline`,
};

interface MergeSummaryProps {
  result: MergeResult;
  sourceName: string;
}

export function MergeSummary({
  result: { moved, dropped },
  sourceName,
}: MergeSummaryProps): ReactNode {
  return (
    <>
      <ListSection title="What moves">
        <ListRow icon="star-outline" title={formatCount(moved.ratings, 'rating')} />
        <ListRow icon="comment-outline" title={formatCount(moved.comments, 'comment')} />
        <ListRow icon="heart-outline" title={formatCount(moved.favourites, 'favourite')} />
        <ListRow
          icon="gate"
          title={formatCount(moved.entrances.length, 'entrance')}
          subtitle={moved.entrances.map(getEntranceName).join(', ')}
        />
      </ListSection>
      <ListSection title="What is dropped">
        <ListRow
          icon="vector-polygon"
          title={sourceName}
          subtitle="Its name, outline and description"
        />
        {dropped.ratings > 0 && (
          <ListRow
            icon="star-off-outline"
            title={formatCount(dropped.ratings, 'older rating')}
            subtitle="From members who rated both"
          />
        )}
        {dropped.entrances.map((entrance) => (
          <ListRow
            key={entrance.id}
            icon={ENTRANCE_KIND_LABELS[entrance.kind].icon}
            title={getEntranceName(entrance)}
            subtitle={DROP_REASONS[entrance.reason]}
          />
        ))}
      </ListSection>
    </>
  );
}
