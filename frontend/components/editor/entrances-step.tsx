import { ENTRANCE_LIMIT_MESSAGE } from '@ferngate/domain/entrance-rules';
import { formatCount } from '@ferngate/domain/format';
import { ENTRANCE_KIND_LABELS, getEntranceName } from '@ferngate/domain/labels';
import { MAX_MEMBER_ENTRANCES_PER_AREA } from '@ferngate/domain/limits';
import {
  ENTRANCE_RANGE_MESSAGE,
  findEntranceViolation,
  type Violation,
} from '@ferngate/domain/outline-rules';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { EntranceCreate } from '@ferngate/domain/schemas/entrance';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { shallow } from 'zustand/shallow';
import { MapButton } from '@/components/map/map-button';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { usePalette } from '@/hooks/use-palette';
import { useUndo } from '@/hooks/use-undo';
import { getDraftPolygon } from '@/lib/outline-draft';
import type { AreaDraft } from '@/types/area-draft';
import { DEFAULT_ENTRANCE_VALUES } from './entrance-fields';
import { EntranceHandle } from './entrance-handle';
import { EntranceSheet } from './entrance-sheet';
import { MapForm, type MapFormProps } from './map-form';

/** What the member is doing. `refused` follows a tap that could not add an entrance. */
type Activity =
  | { type: 'adding' }
  | { type: 'editing' | 'moving'; entrance: EntranceCreate }
  | { type: 'refused'; message: string };

interface EntrancesStepProps extends Pick<MapFormProps, 'banner' | 'header' | 'initialBbox'> {
  draft: AreaDraft;
  onChange: (entrances: EntranceCreate[]) => void;
  onNext: () => void;
}

function getHint(activity: Activity, entranceCount: number): string {
  if (activity.type === 'moving')
    return `Tap the map to move “${getEntranceName(activity.entrance)}” there.`;
  return entranceCount === 0
    ? 'Tap a path, gate, car park or stop.'
    : 'Tap to add another. Drag one to move it.';
}

function getError(activity: Activity, violation: Violation | undefined): string | undefined {
  if (activity.type === 'refused') return activity.message;
  return activity.type === 'moving' ? undefined : violation?.message;
}

export function EntrancesStep({
  draft,
  onChange,
  onNext,
  ...formProps
}: EntrancesStepProps): ReactNode {
  const { areaId, outline, entrances } = draft;
  const palette = usePalette();
  const { canUndo, commitChange, undoChange } = useUndo(entrances, onChange);
  const [activity, setActivity] = useState<Activity>({ type: 'adding' });
  const polygon = getDraftPolygon(outline);
  const violations = entrances.map((entrance) => findEntranceViolation(polygon, entrance));
  const firstViolation = violations.find((violation) => violation !== null);

  function commitEntrance(entrance: EntranceCreate, nextType?: 'editing' | 'moving'): void {
    const previous = entrances.find(({ id }) => id === entrance.id);
    if (!previous) {
      commitChange([...entrances, entrance]);
    } else if (!shallow(previous, entrance)) {
      commitChange(entrances.map((other) => (other === previous ? entrance : other)));
    }
    setActivity(nextType ? { type: nextType, entrance } : { type: 'adding' });
  }

  function addEntrance(position: LatLon): void {
    const entrance = { id: randomUUID(), ...position, ...DEFAULT_ENTRANCE_VALUES };
    if (entrances.length >= MAX_MEMBER_ENTRANCES_PER_AREA) {
      setActivity({ type: 'refused', message: ENTRANCE_LIMIT_MESSAGE });
    } else if (findEntranceViolation(polygon, entrance)) {
      setActivity({ type: 'refused', message: ENTRANCE_RANGE_MESSAGE });
    } else {
      commitEntrance(entrance, 'editing');
    }
  }

  function removeEntrance(entrance: EntranceCreate): void {
    commitChange(entrances.filter(({ id }) => id !== entrance.id));
    setActivity({ type: 'adding' });
  }

  function handleUndo(): void {
    undoChange();
    setActivity({ type: 'adding' });
  }

  return (
    <MapForm
      {...formProps}
      areaId={areaId}
      polygons={[{ id: areaId, outline: polygon, colour: palette.primary, isSelected: true }]}
      renderOverlay={(projection) =>
        entrances.map((entrance, index) => (
          <EntranceHandle
            key={entrance.id}
            projection={projection}
            entrance={entrance}
            isSelected={'entrance' in activity && activity.entrance.id === entrance.id}
            isTooFar={violations[index] !== null}
            onPress={() => setActivity({ type: 'editing', entrance })}
            onDrop={(position) => commitEntrance({ ...entrance, ...position })}
          />
        ))
      }
      controls={<MapButton icon="undo" label="Undo" disabled={!canUndo} onPress={handleUndo} />}
      locateLabel={
        activity.type === 'moving' ? 'Move it to where I stand' : 'Add an entrance where I stand'
      }
      onPick={(position) =>
        activity.type === 'moving'
          ? commitEntrance({ ...activity.entrance, ...position })
          : addEntrance(position)
      }
      summary={
        entrances.length === 0
          ? 'Where do people go in?'
          : formatCount(entrances.length, 'entrance')
      }
      hint={getHint(activity, entrances.length)}
      error={getError(activity, firstViolation)}
      action={
        <Button
          label="Next: details"
          disabled={entrances.length === 0 || firstViolation !== undefined}
          onPress={onNext}
        />
      }>
      {entrances.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2">
          {entrances.map((entrance, index) => (
            <Chip
              key={entrance.id}
              label={getEntranceName(entrance)}
              icon={
                violations[index]
                  ? 'alert-circle-outline'
                  : ENTRANCE_KIND_LABELS[entrance.kind].icon
              }
              onPress={() => setActivity({ type: 'editing', entrance })}
            />
          ))}
        </ScrollView>
      )}
      <EntranceSheet
        entrance={activity.type === 'editing' ? activity.entrance : null}
        onDone={commitEntrance}
        onMove={(entrance) => commitEntrance(entrance, 'moving')}
        onRemove={removeEntrance}
      />
    </MapForm>
  );
}
