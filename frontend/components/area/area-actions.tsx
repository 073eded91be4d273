import { canEditArea } from '@ferngate/domain/permissions';
import type { Area } from '@ferngate/domain/schemas/area';
import type { Target } from '@ferngate/domain/schemas/moderation';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ReportSheet } from '@/components/reports/report-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import { showToast } from '@/components/ui/toast';
import { useDeleteArea } from '@/hooks/use-area-mutations';
import { useDependencies } from '@/hooks/use-dependencies';
import { requireContributor } from '@/services/require-contributor';
import { shareGpx } from '@/services/share-gpx';
import { shareAreaLink } from '@/services/share-link';
import { useSessionStore } from '@/store/session-store';

/** Area Detail's Share button, and its menu of the actions that this user may take. */
export function AreaActions({ area }: { area: Area }): ReactNode {
  const navigation = useNavigation();
  const { api } = useDependencies();
  const user = useSessionStore((state) => state.user);
  const deleteArea = useDeleteArea();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<Target | null>(null);
  // A hidden area has no public page and takes no writes.
  const isActive = area.status === 'active';
  const canEdit = isActive && canEditArea(user, area);

  function shareLink(): void {
    void shareAreaLink(area, api.baseUrl);
  }

  function shareGpxFile(): void {
    shareGpx([area], area.name).catch(() => showToast({ message: 'Couldn’t share the GPX file' }));
  }

  async function reportArea(): Promise<void> {
    if (await requireContributor()) setReportTarget({ targetType: 'area', targetId: area.id });
  }

  const items: (MenuItem & { isOffered: boolean })[] = [
    { isOffered: isActive, label: 'Share link', icon: 'link-variant', onPress: shareLink },
    { isOffered: true, label: 'Share as GPX', icon: 'map-marker-path', onPress: shareGpxFile },
    {
      isOffered: isActive,
      label: 'Report',
      icon: 'flag-outline',
      onPress: reportArea,
    },
    {
      isOffered: canEdit,
      label: 'Edit',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('AreaEditor', { areaId: area.id }),
    },
    {
      isOffered: canEdit,
      label: 'Delete',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => deleteArea(area),
    },
  ];

  return (
    <>
      {isActive && <IconButton icon="share-variant-outline" label="Share" onPress={shareLink} />}
      <IconButton icon="dots-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
      <MenuSheet
        visible={isMenuOpen}
        title={area.name}
        items={items.filter((item) => item.isOffered)}
        onClose={() => setIsMenuOpen(false)}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
