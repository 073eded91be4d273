import { createNotFoundError } from '@ferngate/domain/errors';
import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/client';
import { areas } from '../db/schema/areas';

export type LockedArea = Pick<
  typeof areas.$inferSelect,
  'id' | 'authorId' | 'status' | 'source' | 'updatedAt'
>;

/** The id of the area that `areaId` was merged into, or else `areaId` itself. */
export function toSurvivorIdSql(areaId: string | Placeholder): SQL<string> {
  return sql`(select coalesce(requested.merged_into_id, requested.id) from areas requested where requested.id = ${areaId})`;
}

/**
 * Locks an area, or its survivor, before a write to it or its entrances, ratings or comments.
 * Call it in a member transaction, during which no merge can run.
 */
export async function lockArea(tx: Transaction, areaId: string): Promise<LockedArea | undefined> {
  const [area] = await tx
    .select({
      id: areas.id,
      authorId: areas.authorId,
      status: areas.status,
      source: areas.source,
      updatedAt: areas.updatedAt,
    })
    .from(areas)
    .where(eq(areas.id, toSurvivorIdSql(areaId)))
    .for('no key update');
  return area;
}

/** Like `lockArea`, but throws 404 for a missing area and for a hidden one, which takes no writes. */
export async function lockActiveArea(tx: Transaction, areaId: string): Promise<LockedArea> {
  const area = await lockArea(tx, areaId);
  if (area?.status !== 'active') throw createNotFoundError('area');
  return area;
}
