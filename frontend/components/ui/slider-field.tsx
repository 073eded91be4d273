import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Text } from './text';

interface SliderFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  /** Called on release, and on each step that a screen reader makes. */
  onChange: (value: number) => void;
  /** Called continuously during a drag. */
  onSlide?: (value: number) => void;
}

export function SliderField({
  label,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
  onSlide,
}: SliderFieldProps): ReactNode {
  const palette = usePalette();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const displayedValue = draggedValue ?? value;

  function handleValueChange(nextValue: number): void {
    if (draggedValue === null) {
      onChange(nextValue);
    } else {
      setDraggedValue(nextValue);
      onSlide?.(nextValue);
    }
  }

  function handleRelease(nextValue: number): void {
    setDraggedValue(null);
    onChange(nextValue);
  }

  return (
    <View>
      <View aria-hidden className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label">{label}</Text>
        <Text variant="muted">{formatValue(displayedValue)}</Text>
      </View>
      <Slider
        accessibilityLabel={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={displayedValue}
        aria-valuetext={formatValue(displayedValue)}
        accessibilityValue={{ text: formatValue(displayedValue) }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onSlidingStart={setDraggedValue}
        onValueChange={handleValueChange}
        onSlidingComplete={handleRelease}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.border}
        thumbTintColor={palette.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: 44 } });
