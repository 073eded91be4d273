import { passwordSignInSchema } from '@ferngate/domain/schemas/account';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PasswordField } from '@/components/account/password-field';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { SubmitButton } from '@/components/ui/submit-button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { SignInFlow } from '@/hooks/use-sign-in-flow';
import { EMAIL_FIELD_PROPS } from './email-field-props';
import { StepLayout } from './step-layout';

export function PasswordStep({ flow, email }: { flow: SignInFlow; email: string }): ReactNode {
  const form = useSchemaForm({
    schema: passwordSignInSchema,
    defaultValues: { email, password: '' },
    onSubmit: flow.signInWithPassword,
  });

  return (
    <StepLayout
      showsLogo
      heading="Welcome back"
      description="Sign in with your e-mail address and password."
      footer={<SubmitButton form={form} label="Sign in" />}>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Button
          variant="link"
          label="Forgot password?"
          onPress={() => flow.showStep({ name: 'forgotPassword', email: form.getValues('email') })}
        />
        <Button
          variant="link"
          label="Use a link instead"
          onPress={() => flow.showStep({ name: 'email', email: form.getValues('email') })}
        />
      </View>
    </StepLayout>
  );
}
