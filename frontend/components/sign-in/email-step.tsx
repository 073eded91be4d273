import { linkRequestSchema } from '@ferngate/domain/schemas/account';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { SubmitButton } from '@/components/ui/submit-button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { SignInFlow } from '@/hooks/use-sign-in-flow';
import { useSessionStore, type SessionState } from '@/store/session-store';
import { EMAIL_FIELD_PROPS } from './email-field-props';
import { StepLayout } from './step-layout';

const INTRODUCTIONS = {
  visitor: {
    heading: 'Welcome to Ferngate',
    description:
      'We’ll e-mail you a link to sign in. New here? The same link creates your account.',
  },
  expired: {
    heading: 'Please sign in again',
    description: 'You were signed out. Sign in to carry on where you left off.',
  },
  signedIn: {
    heading: 'Confirm it’s you',
    description: 'We’ll e-mail you a link. After that you can choose a password.',
  },
  passwordReset: {
    heading: 'Forgot your password?',
    description: 'We’ll e-mail you a link to sign in and choose a new one.',
  },
};

interface EmailStepProps {
  flow: SignInFlow;
  email: string;
  isPasswordReset: boolean;
}

function getSessionStatus({ user, expiredUser }: SessionState): 'signedIn' | 'expired' | 'visitor' {
  if (user) return 'signedIn';
  return expiredUser ? 'expired' : 'visitor';
}

export function EmailStep({ flow, email, isPasswordReset }: EmailStepProps): ReactNode {
  const sessionStatus = useSessionStore(getSessionStatus);
  const isSignedIn = sessionStatus === 'signedIn';
  const form = useSchemaForm({
    schema: linkRequestSchema,
    defaultValues: { email },
    onSubmit: (values) => flow.requestLink(values.email),
  });

  return (
    <StepLayout
      showsLogo
      {...INTRODUCTIONS[isPasswordReset ? 'passwordReset' : sessionStatus]}
      footer={<SubmitButton form={form} label="E-mail me a link" icon="email-outline" />}>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        readOnly={isSignedIn}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      {!isSignedIn && (
        <Button
          variant="link"
          label="Use a password instead"
          className="self-start"
          onPress={() => flow.showStep({ name: 'password', email: form.getValues('email') })}
        />
      )}
    </StepLayout>
  );
}
