import type { Point, Projection } from '@ferngate/domain/projection';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { useState, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { TAP_MAX_DURATION_MS } from '@/hooks/use-map-gestures';
import { normalisePoint } from '@/lib/outline-draft';

const HANDLE_SIZE = 44;
const MIN_DRAG_DISTANCE = 6;

interface DragHandleProps {
  /** The accessible name. */
  label: string;
  projection: Projection;
  position: LatLon;
  onPress?: () => void;
  /** Called during a drag, and with null when it ends or is cancelled. */
  onDrag?: (position: LatLon | null) => void;
  onDrop: (position: LatLon) => void;
  children?: ReactNode;
}

/** A touch target on the map that can be pressed or dragged. */
export function DragHandle({
  label,
  projection,
  position,
  onPress,
  onDrag,
  onDrop,
  children,
}: DragHandleProps): ReactNode {
  const [draggedPoint, setDraggedPoint] = useState<Point | null>(null);
  const origin = projection.project(position);
  const { width, height } = projection.size;
  const isOutside = origin.x < 0 || origin.y < 0 || origin.x > width || origin.y > height;
  // The panel can grow over the origin during a drag, which must still end.
  if (isOutside && !draggedPoint) return null;

  function getDraggedPoint(event: PanGestureHandlerEventPayload): Point {
    return {
      x: Math.min(Math.max(origin.x + event.translationX, 1), width - 1),
      y: Math.min(Math.max(origin.y + event.translationY, 1), height - 1),
    };
  }

  const dragGesture = Gesture.Pan()
    .withTestId(`Drag ${label}`)
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onUpdate((event) => {
      const point = getDraggedPoint(event);
      setDraggedPoint(point);
      onDrag?.(projection.unproject(point));
    })
    .onEnd((event, isSuccess) => {
      if (isSuccess) onDrop(normalisePoint(projection.unproject(getDraggedPoint(event))));
      setDraggedPoint(null);
      onDrag?.(null);
    });

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(TAP_MAX_DURATION_MS)
    .onStart(({ pointerType }) => {
      if (pointerType !== PointerType.KEY) onPress?.();
    });

  /**
   * A key press has no position. Touches are left to `tapGesture`, because `Pressable` can also
   * report the end of a drag, or the tap on the map that created this handle.
   */
  function handleKeyPress({ nativeEvent }: GestureResponderEvent): void {
    if (!nativeEvent.pageX) onPress?.();
  }

  const { x, y } = draggedPoint ?? origin;
  const frame = {
    left: x - HANDLE_SIZE / 2,
    top: y - HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
  };
  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View collapsable={false} className="absolute" style={frame}>
        <Pressable
          role={onPress ? 'button' : 'img'}
          aria-label={label}
          onPress={handleKeyPress}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onPress}
          className="flex-1 items-center justify-center rounded-full active:bg-primary/20">
          {children}
        </Pressable>
      </View>
    </GestureDetector>
  );
}
