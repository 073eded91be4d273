import { memo, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { CONTENT_MAX_WIDTH } from '@/lib/theme';
import { IconButton } from './icon-button';
import { SheetBody } from './sheet-body';
import { Text } from './text';
import { Toast } from './toast';

// Reanimated completes these at once when the device asks for reduced motion.
const ENTER_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 160, easing: Easing.in(Easing.quad) };
const CLOSE_DRAG_DISTANCE = 80;

export interface SheetModalProps {
  title: string;
  /** Called for the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /** Focus a field here. `autoFocus` runs before the modal records where to return the focus. */
  onShow?: () => void;
  /** Called once the sheet has left the screen. */
  onHidden?: () => void;
  /** Stays in view below the scrolling body, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
  isClosing: boolean;
  onExited: () => void;
}

/** Keeps its last children while `isFrozen`, so that a closing sheet does not change its content. */
const Freeze = memo(
  function Freeze({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen
);

export function SheetModal({
  title,
  onClose,
  onShow,
  onHidden,
  footer,
  children,
  isClosing,
  onExited,
}: SheetModalProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const notifyExited = useEffectEvent(onExited);
  const notifyHidden = useEffectEvent(() => onHidden?.());

  useEffect(() => {
    if (!isClosing) {
      progress.set(withTiming(1, ENTER_TIMING));
      return;
    }
    const handleExit = (): void => notifyExited();
    progress.set(
      withTiming(0, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(handleExit);
      })
    );
  }, [isClosing, progress]);
  useEffect(() => () => notifyHidden(), []);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0));
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragDistance.get() }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}>
      {/* On Android a modal is a separate window, which needs a gesture root of its own. */}
      <GestureHandlerRootView style={[styles.root, isClosing && styles.inert]}>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <View
            aria-hidden
            className="flex-1 bg-black/50"
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, { marginTop: insets.top + 16 }]}>
          <Toast />
          <Animated.View style={[styles.panel, panelStyle]}>
            <Freeze isFrozen={isClosing}>
              <View
                onAccessibilityEscape={onClose}
                className="shrink rounded-t-3xl border border-b-0 border-border bg-background"
                style={{ paddingBottom: insets.bottom }}>
                <GestureDetector gesture={dragGesture}>
                  <View collapsable={false} className="pl-4 pr-2 pt-2">
                    <View className="h-1 w-10 self-center rounded-full bg-border" />
                    <View className="flex-row items-center gap-2">
                      <Text variant="heading" className="flex-1 text-xl" numberOfLines={3}>
                        {title}
                      </Text>
                      <IconButton
                        variant="plain"
                        icon="close"
                        label="Close"
                        onPress={() => onClose()}
                      />
                    </View>
                  </View>
                </GestureDetector>
                <SheetBody>{children}</SheetBody>
                {footer ? <View className="gap-2 px-4 pb-4 pt-1">{footer}</View> : null}
              </View>
            </Freeze>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  inert: { pointerEvents: 'box-only' },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
});
