import { SIGN_IN_CODE_LENGTH, SIGN_IN_LINK_LIFETIME_MINUTES } from '@ferngate/domain/limits';
import { signInCodeSchema } from '@ferngate/domain/schemas/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import { FormTextField } from '@/components/ui/form-text-field';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useDependencies } from '@/hooks/use-dependencies';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { SignInFlow } from '@/hooks/use-sign-in-flow';
import { StepLayout } from './step-layout';

// Checking the length here keeps a missed digit from using up one of the code's attempts.
const codeFormSchema = z.object({
  code: signInCodeSchema.length(SIGN_IN_CODE_LENGTH, `The code has ${SIGN_IN_CODE_LENGTH} digits`),
});

export function CodeStep({ flow, email }: { flow: SignInFlow; email: string }): ReactNode {
  const { api } = useDependencies();
  const form = useSchemaForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => flow.redeemProof({ email, code }),
  });
  const resend = useMutation({
    mutationFn: () => api.requestSignInLink(email),
    onSuccess: () => showToast({ message: 'A new e-mail is on its way' }),
    onError: showErrorToast,
  });

  return (
    <StepLayout
      heading="Check your e-mail"
      description={
        <>
          We sent a link and a code to <Text variant="strong">{email}</Text>. Open the link on this
          phone, or enter the code here.
        </>
      }
      footer={<SubmitButton form={form} label="Continue" />}>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        hint={`${SIGN_IN_CODE_LENGTH} digits. It works once, for ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Button
          variant="link"
          label="Send it again"
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button
          variant="link"
          label="Start again"
          onPress={() => flow.showStep({ name: 'email', email })}
        />
      </View>
    </StepLayout>
  );
}
