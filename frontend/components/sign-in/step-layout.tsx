import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormScreen } from '@/components/ui/form-screen';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

interface StepLayoutProps {
  heading: string;
  description: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function StepLayout({ heading, description, footer, children }: StepLayoutProps): ReactNode {
  useAnnouncement(heading);
  return (
    <FormScreen title="Sign in" backIcon="close" footer={footer}>
      <View className="gap-2 pb-1">
        <Text variant="title">{heading}</Text>
        <Text className="text-muted-foreground">{description}</Text>
      </View>
      {children}
    </FormScreen>
  );
}
