import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { ErrorText } from './error-text';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  /** From `useSchemaForm`. */
  form: { submit: () => void; isSubmitting: boolean; submitError: string | undefined };
}

/** A form's main button, under the error of its last submission. */
export function SubmitButton({ form, ...props }: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorText message={form.submitError} />
      <Button loading={form.isSubmitting} onPress={form.submit} {...props} />
    </>
  );
}
