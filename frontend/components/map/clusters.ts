import { measurePixelDistance, type Point, type Projection } from '@ferngate/domain/projection';
import type { Cluster } from '@ferngate/domain/schemas/search';

const MIN_CLUSTER_SPACING = 56;

/** Adds each cluster's count to a larger one that it would crowd on screen. The total is kept. */
export function mergeCrowdedClusters(
  clusters: readonly Cluster[],
  projection: Projection
): Cluster[] {
  const groups: { cluster: Cluster; point: Point }[] = [];
  for (const cluster of [...clusters].sort((first, second) => second.count - first.count)) {
    const point = projection.project(cluster);
    const group = groups.find(
      (other) => measurePixelDistance(point, other.point) < MIN_CLUSTER_SPACING
    );
    if (group) group.cluster.count += cluster.count;
    else groups.push({ cluster: { ...cluster }, point });
  }
  return groups.map((group) => group.cluster);
}

/** `950`, `1.2k`, `34k`, `1M`. Hermes has no compact number notation on iOS. */
export function formatClusterCount(count: number): string {
  if (count < 1000) return String(count);
  const rounded = Number(count.toPrecision(2));
  return rounded < 1_000_000 ? `${rounded / 1000}k` : `${rounded / 1_000_000}M`;
}
