import { TEXT_LIMITS } from '@ferngate/domain/limits';
import { favouriteNoteSchema } from '@ferngate/domain/schemas/favourite';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { confirmDiscard } from '@/components/ui/confirm-discard';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { saveFavouriteNotes } from '@/services/favourite-actions';
import type { ShownFavourite } from '@/services/outbox/apply-changes';

const notesSchema = z.object({ note: favouriteNoteSchema, mergedNotes: z.array(z.string()) });

interface NoteSheetProps {
  favourite: ShownFavourite;
  visible: boolean;
  onClose(): void;
}

export function NoteSheet({ favourite, visible, onClose }: NoteSheetProps): ReactNode {
  const { control, submit, isSubmitting, submitError } = useSchemaForm({
    schema: notesSchema,
    defaultValues: { note: favourite.note, mergedNotes: favourite.mergedNotes },
    async onSubmit(notes) {
      // Left out unless edited, so that a merge that happens meanwhile keeps its notes.
      const areMergedNotesEdited = notes.mergedNotes.length < favourite.mergedNotes.length;
      const update = areMergedNotesEdited ? notes : { note: notes.note };
      if (await saveFavouriteNotes(favourite, update)) onClose();
    },
  });
  const { isDirty } = useFormState({ control });
  const { field } = useController({ control, name: 'mergedNotes' });
  const { value: mergedNotes, onChange: setMergedNotes } = field;

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Note"
      onClose={requestClose}
      footer={<Button label="Save note" loading={isSubmitting} onPress={submit} />}>
      <Text variant="muted">{favourite.area?.name}</Text>
      <FormTextField
        control={control}
        name="note"
        label="Your note"
        hint={`Only you can see it. Up to ${TEXT_LIMITS.favouriteNote.max} characters.`}
        error={submitError}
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
