import { formatDistance } from '@ferngate/domain/format';
import { measureDistanceToOutlineM } from '@ferngate/domain/geometry';
import { MAX_ENTRANCE_DISTANCE_M } from '@ferngate/domain/limits';
import { ENTRANCE_RANGE_MESSAGE } from '@ferngate/domain/outline-rules';
import { listVertices } from '@ferngate/domain/projection';
import type { Area } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Entrance } from '@ferngate/domain/schemas/entrance';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { toAreaPolygon, toEntranceMarker } from '@/components/map/map-features';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { Button } from '@/components/ui/button';
import { confirmDiscard } from '@/components/ui/confirm-discard';
import { ErrorText } from '@/components/ui/error-text';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useBackInterceptor } from '@/hooks/use-back-interceptor';
import { useDeleteEntrance, useSaveEntrance } from '@/hooks/use-entrance-mutations';
import { usePalette } from '@/hooks/use-palette';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { framePositions } from '@/lib/outline-draft';
import { DEFAULT_ENTRANCE_VALUES, EntranceFields, entranceFormSchema } from './entrance-fields';
import { EntranceHandle } from './entrance-handle';
import { MapForm } from './map-form';

interface EntranceEditorProps {
  title: string;
  area: Area;
  /** The entrance to edit. Without it, the editor adds one. */
  entrance?: Entrance;
}

function describePosition(distanceM: number | null): { summary: string; hint: string } {
  if (distanceM === null)
    return { summary: 'Where is the entrance?', hint: 'Tap the map, or use your location.' };
  return {
    summary: distanceM === 0 ? 'Inside the area' : `${formatDistance(distanceM)} from the outline`,
    hint: 'Tap the map or drag it to move it.',
  };
}

export function EntranceEditor({ title, area, entrance }: EntranceEditorProps): ReactNode {
  const palette = usePalette();
  const saveEntrance = useSaveEntrance(area.id, entrance);
  const deletion = useDeleteEntrance(area.id);
  const [position, setPosition] = useState<LatLon | null>(
    entrance ? { lat: entrance.lat, lon: entrance.lon } : null
  );
  const { control, submit, isSubmitting, submitError } = useSchemaForm({
    schema: entranceFormSchema,
    defaultValues: entrance ?? DEFAULT_ENTRANCE_VALUES,
    async onSubmit(values) {
      if (position) await saveEntrance({ ...position, ...values });
    },
  });
  const kind = useWatch({ control, name: 'kind' });
  const { dirtyFields } = useFormState({ control });

  useBackInterceptor(Boolean(dirtyFields.label), async (leaveScreen) => {
    if (await confirmDiscard()) leaveScreen();
  });

  const distanceM = position && measureDistanceToOutlineM(area.geometry, position);
  const isTooFar = distanceM !== null && distanceM > MAX_ENTRANCE_DISTANCE_M;
  const otherEntrances = area.entrances.filter(({ id }) => id !== entrance?.id);
  const removeButton = entrance && (
    <IconButton
      icon="trash-can-outline"
      colour="destructive"
      label="Remove entrance"
      disabled={deletion.isPending}
      onPress={() => deletion.mutate(entrance)}
    />
  );

  return (
    <MapForm
      {...describePosition(distanceM)}
      banner={<OfflineBanner message="Saving an entrance needs a connection" />}
      header={<ScreenHeader title={title} backIcon="close" trailing={removeButton} />}
      areaId={area.id}
      initialBbox={framePositions([...listVertices(area.geometry), ...area.entrances])}
      polygons={[{ ...toAreaPolygon(area, palette), isSelected: true }]}
      markers={otherEntrances.map((other) => toEntranceMarker(other, palette['muted-foreground']))}
      renderOverlay={(projection) =>
        position && (
          <EntranceHandle
            isSelected
            projection={projection}
            entrance={{ ...position, id: 'edited', label: 'This entrance', kind }}
            isTooFar={isTooFar}
            onDrop={setPosition}
          />
        )
      }
      locateLabel="Put the entrance where I stand"
      onPick={setPosition}
      error={isTooFar ? ENTRANCE_RANGE_MESSAGE : undefined}
      action={
        <>
          <ErrorText message={submitError} />
          <Button
            label="Save entrance"
            className="mt-1"
            disabled={!position || isTooFar}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <EntranceFields control={control} onSubmit={submit} />
    </MapForm>
  );
}
