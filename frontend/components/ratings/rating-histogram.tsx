import { formatCount, formatRating } from '@ferngate/domain/format';
import type { Area } from '@ferngate/domain/schemas/area';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

interface RatingHistogramProps {
  /** An area with at least one rating. */
  area: Pick<Area, 'ratingAvg' | 'ratingCount' | 'ratingHistogram'>;
}

export function RatingHistogram({ area }: RatingHistogramProps): ReactNode {
  const average = formatRating(area.ratingAvg);
  const total = formatCount(area.ratingCount, 'rating');
  const bars = area.ratingHistogram.map((count, index) => ({ stars: index + 1, count })).reverse();
  const barDescriptions = bars.map(({ stars, count }) => `${formatCount(stars, 'star')}: ${count}`);

  return (
    <View
      accessible
      role="img"
      aria-label={`Average ${average} from ${total}. ${barDescriptions.join(', ')}`}
      className="flex-row items-center gap-4">
      <View className="items-center">
        <Text className="font-heading text-4xl leading-tight">{average}</Text>
        <Text variant="caption">{total}</Text>
      </View>
      <View className="flex-1">
        {bars.map(({ stars, count }) => (
          <View key={stars} className="flex-row items-center gap-2">
            <Text variant="caption" style={{ fontVariant: ['tabular-nums'] }}>
              {stars}
            </Text>
            <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-muted">
              <View
                className="h-full rounded-full bg-star"
                style={{ width: `${(100 * count) / area.ratingCount}%` }}
              />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
