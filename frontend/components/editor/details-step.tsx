import { areaDetailsSchema, type AreaDetails } from '@ferngate/domain/schemas/area';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { FormScreen } from '@/components/ui/form-screen';
import type { ScreenHeaderProps } from '@/components/ui/screen-header';
import type { SaveAreaMutation } from '@/hooks/use-area-mutations';
import { getErrorMessage, hasStatus, NetworkError } from '@/lib/errors';
import { createResolver } from '@/lib/form-resolver';
import { getDraftPolygon } from '@/lib/outline-draft';
import { isStaleError } from '@/services/save-area-draft';
import type { AreaDraft, DetailsDraft } from '@/types/area-draft';
import { DetailsFields } from './details-fields';
import { DuplicateSheet } from './duplicate-sheet';
import { StaleEditSheet } from './stale-edit-sheet';

interface DetailsStepProps extends ScreenHeaderProps {
  banner: ReactNode;
  draft: AreaDraft;
  saveMutation: SaveAreaMutation;
  onChange: (details: DetailsDraft) => void;
}

export function DetailsStep({
  draft,
  saveMutation,
  onChange,
  ...screenProps
}: DetailsStepProps): ReactNode {
  const { mutate: saveArea, reset: dismissError, isPending, error } = saveMutation;
  const { control, handleSubmit, subscribe } = useForm<AreaDetails>({
    resolver: createResolver(areaDetailsSchema),
    defaultValues: draft.details,
  });

  const reportChange = useEffectEvent(onChange);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => reportChange({ ...values }),
      }),
    [subscribe]
  );

  const candidates = (hasStatus(error, 409) && error.body.candidates) || [];
  const isShownInSheet = candidates.length > 0 || isStaleError(error);
  const submitForm = handleSubmit(() => saveArea({ overrideConflict: false }));
  const conflictProps = {
    onContinue: () => saveArea({ overrideConflict: true }),
    onClose: dismissError,
  };

  return (
    <FormScreen
      {...screenProps}
      footer={
        <>
          {error && !isShownInSheet && (
            <ErrorText message={`${getErrorMessage(error)}. Your draft is kept.`} />
          )}
          <Button
            label={error instanceof NetworkError ? 'Retry' : 'Save area'}
            loading={isPending}
            onPress={() => void submitForm()}
          />
        </>
      }>
      <DetailsFields control={control} />
      <DuplicateSheet
        {...conflictProps}
        candidates={candidates}
        outline={getDraftPolygon(draft.outline)}
      />
      <StaleEditSheet {...conflictProps} visible={isStaleError(error)} areaId={draft.areaId} />
    </FormScreen>
  );
}
