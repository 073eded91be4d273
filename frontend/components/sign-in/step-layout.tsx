import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import appIcon from '@/assets/icon.png';
import { FormScreen } from '@/components/ui/form-screen';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCloseScreen } from '@/hooks/use-close-screen';

interface StepLayoutProps {
  heading: string;
  description: ReactNode;
  showsLogo?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

export function StepLayout({
  heading,
  description,
  showsLogo = false,
  footer,
  children,
}: StepLayoutProps): ReactNode {
  const closeScreen = useCloseScreen();
  useAnnouncement(heading);
  return (
    <FormScreen title="Sign in" backIcon="close" onBack={closeScreen} footer={footer}>
      {showsLogo && (
        <Image aria-hidden source={appIcon} resizeMethod="resize" style={styles.logo} />
      )}
      <View className="gap-2 pb-1">
        <Text variant="title">{heading}</Text>
        <Text className="text-muted-foreground">{description}</Text>
      </View>
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ logo: { width: 64, height: 64, borderRadius: 16 } });
