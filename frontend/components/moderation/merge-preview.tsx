import { formatCount, formatSize } from '@ferngate/domain/format';
import type { Area } from '@ferngate/domain/schemas/area';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OutlineFigure } from '@/components/map/outline-figure';
import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { ErrorState } from '@/components/ui/error-state';
import { ErrorText } from '@/components/ui/error-text';
import { FormScreen } from '@/components/ui/form-screen';
import { ListSection } from '@/components/ui/list-section';
import { RadioRow } from '@/components/ui/radio-row';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useBackInterceptor } from '@/hooks/use-back-interceptor';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useMerge, useMergePreview } from '@/hooks/use-merge';
import { getErrorMessage } from '@/lib/errors';
import { MergeSummary } from './merge-summary';
import { SketchTile } from './sketch-tile';

export interface MergeChoice {
  reportedArea: Area;
  candidate: Area;
}

interface MergePreviewProps extends MergeChoice {
  onBack: () => void;
}

/** The choice of survivor, with a preview of the merge. */
export function MergePreview({ reportedArea, candidate, onBack }: MergePreviewProps): ReactNode {
  const closeScreen = useCloseScreen();
  const [survivor, setSurvivor] = useState(candidate);
  const source = survivor.id === candidate.id ? reportedArea : candidate;
  const pair = { sourceId: source.id, survivorId: survivor.id };
  const preview = useMergePreview(pair);
  const merge = useMerge(() => {
    showToast({ message: `Merged into ${survivor.name}` });
    closeScreen();
  });
  useBackInterceptor(true, onBack);

  async function confirmMerge(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: 'Merge these areas?',
      message: `${source.name} will leave search and the map, and its links will lead to ${survivor.name}. This can’t be undone.`,
      confirmLabel: 'Merge for good',
      destructive: true,
    });
    if (isConfirmed) merge.mutate(pair);
  }

  function renderPreview(): ReactNode {
    if (preview.isError) return <ErrorState error={preview.error} onRetry={preview.refetch} />;
    if (preview.isPending) return <Skeleton className="h-96 rounded-2xl" />;
    return <MergeSummary result={preview.data} sourceName={source.name} />;
  }

  return (
    <FormScreen
      title="Merge areas"
      onBack={onBack}
      caption="2 of 2"
      footer={
        <>
          {merge.isError && <ErrorText message={getErrorMessage(merge.error)} />}
          <Button
            label="Merge areas"
            icon="call-merge"
            disabled={!preview.isSuccess}
            loading={merge.isPending}
            onPress={() => void confirmMerge()}
          />
        </>
      }>
      <View className="gap-1.5">
        <View className="overflow-hidden rounded-2xl border border-border">
          <OutlineFigure
            height={180}
            areas={[survivor, { ...source, colour: 'muted-foreground' }]}
            entrances={[...survivor.entrances, ...(preview.data?.moved.entrances ?? [])]}
          />
        </View>
        <Text variant="caption">The grey outline is dropped.</Text>
      </View>
      <ListSection title="Which one stays?">
        <View role="radiogroup" aria-label="Area to keep">
          {[candidate, reportedArea].map((area) => (
            <RadioRow
              key={area.id}
              leading={<SketchTile area={area} />}
              title={area === reportedArea ? `${area.name} (reported)` : area.name}
              subtitle={[
                formatSize(area.sizeM2),
                formatCount(area.entrances.length, 'entrance'),
                formatCount(area.ratingCount, 'rating'),
              ].join(' · ')}
              selected={area.id === survivor.id}
              onSelect={() => setSurvivor(area)}
            />
          ))}
        </View>
      </ListSection>
      {renderPreview()}
    </FormScreen>
  );
}
