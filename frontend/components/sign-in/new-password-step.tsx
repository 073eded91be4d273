import { passwordUpdateSchema } from '@ferngate/domain/schemas/account';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PasswordField } from '@/components/account/password-field';
import { Button } from '@/components/ui/button';
import { SubmitButton } from '@/components/ui/submit-button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { PasswordRejection, SignInFlow } from '@/hooks/use-sign-in-flow';
import { StepLayout } from './step-layout';

interface NewPasswordStepProps {
  flow: SignInFlow;
  rejection: PasswordRejection | undefined;
  onSkip: () => void;
}

export function NewPasswordStep({ flow, rejection, onSkip }: NewPasswordStepProps): ReactNode {
  const form = useSchemaForm({
    schema: passwordUpdateSchema,
    defaultValues: { password: rejection?.password ?? '' },
    onSubmit: ({ password }) => flow.saveNewPassword(password),
  });
  const password = useWatch({ control: form.control, name: 'password' });

  return (
    <StepLayout
      heading="Choose a password"
      description="You’re signed in. Saving a password signs you out on your other devices."
      footer={<SubmitButton form={form} label="Save password" />}>
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="New password"
        error={password === rejection?.password ? rejection.message : undefined}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Button variant="link" label="Not now" className="self-start" onPress={onSkip} />
    </StepLayout>
  );
}
