import { createConflictError, createNotFoundError, createRuleError } from '@ferngate/domain/errors';
import { mergeFavouriteStates } from '@ferngate/domain/favourite-state';
import { planEntranceMerge } from '@ferngate/domain/merge';
import type { Area } from '@ferngate/domain/schemas/area';
import { mergeRequestSchema, type MergeResult } from '@ferngate/domain/schemas/moderation';
import { recountRatings } from '../areas';
import { createFakeRouter, parseBody, requireMember } from '../context';
import { listOpenReports, recordAction, updateReports } from '../moderation';
import { filterValues, type FakeState, type Member } from '../state';

interface AreaPair {
  source: Area;
  survivor: Area;
}

function isSourceRatingNewer({ ratings }: Member, { source, survivor }: AreaPair): boolean {
  const [sourceRating, survivorRating] = [ratings.get(source.id), ratings.get(survivor.id)];
  return (
    sourceRating !== undefined &&
    (!survivorRating || sourceRating.updatedAt > survivorRating.updatedAt)
  );
}

function planMerge(state: FakeState, pair: AreaPair): MergeResult {
  const { source, survivor } = pair;
  const entrancePlan = planEntranceMerge(source.entrances, survivor);
  const newerOnSource = filterValues(state.members, (member) => isSourceRatingNewer(member, pair));
  const olderOnSource = filterValues(state.members, (member) => !isSourceRatingNewer(member, pair));
  const countRatings = (members: Member[], area: Area): number =>
    members.filter(({ ratings }) => ratings.get(area.id)?.stars).length;

  return {
    moved: {
      ratings: countRatings(newerOnSource, source),
      comments: filterValues(state.comments, (comment) => comment.areaId === source.id).length,
      favourites: filterValues(
        state.members,
        ({ favourites }) => favourites.get(source.id)?.removed === false
      ).length,
      entrances: entrancePlan.moved,
    },
    dropped: {
      ratings: countRatings(newerOnSource, survivor) + countRatings(olderOnSource, source),
      entrances: entrancePlan.dropped,
    },
  };
}

function moveRating(member: Member, pair: AreaPair): void {
  const rating = member.ratings.get(pair.source.id);
  if (rating && isSourceRatingNewer(member, pair)) member.ratings.set(pair.survivor.id, rating);
  member.ratings.delete(pair.source.id);
}

function moveFavourite(
  { favourites }: Member,
  { source, survivor }: AreaPair,
  mergedAt: Date
): void {
  const [ofSource, ofSurvivor] = [favourites.get(source.id), favourites.get(survivor.id)];
  if (!ofSource) return;
  const favourite = ofSurvivor ? mergeFavouriteStates(ofSurvivor, ofSource) : ofSource;
  favourites.set(survivor.id, { ...favourite, mergedAt });
  favourites.delete(source.id);
}

function applyMerge(state: FakeState, pair: AreaPair, plan: MergeResult): void {
  const { source, survivor } = pair;
  for (const member of state.members.values()) {
    moveRating(member, pair);
    moveFavourite(member, pair, state.getNow());
  }
  recountRatings(state, source);
  recountRatings(state, survivor);
  for (const comment of state.comments.values()) {
    if (comment.areaId === source.id) comment.areaId = survivor.id;
  }

  const movedIds = new Set(plan.moved.entrances.map(({ id }) => id));
  const movedEntrances = source.entrances.filter(({ id }) => movedIds.has(id));
  survivor.entrances.push(
    ...movedEntrances.map((entrance) => ({ ...entrance, areaId: survivor.id }))
  );
  source.entrances = source.entrances.filter(({ id }) => !movedIds.has(id));

  source.status = 'merged';
  for (const area of state.areas.values()) {
    if (area === source || area.mergedIntoId === source.id) area.mergedIntoId = survivor.id;
  }
}

function closeMergedCases(
  state: FakeState,
  moderator: Member,
  { source, survivor }: AreaPair
): void {
  const target = { targetType: 'area', targetId: source.id } as const;
  const survivorReports = listOpenReports(state, { ...target, targetId: survivor.id });
  const duplicateReports = survivorReports.filter((report) => report.reason === 'duplicate');
  const closedBy = recordAction(state, {
    ...target,
    action: 'merge',
    moderatorId: moderator.id,
    areaId: source.id,
  });
  updateReports([...listOpenReports(state, target), ...duplicateReports], {
    state: 'resolved',
    closedBy,
  });
}

export const mergeRoutes = createFakeRouter();

mergeRoutes.post('/moderation/merge', async (c) => {
  const { state } = c.var;
  const moderator = requireMember(c, 'moderator');
  const { sourceId, survivorId, preview } = await parseBody(c, mergeRequestSchema);
  if (sourceId === survivorId) throw createRuleError('survivorId', 'Choose two different areas');
  const [source, survivor] = [state.areas.get(sourceId), state.areas.get(survivorId)];
  if (!source || !survivor) throw createNotFoundError('area');
  if (source.status !== 'active' || survivor.status !== 'active') {
    throw createConflictError(
      'already_handled',
      'One of these areas has already been hidden or merged'
    );
  }

  const pair = { source, survivor };
  const plan = planMerge(state, pair);
  if (!preview) {
    applyMerge(state, pair, plan);
    closeMergedCases(state, moderator, pair);
  }
  return c.json(plan);
});
