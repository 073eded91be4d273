import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';
import { ListRow } from './list-row';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  selected: boolean;
  onSelect: () => void;
}

export function RadioRow({ selected, onSelect, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onSelect}
      className="active:opacity-60">
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            name={selected ? 'radiobox-marked' : 'radiobox-blank'}
            size={24}
            colour={selected ? 'primary' : 'muted-foreground'}
          />
        }
      />
    </Pressable>
  );
}
