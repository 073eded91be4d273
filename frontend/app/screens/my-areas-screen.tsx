import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/app/navigation-types';
import { MemberScreen } from '@/components/account/member-screen';
import { AreaRow } from '@/components/area/area-row';
import { HiddenBadge } from '@/components/comments/status-badges';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { useMyAreas } from '@/hooks/use-account';
import { requireContributor } from '@/services/require-contributor';

export function MyAreasScreen({ navigation }: RootScreenProps<'MyAreas'>): ReactNode {
  const query = useMyAreas();

  async function openAreaEditor(): Promise<void> {
    if (await requireContributor()) navigation.navigate('AreaEditor');
  }

  return (
    <MemberScreen title="My areas">
      <PagedList
        query={query}
        keyExtractor={(area) => area.id}
        renderItem={({ item }) => (
          <AreaRow
            area={item}
            detail={item.status === 'hidden' && <HiddenBadge />}
            onPress={() => navigation.navigate('AreaDetail', { areaId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="vector-polygon"
            title="No areas yet"
            message="Know a place that’s missing? Draw its outline and mark a way in.">
            <Button label="Add an area" icon="plus" onPress={() => void openAreaEditor()} />
          </EmptyState>
        }
      />
    </MemberScreen>
  );
}
