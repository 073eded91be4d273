import { ApiError } from '@ferngate/domain/errors';
import type { Area } from '@ferngate/domain/schemas/area';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { askToConfirm } from '@/components/ui/confirm';
import { showErrorToast } from '@/components/ui/error-toast';
import { showToast } from '@/components/ui/toast';
import { useDependencies } from '@/hooks/use-dependencies';
import { hasStatus } from '@/lib/errors';
import { forgetArea, refreshArea, storeArea } from '@/services/area-cache';
import { runAsMember } from '@/services/require-member';
import { saveAreaDraft, type SaveOptions } from '@/services/save-area-draft';
import { NEW_AREA_KEY, removeDraft } from '@/store/draft-store';
import type { AreaDraft } from '@/types/area-draft';

export type SaveAreaMutation = UseMutationResult<void, Error, SaveOptions>;

/** The mutation saves `draft`, removes it from the phone and opens Area Detail. */
export function useSaveArea(draft: AreaDraft): SaveAreaMutation {
  const { api } = useDependencies();
  const navigation = useNavigation();
  const isEdit = draft.base !== null;

  return useMutation({
    mutationFn: (options: SaveOptions) =>
      runAsMember(async () => {
        const area = await saveAreaDraft(api, draft, options);
        await storeArea(area);
        removeDraft(isEdit ? draft.areaId : NEW_AREA_KEY);
        const createAction = isEdit ? StackActions.popTo : StackActions.replace;
        navigation.dispatch(createAction('AreaDetail', { areaId: area.id }));
        showToast({ message: isEdit ? 'Changes saved' : 'Area added. Thank you' });
      }),
    onError: (error) => {
      // The cause may be a change that the phone has not seen, such as another member's entrance.
      if (isEdit && error instanceof ApiError) void refreshArea(draft.areaId);
    },
  });
}

/** Returns a function that asks for confirmation, deletes the area and leaves its screen. */
export function useDeleteArea(): (area: Area) => void {
  const { api } = useDependencies();
  const navigation = useNavigation();

  async function deleteArea(area: Area): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: 'Delete this area?',
      message:
        'Its entrances, ratings and your comments go with it, and it leaves everyone’s favourites. This can’t be undone.',
      confirmLabel: 'Delete area',
      destructive: true,
    });
    if (!isConfirmed) return;

    await runAsMember(async () => {
      await api.deleteArea(area.id);
      removeDraft(area.id);
      if (navigation.isFocused()) navigation.goBack();
      showToast({ message: 'Area deleted' });
      await forgetArea(area.id);
    });
  }

  const { mutate } = useMutation({
    mutationFn: deleteArea,
    onError: (error, area) => {
      showErrorToast(error);
      if (hasStatus(error, 404)) void refreshArea(area.id);
    },
  });

  return mutate;
}
