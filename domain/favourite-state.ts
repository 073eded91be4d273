import { isLatestAction } from './action-time';
import type { FavouriteUpdate } from './schemas/favourite';

/** One member's favourite of one area. Each time is when the member acted, not when it arrived. */
export interface FavouriteState {
  note: string;
  mergedNotes: string[];
  position: number;
  /** A tombstone: it stops an older queued write from undoing the removal. */
  removed: boolean;
  createdAt: Date;
  /** The latest action of any kind. */
  updatedAt: Date;
  noteUpdatedAt: Date | null;
  movedAt: Date | null;
  /** When a merge last brought the member's favourite of another area into this one. */
  mergedAt: Date | null;
}

interface ResolvedUpdate extends FavouriteUpdate {
  /** The id that `areaId` leads to, which differs from it if that area was merged. */
  survivorId: string;
}

type Notes = Pick<FavouriteState, 'note' | 'mergedNotes'>;

function getLaterDate<First extends Date | null>(first: First, second: Date | null): First | Date {
  return second && isLatestAction(second, first) ? second : first;
}

function createFavouriteState(position: number, actedAt: Date): FavouriteState {
  return {
    note: '',
    mergedNotes: [],
    position,
    removed: false,
    createdAt: actedAt,
    updatedAt: actedAt,
    noteUpdatedAt: null,
    movedAt: null,
    mergedAt: null,
  };
}

/** The first note that is not empty becomes `note`, and the other distinct ones `mergedNotes`. */
function combineNotes(notes: string[]): Notes {
  const [note = '', ...mergedNotes] = new Set(notes.filter((text) => text !== ''));
  return { note, mergedNotes };
}

function applyNotes(
  state: FavouriteState,
  update: ResolvedUpdate,
  actedAt: Date
): Partial<FavouriteState> {
  if (update.note === undefined && update.mergedNotes === undefined) return {};
  const { note = state.note, mergedNotes = state.mergedNotes } = update;
  const isLatest = isLatestAction(actedAt, state.noteUpdatedAt);

  if (update.areaId !== update.survivorId || !isLatestAction(actedAt, state.mergedAt)) {
    // Written before a merge, so the stored note may be that of the other area: keep both.
    const notes = isLatest ? [note, state.note] : [state.note, note];
    return {
      ...combineNotes([...notes, ...state.mergedNotes, ...mergedNotes]),
      noteUpdatedAt: getLaterDate(actedAt, state.noteUpdatedAt),
    };
  }
  return isLatest ? { note, mergedNotes, noteUpdatedAt: actedAt } : {};
}

/**
 * Applies a PUT field by field, so that a note queued yesterday survives a move made today.
 * A new favourite gets `endPosition`; the caller reorders the list for `update.after`.
 */
export function applyFavouriteUpdate(
  stored: FavouriteState | undefined,
  update: ResolvedUpdate,
  actedAt: Date,
  endPosition: number
): FavouriteState {
  if (stored?.removed && !isLatestAction(actedAt, stored.updatedAt)) return stored;

  const state = stored ? { ...stored } : createFavouriteState(endPosition, actedAt);
  if (state.removed) {
    Object.assign(state, { removed: false, position: endPosition, createdAt: actedAt });
  }
  state.updatedAt = getLaterDate(actedAt, state.updatedAt);
  if (update.after !== undefined) state.movedAt = getLaterDate(actedAt, state.movedAt);

  if (update.areaId !== update.survivorId) {
    state.mergedAt = new Date(actedAt.getTime() + (update.ageMs ?? 0));
  }
  return { ...state, ...applyNotes(state, update, actedAt) };
}

export function applyFavouriteRemoval(
  stored: FavouriteState | undefined,
  actedAt: Date
): FavouriteState {
  if (stored && !isLatestAction(actedAt, stored.updatedAt)) return stored;
  return {
    ...createFavouriteState(0, actedAt),
    removed: true,
    noteUpdatedAt: actedAt,
    movedAt: actedAt,
  };
}

/** Combines one member's favourites of two areas that are being merged. */
export function mergeFavouriteStates(
  survivor: FavouriteState,
  source: FavouriteState
): FavouriteState {
  const updatedAt = getLaterDate(survivor.updatedAt, source.updatedAt);
  // A member who removed one duplicate and kept the other still wants the area.
  if (source.removed) return { ...survivor, updatedAt };
  if (survivor.removed) return { ...source, updatedAt };

  return {
    ...survivor,
    ...combineNotes([survivor.note, source.note, ...survivor.mergedNotes, ...source.mergedNotes]),
    position: Math.min(survivor.position, source.position),
    updatedAt,
    noteUpdatedAt: getLaterDate(survivor.noteUpdatedAt, source.noteUpdatedAt),
    movedAt: getLaterDate(survivor.movedAt, source.movedAt),
  };
}
