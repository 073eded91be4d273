import { getActionTime, isLatestAction } from '@ferngate/domain/action-time';
import { createNotFoundError, createRuleError } from '@ferngate/domain/errors';
import { moveFavourite } from '@ferngate/domain/favourite-order';
import {
  applyFavouriteRemoval,
  applyFavouriteUpdate,
  type FavouriteState,
} from '@ferngate/domain/favourite-state';
import { MAX_FAVOURITES } from '@ferngate/domain/limits';
import type { Actor } from '@ferngate/domain/permissions';
import type { Favourite, FavouriteUpdate } from '@ferngate/domain/schemas/favourite';
import { and, count, eq, max, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database, type Executor, type Transaction } from '../db/client';
import { toIsoStringSql } from '../db/column-types';
import { favourites } from '../db/schema/favourites';
import { selectAreasById } from './area-detail';
import { lockArea, toSurvivorIdSql } from './area-lock';
import { runMemberTransaction } from './member-transaction';

interface FavouriteKey {
  userId: string;
  areaId: string;
}

export const FAVOURITE_COLUMNS = {
  areaId: favourites.areaId,
  note: favourites.note,
  mergedNotes: favourites.mergedNotes,
  position: favourites.position,
  createdAt: toIsoStringSql(favourites.createdAt),
};

export function isFavouriteOf(actor: Actor): SQL | undefined {
  return and(eq(favourites.userId, actor.id), eq(favourites.removed, false));
}

export async function listFavourites(
  db: Executor,
  actor: Actor,
  condition?: SQL
): Promise<Favourite[]> {
  const rows = await db
    .select(FAVOURITE_COLUMNS)
    .from(favourites)
    .where(and(isFavouriteOf(actor), condition))
    .orderBy(favourites.position);
  const areas = await selectAreasById(
    db,
    actor,
    rows.map(({ areaId }) => areaId)
  );
  const activeAreas = new Map(
    areas.filter(({ status }) => status === 'active').map((area) => [area.id, area])
  );
  return rows.map((row) => ({ ...row, area: activeAreas.get(row.areaId) ?? null }));
}

async function findFavouriteState(
  tx: Transaction,
  key: FavouriteKey
): Promise<FavouriteState | undefined> {
  const [state] = await tx
    .select()
    .from(favourites)
    .where(and(eq(favourites.userId, key.userId), eq(favourites.areaId, key.areaId)));
  return state;
}

export async function saveFavouriteState(
  tx: Transaction,
  key: FavouriteKey,
  state: FavouriteState
): Promise<void> {
  const row = { ...state, ...key };
  await tx
    .insert(favourites)
    .values(row)
    .onConflictDoUpdate({ target: [favourites.userId, favourites.areaId], set: row });
}

async function reorderFavourites(
  tx: Transaction,
  actor: Actor,
  areaId: string,
  after: string | null
): Promise<void> {
  const rows = await tx
    .select({
      areaId: favourites.areaId,
      neighbourId: after ? toSurvivorIdSql(after) : sql<null>`null`,
    })
    .from(favourites)
    .where(isFavouriteOf(actor))
    .orderBy(favourites.position);
  const neighbourId = getFirstRow(rows).neighbourId ?? after;
  const orderedIds = moveFavourite(rows, areaId, neighbourId).map((row) => row.areaId);

  await tx.execute(sql`
    update favourites set position = ordered.rank - 1
    from unnest(${sql.param(orderedIds)}::uuid[]) with ordinality ordered(area_id, rank)
    where user_id = ${actor.id} and favourites.area_id = ordered.area_id and position <> ordered.rank - 1
  `);
}

/** Adds, annotates or moves a favourite. Returns null if the member has removed it since. */
export function saveFavourite(
  db: Database,
  actor: Actor,
  request: FavouriteUpdate
): Promise<Favourite | null> {
  return runMemberTransaction(db, actor, async (tx, startedAt) => {
    const area = await lockArea(tx, request.areaId);
    if (!area) throw createNotFoundError('area');
    const key = { userId: actor.id, areaId: area.id };
    const stored = await findFavouriteState(tx, key);
    const list = getFirstRow(
      await tx
        .select({ length: count(), lastPosition: max(favourites.position) })
        .from(favourites)
        .where(isFavouriteOf(actor))
    );

    const update = { ...request, survivorId: area.id };
    const actedAt = getActionTime(startedAt, update.ageMs);
    const state = applyFavouriteUpdate(stored, update, actedAt, (list.lastPosition ?? -1) + 1);
    if (state.removed) return null;

    const isAddition = !stored || stored.removed;
    if (isAddition && area.status !== 'active') throw createNotFoundError('area');
    if (isAddition && list.length >= MAX_FAVOURITES) {
      throw createRuleError('areaId', 'You can keep 1,000 favourites. Remove one to add another');
    }

    await saveFavouriteState(tx, key, state);
    if (update.after !== undefined && isLatestAction(actedAt, stored?.movedAt)) {
      await reorderFavourites(tx, actor, area.id, update.after);
    }
    return getFirstRow(await listFavourites(tx, actor, eq(favourites.areaId, area.id)));
  });
}

export function removeFavourite(
  db: Database,
  actor: Actor,
  request: { areaId: string; ageMs?: number }
): Promise<void> {
  return runMemberTransaction(db, actor, async (tx, startedAt) => {
    const area = await lockArea(tx, request.areaId);
    if (!area) return;
    const key = { userId: actor.id, areaId: area.id };
    const stored = await findFavouriteState(tx, key);
    await saveFavouriteState(
      tx,
      key,
      applyFavouriteRemoval(stored, getActionTime(startedAt, request.ageMs))
    );
  });
}
