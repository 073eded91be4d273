import { countCodePoints } from '@ferngate/domain/schemas/common';
import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { FormTextField } from '@/components/ui/form-text-field';

interface CountedTextFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  label: string;
  placeholder?: string;
  limit: number;
}

/** A multiline field with a length counter. `maxLength` would cut pasted text and split emoji. */
export function CountedTextField<Values extends FieldValues, Output>({
  limit,
  ...props
}: CountedTextFieldProps<Values, Output>): ReactNode {
  const text: string = useWatch({ control: props.control, name: props.name }) ?? '';
  const length = countCodePoints(text.trim());
  return (
    <FormTextField
      multiline
      hint={`${length.toLocaleString('en-GB')} of ${limit.toLocaleString('en-GB')} characters`}
      {...props}
    />
  );
}
