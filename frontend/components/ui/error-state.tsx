import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { getErrorMessage } from '@/lib/errors';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  error?: unknown;
  /** Replaces the message of `error`. */
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Couldn’t load this',
  error,
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  useAnnouncement(title);
  return (
    <EmptyState
      icon="alert-circle-outline"
      colour="destructive"
      title={title}
      message={message ?? getErrorMessage(error)}>
      <Button label="Retry" variant="secondary" icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}
