import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';

export function PendingBadge(): ReactNode {
  return <Badge label="Waiting to send" icon="clock-outline" />;
}

export function HiddenBadge(): ReactNode {
  return <Badge label="Hidden from others" icon="eye-off-outline" colour="destructive" />;
}
