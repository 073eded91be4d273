import type { AreaCard as AreaCardData } from '@ferngate/domain/schemas/area';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FavouriteButton } from '@/components/favourites/favourite-button';
import { AccessLine, describeAccessLine } from './access-line';
import { AreaRow } from './area-row';
import { describeRatingLine } from './rating-line';

/** A search result, which opens Area Detail. */
export function AreaCard({ area }: { area: AreaCardData }): ReactNode {
  const navigation = useNavigation();
  return (
    <AreaRow
      testID="area-card"
      area={area}
      aria-label={`${area.name}, ${describeRatingLine(area)}, ${describeAccessLine(area)}`}
      detail={<AccessLine area={area} />}
      trailing={<FavouriteButton area={area} variant="card" />}
      onPress={() => navigation.navigate('AreaDetail', { areaId: area.id })}
    />
  );
}
