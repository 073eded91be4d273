import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import type { DragCallbacks } from '@/components/favourites/drag-handle';
import { RecyclingList } from '@/components/ui/recycling-list';
import { useDragReorder, type Drag } from '@/hooks/use-drag-reorder';
import { getShiftDirection } from '@/lib/drag-geometry';

const SHIFT_DURATION_MS = 150;

interface ReorderableListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  items: Item[];
  /** `dragCallbacks` is null for the copy of the row that follows the finger. */
  renderRow(item: Item, dragCallbacks: DragCallbacks | null): ReactNode;
  onDrop(drag: Drag<Item>): void;
}

/** FlashList recycles a row that scrolls away, so a copy above the list is what is dragged. */
export function ReorderableList<Item>({
  items,
  renderRow,
  onDrop,
  ...props
}: ReorderableListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { drag, dragTop, startDrag, moveDrag, endDrag } = useDragReorder(listRef, items, onDrop);
  const isMotionReduced = useReducedMotion();
  const copyStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragTop.get() }] }));
  const draggedItem = drag?.items[drag.fromIndex];
  useScrollToTop(listRef);

  function getShift(index: number): number {
    return drag ? getShiftDirection(index, drag.fromIndex, drag.toIndex) * drag.rowHeight : 0;
  }

  return (
    <View className="flex-1 overflow-hidden">
      <RecyclingList
        {...props}
        ref={listRef}
        data={drag?.items ?? items}
        renderItem={({ item, index }) => (
          <Animated.View
            style={{
              opacity: index === drag?.fromIndex ? 0 : 1,
              transform: [{ translateY: getShift(index) }],
              transitionProperty: 'transform',
              transitionDuration: drag && !isMotionReduced ? SHIFT_DURATION_MS : 0,
            }}>
            <View className="px-4 pb-3">
              {renderRow(item, {
                onDragStart: (windowY) => startDrag(index, windowY),
                onDragMove: moveDrag,
                onDragEnd: endDrag,
              })}
            </View>
          </Animated.View>
        )}
      />
      {draggedItem && (
        <Animated.View aria-hidden style={[styles.copy, copyStyle]}>
          <View className="mx-3 rounded-2xl bg-card shadow-lg">{renderRow(draggedItem, null)}</View>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
