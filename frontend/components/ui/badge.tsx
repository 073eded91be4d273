import type { ColourRole } from '@ferngate/domain/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  colour?: ColourRole;
}

export function Badge({ label, icon, colour = 'muted-foreground' }: BadgeProps): ReactNode {
  const palette = usePalette();
  return (
    <View className="max-w-full flex-row items-center gap-1 self-start rounded-full bg-muted px-2.5 py-1">
      {icon && <Icon name={icon} size={14} colour={colour} />}
      <Text variant="caption" className="shrink font-strong" style={{ color: palette[colour] }}>
        {label}
      </Text>
    </View>
  );
}
