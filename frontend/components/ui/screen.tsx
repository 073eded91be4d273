import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/use-bottom-inset';

interface ScreenProps {
  children: ReactNode;
  /** A full-width strip under the status bar. */
  banner?: ReactNode;
  /** The screen's main action, in a bar that stays above the keyboard. */
  footer?: ReactNode;
  onFooterLayout?: ViewProps['onLayout'];
  /** Lets the content use a tablet's whole width, as a map does. */
  fullBleed?: boolean;
}

export function Screen({
  children,
  banner,
  footer,
  onFooterLayout,
  fullBleed = false,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: footer ? 0 : bottomInset,
      }}>
      {banner}
      <View className={fullBleed ? 'flex-1' : 'w-full max-w-content flex-1 self-center'}>
        {children}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={onFooterLayout}
            className="border-t border-border bg-card"
            style={{ paddingBottom: bottomInset }}>
            <View className="w-full max-w-content gap-2 self-center px-4 py-3">{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
