import { formatAge } from '@ferngate/domain/format';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/hooks/use-large-text';
import type { ShownComment } from '@/services/outbox/apply-changes';
import { useSessionStore } from '@/store/session-store';
import { HiddenBadge, PendingBadge } from './status-badges';

interface CommentCardProps {
  comment: ShownComment;
  /** The author's name on an area, and the area's name in the member's own list. */
  title: string;
  leading: ReactNode;
  onPressTitle?: () => void;
  onOpenMenu: () => void;
}

export function CommentCard({
  comment,
  title,
  leading,
  onPressTitle,
  onOpenMenu,
}: CommentCardProps): ReactNode {
  const isSuspended = useSessionStore((state) => state.user?.suspended ?? false);
  const isTextLarge = useLargeText();
  const heading = (
    <>
      {!isTextLarge && leading}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption">
          {formatAge(comment.createdAt)}
          {comment.editedAt ? ' · edited' : ''}
        </Text>
      </View>
    </>
  );

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        {onPressTitle ? (
          <Pressable
            role="button"
            onPress={onPressTitle}
            className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60">
            {heading}
          </Pressable>
        ) : (
          heading
        )}
        {!isSuspended && (
          <IconButton
            variant="plain"
            icon="dots-horizontal"
            colour="muted-foreground"
            label={`Comment options: ${title}`}
            className="-my-1 -mr-2"
            onPress={onOpenMenu}
          />
        )}
      </View>
      <Text>{comment.text}</Text>
      {comment.status === 'hidden' && <HiddenBadge />}
      {comment.isPending && <PendingBadge />}
    </Card>
  );
}
