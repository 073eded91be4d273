import { ENTRANCE_KIND_LABELS, getEntranceName } from '@ferngate/domain/labels';
import {
  APPROXIMATE_DESTINATION_LABEL,
  sortByDistance,
  toDestination,
} from '@ferngate/domain/navigation-url';
import type { Area } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import { useSearchCentre } from '@/hooks/use-search-centre';
import { openNavigationApp } from '@/services/hand-off';
import { describeEntrance } from './entrance-text';

function listDestinationItems(area: Area, centre: LatLon | null): MenuItem[] {
  if (area.entrances.length === 0) {
    return [
      {
        label: APPROXIMATE_DESTINATION_LABEL,
        description: 'No entrance is known, so there may be no path to this point.',
        icon: 'map-marker-question-outline',
        onPress: () => openNavigationApp({ ...area.interiorPoint, label: area.name }),
      },
    ];
  }
  return sortByDistance(area.entrances, centre).map((entrance) => ({
    label: getEntranceName(entrance),
    description: describeEntrance(entrance, centre),
    icon: ENTRANCE_KIND_LABELS[entrance.kind].icon,
    onPress: () => openNavigationApp(toDestination(entrance)),
  }));
}

export function NavigateButton({ area }: { area: Area }): ReactNode {
  const centre = useSearchCentre();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Navigate"
        icon="navigation-variant"
        className="flex-1"
        onPress={() => setIsSheetOpen(true)}
      />
      <MenuSheet
        visible={isSheetOpen}
        title="Choose a way in"
        items={listDestinationItems(area, centre)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
