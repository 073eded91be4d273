import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { FIELD_MESSAGE_HEIGHT } from '@/lib/theme';

/** A sheet's scrolling part. It shrinks for the keyboard, and then reveals the focused field. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      if (!scrollView || !contentRef.current) return;
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (_left, inputTop, _width, inputHeight) => {
        scrollView.getNativeScrollRef()?.measure((_x, _y, _width, visibleHeight) => {
          const y = inputTop + inputHeight + FIELD_MESSAGE_HEIGHT - visibleHeight;
          scrollView.scrollTo({ y: Math.max(0, Math.min(y, inputTop)) });
        });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      className="grow-0">
      <View ref={contentRef} collapsable={false} className="gap-4 px-4 pb-4 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
