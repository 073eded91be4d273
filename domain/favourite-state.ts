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
}

function getLaterDate(first: Date, second: Date | null): Date {
  return second && second > first ? second : first;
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
  };
}

/**
 * Applies a PUT field by field, so that a note queued yesterday survives a move made today.
 * A new favourite gets `endPosition`; the caller reorders the list for `update.after`.
 */
export function applyFavouriteUpdate(
  stored: FavouriteState | undefined,
  update: Pick<FavouriteUpdate, 'note' | 'mergedNotes' | 'after'>,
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

  const changesNotes = update.note !== undefined || update.mergedNotes !== undefined;
  if (changesNotes && isLatestAction(actedAt, state.noteUpdatedAt)) {
    state.note = update.note ?? state.note;
    state.mergedNotes = update.mergedNotes ?? state.mergedNotes;
    state.noteUpdatedAt = actedAt;
  }
  return state;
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

function listDistinctNotes(notes: string[]): string[] {
  return [...new Set(notes)].filter((note) => note !== '');
}

/** For an update that names a merged id: its author had not seen the survivor's note, so it is kept. */
export function keepSurvivorNote(
  stored: FavouriteState | undefined,
  update: FavouriteUpdate
): FavouriteUpdate {
  if (!stored || update.note === undefined) return update;
  const notes = [...stored.mergedNotes, stored.note, ...(update.mergedNotes ?? [])];
  return {
    ...update,
    mergedNotes: listDistinctNotes(notes).filter((note) => note !== update.note),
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

  const notes = [...survivor.mergedNotes, source.note, ...source.mergedNotes];
  const note = survivor.note || source.note;
  return {
    ...survivor,
    note,
    mergedNotes: listDistinctNotes(notes).filter((mergedNote) => mergedNote !== note),
    position: Math.min(survivor.position, source.position),
    updatedAt,
  };
}
