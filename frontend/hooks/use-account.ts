import type { AccountUpdate, PasswordUpdate } from '@ferngate/domain/schemas/account';
import type { AreaSummary } from '@ferngate/domain/schemas/area';
import type { CommentWithArea } from '@ferngate/domain/schemas/comment';
import type { Page } from '@ferngate/domain/schemas/common';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { ListSource } from '@/components/ui/infinite-list';
import { showToast } from '@/components/ui/toast';
import { showErrorToast } from '@/components/ui/error-toast';
import { flattenPages } from '@/lib/pages';
import { queryKeys } from '@/lib/query-keys';
import { applyCommentChanges, type ShownComment } from '@/services/outbox/apply-changes';
import { runAsMember } from '@/services/require-member';
import { endSession, updateSessionUser } from '@/services/session';
import { shareFile } from '@/services/share-file';
import { useSessionStore } from '@/store/session-store';
import { useDependencies } from './use-dependencies';
import { useMemberPages, type PagedQuery } from './use-member-pages';
import { usePendingChanges } from './use-outbox';

export function useSaveName(): (update: AccountUpdate) => Promise<void> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return async (update) => {
    updateSessionUser(await api.updateAccount(update));
    void queryClient.invalidateQueries({ queryKey: queryKeys.allComments });
  };
}

export function useSavePassword(): (update: PasswordUpdate) => Promise<void> {
  const { api } = useDependencies();
  return async (update) => {
    await api.setPassword(update);
    const { user } = useSessionStore.getState();
    if (user) updateSessionUser({ ...user, hasPassword: true });
  };
}

/** Fetches everything held about the member, and opens the share sheet with it as a JSON file. */
export function useAccountExport(): UseMutationResult<unknown, unknown, void> {
  const { api } = useDependencies();

  async function shareAccountExport(): Promise<void> {
    await shareFile({
      fileName: 'ferngate-my-data.json',
      content: JSON.stringify(await api.exportAccount(), null, 2),
      mimeType: 'application/json',
      uti: 'public.json',
      title: 'Your Ferngate data',
    });
  }

  return useMutation({
    mutationFn: () => runAsMember(shareAccountExport),
    onError: showErrorToast,
  });
}

/** Null while unknown, and when the server has no contact address. */
export function useContactEmail(): string | null {
  const { api } = useDependencies();
  const { data } = useQuery({
    queryKey: queryKeys.about,
    queryFn: () => api.getAbout(),
    staleTime: Infinity,
  });
  return data?.contactEmail ?? null;
}

export function useMyAreas(): PagedQuery<Page<AreaSummary>> {
  return useMemberPages(queryKeys.myAreas, (api, page) => api.listMyAreas(page));
}

/** The member's comments, newest first, with their unsent changes applied. */
export function useMyComments(): ListSource<ShownComment<CommentWithArea>> {
  const query = useMemberPages(queryKeys.myComments, (api, page) => api.listMyComments(page));
  const user = useSessionStore((state) => state.user);
  const changes = usePendingChanges();
  return { ...query, items: applyCommentChanges(flattenPages(query.data), changes, user) };
}

export function useAccountDeletion(): UseMutationResult<
  unknown,
  Error,
  { deleteComments: boolean }
> {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (options: { deleteComments: boolean }) =>
      runAsMember(async () => {
        await api.deleteAccount(options);
        await endSession();
        showToast({ message: 'Your account is deleted' });
      }),
  });
}
