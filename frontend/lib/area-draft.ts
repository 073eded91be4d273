import { createPolygon } from '@ferngate/domain/geometry';
import { listDistinctVertices } from '@ferngate/domain/outline-rules';
import {
  areaCreateSchema,
  areaDetailsSchema,
  type Area,
  type AreaCreate,
  type AreaUpdate,
} from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { entranceCreateSchema } from '@ferngate/domain/schemas/entrance';
import { shallow } from 'zustand/shallow';
import { getDraftCircle, getDraftPolygon, normalisePoint } from '@/lib/outline-draft';
import type { AreaDraft, DraftContent, OutlineDraft } from '@/types/area-draft';

const DEFAULT_RADIUS_M = 200;

export type AreaChanges = Omit<AreaUpdate, 'updatedAt'>;

/** `start` is where the member pressed the map: it becomes the centre if they choose a circle. */
export function createEmptyDraft(areaId: string, start?: LatLon): AreaDraft {
  const centre = start ? normalisePoint(start) : null;
  return {
    areaId,
    base: null,
    outline: { mode: 'polygon', vertices: [], centre, radiusM: DEFAULT_RADIUS_M },
    entrances: [],
    details: { name: '', description: '', facts: [] },
  };
}

function toOutlineDraft({ circle, geometry }: Area): OutlineDraft {
  if (circle) {
    const { radiusM, ...centre } = circle;
    return { mode: 'circle', vertices: [], centre, radiusM };
  }
  // Only an import creates a MultiPolygon, and an imported area has no author to edit it.
  const vertices = geometry.type === 'Polygon' ? listDistinctVertices(geometry) : [];
  return { mode: 'polygon', vertices, centre: null, radiusM: DEFAULT_RADIUS_M };
}

export function toDraftContent(area: Area): DraftContent {
  const { name, type, description, facts } = area;
  return {
    outline: toOutlineDraft(area),
    entrances: area.entrances.map((entrance) => entranceCreateSchema.parse(entrance)),
    details: { name, type, description, facts },
  };
}

export function createEditDraft(area: Area): AreaDraft {
  const content = toDraftContent(area);
  return { ...content, areaId: area.id, base: { ...content, updatedAt: area.updatedAt } };
}

/** Adds the entrances that `area` has gained since the draft began, so that they can be moved too. */
export function includeNewEntrances(draft: AreaDraft, area: Area): AreaDraft {
  const { base } = draft;
  if (!base) return draft;
  const knownIds = [...base.entrances, ...draft.entrances].map(({ id }) => id);
  const added = toDraftContent(area).entrances.filter(({ id }) => !knownIds.includes(id));
  return {
    ...draft,
    entrances: [...draft.entrances, ...added],
    base: { ...base, entrances: [...base.entrances, ...added] },
  };
}

function toOutlineInput(outline: OutlineDraft): Pick<AreaCreate, 'geometry' | 'circle'> {
  const circle = getDraftCircle(outline);
  return circle
    ? { circle }
    : { geometry: createPolygon(listDistinctVertices(getDraftPolygon(outline))) };
}

export function toAreaCreate({ outline, entrances, details }: DraftContent): AreaCreate {
  return areaCreateSchema.parse({ ...details, ...toOutlineInput(outline), entrances });
}

/** Returns only what `draft` changes in `base`, so that a save undoes nobody else's change. */
export function findAreaChanges(base: DraftContent, draft: DraftContent): AreaChanges {
  const changes: AreaChanges = {};

  const { name, type, description, facts } = areaDetailsSchema.parse(draft.details);
  if (name !== base.details.name) changes.name = name;
  if (type !== base.details.type) changes.type = type;
  if (description !== base.details.description) changes.description = description;
  if (!shallow(facts, base.details.facts)) changes.facts = facts;

  const outline = toOutlineInput(draft.outline);
  if (JSON.stringify(outline) !== JSON.stringify(toOutlineInput(base.outline))) {
    Object.assign(changes, outline);
  }

  const entrances = draft.entrances.filter(
    (entrance) => !base.entrances.some((baseEntrance) => shallow(baseEntrance, entrance))
  );
  if (entrances.length > 0) changes.entrances = entrances;

  const draftIds = draft.entrances.map(({ id }) => id);
  const removedIds = base.entrances.map(({ id }) => id).filter((id) => !draftIds.includes(id));
  if (removedIds.length > 0) changes.removedEntranceIds = removedIds;

  return changes;
}

export function hasSameContent(first: DraftContent, second: DraftContent): boolean {
  const serialiseContent = ({ outline, entrances, details }: DraftContent): string =>
    JSON.stringify([outline, entrances, details]);
  return serialiseContent(first) === serialiseContent(second);
}
