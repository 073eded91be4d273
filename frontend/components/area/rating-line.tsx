import { formatCount, formatRating, formatSize } from '@ferngate/domain/format';
import { AREA_TYPE_LABELS } from '@ferngate/domain/labels';
import type { Area } from '@ferngate/domain/schemas/area';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';

export type RatedArea = Pick<Area, 'type' | 'ratingAvg' | 'ratingCount'>;

/** The line as a screen reader should speak it. */
export function describeRatingLine(area: RatedArea, sizeM2?: number): string {
  const rating =
    area.ratingCount === 0
      ? 'Not rated'
      : `${formatRating(area.ratingAvg)} stars from ${formatCount(area.ratingCount, 'rating')}`;
  const size = sizeM2 === undefined ? [] : [formatSize(sizeM2)];
  return [AREA_TYPE_LABELS[area.type].text, ...size, rating].join(', ');
}

/** `Forest · 1.4 km² · ★ 4.6 (38)`. */
export function RatingLine({ area, sizeM2 }: { area: RatedArea; sizeM2?: number }): ReactNode {
  const palette = usePalette();
  return (
    <Text variant="muted">
      <Text variant="label" style={{ color: palette[area.type] }}>
        {AREA_TYPE_LABELS[area.type].text}
      </Text>
      {sizeM2 === undefined ? ' · ' : ` · ${formatSize(sizeM2)} · `}
      {area.ratingCount === 0 ? (
        <Text variant="muted">Not rated</Text>
      ) : (
        <>
          <Icon name="star" size={15} colour="star" />
          {'\u00A0'}
          <Text variant="label">{formatRating(area.ratingAvg)}</Text>
          {`\u00A0(${area.ratingCount})`}
        </>
      )}
    </Text>
  );
}
