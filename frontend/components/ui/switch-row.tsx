import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';
import { Text } from './text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch: one large target, and one stop for a screen reader. */
export function SwitchRow({ label, hint, value, onValueChange }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onValueChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70">
      <View className="flex-1">
        <Text>{label}</Text>
        {hint ? <Text variant="muted">{hint}</Text> : null}
      </View>
      <View
        className={mergeClasses(
          'h-[30px] w-[50px] justify-center rounded-full border-2 px-[3px]',
          value ? 'items-end border-primary bg-primary' : 'border-muted-foreground bg-muted'
        )}>
        <View
          className={mergeClasses(
            'h-[20px] w-[20px] rounded-full',
            value ? 'bg-primary-foreground' : 'bg-muted-foreground'
          )}
        />
      </View>
    </Pressable>
  );
}
