import { TEXT_LIMITS } from '@ferngate/domain/limits';
import { commentUpdateSchema, type CommentWithArea } from '@ferngate/domain/schemas/comment';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { toCommentChangeTarget } from '@/lib/comment-area';
import { submitChange } from '@/services/submit-change';
import { CountedTextField } from './counted-text-field';

interface EditCommentSheetProps {
  /** Null closes the sheet. */
  comment: CommentWithArea | null;
  onClose: () => void;
}

export function EditCommentSheet({ comment, onClose }: EditCommentSheetProps): ReactNode {
  const savedText = comment?.text ?? '';
  const form = useSchemaForm({
    schema: commentUpdateSchema,
    values: { text: savedText },
    async onSubmit({ text }) {
      if (comment && text !== savedText) {
        const outcome = await submitChange({
          ...toCommentChangeTarget(comment),
          kind: 'updateComment',
          text,
        });
        if (outcome === 'cancelled') return;
      }
      onClose();
    },
  });

  async function requestClose(): Promise<void> {
    if (await form.confirmClose(form.getValues('text') !== savedText)) onClose();
  }

  return (
    <Sheet
      visible={comment !== null}
      title="Edit comment"
      onClose={() => void requestClose()}
      footer={<SubmitButton form={form} label="Save comment" />}>
      {comment?.status === 'hidden' && (
        <Text variant="muted">This comment stays hidden until a moderator restores it.</Text>
      )}
      <CountedTextField
        control={form.control}
        name="text"
        label="Your comment"
        limit={TEXT_LIMITS.comment.max}
      />
    </Sheet>
  );
}
