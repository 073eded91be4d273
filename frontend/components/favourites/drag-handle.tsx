import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { IconButton } from '@/components/ui/icon-button';

/** Less than a scroll view needs, so that the handle wins the touch. */
const ACTIVATION_DISTANCE = 5;
const PRESS_SUPPRESSION_MS = 100;

/** The handle itself moves when the list scrolls, so the finger is located in the window. */
export interface DragCallbacks {
  onDragStart(windowY: number): void;
  onDragMove(windowY: number): void;
  onDragEnd(isCompleted: boolean): void;
}

interface DragHandleProps extends DragCallbacks {
  label: string;
  onPress(): void;
}

export function DragHandle({
  label,
  onPress,
  onDragStart,
  onDragMove,
  onDragEnd,
}: DragHandleProps): ReactNode {
  const isDragging = useSharedValue(false);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart((event) => {
      isDragging.set(true);
      onDragStart(event.absoluteY);
    })
    .onUpdate((event) => onDragMove(event.absoluteY))
    .onEnd((_, isCompleted) => {
      // Releasing a mouse also reports a press, which must not open the menu.
      setTimeout(() => isDragging.set(false), PRESS_SUPPRESSION_MS);
      onDragEnd(isCompleted);
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <IconButton
          icon="drag"
          variant="plain"
          colour="muted-foreground"
          label={label}
          onPress={() => !isDragging.get() && onPress()}
        />
      </View>
    </GestureDetector>
  );
}
