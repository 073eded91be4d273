import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RootStackParamList } from '@/app/navigation-types';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';

type ScreenWithoutParams = {
  [Name in keyof RootStackParamList]: RootStackParamList[Name] extends undefined ? Name : never;
}[keyof RootStackParamList];

interface ScreenLinkRowProps {
  screen: ScreenWithoutParams;
  icon: IconName;
  title: string;
  subtitle?: string;
  destructive?: boolean;
  /** Shown as a badge when above 0. */
  count?: number;
}

export function ScreenLinkRow({ screen, count = 0, ...rowProps }: ScreenLinkRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      aria-label={count > 0 ? `${rowProps.title}, ${count} waiting` : undefined}
      onPress={() => navigation.navigate(screen)}
      trailing={
        <View className="flex-row items-center gap-1">
          {count > 0 && (
            <View className="min-w-6 items-center rounded-full bg-primary px-2 py-0.5">
              <Text variant="label" className="text-primary-foreground">
                {count}
              </Text>
            </View>
          )}
          <Icon name="chevron-right" colour="muted-foreground" />
        </View>
      }
    />
  );
}
