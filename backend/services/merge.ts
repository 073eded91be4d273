import { createConflictError, createNotFoundError, createRuleError } from '@ferngate/domain/errors';
import { mergeFavouriteStates } from '@ferngate/domain/favourite-state';
import { planEntranceMerge } from '@ferngate/domain/merge';
import type { Actor } from '@ferngate/domain/permissions';
import type { MergeRequest, MergeResult } from '@ferngate/domain/schemas/moderation';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { getFirstRow, type Database, type Executor, type Transaction } from '../db/client';
import { areas } from '../db/schema/areas';
import { comments } from '../db/schema/comments';
import { entrances } from '../db/schema/entrances';
import { favourites } from '../db/schema/favourites';
import { reports } from '../db/schema/moderation';
import { selectAreasById } from './area-detail';
import { refreshAreaIndex } from './area-index';
import { saveFavouriteState } from './favourites';
import { runExclusiveTransaction } from './member-transaction';
import { recordModerationAction } from './moderation-log';
import { recountRatings } from './ratings';
import { closeReports } from './reports';

const survivorFavourites = alias(favourites, 'survivor_favourites');

async function countRatingMoves(
  db: Executor,
  { sourceId, survivorId }: MergeRequest
): Promise<{ moved: number; dropped: number }> {
  const { rows } = await db.execute<{ moved: number; dropped: number }>(sql`
    select
      count(source.stars) filter (where is_source_newer)::int as moved,
      count(case when is_source_newer then survivor.stars else source.stars end)::int as dropped
    from ratings source
    left join ratings survivor on survivor.area_id = ${survivorId} and survivor.user_id = source.user_id
    cross join coalesce(source.updated_at > survivor.updated_at, true) is_source_newer
    where source.area_id = ${sourceId}
  `);
  return getFirstRow(rows);
}

async function planMerge(db: Executor, request: MergeRequest): Promise<MergeResult> {
  const { sourceId, survivorId } = request;
  if (sourceId === survivorId) throw createRuleError('survivorId', 'Choose two different areas');
  const [source, survivor] = await selectAreasById(db, null, [sourceId, survivorId]);
  if (!source || !survivor) throw createNotFoundError('area');
  if (source.status !== 'active' || survivor.status !== 'active') {
    throw createConflictError(
      'already_handled',
      'One of these areas has already been hidden or merged'
    );
  }

  const entrancePlan = planEntranceMerge(source.entrances, survivor);
  const ratingCounts = await countRatingMoves(db, request);
  return {
    moved: {
      ratings: ratingCounts.moved,
      comments: await db.$count(comments, eq(comments.areaId, sourceId)),
      favourites: await db.$count(
        favourites,
        and(eq(favourites.areaId, sourceId), eq(favourites.removed, false))
      ),
      entrances: entrancePlan.moved,
    },
    dropped: { ratings: ratingCounts.dropped, entrances: entrancePlan.dropped },
  };
}

/** Each member's newest rating stands. Tombstones move too. */
async function moveRatings(tx: Transaction, { sourceId, survivorId }: MergeRequest): Promise<void> {
  await tx.execute(sql`
    with moved as (delete from ratings where area_id = ${sourceId} returning *)
    insert into ratings (area_id, user_id, stars, updated_at)
    select ${survivorId}, user_id, stars, updated_at from moved
    on conflict (area_id, user_id) do update set stars = excluded.stars, updated_at = excluded.updated_at
    where excluded.updated_at > ratings.updated_at
  `);
  await recountRatings(tx, sourceId);
  await recountRatings(tx, survivorId);
}

async function moveFavourites(
  tx: Transaction,
  { sourceId, survivorId }: MergeRequest,
  mergedAt: Date
): Promise<void> {
  const pairs = await tx
    .select({ source: favourites, survivor: survivorFavourites })
    .from(favourites)
    .innerJoin(
      survivorFavourites,
      and(
        eq(survivorFavourites.userId, favourites.userId),
        eq(survivorFavourites.areaId, survivorId)
      )
    )
    .where(eq(favourites.areaId, sourceId));
  for (const { source, survivor } of pairs) {
    const key = { userId: source.userId, areaId: survivorId };
    await saveFavouriteState(tx, key, { ...mergeFavouriteStates(survivor, source), mergedAt });
    await tx
      .delete(favourites)
      .where(and(eq(favourites.userId, source.userId), eq(favourites.areaId, sourceId)));
  }
  await tx
    .update(favourites)
    .set({ areaId: survivorId, mergedAt })
    .where(eq(favourites.areaId, sourceId));
}

/** Merges the source into the survivor in one transaction, or with `preview` only reports the effect. */
export function mergeAreas(
  db: Database,
  moderator: Actor,
  request: MergeRequest
): Promise<MergeResult> {
  if (request.preview) return planMerge(db, request);
  const { sourceId, survivorId } = request;

  return runExclusiveTransaction(db, moderator, async (tx, startedAt) => {
    // The exclusive lock stops members' writes; these row locks stop an import's.
    await tx
      .select({ id: areas.id })
      .from(areas)
      .where(inArray(areas.id, [sourceId, survivorId]))
      .orderBy(areas.id)
      .for('no key update');
    const result = await planMerge(tx, request);
    const movedEntranceIds = result.moved.entrances.map(({ id }) => id);

    await moveRatings(tx, request);
    await moveFavourites(tx, request, startedAt);
    await tx.update(comments).set({ areaId: survivorId }).where(eq(comments.areaId, sourceId));
    await tx
      .update(entrances)
      .set({ areaId: survivorId })
      .where(inArray(entrances.id, movedEntranceIds));
    await tx
      .update(areas)
      .set({ status: 'merged', mergedIntoId: survivorId })
      .where(or(eq(areas.id, sourceId), eq(areas.mergedIntoId, sourceId)));
    await refreshAreaIndex(tx, [sourceId, survivorId]);

    const isSettledByMerge = or(
      eq(reports.areaId, sourceId),
      and(eq(reports.areaId, survivorId), eq(reports.reason, 'duplicate'))
    );
    await closeReports(tx, moderator, isSettledByMerge, 'resolved');
    await recordModerationAction(tx, {
      moderatorId: moderator.id,
      action: 'merge',
      targetType: 'area',
      targetId: sourceId,
      areaId: sourceId,
    });
    return result;
  });
}
