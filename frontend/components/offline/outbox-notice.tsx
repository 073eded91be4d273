import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { describeOutbox } from '@/components/offline/change-text';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useOnline } from '@/hooks/use-online';
import { useUnsentChanges } from '@/hooks/use-outbox';
import { isPendingEntry } from '@/services/outbox/change';
import { useSessionStore } from '@/store/session-store';

/** A change that is sent at once should not make the list below jump. */
const ONLINE_DELAY_MS = 2000;

/** One line on the unsent changes, if there are any. */
export function OutboxNotice({ onPress }: { onPress?: () => void }): ReactNode {
  const entries = useUnsentChanges();
  const isOnline = useOnline();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const isOverdue = useDelayedFlag(entries.length > 0, ONLINE_DELAY_MS);
  const hasRefusal = !entries.every(isPendingEntry);
  const isBeingSent = isOnline && isSignedIn && !hasRefusal && !isOverdue;
  if (entries.length === 0 || isBeingSent) return null;

  const line = (
    <View className="min-h-11 flex-row items-center gap-1.5 px-4 py-2">
      <Icon
        name={hasRefusal ? 'alert-circle-outline' : 'clock-outline'}
        size={16}
        colour={hasRefusal ? 'destructive' : 'muted-foreground'}
      />
      <Text variant={hasRefusal ? 'error' : 'muted'} className="flex-1">
        {describeOutbox(entries, { isOnline, isSignedIn })}
      </Text>
    </View>
  );
  if (!onPress) return line;
  return (
    <Pressable role="button" className="-mt-3 active:opacity-60" onPress={onPress}>
      {line}
    </Pressable>
  );
}
