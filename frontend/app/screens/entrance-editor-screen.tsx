import { canEditEntrance } from '@ferngate/domain/permissions';
import type { Area } from '@ferngate/domain/schemas/area';
import { useState, type ReactNode } from 'react';
import type { RootScreenProps } from '@/app/navigation-types';
import { AreaLoader } from '@/components/editor/area-loader';
import { EntranceEditor } from '@/components/editor/entrance-editor';
import { EntranceReview } from '@/components/editor/entrance-review';
import { EmptyState } from '@/components/ui/empty-state';
import { FormScreen } from '@/components/ui/form-screen';
import { useSessionStore } from '@/store/session-store';

interface StoredEntranceProps {
  title: string;
  area: Area;
  entranceId: string;
}

function StoredEntrance({ title, area, entranceId }: StoredEntranceProps): ReactNode {
  const member = useSessionStore((state) => state.user ?? state.expiredUser);
  // Read once, so that the screen does not change while it closes after a removal.
  const [entrance] = useState(area.entrances.find(({ id }) => id === entranceId));

  if (!entrance) {
    return (
      <FormScreen title={title} backIcon="close">
        <EmptyState
          icon="map-marker-off-outline"
          title="This entrance was removed"
          message="Go back to see the other ways in."
        />
      </FormScreen>
    );
  }
  if (!canEditEntrance(member, entrance, area))
    return <EntranceReview area={area} entrance={entrance} />;
  return <EntranceEditor title={title} area={area} entrance={entrance} />;
}

export function EntranceEditorScreen({ route }: RootScreenProps<'EntranceEditor'>): ReactNode {
  const { areaId, entranceId } = route.params;
  const title = entranceId ? 'Edit entrance' : 'Add an entrance';
  return (
    <AreaLoader areaId={areaId} title={title}>
      {(area) =>
        entranceId ? (
          <StoredEntrance title={title} area={area} entranceId={entranceId} />
        ) : (
          <EntranceEditor title={title} area={area} />
        )
      }
    </AreaLoader>
  );
}
