import { TEXT_LIMITS } from '@ferngate/domain/limits';
import { favouriteNoteSchema } from '@ferngate/domain/schemas/favourite';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { getErrorMessage } from '@/lib/errors';
import { saveFavouriteNotes } from '@/services/favourite-actions';
import type { ShownFavourite } from '@/services/outbox/apply-changes';

const notesSchema = z.object({ note: favouriteNoteSchema, mergedNotes: z.array(z.string()) });

interface NoteSheetProps {
  favourite: ShownFavourite;
  /** Called once the sheet has closed for good, and can be unmounted. */
  onClosed(): void;
}

export function NoteSheet({ favourite, onClosed }: NoteSheetProps): ReactNode {
  const [isOpen, setIsOpen] = useState(true);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(notesSchema),
    defaultValues: { note: favourite.note, mergedNotes: favourite.mergedNotes },
  });
  const { isDirty, isSubmitting } = formState;
  const { value: mergedNotes, onChange: setMergedNotes } = useController({
    control,
    name: 'mergedNotes',
  }).field;

  async function saveNotes({ note }: z.infer<typeof notesSchema>): Promise<void> {
    // Left out unless edited, so that a merge that happens meanwhile keeps its notes.
    const notes =
      mergedNotes.length === favourite.mergedNotes.length ? { note } : { note, mergedNotes };
    try {
      if (await saveFavouriteNotes(favourite, notes)) setIsOpen(false);
    } catch (error) {
      setError('note', { message: getErrorMessage(error) });
    }
  }

  async function requestClose(): Promise<void> {
    const canClose =
      !isDirty ||
      (await askToConfirm({
        title: 'Discard your changes?',
        message: 'This note hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (!canClose) return;
    // The question has already taken the sheet off the screen.
    if (isDirty) onClosed();
    else setIsOpen(false);
  }

  return (
    <Sheet
      visible={isOpen}
      title={favourite.area?.name ?? 'Note'}
      onClose={requestClose}
      onHidden={isOpen ? undefined : onClosed}
      footer={
        <Button label="Save note" loading={isSubmitting} onPress={handleSubmit(saveNotes)} />
      }>
      <FormTextField
        control={control}
        name="note"
        label="Your note"
        hint={`Only you can see it. Up to ${TEXT_LIMITS.favouriteNote.max} characters.`}
        multiline
        autoFocus
      />
      {mergedNotes.length > 0 && (
        <View>
          <Text variant="label">From areas merged into this one</Text>
          {mergedNotes.map((mergedNote, index) => (
            <View key={index} className="flex-row items-center gap-2">
              <Text selectable className="flex-1">
                {mergedNote}
              </Text>
              <IconButton
                icon="close"
                variant="plain"
                label={`Remove note: ${mergedNote}`}
                onPress={() =>
                  setMergedNotes(mergedNotes.filter((_, otherIndex) => otherIndex !== index))
                }
              />
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}
