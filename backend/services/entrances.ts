import {
  assertEntranceDeletable,
  assertEntranceInRange,
  planEntranceUpdate,
} from '@ferngate/domain/entrance-rules';
import { createIdConflictError, createNotFoundError } from '@ferngate/domain/errors';
import { canEditEntrance, type Actor } from '@ferngate/domain/permissions';
import type { Area } from '@ferngate/domain/schemas/area';
import type { Entrance, EntranceCreate, EntranceUpdate } from '@ferngate/domain/schemas/entrance';
import { eq } from 'drizzle-orm';
import { getFirstRow, type Database, type Transaction } from '../db/client';
import { entrances } from '../db/schema/entrances';
import { ENTRANCE_COLUMNS, getArea } from './area-detail';
import { refreshAreaIndex } from './area-index';
import { lockActiveArea } from './area-lock';
import { applyEntranceChanges } from './entrance-changes';
import { runMemberTransaction } from './member-transaction';
import { recordModerationAction } from './moderation-log';

function selectEntrance(tx: Transaction, entranceId: string): Promise<Entrance[]> {
  return tx.select(ENTRANCE_COLUMNS).from(entrances).where(eq(entrances.id, entranceId));
}

/** Locks the entrance's area, and returns both as they are under that lock. */
async function lockEntrance(
  tx: Transaction,
  actor: Actor,
  entranceId: string
): Promise<{ area: Area & { isImported: boolean }; entrance: Entrance }> {
  const [unlocked] = await selectEntrance(tx, entranceId);
  if (!unlocked) throw createNotFoundError('entrance');

  const { id: areaId, source } = await lockActiveArea(tx, unlocked.areaId);
  const area = await getArea(tx, actor, areaId);
  // Missing if it was deleted before the lock was granted, or if a merge left it behind.
  const entrance = area.entrances.find(({ id }) => id === entranceId);
  if (!entrance) throw createNotFoundError('entrance');
  return { area: { ...area, isImported: source !== null }, entrance };
}

/** `isNew` is false when `actor` has sent this id before. */
export function createEntrance(
  db: Database,
  actor: Actor,
  requestedAreaId: string,
  input: EntranceCreate
): Promise<{ entrance: Entrance; isNew: boolean }> {
  return runMemberTransaction(db, actor, async (tx) => {
    const { id: areaId } = await lockActiveArea(tx, requestedAreaId);
    const [stored] = await selectEntrance(tx, input.id);
    if (stored) {
      if (stored.authorId !== actor.id) throw createIdConflictError();
      return { entrance: stored, isNew: false };
    }

    const area = await getArea(tx, actor, areaId);
    assertEntranceInRange(area.geometry, input);
    await applyEntranceChanges(tx, actor, areaId, { added: [input] });
    await refreshAreaIndex(tx, [areaId]);
    return { entrance: getFirstRow(await selectEntrance(tx, input.id)), isNew: true };
  });
}

export function updateEntrance(
  db: Database,
  actor: Actor,
  entranceId: string,
  update: EntranceUpdate
): Promise<Entrance> {
  return runMemberTransaction(db, actor, async (tx) => {
    const { area, entrance } = await lockEntrance(tx, actor, entranceId);
    const updated = planEntranceUpdate(actor, area, entrance, update);
    await applyEntranceChanges(tx, actor, area.id, { updated: [updated] });
    await refreshAreaIndex(tx, [area.id]);
    return updated;
  });
}

export function deleteEntrance(db: Database, actor: Actor, entranceId: string): Promise<void> {
  return runMemberTransaction(db, actor, async (tx) => {
    const { area, entrance } = await lockEntrance(tx, actor, entranceId);
    assertEntranceDeletable(actor, area, entrance);
    await applyEntranceChanges(tx, actor, area.id, { removedIds: [entranceId] });
    await refreshAreaIndex(tx, [area.id]);

    const isActingAsModerator = !canEditEntrance(actor, entrance, area);
    if (isActingAsModerator) {
      await recordModerationAction(tx, {
        moderatorId: actor.id,
        action: 'remove_entrance',
        targetType: 'entrance',
        targetId: entranceId,
        areaId: area.id,
      });
    }
  });
}
