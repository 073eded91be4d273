import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList's default on a phone, in points. Its default in a browser is twice that. */
const DRAW_DISTANCE = 250;

interface RecyclingListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/**
 * Sends each layout event to the cell's current handler. An event can arrive after the cell was
 * recycled, and FlashList's earlier handler throws if its index is no longer in the list.
 */
function Cell({ ref, style, onLayout, children }: ViewProps & { ref: Ref<View> }): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

/** `FlashList` with the settings that every list in the app shares. */
export function RecyclingList<Item>(props: RecyclingListProps<Item>): ReactNode {
  return (
    <FlashList
      CellRendererComponent={Cell}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
