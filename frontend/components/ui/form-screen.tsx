import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FIELD_MESSAGE_HEIGHT } from '@/lib/theme';
import { Screen } from './screen';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

interface FormScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
}

/** A screen whose focused field and footer both stay above the keyboard. */
export function FormScreen({
  children,
  banner,
  footer,
  ...headerProps
}: FormScreenProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen
      banner={banner}
      footer={footer}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-4 pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
