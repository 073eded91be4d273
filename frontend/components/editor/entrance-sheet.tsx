import type { EntranceCreate } from '@ferngate/domain/schemas/entrance';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { createResolver } from '@/lib/form-resolver';
import { DEFAULT_ENTRANCE_VALUES, EntranceFields, entranceFormSchema } from './entrance-fields';

type EntranceCallback = (entrance: EntranceCreate) => void;

interface EntranceSheetProps {
  /** Null closes the sheet. */
  entrance: EntranceCreate | null;
  onDone: EntranceCallback;
  onMove: EntranceCallback;
  onRemove: EntranceCallback;
}

/** The kind and label of one entrance of a draft. Closing the sheet keeps what was typed. */
export function EntranceSheet({
  entrance,
  onDone,
  onMove,
  onRemove,
}: EntranceSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: createResolver(entranceFormSchema),
    values: entrance ?? DEFAULT_ENTRANCE_VALUES,
  });

  function submitForm(onValid: EntranceCallback): void {
    if (entrance) void handleSubmit((values) => onValid({ ...entrance, ...values }))();
  }

  return (
    <Sheet
      visible={entrance !== null}
      title="Entrance"
      onClose={() => submitForm(onDone)}
      footer={<Button label="Done" onPress={() => submitForm(onDone)} />}>
      <EntranceFields control={control} onSubmit={() => submitForm(onDone)} />
      <View className="-my-2 flex-row flex-wrap justify-between gap-x-4">
        <Button variant="link" icon="cursor-move" label="Move" onPress={() => submitForm(onMove)} />
        <Button
          variant="destructiveLink"
          icon="trash-can-outline"
          label="Remove"
          onPress={() => entrance && onRemove(entrance)}
        />
      </View>
    </Sheet>
  );
}
