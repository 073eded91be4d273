import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/app/navigation-types';
import { CodeStep } from '@/components/sign-in/code-step';
import { EmailStep } from '@/components/sign-in/email-step';
import { JoinStep } from '@/components/sign-in/join-step';
import { LinkStep } from '@/components/sign-in/link-step';
import { NewPasswordStep } from '@/components/sign-in/new-password-step';
import { PasswordStep } from '@/components/sign-in/password-step';
import { useBackInterceptor } from '@/hooks/use-back-interceptor';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useSignInFlow } from '@/hooks/use-sign-in-flow';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactNode {
  const closeScreen = useCloseScreen();
  // A link can arrive during any step. Its token takes precedence until the flow moves on.
  const token = route.params?.token;
  const flow = useSignInFlow({
    onStepChange: () => navigation.setParams({ token: undefined }),
    onFinish: closeScreen,
  });
  const { step, previousStep } = flow;
  useBackInterceptor(previousStep !== undefined, () => {
    if (previousStep) flow.showStep(previousStep);
  });

  if (token) return <LinkStep key={token} flow={flow} token={token} />;
  switch (step.name) {
    case 'email':
    case 'forgotPassword':
      return (
        <EmailStep
          flow={flow}
          email={step.email}
          isPasswordReset={step.name === 'forgotPassword'}
        />
      );
    case 'password':
      return <PasswordStep flow={flow} email={step.email} />;
    case 'code':
      return <CodeStep flow={flow} email={step.email} />;
    case 'join':
      return <JoinStep flow={flow} proof={step.proof} />;
    case 'newPassword':
      return <NewPasswordStep flow={flow} rejection={step.rejection} onSkip={closeScreen} />;
  }
}
