import {
  assertAreaDeletable,
  createDuplicateError,
  MAX_DUPLICATE_CANDIDATES,
  planAreaCreate,
  planAreaUpdate,
  type AreaFields,
} from '@ferngate/domain/area-rules';
import { createIdConflictError } from '@ferngate/domain/errors';
import { findCentroid } from '@ferngate/domain/geometry';
import type { Actor } from '@ferngate/domain/permissions';
import type { Area, AreaCreate, AreaUpdate } from '@ferngate/domain/schemas/area';
import { buildSearchColumns } from '@ferngate/domain/text';
import { and, eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/client';
import { toGeometrySql, toPointSql } from '../db/column-types';
import { areas } from '../db/schema/areas';
import { comments } from '../db/schema/comments';
import { getArea, selectAreasById } from './area-detail';
import { refreshAreaIndex } from './area-index';
import { lockActiveArea } from './area-lock';
import { applyEntranceChanges } from './entrance-changes';
import { runMemberTransaction } from './member-transaction';
import { consumeRateLimit } from './rate-limits';

async function assertNoDuplicate(tx: Transaction, actor: Actor, fields: AreaFields): Promise<void> {
  const centroid = toPointSql(findCentroid(fields.geometry));
  const candidates = await tx
    .select({ id: areas.id })
    .from(areas)
    .where(
      and(
        eq(areas.status, 'active'),
        eq(areas.type, fields.type),
        sql`ST_Intersects(${areas.geometry}, ${centroid})`
      )
    )
    .orderBy(sql`ST_Distance(${areas.centroid}, ${centroid})`, areas.id)
    .limit(MAX_DUPLICATE_CANDIDATES);
  if (candidates.length === 0) return;

  const candidateIds = candidates.map(({ id }) => id);
  throw createDuplicateError(await selectAreasById(tx, actor, candidateIds));
}

/** `isNew` is false when `actor` has sent this id before. */
export function createArea(
  db: Database,
  actor: Actor,
  areaId: string,
  input: AreaCreate
): Promise<{ area: Area; isNew: boolean }> {
  const fields = planAreaCreate(input);

  return runMemberTransaction(db, actor, async (tx) => {
    const [stored] = await tx
      .select({ authorId: areas.authorId })
      .from(areas)
      .where(eq(areas.id, areaId));
    if (stored) {
      if (stored.authorId !== actor.id) throw createIdConflictError();
      return { area: await getArea(tx, actor, areaId), isNew: false };
    }

    await consumeRateLimit(tx, 'newAreas', actor.id);
    if (!input.allowDuplicate) await assertNoDuplicate(tx, actor, fields);

    const { rowCount } = await tx
      .insert(areas)
      .values({
        ...fields,
        ...buildSearchColumns({ ...fields, alternateNames: [] }),
        id: areaId,
        authorId: actor.id,
        geometry: toGeometrySql(fields.geometry),
      })
      .onConflictDoNothing({ target: areas.id });
    // Another member's concurrent request took the id first.
    if (rowCount === 0) throw createIdConflictError();

    await applyEntranceChanges(tx, actor, areaId, { added: input.entrances });
    await refreshAreaIndex(tx, [areaId]);
    return { area: await getArea(tx, actor, areaId), isNew: true };
  });
}

async function writeAreaFields(
  tx: Transaction,
  area: Area,
  fields: Partial<AreaFields>
): Promise<void> {
  await tx
    .update(areas)
    .set({
      ...fields,
      ...buildSearchColumns({ ...area, ...fields }),
      geometry: fields.geometry && toGeometrySql(fields.geometry),
      // The value is also the area's version, so two edits in one millisecond must not share it.
      updatedAt: sql`greatest(now(), ${areas.updatedAt} + interval '1 millisecond')`,
    })
    .where(eq(areas.id, area.id));
}

export function updateArea(
  db: Database,
  actor: Actor,
  requestedAreaId: string,
  update: AreaUpdate
): Promise<Area> {
  return runMemberTransaction(db, actor, async (tx) => {
    const { id: areaId } = await lockActiveArea(tx, requestedAreaId);
    const area = await getArea(tx, actor, areaId);
    const { fields, entrances } = planAreaUpdate(actor, area, update);

    if (Object.keys(fields).length > 0) await writeAreaFields(tx, area, fields);
    await applyEntranceChanges(tx, actor, areaId, entrances);
    await refreshAreaIndex(tx, [areaId]);
    return getArea(tx, actor, areaId);
  });
}

/** Foreign keys cascade to the area's entrances, ratings, comments, favourites and reports. */
export function deleteArea(db: Database, actor: Actor, requestedAreaId: string): Promise<void> {
  return runMemberTransaction(db, actor, async (tx) => {
    // A comment takes the same lock, so none can be accepted between the count and the delete.
    const { id: areaId, authorId } = await lockActiveArea(tx, requestedAreaId);
    const isForeignComment = and(
      eq(comments.areaId, areaId),
      sql`${comments.userId} is distinct from ${actor.id}`
    );
    assertAreaDeletable(actor, {
      authorId,
      hasForeignComments: (await tx.$count(comments, isForeignComment)) > 0,
      hasMerges: (await tx.$count(areas, eq(areas.mergedIntoId, areaId))) > 0,
    });

    await tx.delete(areas).where(eq(areas.id, areaId));
    await refreshAreaIndex(tx, [areaId]);
  });
}
