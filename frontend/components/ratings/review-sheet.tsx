import { TEXT_LIMITS } from '@ferngate/domain/limits';
import type { Area } from '@ferngate/domain/schemas/area';
import { commentUpdateSchema } from '@ferngate/domain/schemas/comment';
import { createTextSchema } from '@ferngate/domain/schemas/common';
import { starsSchema } from '@ferngate/domain/schemas/rating';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { CountedTextField } from '@/components/comments/counted-text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { showErrorToast } from '@/components/ui/error-toast';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { submitChange } from '@/services/submit-change';
import { StarInput } from './star-input';

export type ReviewMode = 'rate' | 'comment';

interface ReviewSheetProps {
  area: Area;
  /** `rate` requires stars and `comment` requires text. Null closes the sheet. */
  mode: ReviewMode | null;
  onClose: () => void;
}

const optionalTextSchema = createTextSchema('Comment', { ...TEXT_LIMITS.comment, min: 0 });

export function ReviewSheet({ area, mode, onClose }: ReviewSheetProps): ReactNode {
  const changeTarget = { areaId: area.id, areaName: area.name };
  const savedStars = area.myRating ?? null;
  const isRating = mode === 'rate';

  const form = useSchemaForm({
    schema: z.object({
      // `stars` stays null until the member taps one, so a comment never rewrites their rating.
      stars: isRating && savedStars === null ? starsSchema : starsSchema.nullable(),
      text: isRating ? optionalTextSchema : commentUpdateSchema.shape.text,
    }),
    defaultValues: { stars: null, text: '' },
    async onSubmit({ stars, text }) {
      if (stars !== null) {
        const outcome = await submitChange({ ...changeTarget, kind: 'setRating', stars });
        if (outcome === 'cancelled') return;
      }
      if (text !== '') {
        const commentId = randomUUID();
        const outcome = await submitChange({
          ...changeTarget,
          kind: 'createComment',
          commentId,
          text,
        });
        if (outcome === 'cancelled') return;
      }
      closeSheet();
      showToast({ message: isRating ? 'Rating saved' : 'Comment saved' });
    },
  });

  function closeSheet(): void {
    onClose();
    form.reset();
  }

  async function requestClose(): Promise<void> {
    if (await form.confirmClose(form.getValues('text').trim() !== '')) closeSheet();
  }

  async function removeRating(): Promise<void> {
    if ((await submitChange({ ...changeTarget, kind: 'deleteRating' })) === 'cancelled') return;
    showToast({ message: 'Rating removed' });
    await requestClose();
  }

  return (
    <Sheet
      visible={mode !== null}
      title="Rate & Comment"
      onClose={() => void requestClose()}
      footer={<SubmitButton form={form} label={isRating ? 'Save rating' : 'Post comment'} />}>
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarInput
            label={isRating ? 'Your rating' : 'Your rating (optional)'}
            value={field.value ?? savedStars}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <CountedTextField
        control={form.control}
        name="text"
        label={isRating ? 'Your comment (optional)' : 'Your comment'}
        placeholder="What should others know?"
        limit={TEXT_LIMITS.comment.max}
      />
      {isRating && savedStars !== null && (
        <Button
          variant="destructiveLink"
          label="Remove my rating"
          className="self-start"
          onPress={() => void removeRating().catch(showErrorToast)}
        />
      )}
    </Sheet>
  );
}
