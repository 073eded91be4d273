import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';

export const NUDGE_DISTANCE_M = 10;

const DIRECTIONS = [
  { name: 'west', icon: 'arrow-left', bearing: 270 },
  { name: 'north', icon: 'arrow-up', bearing: 0 },
  { name: 'south', icon: 'arrow-down', bearing: 180 },
  { name: 'east', icon: 'arrow-right', bearing: 90 },
] as const;

interface VertexToolbarProps {
  onNudge: (bearingDegrees: number) => void;
  onSplitEdge: () => void;
  onRemove: () => void;
}

/** Edits the selected vertex without a drag. */
export function VertexToolbar({ onNudge, onSplitEdge, onRemove }: VertexToolbarProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1">
      {DIRECTIONS.map(({ name, icon, bearing }) => (
        <IconButton
          key={name}
          icon={icon}
          label={`Move ${NUDGE_DISTANCE_M} m ${name}`}
          onPress={() => onNudge(bearing)}
        />
      ))}
      <IconButton
        icon="vector-polyline-plus"
        label="Add a corner after this one"
        className="ml-auto"
        onPress={onSplitEdge}
      />
      <IconButton
        icon="trash-can-outline"
        colour="destructive"
        label="Remove corner"
        onPress={onRemove}
      />
    </View>
  );
}
