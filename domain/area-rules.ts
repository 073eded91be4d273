import { assertEntranceInRange, createLastEntranceError, hasEntranceMoved } from './entrance-rules';
import { ApiError, createConflictError, createForbiddenError, createRuleError } from './errors';
import { resolveOutline, type StoredOutline } from './outline-rules';
import { canEditArea, type Actor } from './permissions';
import type { Area, AreaCreate, AreaDetails, AreaUpdate } from './schemas/area';
import type { EntranceCreate } from './schemas/entrance';

/** The values of an area that its author sets. */
export type AreaFields = AreaDetails & StoredOutline;

export interface EntranceChanges {
  added: EntranceCreate[];
  updated: EntranceCreate[];
  removedIds: string[];
}

export interface AreaUpdatePlan {
  /** Empty when only entrances change, in which case `updatedAt` must not move. */
  fields: Partial<AreaFields>;
  entrances: EntranceChanges;
}

export const MAX_DUPLICATE_CANDIDATES = 5;

/** `candidates` are the active areas of the new area's type that contain its centroid. */
export function createDuplicateError(candidates: Area[]): ApiError {
  return new ApiError(409, {
    code: 'possible_duplicate',
    message: 'Possible duplicate',
    candidates,
  });
}

function assertDistinctEntranceIds(ids: string[]): void {
  if (new Set(ids).size < ids.length) {
    throw createRuleError('entrances', 'An entrance id can appear only once');
  }
}

/** Returns the values to store for a new area, or throws 422. */
export function planAreaCreate(input: AreaCreate): AreaFields {
  const { name, type, description, facts, entrances } = input;
  const outline = resolveOutline(input);
  assertDistinctEntranceIds(entrances.map(({ id }) => id));
  for (const [index, entrance] of entrances.entries()) {
    assertEntranceInRange(outline.geometry, entrance, `entrances.${index}`);
  }
  return { name, type, description, facts, ...outline };
}

/** Validates the area as it would be after the whole update. Throws 403, 409 or 422. */
export function planAreaUpdate(
  actor: Actor,
  area: Pick<Area, 'authorId' | 'geometry' | 'entrances' | 'updatedAt'>,
  update: AreaUpdate
): AreaUpdatePlan {
  const {
    updatedAt,
    geometry,
    circle,
    entrances = [],
    removedEntranceIds = [],
    ...details
  } = update;
  if (!canEditArea(actor, area)) throw createForbiddenError('Only its author can edit this area');
  if (Date.parse(updatedAt) !== Date.parse(area.updatedAt)) {
    throw createConflictError('stale', 'This area has changed since you opened it');
  }

  const newOutline = geometry || circle ? resolveOutline({ geometry, circle }) : null;
  const listedIds = [...entrances.map(({ id }) => id), ...removedEntranceIds];
  assertDistinctEntranceIds(listedIds);

  const storedById = new Map(area.entrances.map((entrance) => [entrance.id, entrance]));
  for (const [index, entrance] of entrances.entries()) {
    if (newOutline || hasEntranceMoved(entrance, storedById.get(entrance.id))) {
      assertEntranceInRange((newOutline ?? area).geometry, entrance, `entrances.${index}`);
    }
  }

  const unlisted = area.entrances.filter(({ id }) => !listedIds.includes(id));
  if (newOutline) {
    for (const entrance of unlisted)
      assertEntranceInRange(newOutline.geometry, entrance, circle ? 'circle' : 'geometry');
  }

  const removedIds = removedEntranceIds.filter((id) => storedById.has(id));
  if (removedIds.length > 0 && unlisted.length + entrances.length === 0)
    throw createLastEntranceError();

  return {
    fields: { ...details, ...newOutline },
    entrances: {
      added: entrances.filter(({ id }) => !storedById.has(id)),
      updated: entrances.filter(({ id }) => storedById.has(id)),
      removedIds,
    },
  };
}

/** Hidden and anonymised comments count towards `hasForeignComments`. */
export function assertAreaDeletable(
  actor: Actor,
  area: Pick<Area, 'authorId'> & { hasForeignComments: boolean; hasMerges: boolean }
): void {
  if (!canEditArea(actor, area)) throw createForbiddenError('Only its author can delete this area');
  if (area.hasForeignComments) {
    throw createConflictError(
      'has_comments',
      'Other members have commented, so this area can’t be deleted. You can edit or report it'
    );
  }
  if (area.hasMerges) {
    throw createConflictError(
      'has_merges',
      'Another area was merged into this one, so it can’t be deleted. You can edit or report it'
    );
  }
}
