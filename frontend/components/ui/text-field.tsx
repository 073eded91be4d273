import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';
import { ErrorText } from './error-text';
import { Text } from './text';
import { TextInputBox, type TextInputBoxProps } from './text-input-box';

export interface TextFieldProps extends Omit<TextInputBoxProps, 'invalid'> {
  label: string;
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

export function TextField({ label, error, hint, className, ...props }: TextFieldProps): ReactNode {
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      <TextInputBox aria-label={label} invalid={Boolean(error)} {...props} />
      <ErrorText message={error} />
      {hint && !error ? <Text variant="muted">{hint}</Text> : null}
    </View>
  );
}
