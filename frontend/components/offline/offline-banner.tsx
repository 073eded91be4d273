import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useOnline } from '@/hooks/use-online';

const OFFLINE_MESSAGE = 'Offline – showing saved data';

export function OfflineBanner({ message = OFFLINE_MESSAGE }: { message?: string }): ReactNode {
  const isOnline = useOnline();
  // Screens behind the focused one stay mounted, and only one banner should be announced.
  const isVisible = useIsFocused() && !isOnline;
  useAnnouncement(isVisible ? message : undefined);
  if (isOnline) return null;

  return (
    <View className="flex-row items-center gap-2 bg-muted px-4 py-2">
      <Icon name="cloud-off-outline" size={18} />
      <Text className="flex-1 text-sm">{message}</Text>
    </View>
  );
}
