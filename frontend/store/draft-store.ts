import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { appStorage } from '@/services/storage/app-storage';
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

/** Copies the drafts to a key that a change of account does not clear. */
export async function archiveDrafts(userId: string): Promise<void> {
  if (countDrafts() === 0) return;
  await appStorage.write([`device/drafts/${userId}`, useDraftStore.getState()]);
}

export async function restoreArchivedDrafts(userId: string): Promise<void> {
  const archive = await appStorage.read(`device/drafts/${userId}`, draftStateSchema);
  if (!archive) return;
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...archive.drafts, ...drafts } }));
  await appStorage.remove(`device/drafts/${userId}`);
}
