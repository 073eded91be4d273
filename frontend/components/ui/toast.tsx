import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useSheetStore } from '@/store/sheet-store';
import { Text } from './text';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar, and a screen's footer. */
const BOTTOM_OFFSET = 76;

interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: ToastOptions | null }>(() => ({ toast: null }));

export function showToast(toast: ToastOptions): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** The current toast, if any. A presented sheet renders it in place of `ToastHost`. */
export function Toast(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View className="w-full max-w-content self-center px-4 pb-2" style={styles.passThrough}>
      <View
        role="alert"
        className="min-h-12 flex-row items-center rounded-xl bg-foreground"
        style={action ? undefined : styles.inert}>
        <Text className="flex-1 px-4 py-3 text-sm text-background">{message}</Text>
        {action && (
          <Pressable
            role="button"
            className="min-h-12 justify-center px-4 active:opacity-70"
            onPress={() => {
              hideToast();
              action.onPress();
            }}>
            <Text variant="label" className="text-background underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const isSheetPresented = useSheetStore((state) => state.presentedId !== null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView
      style={[styles.host, styles.passThrough, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {!isSheetPresented && <Toast />}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0 },
  passThrough: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
