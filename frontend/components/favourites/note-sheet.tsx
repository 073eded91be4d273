import { TEXT_LIMITS } from '@ferngate/domain/limits';
import { favouriteNoteSchema } from '@ferngate/domain/schemas/favourite';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { CountedTextField } from '@/components/comments/counted-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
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
  const form = useSchemaForm({
    schema: notesSchema,
    defaultValues: { note: favourite.note, mergedNotes: favourite.mergedNotes },
    async onSubmit(notes) {
      // Left out unless edited, so that a merge that happens meanwhile keeps its notes.
      const areMergedNotesEdited = notes.mergedNotes.length < favourite.mergedNotes.length;
      const update = areMergedNotesEdited ? notes : { note: notes.note };
      if (await saveFavouriteNotes(favourite, update)) onClose();
    },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { field } = useController({ control, name: 'mergedNotes' });
  const { value: mergedNotes, onChange: setMergedNotes } = field;

  async function requestClose(): Promise<void> {
    if (await form.confirmClose(isDirty)) onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Note"
      onShow={() => form.setFocus('note')}
      onClose={requestClose}
      footer={<SubmitButton form={form} label="Save note" />}>
      <Text variant="muted">{favourite.area?.name}</Text>
      <CountedTextField
        control={control}
        name="note"
        label="Your note"
        placeholder="Only you can see it"
        limit={TEXT_LIMITS.favouriteNote.max}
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
