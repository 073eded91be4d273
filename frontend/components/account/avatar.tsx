import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface AvatarProps {
  /** Null for a former member. */
  name: string | null;
  size: number;
}

export function Avatar({ name, size }: AvatarProps): ReactNode {
  const [initial] = Array.from(name ?? '');
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primary/10"
      style={{ width: size, height: size }}>
      {initial ? (
        <Text
          allowFontScaling={false}
          className="font-heading text-primary"
          style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account-outline" size={size * 0.55} colour="muted-foreground" />
      )}
    </View>
  );
}
