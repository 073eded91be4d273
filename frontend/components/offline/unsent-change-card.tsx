import { formatAge } from '@ferngate/domain/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PendingBadge } from '@/components/comments/status-badges';
import { describeChange } from '@/components/offline/change-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { askToConfirm } from '@/components/ui/confirm';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/error-toast';
import { getDataLayer } from '@/services/active-data-layer';
import { isPendingEntry, type OutboxEntry } from '@/services/outbox/change';

export function UnsentChangeCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { areaName } = entry.change;
  const { icon, summary, text } = describeChange(entry.change);
  const isPending = isPendingEntry(entry);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: 'Discard this change?',
      message: text ? 'It won’t be sent, and what you wrote will be lost.' : 'It won’t be sent.',
      confirmLabel: 'Discard change',
      destructive: true,
    });
    if (isConfirmed) await getDataLayer().outbox.discard(entry).catch(showErrorToast);
  }

  return (
    <Card className="gap-1 pb-1 pt-2">
      <ListRow icon={icon} title={areaName} subtitle={`${summary} · ${formatAge(entry.actedAt)}`} />
      {text ? <Text selectable>{text}</Text> : null}
      {!isPending && <Text variant="error">Not sent: {entry.refusal}</Text>}
      <View className="flex-row flex-wrap items-center justify-between gap-x-6">
        <View className="shrink">
          {isPending ? (
            <PendingBadge />
          ) : (
            <Button
              variant="link"
              icon="refresh"
              label="Retry"
              aria-label={`Retry: ${summary}, ${areaName}`}
              onPress={() => getDataLayer().outbox.retry(entry).catch(showErrorToast)}
            />
          )}
        </View>
        <Button
          variant="destructiveLink"
          label="Discard"
          aria-label={`Discard: ${summary}, ${areaName}`}
          onPress={confirmDiscard}
        />
      </View>
    </Card>
  );
}
