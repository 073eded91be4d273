import { ENTRANCE_KIND_LABELS } from '@ferngate/domain/labels';
import { ENTRANCE_KINDS, entranceFieldsSchema } from '@ferngate/domain/schemas/entrance';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { FormTextField } from '@/components/ui/form-text-field';
import { Select } from '@/components/ui/select';

export const entranceFormSchema = entranceFieldsSchema.pick({ label: true, kind: true });
type EntranceFormValues = z.infer<typeof entranceFormSchema>;

export const DEFAULT_ENTRANCE_VALUES: EntranceFormValues = { label: '', kind: 'footpath' };

const KIND_OPTIONS = ENTRANCE_KINDS.map((kind) => ({
  value: kind,
  label: ENTRANCE_KIND_LABELS[kind].text,
}));

interface EntranceFieldsProps {
  control: Control<EntranceFormValues>;
  onSubmit: () => void;
}

export function EntranceFields({ control, onSubmit }: EntranceFieldsProps): ReactNode {
  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Select
            label="Kind"
            value={field.value}
            options={KIND_OPTIONS}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="label"
        label="Label (optional)"
        placeholder="Such as North gate"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
