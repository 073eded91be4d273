import { getCompassPoint } from '@ferngate/domain/compass';
import { TEXT_LIMITS } from '@ferngate/domain/limits';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { EntranceFields, EntranceKind } from '@ferngate/domain/schemas/entrance';
import { truncateText } from '../clean-text';

const KIND_NOUNS: Record<EntranceKind, string> = {
  footpath: 'path',
  parking: 'car park',
  transit: 'stop',
  gate: 'gate',
};

function appendSuffix(label: string, suffix: string): string {
  return truncateText(label, TEXT_LIMITS.entranceLabel.max - suffix.length) + suffix;
}

function countLabels(labels: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const label of labels) counts.set(label, (counts.get(label) ?? 0) + 1);
  return counts;
}

/**
 * Gives the entrances of one area distinct labels. One without a label is named after its direction
 * from `centre`, a repeated label gains its direction, and one that still repeats gains a number.
 */
export function labelEntrances<Entrance extends EntranceFields>(
  entrances: Entrance[],
  centre: LatLon
): Entrance[] {
  const labelCounts = countLabels(entrances.map(({ label }) => label));
  const usedLabels = new Set<string>();

  return entrances.map((entrance) => {
    const direction = getCompassPoint(centre, entrance);
    const directionSuffix =
      labelCounts.get(entrance.label) === 1 ? '' : ` (${direction.toLowerCase()})`;
    const baseLabel = entrance.label
      ? appendSuffix(entrance.label, directionSuffix)
      : `${direction} ${KIND_NOUNS[entrance.kind]}`;

    let label = baseLabel;
    for (let ordinal = 2; usedLabels.has(label); ordinal += 1)
      label = appendSuffix(baseLabel, ` ${ordinal}`);
    usedLabels.add(label);
    return { ...entrance, label };
  });
}
