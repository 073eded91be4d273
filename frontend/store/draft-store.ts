import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistStorage } from '@/services/storage/persist-storage';
import { areaDraftSchema, type AreaDraft } from '@/types/area-draft';

/** The key of the one draft of a new area. An edit's key is its area's id. */
export const NEW_AREA_KEY = 'new';

const draftStateSchema = z.object({ drafts: z.record(z.string(), areaDraftSchema) });
type DraftState = z.infer<typeof draftStateSchema>;

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: {} }), {
    name: 'drafts',
    storage: createPersistStorage('member', draftStateSchema),
  })
);

export function storeDraft(key: string, draft: AreaDraft): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

export function removeDraft(key: string): void {
  useDraftStore.setState(({ drafts: { [key]: removedDraft, ...drafts } }) => ({ drafts }));
}

export function countDrafts(): number {
  return Object.keys(useDraftStore.getState().drafts).length;
}

export function clearDrafts(): void {
  useDraftStore.setState({ drafts: {} });
}
