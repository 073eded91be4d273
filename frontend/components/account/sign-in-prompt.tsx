import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { requireMember } from '@/services/require-member';

export function SignInPrompt({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <EmptyState icon="account-outline" title={title} message={message}>
      <Button label="Sign in" onPress={() => void requireMember()} />
    </EmptyState>
  );
}
