import { create } from 'zustand';

/**
 * iOS cannot present two sibling modals, so sheets take turns: the most recently requested one is
 * presented as soon as the previous one has left the screen.
 */
interface SheetState {
  requestedIds: string[];
  presentedId: string | null;
}

export const useSheetStore = create<SheetState>(() => ({ requestedIds: [], presentedId: null }));

export function requestSheet(id: string): void {
  useSheetStore.setState(({ requestedIds, presentedId }) => ({
    requestedIds: [...requestedIds, id],
    presentedId: presentedId ?? id,
  }));
}

export function withdrawSheet(id: string): void {
  useSheetStore.setState(({ requestedIds }) => ({
    requestedIds: requestedIds.filter((requestedId) => requestedId !== id),
  }));
}

/** Records that the sheet `id` has left the screen, and presents the next one. */
export function releaseSheet(id: string): void {
  const { requestedIds, presentedId } = useSheetStore.getState();
  if (presentedId === id) useSheetStore.setState({ presentedId: requestedIds.at(-1) ?? null });
}
