import { Picker } from '@react-native-picker/picker';
import { cva } from 'class-variance-authority';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { FONT_FAMILIES } from '@/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

const getTriggerClasses = cva('min-h-11 flex-row items-center gap-1', {
  variants: {
    variant: { field: 'justify-between rounded-xl border border-border bg-card px-3', inline: '' },
  },
});

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
  /** `inline` shows only the chosen option, as a line of muted text. */
  variant?: 'field' | 'inline';
}

/**
 * The platform's picker behind the app's own trigger. On iOS the picker is a wheel, which the
 * trigger expands. Elsewhere it is a drop-down, which lies over the trigger and takes its presses.
 */
export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
  variant = 'field',
}: SelectProps<Value>): ReactNode {
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const optionStyle = { color: palette.foreground, backgroundColor: palette.card };

  const trigger = (
    <View aria-hidden className={getTriggerClasses({ variant })}>
      <Text variant={variant === 'field' ? 'body' : 'muted'} className="shrink">
        {selectedLabel}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} colour="muted-foreground" />
    </View>
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(nextValue) => {
        setIsExpanded(false);
        onChange(nextValue);
      }}
      itemStyle={{ color: palette.foreground, fontFamily: FONT_FAMILIES.sans }}
      style={isWheel ? styles.wheel : [styles.overlay, optionStyle]}>
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} style={optionStyle} />
      ))}
    </Picker>
  );

  return (
    <View className="gap-1.5">
      {variant === 'field' && <Text variant="label">{label}</Text>}
      {isWheel ? (
        <View>
          <Pressable
            role="button"
            aria-label={label}
            aria-valuetext={selectedLabel}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="active:opacity-70">
            {trigger}
          </Pressable>
          {isExpanded && picker}
        </View>
      ) : (
        <View>
          {trigger}
          {picker}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { minWidth: 200 },
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
});
