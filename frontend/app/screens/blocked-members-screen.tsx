import type { ReactNode } from 'react';
import { Avatar } from '@/components/account/avatar';
import { MemberScreen } from '@/components/account/member-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { useBlockedMembers, useSetBlocked } from '@/hooks/use-blocks';

export function BlockedMembersScreen(): ReactNode {
  const query = useBlockedMembers();
  const setBlocked = useSetBlocked();
  return (
    <MemberScreen title="Blocked members">
      <PagedList
        query={query}
        keyExtractor={(member) => member.userId}
        renderItem={({ item }) => (
          <Card className="py-1.5">
            <ListRow
              title={item.displayName}
              leading={<Avatar name={item.displayName} size={40} />}
              trailing={
                <Button
                  variant="link"
                  label="Unblock"
                  aria-label={`Unblock ${item.displayName}`}
                  onPress={() => setBlocked(item, false)}
                />
              }
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="Nobody is blocked"
            message="To stop seeing someone’s comments, choose Block in the options of one of them. They aren’t told."
          />
        }
      />
    </MemberScreen>
  );
}
