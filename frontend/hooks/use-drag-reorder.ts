import type { FlashListRef } from '@shopify/flash-list';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { findRowIndex, getAutoScrollSpeed } from '@/lib/drag-geometry';

export interface Drag<Item> {
  /** The list when the drag began. A refresh must not move rows under the finger. */
  items: Item[];
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

/** What changes on every frame, and so is kept out of React state. */
interface Motion {
  /** The row's distance from the top of the viewport when it was picked up. */
  startTop: number;
  startWindowY: number;
  offset: number;
  translationY: number;
  toIndex: number;
  frameId: number;
}

interface DragReorder<Item> {
  drag: Drag<Item> | null;
  /** The dragged row's distance from the top of the list's viewport. */
  dragTop: SharedValue<number>;
  startDrag(index: number, windowY: number): void;
  moveDrag(windowY: number): void;
  endDrag(isCompleted: boolean): void;
}

/** Drags a row of a FlashList, scrolling while it is held near an edge. */
export function useDragReorder<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  items: Item[],
  onDrop: (drag: Drag<Item>) => void
): DragReorder<Item> {
  const [drag, setDrag] = useState<Drag<Item> | null>(null);
  const activeRef = useRef<{ start: Drag<Item>; motion: Motion } | null>(null);
  const dragTop = useSharedValue(0);

  useEffect(
    () => () => {
      if (activeRef.current) cancelAnimationFrame(activeRef.current.motion.frameId);
    },
    []
  );

  function advanceDrag(elapsedMs: number): void {
    const list = listRef.current;
    if (!list || !activeRef.current) return;
    const { start, motion } = activeRef.current;
    const viewportHeight = list.getWindowSize().height;
    const headerHeight = list.getFirstItemOffset();
    const top = motion.startTop + motion.translationY;
    const middle = top + start.rowHeight / 2;
    dragTop.set(Math.max(0, Math.min(viewportHeight - start.rowHeight, top)));

    const speed = getAutoScrollSpeed(middle, viewportHeight);
    // A row that is picked up near an edge scrolls the list only once it moves towards that edge.
    if (speed * motion.translationY > 0 && elapsedMs > 0) {
      const maxOffset = headerHeight + list.getChildContainerDimensions().height - viewportHeight;
      motion.offset = Math.max(0, Math.min(maxOffset, motion.offset + speed * elapsedMs));
      list.scrollToOffset({ offset: motion.offset, animated: false });
    }

    const rows = start.items.flatMap((_, index) => list.getLayout(index) ?? []);
    const toIndex = findRowIndex(
      rows,
      motion.offset - headerHeight + Math.max(0, Math.min(viewportHeight, middle))
    );
    if (toIndex === motion.toIndex) return;
    motion.toIndex = toIndex;
    setDrag({ ...start, toIndex });
    void selectionAsync();
  }

  function requestFrame(motion: Motion, previousTime?: number): void {
    motion.frameId = requestAnimationFrame((time) => {
      advanceDrag(time - (previousTime ?? time));
      requestFrame(motion, time);
    });
  }

  function startDrag(index: number, windowY: number): void {
    const list = listRef.current;
    const row = list?.getLayout(index);
    if (!list || !row || activeRef.current) return;

    const offset = list.getAbsoluteLastScrollOffset();
    const start = { items, fromIndex: index, toIndex: index, rowHeight: row.height };
    const motion = {
      startTop: list.getFirstItemOffset() + row.y - offset,
      startWindowY: windowY,
      offset,
      translationY: 0,
      toIndex: index,
      frameId: 0,
    };
    activeRef.current = { start, motion };
    setDrag(start);
    advanceDrag(0);
    requestFrame(motion);
    void selectionAsync();
  }

  function moveDrag(windowY: number): void {
    if (!activeRef.current) return;
    const { motion } = activeRef.current;
    motion.translationY = windowY - motion.startWindowY;
    advanceDrag(0);
  }

  function endDrag(isCompleted: boolean): void {
    if (!activeRef.current) return;
    const { start, motion } = activeRef.current;
    cancelAnimationFrame(motion.frameId);
    activeRef.current = null;
    setDrag(null);
    if (isCompleted && motion.toIndex !== start.fromIndex)
      onDrop({ ...start, toIndex: motion.toIndex });
  }

  return { drag, dragTop, startDrag, moveDrag, endDrag };
}
