import { accountUpdateSchema } from '@ferngate/domain/schemas/account';
import type { ReactNode } from 'react';
import { NAME_FIELD_PROPS } from '@/components/account/name-field-props';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { SubmitButton } from '@/components/ui/submit-button';
import { useSaveName } from '@/hooks/use-account';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { runAsMember } from '@/services/require-member';
import { useSessionStore } from '@/store/session-store';

export function AccountNameScreen(): ReactNode {
  const saveName = useSaveName();
  const closeScreen = useCloseScreen();
  const displayName = useSessionStore((state) => state.user?.displayName ?? '');
  const form = useSchemaForm({
    schema: accountUpdateSchema,
    defaultValues: { displayName },
    onSubmit: (update) =>
      runAsMember(async () => {
        await saveName(update);
        closeScreen();
      }),
  });

  return (
    <FormScreen title="Change name" footer={<SubmitButton form={form} label="Save name" />}>
      <FormTextField
        {...NAME_FIELD_PROPS}
        autoFocus
        control={form.control}
        name="displayName"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
