import type { CommentWithArea } from '@ferngate/domain/schemas/comment';
import { useState, type ReactNode } from 'react';
import type { RootScreenProps } from '@/app/navigation-types';
import { MemberScreen } from '@/components/account/member-screen';
import { CommentCard } from '@/components/comments/comment-card';
import { CommentMenu } from '@/components/comments/comment-menu';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { InfiniteList } from '@/components/ui/infinite-list';
import { useMyComments } from '@/hooks/use-account';
import { getCommentAreaName } from '@/lib/comment-area';

export function MyCommentsScreen({ navigation }: RootScreenProps<'MyComments'>): ReactNode {
  const comments = useMyComments();
  const [selectedComment, setSelectedComment] = useState<CommentWithArea | null>(null);

  return (
    <>
      <MemberScreen title="My comments">
        <InfiniteList
          source={comments}
          keyExtractor={(comment) => comment.id}
          renderItem={({ item }) => (
            <CommentCard
              comment={item}
              title={getCommentAreaName(item)}
              leading={<IconTile icon="map-marker-outline" />}
              onPressTitle={() => navigation.navigate('AreaDetail', { areaId: item.areaId })}
              onOpenMenu={() => setSelectedComment(item)}
            />
          )}
          empty={
            <EmptyState
              icon="comment-outline"
              title="No comments yet"
              message="Open an area you’ve visited and tap Comment to leave a tip."
            />
          }
        />
      </MemberScreen>
      {/* Outside MemberScreen, so that an edit in progress outlives an expired session. */}
      <CommentMenu comment={selectedComment} onClose={() => setSelectedComment(null)} />
    </>
  );
}
