import type { ModerationCase } from '@ferngate/domain/schemas/moderation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { Text } from '@/components/ui/text';
import { useSuspension } from '@/hooks/use-moderation-actions';
import { useSessionStore } from '@/store/session-store';

export function CaseAuthor({
  author,
}: {
  author: NonNullable<ModerationCase['author']>;
}): ReactNode {
  const suspension = useSuspension();
  const isOwnContent = useSessionStore((state) => state.user?.id === author.id);
  const { id: userId, displayName, suspended } = author;

  async function confirmSuspension(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: `Suspend ${displayName}?`,
      message:
        'They can still browse and keep favourites, but can’t add, rate, comment or report. What they have posted stays. You can lift this from the moderation log.',
      confirmLabel: 'Suspend member',
      destructive: true,
    });
    if (isConfirmed) suspension.mutate({ userId, displayName, suspended: true });
  }

  if (isOwnContent) return <Text variant="muted">By you</Text>;
  return (
    <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="muted" className="shrink">
        By {displayName}
        {suspended && ' (suspended)'}
      </Text>
      {suspended ? (
        <Button
          variant="link"
          label="Lift suspension"
          aria-label={`Lift suspension of ${displayName}`}
          onPress={() => suspension.mutate({ userId, displayName, suspended: false })}
        />
      ) : (
        <Button
          variant="destructiveLink"
          label="Suspend"
          aria-label={`Suspend ${displayName}`}
          onPress={() => void confirmSuspension()}
        />
      )}
    </View>
  );
}
