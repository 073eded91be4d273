import { getEntranceName } from '@ferngate/domain/labels';
import {
  entranceFieldsSchema,
  type Entrance,
  type EntranceFields,
} from '@ferngate/domain/schemas/entrance';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { askToConfirm } from '@/components/ui/confirm';
import { showErrorToast } from '@/components/ui/error-toast';
import { showToast } from '@/components/ui/toast';
import { useDependencies } from '@/hooks/use-dependencies';
import { refreshArea } from '@/services/area-cache';
import { runAsMember } from '@/services/require-member';

type EntranceWrite = (request: () => Promise<unknown>, successMessage: string) => Promise<void>;

/** Returns a function that sends `request` as the member and then returns to Area Detail. */
function useEntranceWrite(areaId: string): EntranceWrite {
  const navigation = useNavigation();
  return (request, successMessage) =>
    runAsMember(async () => {
      await request();
      await refreshArea(areaId);
      if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('AreaDetail', { areaId }));
      showToast({ message: successMessage });
    });
}

/** Returns a function that edits `entrance`, or without it adds one to the area. */
export function useSaveEntrance(
  areaId: string,
  entrance: Entrance | undefined
): (fields: EntranceFields) => Promise<void> {
  const { api } = useDependencies();
  const writeEntrance = useEntranceWrite(areaId);
  const [newId] = useState(() => randomUUID());

  async function createEntrance(fields: EntranceFields): Promise<void> {
    const stored = await api.createEntrance(areaId, { ...fields, id: newId });
    // If an earlier response was lost, `stored` is from that request, and `fields` may be newer.
    if (!shallow(entranceFieldsSchema.parse(stored), fields))
      await api.updateEntrance(newId, fields);
  }

  return (fields) =>
    entrance
      ? writeEntrance(() => api.updateEntrance(entrance.id, fields), 'Entrance saved')
      : writeEntrance(() => createEntrance(fields), 'Entrance added. Thank you');
}

/** The mutation asks for confirmation first. */
export function useDeleteEntrance(areaId: string): UseMutationResult<void, unknown, Entrance> {
  const { api } = useDependencies();
  const writeEntrance = useEntranceWrite(areaId);

  return useMutation({
    mutationFn: async (entrance: Entrance) => {
      const isConfirmed = await askToConfirm({
        title: `Remove ${getEntranceName(entrance)}?`,
        message: 'Nobody will be able to navigate to it. This can’t be undone.',
        confirmLabel: 'Remove',
        destructive: true,
      });
      if (isConfirmed)
        await writeEntrance(() => api.deleteEntrance(entrance.id), 'Entrance removed');
    },
    onError: showErrorToast,
  });
}
