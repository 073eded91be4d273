import { formatCount } from '@ferngate/domain/format';
import type { Area } from '@ferngate/domain/schemas/area';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PendingBadge } from '@/components/comments/status-badges';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { requireContributor } from '@/services/require-contributor';
import { RatingHistogram } from './rating-histogram';
import { ReviewSheet, type ReviewMode } from './review-sheet';

interface RatingsSectionProps {
  area: Area;
  isRatingPending?: boolean;
}

export function RatingsSection({ area, isRatingPending = false }: RatingsSectionProps): ReactNode {
  const [mode, setMode] = useState<ReviewMode | null>(null);

  async function openSheet(nextMode: ReviewMode): Promise<void> {
    if (await requireContributor()) setMode(nextMode);
  }

  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-3">
        <Text variant="heading" className="grow">
          Ratings
        </Text>
        {area.status === 'active' && (
          <View className="flex-row gap-3">
            <Button variant="link" label="Rate" onPress={() => void openSheet('rate')} />
            <Button variant="link" label="Comment" onPress={() => void openSheet('comment')} />
          </View>
        )}
      </View>
      <Card className="gap-2">
        {area.ratingCount > 0 ? (
          <RatingHistogram area={area} />
        ) : (
          <Text variant="muted">No ratings yet. Been here? Be the first to give it stars.</Text>
        )}
        {area.myRating ? (
          <Text variant="muted">You gave it {formatCount(area.myRating, 'star')}</Text>
        ) : null}
        {isRatingPending && <PendingBadge />}
      </Card>
      <ReviewSheet area={area} mode={mode} onClose={() => setMode(null)} />
    </View>
  );
}
