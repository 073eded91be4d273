import type { Area } from '@ferngate/domain/schemas/area';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton } from '@/components/ui/skeleton';
import { useArea } from '@/hooks/use-area';

interface AreaLoaderProps {
  areaId: string;
  /** The title of the loading and error states. */
  title: string;
  children: (area: Area) => ReactNode;
}

export function AreaLoader({ areaId, title, children }: AreaLoaderProps): ReactNode {
  const { area, error, refetch } = useArea(areaId);
  if (area) return children(area);
  return (
    <Screen>
      <ScreenHeader title={title} backIcon="close" />
      {error ? (
        <ScrollView>
          <ErrorState error={error} onRetry={refetch} />
        </ScrollView>
      ) : (
        <Skeleton className="mx-4 h-96 rounded-2xl" />
      )}
    </Screen>
  );
}
