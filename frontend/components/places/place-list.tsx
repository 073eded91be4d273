import type { Place } from '@ferngate/domain/schemas/search';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';

interface PlaceListProps {
  places: Place[];
  icon: IconName;
  onPick: (place: Place) => void;
}

export function PlaceList({ places, icon, onPick }: PlaceListProps): ReactNode {
  return (
    <Card className="py-1.5">
      {places.map((place, index) => (
        <ListRow
          key={index}
          icon={icon}
          title={place.name}
          subtitle={[place.region, place.country].filter(Boolean).join(', ')}
          onPress={() => onPick(place)}
        />
      ))}
    </Card>
  );
}
