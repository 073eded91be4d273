import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  /** Muted text beside the title, or under it where both do not fit. */
  caption?: string;
  backIcon?: 'arrow-left' | 'close';
  /** Defaults to going back one screen. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  caption,
  backIcon = 'arrow-left',
  onBack,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <IconButton
        icon={backIcon}
        label={backIcon === 'close' ? 'Close' : 'Back'}
        onPress={() => (onBack ? onBack() : navigation.goBack())}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading" className="shrink" numberOfLines={2}>
          {title}
        </Text>
        {caption ? <Text variant="muted">{caption}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}
