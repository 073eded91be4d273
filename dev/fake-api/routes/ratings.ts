import { getActionTime, isLatestAction } from '@ferngate/domain/action-time';
import { ageQuerySchema, idParamsSchema } from '@ferngate/domain/schemas/common';
import { ratingUpdateSchema, type RatingSummary } from '@ferngate/domain/schemas/rating';
import { getActiveArea, recountRatings } from '../areas';
import { createFakeRouter, parseBody, parseParams, parseQuery, requireMember } from '../context';
import type { FakeState, Member } from '../state';

function setRating(
  state: FakeState,
  member: Member,
  areaId: string,
  { stars, ageMs }: { stars: number | null; ageMs?: number }
): RatingSummary {
  const area = getActiveArea(state, areaId);
  const updatedAt = getActionTime(state.getNow(), ageMs);
  if (isLatestAction(updatedAt, member.ratings.get(area.id)?.updatedAt)) {
    member.ratings.set(area.id, { stars, updatedAt });
    recountRatings(state, area);
  }
  return { ratingAvg: area.ratingAvg, ratingCount: area.ratingCount };
}

export const ratingRoutes = createFakeRouter();

ratingRoutes.put('/areas/:id/rating', async (c) => {
  const member = requireMember(c, 'contributor');
  const { id } = parseParams(c, idParamsSchema);
  return c.json(setRating(c.var.state, member, id, await parseBody(c, ratingUpdateSchema)));
});

ratingRoutes.delete('/areas/:id/rating', (c) => {
  const member = requireMember(c, 'contributor');
  const { id } = parseParams(c, idParamsSchema);
  const { ageMs } = parseQuery(c, ageQuerySchema);
  return c.json(setRating(c.var.state, member, id, { stars: null, ageMs }));
});
