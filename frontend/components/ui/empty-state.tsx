import type { ColourRole } from '@ferngate/domain/palette';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Tile } from './tile';

/** In a shorter window, at normal text size, the icon would push the buttons out of view. */
const MIN_HEIGHT_FOR_ICON = 700;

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
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_ICON;
  return (
    <View
      className={mergeClasses(
        'w-full max-w-sm items-center gap-2 self-center',
        isCompact ? 'p-4' : 'px-6 py-10'
      )}>
      {!isCompact && (
        <View className="mb-2">
          <Tile colour={colour} size={64}>
            <Icon name={icon} size={32} colour={colour} />
          </Tile>
        </View>
      )}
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
