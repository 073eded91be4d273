import type { Area } from '@ferngate/domain/schemas/area';
import type { CommentWithArea } from '@ferngate/domain/schemas/comment';
import { useState, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { Avatar } from '@/components/account/avatar';
import { InfiniteList } from '@/components/ui/infinite-list';
import { Text } from '@/components/ui/text';
import { useComments } from '@/hooks/use-comments';
import { CommentCard } from './comment-card';
import { CommentMenu } from './comment-menu';

interface CommentListProps {
  area: Area;
  /** Scrolls with the list, above the comments. */
  header: ReactNode;
  onScroll?: ScrollViewProps['onScroll'];
}

export function CommentList({ area, header, onScroll }: CommentListProps): ReactNode {
  const comments = useComments(area.id);
  const [selectedComment, setSelectedComment] = useState<CommentWithArea | null>(null);
  return (
    <>
      <InfiniteList
        source={comments}
        onScroll={onScroll}
        keyExtractor={(comment) => comment.id}
        header={
          <>
            {header}
            <Text variant="heading" className="px-4 pb-2 pt-4">
              Comments
            </Text>
          </>
        }
        empty={
          <Text variant="muted" className="px-4 pb-6">
            No comments yet. Leave a tip for the next visitor.
          </Text>
        }
        renderItem={({ item }) => (
          <CommentCard
            comment={item}
            title={item.authorName}
            leading={<Avatar name={item.userId === null ? null : item.authorName} size={36} />}
            onOpenMenu={() => setSelectedComment({ ...item, areaName: area.name })}
          />
        )}
      />
      <CommentMenu comment={selectedComment} onClose={() => setSelectedComment(null)} />
    </>
  );
}
