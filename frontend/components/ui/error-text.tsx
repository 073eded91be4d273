import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Text } from './text';

/** An error beside a field or a button, which screen readers announce. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="error" role="alert">
      {message}
    </Text>
  );
}
