import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { IconButton } from '@/components/ui/icon-button';

/** Less than a scroll view needs, so that the handle wins the touch. */
const ACTIVATION_DISTANCE = 5;
/** Releasing a mouse after a drag also reports a press. */
const PRESS_SUPPRESSION_MS = 300;

export interface DragCallbacks {
  onDragStart(): void;
  onDragMove(translationY: number): void;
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
  // The handle itself moves when the list scrolls, so the drag is measured in the window.
  const startY = useSharedValue(0);
  const dragEndedAt = useSharedValue(0);
  const pan = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin((event) => startY.set(event.absoluteY))
    .onStart(onDragStart)
    .onUpdate((event) => onDragMove(event.absoluteY - startY.get()))
    .onEnd((_, isCompleted) => {
      dragEndedAt.set(Date.now());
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
          onPress={() => Date.now() - dragEndedAt.get() > PRESS_SUPPRESSION_MS && onPress()}
        />
      </View>
    </GestureDetector>
  );
}
