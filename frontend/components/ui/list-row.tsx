import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useLargeText } from '@/hooks/use-large-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-1.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** `icon` and `leading` are decorative, and are omitted when the device's text is large. */
  icon?: IconName;
  leading?: ReactNode;
  /** Part of the row's press target, so with `onPress` it must not be a control itself. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  destructive = false,
  'aria-label': accessibleName,
}: ListRowProps): ReactNode {
  const isTextLarge = useLargeText();
  const content = (
    <>
      {!isTextLarge && leading}
      {!isTextLarge && icon && (
        <IconTile icon={icon} colour={destructive ? 'destructive' : 'primary'} />
      )}
      <View className="flex-1">
        <Text variant="label" className={destructive ? 'text-destructive' : undefined}>
          {title}
        </Text>
        {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={onPress}
      className={`${ROW_CLASSES} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
