import { ApiError } from '@ferngate/domain/errors';
import type { Area } from '@ferngate/domain/schemas/area';
import { findAreaChanges, toAreaCreate, toDraftContent, type AreaChanges } from '@/lib/area-draft';
import type { Api } from '@/types/api';
import type { AreaDraft } from '@/types/area-draft';

type AreaApi = Pick<Api, 'getArea' | 'createArea' | 'updateArea'>;

export interface SaveOptions {
  /** The member has seen the possible duplicate, or the newer version, and goes on. */
  overrideConflict: boolean;
}

export function isStaleError(error: unknown): boolean {
  return error instanceof ApiError && error.body.code === 'stale';
}

function isEmpty(changes: AreaChanges): boolean {
  return Object.keys(changes).length === 0;
}

async function saveNewArea(api: AreaApi, draft: AreaDraft, options: SaveOptions): Promise<Area> {
  const input = { ...toAreaCreate(draft), allowDuplicate: options.overrideConflict };
  const area = await api.createArea(draft.areaId, input);

  // If an earlier response was lost, `area` is what that request stored, and the draft may be newer.
  const ownEntrances = area.entrances.filter(({ authorId }) => authorId === area.authorId);
  const changes = findAreaChanges(toDraftContent({ ...area, entrances: ownEntrances }), draft);
  const isMerged = area.id !== draft.areaId;
  if (isMerged || isEmpty(changes)) return area;
  return api.updateArea(area.id, { ...changes, updatedAt: area.updatedAt });
}

/** Safe to repeat after a lost response. Rejects with 409 `possible_duplicate` or `stale`. */
export async function saveAreaDraft(
  api: AreaApi,
  draft: AreaDraft,
  options: SaveOptions
): Promise<Area> {
  const { areaId, base } = draft;
  if (!base) return saveNewArea(api, draft, options);

  const changes = findAreaChanges(base, draft);
  if (isEmpty(changes)) return api.getArea(areaId);

  const { updatedAt } = options.overrideConflict ? await api.getArea(areaId) : base;
  try {
    return await api.updateArea(areaId, { ...changes, updatedAt });
  } catch (error) {
    if (!isStaleError(error)) throw error;
    const latest = await api.getArea(areaId);
    const isAlreadySaved = isEmpty(findAreaChanges(toDraftContent(latest), draft));
    if (isAlreadySaved) return latest;
    throw error;
  }
}
