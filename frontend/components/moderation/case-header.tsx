import { formatAge, formatCount } from '@ferngate/domain/format';
import { AREA_TYPE_LABELS } from '@ferngate/domain/labels';
import type { ModerationCase } from '@ferngate/domain/schemas/moderation';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SketchTile } from './sketch-tile';

function describeReports({ reports }: ModerationCase): string {
  const [oldestReport] = reports;
  if (!oldestReport) return 'No reports';
  return `${formatCount(reports.length, 'report')} · ${formatAge(oldestReport.createdAt)}`;
}

/** Names the case's target, and opens its area. */
export function CaseHeader({ moderationCase }: { moderationCase: ModerationCase }): ReactNode {
  const navigation = useNavigation();
  const { targetType, target } = moderationCase;
  const chevron = <Icon name="chevron-right" colour="muted-foreground" />;

  return targetType === 'area' ? (
    <ListRow
      leading={<SketchTile area={target} />}
      title={target.name}
      subtitle={`${AREA_TYPE_LABELS[target.type].text} · ${describeReports(moderationCase)}`}
      trailing={chevron}
      onPress={() => navigation.navigate('AreaDetail', { areaId: target.id })}
    />
  ) : (
    <ListRow
      icon="comment-outline"
      title={`Comment on ${target.areaName ?? 'a hidden area'}`}
      subtitle={describeReports(moderationCase)}
      trailing={chevron}
      onPress={() => navigation.navigate('AreaDetail', { areaId: target.areaId })}
    />
  );
}
