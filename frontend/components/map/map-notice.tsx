import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

interface MapNoticeProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function MapNotice({ message, actionLabel, onAction }: MapNoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <Card
      role="status"
      className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-1">
      <Text variant="muted" className="py-2">
        {message}
      </Text>
      <Button variant="link" label={actionLabel} onPress={onAction} />
    </Card>
  );
}
