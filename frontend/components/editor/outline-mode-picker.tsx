import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import type { OutlineDraft } from '@/types/area-draft';

const MODES = [
  { mode: 'polygon', label: 'Tap corners', icon: 'vector-polygon' },
  { mode: 'circle', label: 'Point and radius', icon: 'circle-outline' },
] as const;

interface OutlineModePickerProps {
  value: OutlineDraft['mode'];
  onChange: (mode: OutlineDraft['mode']) => void;
}

export function OutlineModePicker({ value, onChange }: OutlineModePickerProps): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <View role="radiogroup" aria-label="How to draw" className="flex-row gap-2 px-4 pb-2">
        {MODES.map(({ mode, ...chipProps }) => (
          <Chip
            key={mode}
            {...chipProps}
            role="radio"
            selected={mode === value}
            onPress={() => onChange(mode)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
