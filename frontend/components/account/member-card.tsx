import { SUSPENDED_MESSAGE } from '@ferngate/domain/permissions';
import type { User } from '@ferngate/domain/schemas/account';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useContactEmail } from '@/hooks/use-account';
import { useLargeText } from '@/hooks/use-large-text';
import { Avatar } from './avatar';

export function MemberCard({ user }: { user: User }): ReactNode {
  const contactEmail = useContactEmail();
  const isTextLarge = useLargeText();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isTextLarge && <Avatar name={user.displayName} size={60} />}
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{user.displayName}</Text>
          <Text variant="muted">{user.email}</Text>
          {user.role === 'moderator' && (
            <Badge label="Moderator" icon="shield-check-outline" colour="primary" />
          )}
        </View>
      </View>
      {user.suspended && (
        <View className="flex-row gap-2 rounded-xl bg-destructive/10 p-3">
          <Icon name="alert-circle-outline" colour="destructive" />
          <Text className="flex-1 text-sm">
            {SUSPENDED_MESSAGE}.{contactEmail && ` If this is a mistake, write to ${contactEmail}.`}
          </Text>
        </View>
      )}
    </Card>
  );
}
