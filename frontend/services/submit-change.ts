import { getDataLayer } from '@/services/active-data-layer';
import { findSavedArea } from '@/services/cache/saved-areas';
import { applyRatingChange } from '@/services/outbox/apply-changes';
import { isRatingChange, type Change } from '@/services/outbox/change';
import type { Delivery } from '@/services/outbox/outbox';
import { runAsMember } from '@/services/require-member';

type SubmitOutcome = Delivery | 'cancelled';

async function addExpectedSummary(change: Change): Promise<Change> {
  if (!isRatingChange(change)) return change;
  const area = await findSavedArea(getDataLayer(), change.areaId);
  if (!area) return change;
  const { ratingAvg, ratingCount } = applyRatingChange(area, change);
  return { ...change, expectedSummary: { ratingAvg, ratingCount } };
}

/**
 * The one way that ratings, comments and favourite changes leave the app. Resolves with
 * `cancelled` when Sign-in is dismissed. Rejects when the change cannot be stored, or the server
 * refuses it while the member waits; the caller then shows the error and keeps what was typed.
 */
export async function submitChange(change: Change): Promise<SubmitOutcome> {
  const delivery = await runAsMember(async (userId) =>
    getDataLayer().outbox.submit(userId, await addExpectedSummary(change))
  );
  return delivery ?? 'cancelled';
}
