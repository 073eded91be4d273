import { formatAge } from '@ferngate/domain/format';
import type { LogEntry, ModerationAction } from '@ferngate/domain/schemas/moderation';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useSuspension, type CaseActionMutation } from '@/hooks/use-moderation-actions';
import { isUndoable } from '@/lib/moderation';
import { useSessionStore } from '@/store/session-store';
import { CaseActionButton } from './case-action-button';

const ACTION_LABELS: Record<ModerationAction, { verb: string; icon: IconName }> = {
  hide: { verb: 'Hid', icon: 'eye-off-outline' },
  auto_hide: { verb: 'Hid', icon: 'flag-outline' },
  dismiss: { verb: 'Dismissed reports about', icon: 'flag-off-outline' },
  restore: { verb: 'Restored', icon: 'eye-outline' },
  reopen: { verb: 'Reopened reports about', icon: 'undo' },
  merge: { verb: 'Merged', icon: 'call-merge' },
  suspend: { verb: 'Suspended', icon: 'account-cancel-outline' },
  unsuspend: { verb: 'Lifted the suspension of', icon: 'account-check-outline' },
  remove_entrance: { verb: 'Removed an entrance of', icon: 'map-marker-remove-outline' },
};

interface LogEntryCardProps {
  entry: LogEntry;
  /** Only the latest action on a target can be reversed. */
  isLatest: boolean;
  caseMutation: CaseActionMutation;
}

function ReversalButton({ entry, caseMutation }: Omit<LogEntryCardProps, 'isLatest'>): ReactNode {
  const userId = useSessionStore((state) => state.user?.id);
  const suspension = useSuspension();
  const { action, targetType, targetId, targetName } = entry;
  if (targetId === null) return null;

  if (action === 'suspend') {
    return (
      <Button
        variant="link"
        label="Lift"
        aria-label={`Lift suspension of ${targetName}`}
        onPress={() =>
          suspension.mutate({ userId: targetId, displayName: targetName, suspended: false })
        }
      />
    );
  }
  const isCase = targetType === 'area' || targetType === 'comment';
  if (!isCase || !isUndoable(action) || entry.moderatorId !== userId) return null;
  return (
    <CaseActionButton
      mutation={caseMutation}
      action="reopen"
      target={{ targetType, targetId }}
      variant="link"
      label="Undo"
    />
  );
}

export function LogEntryCard({ entry, isLatest, caseMutation }: LogEntryCardProps): ReactNode {
  const { verb, icon } = ACTION_LABELS[entry.action];
  const object =
    entry.targetType === 'comment' ? `a comment on ${entry.targetName}` : entry.targetName;
  return (
    <Card className="py-1.5">
      <ListRow
        icon={icon}
        title={`${verb} ${object}`}
        subtitle={`${entry.moderatorName ?? 'Automatic'} · ${formatAge(entry.createdAt)}`}
        trailing={isLatest && <ReversalButton entry={entry} caseMutation={caseMutation} />}
      />
    </Card>
  );
}
