import { createForbiddenError, createRuleError, type ApiError } from './errors';
import { MAX_MEMBER_ENTRANCES_PER_AREA } from './limits';
import { findEntranceViolation } from './outline-rules';
import { canDeleteEntrance, canEditEntrance, type Actor } from './permissions';
import type { Area } from './schemas/area';
import type { Entrance, EntranceFields, EntranceUpdate } from './schemas/entrance';
import type { Outline } from './schemas/geometry';

type ParentArea = Pick<Area, 'authorId' | 'geometry' | 'entrances'>;

export const ENTRANCE_LIMIT_MESSAGE = `Members can add at most ${MAX_MEMBER_ENTRANCES_PER_AREA} entrances to an area`;

export function createLastEntranceError(): ApiError {
  const message = 'An area needs at least one entrance. Add another before you remove this one';
  return createRuleError('entrances', message, 'last_entrance');
}

export function hasEntranceMoved(
  entrance: EntranceFields,
  previous: EntranceFields | undefined
): boolean {
  return entrance.lat !== previous?.lat || entrance.lon !== previous.lon;
}

export function assertEntranceInRange(
  outline: Outline,
  entrance: EntranceFields,
  field = 'lat'
): void {
  const violation = findEntranceViolation(outline, entrance);
  if (violation) throw createRuleError(field, violation.message, violation.code);
}

/** `memberEntranceCount` includes the entrances being added, and excludes imported ones. */
export function assertEntranceCapacity(memberEntranceCount: number): void {
  if (memberEntranceCount > MAX_MEMBER_ENTRANCES_PER_AREA) {
    throw createRuleError('entrances', ENTRANCE_LIMIT_MESSAGE, 'too_many_entrances');
  }
}

/** Returns the entrance with `update` applied, or throws 403 or 422. */
export function planEntranceUpdate(
  actor: Actor,
  area: ParentArea,
  entrance: Entrance,
  update: EntranceUpdate
): Entrance {
  if (!canEditEntrance(actor, entrance, area)) {
    throw createForbiddenError('Only its author or the area’s author can edit this entrance');
  }
  const updated = { ...entrance, ...update };
  if (hasEntranceMoved(updated, entrance)) assertEntranceInRange(area.geometry, updated);
  return updated;
}

export function assertEntranceDeletable(
  actor: Actor,
  area: ParentArea & { isImported: boolean },
  entrance: Entrance
): void {
  if (!canDeleteEntrance(actor, entrance, area)) {
    throw createForbiddenError(
      'Only its author, the area’s author or a moderator can remove this entrance'
    );
  }
  if (!area.isImported && area.entrances.length === 1) throw createLastEntranceError();
}
