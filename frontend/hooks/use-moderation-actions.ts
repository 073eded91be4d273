import type { CaseAction, CasePage, Target } from '@ferngate/domain/schemas/moderation';
import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/error-toast';
import { showToast } from '@/components/ui/toast';
import { isUndoable } from '@/lib/moderation';
import { queryKeys } from '@/lib/query-keys';
import { refreshArea } from '@/services/area-cache';
import { runAsMember } from '@/services/require-member';
import { useDependencies } from './use-dependencies';
import { CASE_LISTS_KEY } from './use-moderation';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface CaseActionRequest extends Target {
  action: CaseAction;
}

interface SuspensionRequest {
  userId: string;
  displayName: string;
  suspended: boolean;
}

export type CaseActionMutation = UseMutationResult<unknown, Error, CaseActionRequest>;

function describeOutcome({ action, targetType }: CaseActionRequest): string {
  const subject = targetType === 'area' ? 'Area' : 'Comment';
  const messages: Record<CaseAction, string> = {
    hide: `${subject} hidden`,
    restore: `${subject} restored`,
    dismiss: 'Reports dismissed',
    reopen: 'The case is back in the queue',
  };
  return messages[action];
}

/** Takes a case off the screen at once, without waiting for every loaded page to be refetched. */
function removeCachedCase(queryClient: QueryClient, targetId: string): void {
  queryClient.setQueriesData<InfiniteData<CasePage>>(
    { queryKey: CASE_LISTS_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter((item) => item.targetId !== targetId),
        })),
      }
  );
}

/** Hides, dismisses, restores or reopens a case. Hide and Dismiss offer Undo. */
export function useCaseAction(): CaseActionMutation {
  const { api } = useDependencies();
  const queryClient = useQueryClient();

  async function applyAction(request: CaseActionRequest): Promise<void> {
    const { action, ...target } = request;
    // The next case moves under the finger, so this one stays until a double tap would be over.
    const doubleTapTimeout = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    await Promise.all([api.applyCaseAction(action, target), doubleTapTimeout]);
    removeCachedCase(queryClient, target.targetId);
    if (target.targetType === 'area') void refreshArea(target.targetId);
    else void queryClient.invalidateQueries({ queryKey: queryKeys.allComments });

    const undo = {
      label: 'Undo',
      onPress: () => void submitAction({ ...target, action: 'reopen' }),
    };
    showToast({ message: describeOutcome(request), action: isUndoable(action) ? undo : undefined });
  }

  async function submitAction(request: CaseActionRequest): Promise<void> {
    await runAsMember(() => applyAction(request)).catch(showErrorToast);
    // After a failure too: a 409 means that another moderator has changed the lists.
    void queryClient.invalidateQueries({ queryKey: queryKeys.moderation });
  }

  return useMutation({ mutationFn: submitAction });
}

export function useSuspension(): UseMutationResult<unknown, unknown, SuspensionRequest> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ userId, displayName, suspended }: SuspensionRequest) =>
      runAsMember(async () => {
        await (suspended ? api.suspendMember(userId) : api.unsuspendMember(userId));
        showToast({
          message: `${displayName} is ${suspended ? 'suspended' : 'no longer suspended'}`,
        });
        await queryClient.invalidateQueries({ queryKey: queryKeys.moderation });
      }),
    onError: showErrorToast,
  });
}
