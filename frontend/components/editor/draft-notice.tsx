import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Tells the member that the editor opened on an earlier draft, and offers to discard it. */
export function DraftNotice({ onDiscard }: { onDiscard: () => void }): ReactNode {
  async function requestDiscard(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: 'Discard your draft?',
      message: 'The outline, entrances and details that you haven’t saved will go.',
      confirmLabel: 'Discard draft',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <View className="-mt-2 flex-row items-center gap-2 px-4">
      <Icon name="history" size={18} colour="muted-foreground" />
      <Text variant="muted" className="flex-1">
        Continuing your draft
      </Text>
      <Button variant="link" label="Start again" onPress={requestDiscard} />
    </View>
  );
}
