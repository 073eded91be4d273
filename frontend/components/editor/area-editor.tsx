import type { Area } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { useState, type ReactNode } from 'react';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toast';
import { useAreaDraft } from '@/hooks/use-area-draft';
import { useSaveArea } from '@/hooks/use-area-mutations';
import { useBackInterceptor } from '@/hooks/use-back-interceptor';
import { useSearchCentre } from '@/hooks/use-search-centre';
import { frameOutlineDraft } from '@/lib/outline-draft';
import { DetailsStep } from './details-step';
import { DraftNotice } from './draft-notice';
import { EntrancesStep } from './entrances-step';
import { OutlineStep } from './outline-step';
import { StartPrompt } from './start-prompt';

const STEP_LABELS = {
  outline: '1 of 3 · Outline',
  entrances: '2 of 3 · Entrances',
  details: '3 of 3 · Details',
};

interface AreaEditorProps {
  /** The area to edit. Without it, the editor adds one. */
  area?: Area;
  /** Where to centre the map for a new area. Defaults to the search centre. */
  start?: LatLon;
}

export function AreaEditor({ area, start }: AreaEditorProps): ReactNode {
  const searchCentre = useSearchCentre();
  const { draft, isStored, updateDraft, discardDraft } = useAreaDraft(area, start);
  const saveMutation = useSaveArea(draft);
  const [step, setStep] = useState<keyof typeof STEP_LABELS>('outline');
  const [isResumed, setIsResumed] = useState(isStored);

  useBackInterceptor(step !== 'outline' || isStored, (leaveScreen) => {
    if (saveMutation.isPending) return;
    if (step === 'outline') {
      leaveScreen();
      showToast({ message: 'Your draft is kept for next time' });
    } else {
      saveMutation.reset();
      setStep(step === 'details' ? 'entrances' : 'outline');
    }
  });

  function restartDraft(): void {
    discardDraft();
    setIsResumed(false);
  }

  const banner = (
    <OfflineBanner
      message={`${area ? 'Editing' : 'Adding'} an area needs a connection. Your draft is kept`}
    />
  );
  const headerProps: ScreenHeaderProps = {
    title: area ? 'Edit area' : 'Add an area',
    backIcon: step === 'outline' ? 'close' : 'arrow-left',
    caption: STEP_LABELS[step],
  };

  if (step === 'details') {
    return (
      <DetailsStep
        {...headerProps}
        banner={banner}
        draft={draft}
        saveMutation={saveMutation}
        onChange={(details) => updateDraft({ details })}
      />
    );
  }

  const header = <ScreenHeader {...headerProps} />;
  const initialBbox = frameOutlineDraft(draft.outline, start ?? searchCentre);
  if (!initialBbox) {
    return (
      <Screen banner={banner}>
        {header}
        <StartPrompt />
      </Screen>
    );
  }

  const stepProps = { banner, draft, initialBbox };
  if (step === 'entrances') {
    return (
      <EntrancesStep
        {...stepProps}
        header={header}
        onChange={(entrances) => updateDraft({ entrances })}
        onNext={() => setStep('details')}
      />
    );
  }
  return (
    <OutlineStep
      // Starting again also resets the viewport and the undo history.
      key={isResumed ? 'resumed' : 'fresh'}
      {...stepProps}
      header={
        <>
          {header}
          {isResumed && <DraftNotice onDiscard={restartDraft} />}
        </>
      }
      onChange={(outline) => updateDraft({ outline })}
      onNext={() => setStep('entrances')}
    />
  );
}
