import { getActionTime, isLatestAction } from '@ferngate/domain/action-time';
import type { Actor } from '@ferngate/domain/permissions';
import type { RatingSummary } from '@ferngate/domain/schemas/rating';
import { and, eq, sql } from 'drizzle-orm';
import { getFirstRow, type Database, type Transaction } from '../db/client';
import { areas } from '../db/schema/areas';
import { ratings } from '../db/schema/ratings';
import { refreshAreaIndex, refreshAreaRating } from './area-index';
import { lockActiveArea } from './area-lock';
import { runMemberTransaction } from './member-transaction';

/** Moves one count in the histogram, so that a write costs the same however many ratings exist. */
async function replaceInHistogram(
  tx: Transaction,
  areaId: string,
  oldStars: number | null,
  newStars: number | null
): Promise<void> {
  const ratingHistogram = sql`array(
    select count - (stars = ${oldStars ?? 0})::int + (stars = ${newStars ?? 0})::int
    from unnest(${areas.ratingHistogram}) with ordinality bar(count, stars) order by stars
  )`;
  await tx.update(areas).set({ ratingHistogram }).where(eq(areas.id, areaId));
  await refreshAreaRating(tx, areaId);
}

/** Sets the member's rating, or removes it when `stars` is null, unless they have acted since. */
export function setRating(
  db: Database,
  actor: Actor,
  requestedAreaId: string,
  { stars, ageMs }: { stars: number | null; ageMs?: number }
): Promise<RatingSummary> {
  return runMemberTransaction(db, actor, async (tx, startedAt) => {
    const { id: areaId } = await lockActiveArea(tx, requestedAreaId);
    const updatedAt = getActionTime(startedAt, ageMs);
    const [stored] = await tx
      .select()
      .from(ratings)
      .where(and(eq(ratings.areaId, areaId), eq(ratings.userId, actor.id)));

    if (isLatestAction(updatedAt, stored?.updatedAt)) {
      await tx
        .insert(ratings)
        .values({ areaId, userId: actor.id, stars, updatedAt })
        .onConflictDoUpdate({
          target: [ratings.areaId, ratings.userId],
          set: { stars, updatedAt },
        });
      await replaceInHistogram(tx, areaId, stored?.stars ?? null, stars);
    }
    return getFirstRow(
      await tx
        .select({ ratingAvg: areas.ratingAvg, ratingCount: areas.ratingCount })
        .from(areas)
        .where(eq(areas.id, areaId))
    );
  });
}

export async function deleteRatingsOfMember(tx: Transaction, userId: string): Promise<void> {
  const { rows } = await tx.execute<{ id: string }>(sql`
    with deleted as (delete from ratings where user_id = ${userId} returning area_id, stars)
    update areas set rating_histogram[deleted.stars] = rating_histogram[deleted.stars] - 1
    from deleted where areas.id = deleted.area_id and deleted.stars is not null
    returning areas.id
  `);
  await refreshAreaIndex(
    tx,
    rows.map(({ id }) => id)
  );
}

/** Rebuilds the histogram from the area's ratings. The caller refreshes the area index. */
export async function recountRatings(tx: Transaction, areaId: string): Promise<void> {
  const ratingHistogram = sql`array(
    select count(${ratings.stars})::int from generate_series(1, 5) bar
    left join ${ratings} on ${ratings.areaId} = ${areaId} and ${ratings.stars} = bar
    group by bar order by bar
  )`;
  await tx.update(areas).set({ ratingHistogram }).where(eq(areas.id, areaId));
}
