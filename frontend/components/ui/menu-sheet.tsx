import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
}

interface MenuSheetProps {
  visible: boolean;
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/**
 * Closes when an item is pressed, and runs the item once it has left the screen: iOS would dismiss
 * a system dialog, such as the share sheet, together with the menu.
 */
export function MenuSheet({ visible, title, items, onClose }: MenuSheetProps): ReactNode {
  const selectedItemRef = useRef<MenuItem | null>(null);

  function selectItem(item: MenuItem): void {
    selectedItemRef.current = item;
    onClose();
  }

  function runSelectedItem(): void {
    const item = selectedItemRef.current;
    selectedItemRef.current = null;
    item?.onPress();
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onHidden={runSelectedItem}>
      <View>
        {items.map((item, index) => (
          <ListRow
            key={index}
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            destructive={item.destructive}
            onPress={() => selectItem(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}
