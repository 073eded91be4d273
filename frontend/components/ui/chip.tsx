import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const getPillClasses = cva('min-h-9 flex-row items-center gap-1.5 rounded-full border px-3 py-1', {
  variants: { selected: { true: 'border-primary bg-primary', false: 'border-border bg-card' } },
});

interface ChipProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** Without it the chip is a static label. */
  onPress?: () => void;
  /** Defaults to `checkbox` when `selected` is given, and otherwise to `button`. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({ label, icon, selected, onPress, role }: ChipProps): ReactNode {
  const pill = (
    <View className={getPillClasses({ selected: Boolean(selected) })}>
      {icon && (
        <Icon name={icon} size={16} colour={selected ? 'primary-foreground' : 'foreground'} />
      )}
      <Text className={selected ? 'shrink text-sm text-primary-foreground' : 'shrink text-sm'}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;

  const resolvedRole = role ?? (selected === undefined ? 'button' : 'checkbox');
  return (
    <Pressable
      role={resolvedRole}
      aria-label={label}
      aria-checked={resolvedRole === 'button' ? undefined : Boolean(selected)}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center active:opacity-70">
      {pill}
    </Pressable>
  );
}
