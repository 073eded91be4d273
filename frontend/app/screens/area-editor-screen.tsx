import type { ReactNode } from 'react';
import type { RootScreenProps } from '@/app/navigation-types';
import { AreaEditor } from '@/components/editor/area-editor';
import { AreaLoader } from '@/components/editor/area-loader';
import { useSessionStore } from '@/store/session-store';

export function AreaEditorScreen({ route }: RootScreenProps<'AreaEditor'>): ReactNode {
  const { areaId, start } = route.params ?? {};
  // As the editor's key, this clears the form if another member signs in after a 401.
  const memberId = useSessionStore((state) => (state.user ?? state.expiredUser)?.id);

  if (!areaId) return <AreaEditor key={memberId} start={start} />;
  return (
    <AreaLoader areaId={areaId} title="Edit area">
      {(area) => <AreaEditor key={memberId} area={area} />}
    </AreaLoader>
  );
}
