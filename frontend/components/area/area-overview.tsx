import { VISIT_FACT_LABELS } from '@ferngate/domain/labels';
import type { Area } from '@ferngate/domain/schemas/area';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OutlineFigure } from '@/components/map/outline-figure';
import { RatingsSection } from '@/components/ratings/ratings-section';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { EntranceSection } from './entrance-section';
import { describeRatingLine, RatingLine } from './rating-line';

export const FIGURE_HEIGHT = 230;

export interface AreaOverviewProps {
  area: Area;
  isRatingPending: boolean;
}

/** All of Area Detail that scrolls above the comments. */
export function AreaOverview({ area, isRatingPending }: AreaOverviewProps): ReactNode {
  return (
    <View>
      <OutlineFigure
        areas={[area]}
        entrances={area.entrances}
        height={FIGURE_HEIGHT}
        topInset={40}
      />
      <View className="px-4 pt-3">
        <Text variant="title">{area.name}</Text>
        <View
          accessible
          role="group"
          aria-label={describeRatingLine(area, area.sizeM2)}
          className="mt-1">
          <RatingLine area={area} sizeM2={area.sizeM2} />
        </View>
        {area.status === 'hidden' && (
          <Card className="mt-3 py-1.5">
            <ListRow
              destructive
              icon="eye-off-outline"
              title="Hidden by a moderator"
              subtitle="Only its author and moderators can see this area."
            />
          </Card>
        )}
        {area.description !== '' && (
          <Text selectable className="mt-2 text-[0.9375rem] leading-[1.375rem]">
            {area.description}
          </Text>
        )}
        {area.facts.length > 0 && (
          <View className="mt-2 flex-row flex-wrap gap-2">
            {area.facts.map((fact) => (
              <Chip
                key={fact}
                label={VISIT_FACT_LABELS[fact].text}
                icon={VISIT_FACT_LABELS[fact].icon}
              />
            ))}
          </View>
        )}
        <EntranceSection area={area} />
        {area.credit ? (
          <Text variant="caption" className="mt-2">
            {area.credit}
          </Text>
        ) : null}
        <RatingsSection area={area} isRatingPending={isRatingPending} />
      </View>
    </View>
  );
}
