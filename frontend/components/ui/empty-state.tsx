import type { ColourRole } from '@ferngate/domain/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Tile } from './tile';

interface EmptyStateProps {
  icon: IconName;
  colour?: ColourRole;
  title?: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  colour = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-6 py-10">
      <View className="mb-2">
        <Tile colour={colour} size={64}>
          <Icon name={icon} size={32} colour={colour} />
        </Tile>
      </View>
      {title ? (
        <Text variant="heading" className="text-center text-xl">
          {title}
        </Text>
      ) : null}
      {message ? <Text className="text-center text-muted-foreground">{message}</Text> : null}
      {children ? <View className="mt-3 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}
