import type { BlockedMember } from '@ferngate/domain/schemas/account';
import type { Page } from '@ferngate/domain/schemas/common';
import { useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/error-toast';
import { showToast } from '@/components/ui/toast';
import { queryKeys } from '@/lib/query-keys';
import { getDataLayer } from '@/services/active-data-layer';
import { ignoreCacheError } from '@/services/cache/cache-context';
import { removeAuthorComments } from '@/services/cache/comments-query';
import { runAsMember } from '@/services/require-member';
import { useDependencies } from './use-dependencies';
import { useMemberPages, type PagedQuery } from './use-member-pages';

/** Returns a function that blocks or unblocks a member at once, and offers Undo. */
export function useSetBlocked(): (member: BlockedMember, isBlocked: boolean) => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();

  async function saveBlock(userId: string, isBlocked: boolean): Promise<void> {
    await (isBlocked ? api.blockMember(userId) : api.unblockMember(userId));
    if (isBlocked) await removeAuthorComments(getDataLayer(), userId).catch(ignoreCacheError);
    void queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
    void queryClient.invalidateQueries({ queryKey: queryKeys.allComments });
  }

  return ({ userId, displayName }, isBlocked) => {
    function undoBlock(): void {
      runAsMember(() => saveBlock(userId, !isBlocked)).catch(showErrorToast);
    }

    runAsMember(async () => {
      await saveBlock(userId, isBlocked);
      showToast({
        message: `${isBlocked ? 'Blocked' : 'Unblocked'} ${displayName}`,
        action: { label: 'Undo', onPress: undoBlock },
      });
    }).catch(showErrorToast);
  };
}

export function useBlockedMembers(): PagedQuery<Page<BlockedMember>> {
  return useMemberPages(queryKeys.blocks, (api, page) => api.listBlocks(page));
}
