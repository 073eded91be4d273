import { canEditComment } from '@ferngate/domain/permissions';
import type { CommentWithArea } from '@ferngate/domain/schemas/comment';
import type { Target } from '@ferngate/domain/schemas/moderation';
import { useState, type ReactNode } from 'react';
import { ReportSheet } from '@/components/reports/report-sheet';
import { askToConfirm } from '@/components/ui/confirm';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import { showErrorToast } from '@/components/ui/error-toast';
import { useSetBlocked } from '@/hooks/use-blocks';
import { toCommentChangeTarget } from '@/lib/comment-area';
import { requireContributor } from '@/services/require-contributor';
import { submitChange } from '@/services/submit-change';
import { useSessionStore } from '@/store/session-store';
import { EditCommentSheet } from './edit-comment-sheet';

interface CommentMenuProps {
  /** Null closes the menu. */
  comment: CommentWithArea | null;
  onClose: () => void;
}

async function deleteComment(comment: CommentWithArea): Promise<void> {
  const isConfirmed = await askToConfirm({
    title: 'Delete this comment?',
    message: 'It will be gone for good. Your rating stays.',
    confirmLabel: 'Delete comment',
    destructive: true,
  });
  if (isConfirmed) await submitChange({ ...toCommentChangeTarget(comment), kind: 'deleteComment' });
}

/** Edit and Delete for the member's own comment; Report and Block for anyone else's. */
export function CommentMenu({ comment, onClose }: CommentMenuProps): ReactNode {
  const user = useSessionStore((state) => state.user);
  const setBlocked = useSetBlocked();
  const [editedComment, setEditedComment] = useState<CommentWithArea | null>(null);
  const [reportTarget, setReportTarget] = useState<Target | null>(null);

  async function openReportSheet(targetId: string): Promise<void> {
    if (await requireContributor()) setReportTarget({ targetType: 'comment', targetId });
  }

  function listItems(): MenuItem[] {
    if (!comment) return [];
    if (canEditComment(user, comment)) {
      return [
        { label: 'Edit', icon: 'pencil-outline', onPress: () => setEditedComment(comment) },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => void deleteComment(comment).catch(showErrorToast),
        },
      ];
    }

    const { id, userId, authorName } = comment;
    const reportItem: MenuItem = {
      label: 'Report',
      icon: 'flag-outline',
      onPress: () => void openReportSheet(id),
    };
    if (userId === null) return [reportItem];
    return [
      reportItem,
      {
        label: `Block ${authorName}`,
        description: 'You won’t see their comments',
        icon: 'account-cancel-outline',
        destructive: true,
        onPress: () => setBlocked({ userId, displayName: authorName }, true),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        visible={comment !== null}
        title="Comment options"
        items={listItems()}
        onClose={onClose}
      />
      <EditCommentSheet comment={editedComment} onClose={() => setEditedComment(null)} />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
