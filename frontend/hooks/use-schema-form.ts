import { ApiError } from '@ferngate/domain/errors';
import {
  useForm,
  type FieldPath,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { confirmDiscard } from '@/components/ui/confirm-discard';
import { getErrorMessage } from '@/lib/errors';
import { createResolver } from '@/lib/form-resolver';

interface SchemaFormOptions<Input extends FieldValues, Output> extends Pick<
  UseFormProps<Input>,
  'defaultValues' | 'values'
> {
  schema: z.ZodType<Output, Input>;
  onSubmit: (values: Output) => Promise<void>;
}

interface SchemaForm<Input extends FieldValues, Output> extends Pick<
  UseFormReturn<Input, unknown, Output>,
  'control' | 'getValues' | 'reset' | 'setFocus'
> {
  submit: () => void;
  /** Whether the form may close: never during a submission, and with changes only after asking. */
  confirmClose: (hasChanges: boolean) => Promise<boolean>;
  isSubmitting: boolean;
  /** The message of a rejection of `onSubmit` that names none of the form's fields. */
  submitError: string | undefined;
}

/** A form that validates with `schema` and shows a rejection of `onSubmit` at the field it names. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  onSubmit,
  ...formProps
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const {
    control,
    getValues,
    handleSubmit,
    reset,
    setError,
    setFocus,
    formState: { errors, isSubmitting },
  } = useForm<Input, unknown, Output>({ ...formProps, resolver: createResolver(schema) });

  function isFormField(field: string | undefined): field is FieldPath<Input> {
    return field !== undefined && field in getValues();
  }

  function showSubmitError(error: unknown): void {
    const field = error instanceof ApiError ? error.body.field : undefined;
    setError(isFormField(field) ? field : 'root', { message: getErrorMessage(error) });
  }

  function submit(): void {
    // The keyboard's return key stays active while the submit button is loading.
    if (isSubmitting) return;
    void handleSubmit((values) => onSubmit(values).catch(showSubmitError))();
  }

  async function confirmClose(hasChanges: boolean): Promise<boolean> {
    if (isSubmitting) return false;
    return !hasChanges || confirmDiscard();
  }

  return {
    control,
    getValues,
    reset,
    setFocus,
    submit,
    confirmClose,
    isSubmitting,
    submitError: errors.root?.message,
  };
}
