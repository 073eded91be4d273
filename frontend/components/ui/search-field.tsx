import { TEXT_LIMITS } from '@ferngate/domain/limits';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInputBox, type TextInputBoxProps } from './text-input-box';

interface SearchFieldProps extends TextInputBoxProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText, ...props }: SearchFieldProps): ReactNode {
  return (
    <TextInputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={TEXT_LIMITS.query.max}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" colour="muted-foreground" />}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close"
            label="Clear text"
            colour="muted-foreground"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
