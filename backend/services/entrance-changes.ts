import type { EntranceChanges } from '@ferngate/domain/area-rules';
import { assertEntranceCapacity } from '@ferngate/domain/entrance-rules';
import { createIdConflictError } from '@ferngate/domain/errors';
import type { Actor } from '@ferngate/domain/permissions';
import type { EntranceCreate } from '@ferngate/domain/schemas/entrance';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Transaction } from '../db/client';
import { entrances, removedEntrances } from '../db/schema/entrances';
import { consumeRateLimit } from './rate-limits';

async function removeEntrances(tx: Transaction, entranceIds: string[]): Promise<void> {
  const removed = await tx.delete(entrances).where(inArray(entrances.id, entranceIds)).returning();
  const tombstones = removed.flatMap(({ id, areaId, source, sourceId, kind, lat, lon }) =>
    source === null ? [] : { id, areaId, source, sourceId, kind, lat, lon }
  );
  if (tombstones.length > 0) await tx.insert(removedEntrances).values(tombstones);
}

async function insertEntrances(
  tx: Transaction,
  actor: Actor,
  areaId: string,
  added: EntranceCreate[]
): Promise<void> {
  const { rowCount } = await tx
    .insert(entrances)
    .values(added.map((entrance) => ({ ...entrance, areaId, authorId: actor.id })))
    .onConflictDoNothing({ target: entrances.id });
  if (rowCount !== added.length) throw createIdConflictError();

  const isMemberEntrance = and(eq(entrances.areaId, areaId), isNull(entrances.source));
  assertEntranceCapacity(await tx.$count(entrances, isMemberEntrance));
  await consumeRateLimit(tx, 'newEntrances', actor.id, added.length);
}

/** Writes validated changes. The caller holds the area's lock, and refreshes its index row. */
export async function applyEntranceChanges(
  tx: Transaction,
  actor: Actor,
  areaId: string,
  { added = [], updated = [], removedIds = [] }: Partial<EntranceChanges>
): Promise<void> {
  if (removedIds.length > 0) await removeEntrances(tx, removedIds);
  for (const { id, lat, lon, label, kind } of updated) {
    await tx.update(entrances).set({ lat, lon, label, kind }).where(eq(entrances.id, id));
  }
  if (added.length > 0) await insertEntrances(tx, actor, areaId, added);
}
