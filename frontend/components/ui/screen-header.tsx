import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  backIcon?: 'arrow-left' | 'close';
  /** Defaults to going back one screen. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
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
      <Text variant="heading" className="flex-1" numberOfLines={2}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}
