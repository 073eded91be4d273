import { measureDistanceM, measureDistanceToOutlineM } from './geometry';
import { DUPLICATE_ENTRANCE_DISTANCE_M, MAX_ENTRANCE_DISTANCE_M } from './limits';
import type { Area } from './schemas/area';
import type { EntranceCreate } from './schemas/entrance';
import type { MergeResult } from './schemas/moderation';

interface EntranceMergePlan {
  moved: MergeResult['moved']['entrances'];
  dropped: MergeResult['dropped']['entrances'];
}

/** Decides which of the source's entrances move to the survivor. The rest stay on the source. */
export function planEntranceMerge(
  sourceEntrances: EntranceCreate[],
  survivor: Pick<Area, 'geometry' | 'entrances'>
): EntranceMergePlan {
  const plan: EntranceMergePlan = { moved: [], dropped: [] };
  for (const { id, lat, lon, label, kind } of sourceEntrances) {
    const entrance = { id, lat, lon, label, kind };
    const isDuplicate = survivor.entrances.some(
      (other) =>
        other.kind === kind && measureDistanceM(other, entrance) <= DUPLICATE_ENTRANCE_DISTANCE_M
    );
    if (isDuplicate) {
      plan.dropped.push({ ...entrance, reason: 'duplicate' });
    } else if (measureDistanceToOutlineM(survivor.geometry, entrance) > MAX_ENTRANCE_DISTANCE_M) {
      plan.dropped.push({ ...entrance, reason: 'too_far' });
    } else {
      plan.moved.push(entrance);
    }
  }
  return plan;
}
