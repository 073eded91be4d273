import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import type { SignInFlow } from '@/hooks/use-sign-in-flow';
import { getErrorMessage, hasStatus } from '@/lib/errors';
import { StepLayout } from './step-layout';

/** Redeems `token` as soon as it is shown. */
export function LinkStep({ flow, token }: { flow: SignInFlow; token: string }): ReactNode {
  const { mutate: redeemProof, error } = useMutation({ mutationFn: flow.redeemProof });
  useEffect(() => redeemProof({ token }), [redeemProof, token]);

  if (!error) {
    return (
      <StepLayout
        heading="Signing you in"
        description="This only takes a moment."
        footer={<Button loading label="Checking your link" />}
      />
    );
  }

  const isLinkInvalid = hasStatus(error, 401) || hasStatus(error, 422);
  return (
    <StepLayout
      heading="Couldn’t sign you in"
      description={getErrorMessage(error)}
      footer={
        isLinkInvalid ? (
          <Button label="Get a new link" onPress={flow.restart} />
        ) : (
          <Button label="Retry" icon="refresh" onPress={() => redeemProof({ token })} />
        )
      }
    />
  );
}
