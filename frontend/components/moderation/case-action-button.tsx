import type { CaseAction, Target } from '@ferngate/domain/schemas/moderation';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import type { CaseActionMutation } from '@/hooks/use-moderation-actions';

interface CaseActionButtonProps extends ButtonProps {
  /** Owned by the list, because FlashList reuses a row and its state for other cases. */
  mutation: CaseActionMutation;
  action: CaseAction;
  target: Target;
}

export function CaseActionButton({
  mutation,
  action,
  target,
  ...props
}: CaseActionButtonProps): ReactNode {
  const { targetType, targetId } = target;
  const pendingAction =
    mutation.isPending && mutation.variables.targetId === targetId
      ? mutation.variables.action
      : null;
  return (
    <Button
      loading={pendingAction === action}
      disabled={pendingAction !== null}
      onPress={() => mutation.mutate({ action, targetType, targetId })}
      {...props}
    />
  );
}
