import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Text } from './text';

export function ListSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="heading">{title}</Text>
      <Card className="py-1.5">{children}</Card>
    </View>
  );
}
