import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { mergeClasses } from '@/lib/merge-classes';

export interface TextInputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
}

/** The bordered input of `TextField` and `SearchField`. The border shows focus and errors. */
export function TextInputBox({
  leading,
  trailing,
  invalid = false,
  className,
  onFocus,
  onBlur,
  ...props
}: TextInputBoxProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-1.5 rounded-xl border border-border bg-card pl-3',
        !trailing && 'pr-3',
        isFocused && 'border-primary',
        invalid && 'border-destructive',
        className
      )}>
      {leading}
      <TextInput
        placeholderTextColor={palette['muted-foreground']}
        cursorColor={palette.primary}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        // A size without a line height: iOS draws a single-line input off-centre with one.
        className={mergeClasses(
          'min-h-11 min-w-0 flex-1 px-0 py-2.5 font-sans text-[1rem] text-foreground web:outline-none',
          props.multiline && 'max-h-48 min-h-24'
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
