import type { Area } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  createEditDraft,
  createEmptyDraft,
  hasSameContent,
  includeNewEntrances,
} from '@/lib/area-draft';
import { NEW_AREA_KEY, removeDraft, storeDraft, useDraftStore } from '@/store/draft-store';
import type { AreaDraft, DraftContent } from '@/types/area-draft';

interface DraftEditor {
  draft: AreaDraft;
  /** Whether `draft` holds changes, which are then stored on the phone. */
  isStored: boolean;
  updateDraft: (changes: Partial<DraftContent>) => void;
  discardDraft: () => void;
}

/** The draft of an edit of `area`, or without it the draft of a new area. */
export function useAreaDraft(area: Area | undefined, start: LatLon | undefined): DraftEditor {
  const key = area?.id ?? NEW_AREA_KEY;
  const storedDraft = useDraftStore((state) => state.drafts[key]);
  const [newAreaId] = useState(() => randomUUID());
  const initialDraft = area ? createEditDraft(area) : createEmptyDraft(newAreaId, start);
  const draft =
    storedDraft && area ? includeNewEntrances(storedDraft, area) : (storedDraft ?? initialDraft);

  function updateDraft(changes: Partial<DraftContent>): void {
    const updatedDraft = { ...draft, ...changes };
    if (hasSameContent(updatedDraft, initialDraft)) removeDraft(key);
    else storeDraft(key, updatedDraft);
  }

  return {
    draft,
    isStored: storedDraft !== undefined,
    updateDraft,
    discardDraft: () => removeDraft(key),
  };
}
