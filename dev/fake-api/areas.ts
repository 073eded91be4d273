import { randomUUID } from 'node:crypto';
import { createNotFoundError } from '@ferngate/domain/errors';
import {
  createSketch,
  findBbox,
  findCentroid,
  findInteriorPoint,
  measureSizeM2,
} from '@ferngate/domain/geometry';
import { canSeeHidden } from '@ferngate/domain/permissions';
import type { Area } from '@ferngate/domain/schemas/area';
import type { EntranceCreate } from '@ferngate/domain/schemas/entrance';
import type { Outline } from '@ferngate/domain/schemas/geometry';
import type { FakeState, Member } from './state';

export type NewArea = Pick<Area, 'name' | 'type' | 'geometry'> &
  Partial<
    Pick<Area, 'id' | 'description' | 'facts' | 'circle' | 'authorId' | 'credit' | 'createdAt'>
  > & {
    entrances?: EntranceCreate[];
  };

export function deriveOutlineFields(
  geometry: Outline
): Pick<Area, 'centroid' | 'interiorPoint' | 'bbox' | 'sizeM2' | 'sketch'> {
  return {
    centroid: findCentroid(geometry),
    interiorPoint: findInteriorPoint(geometry),
    bbox: findBbox(geometry),
    sizeM2: measureSizeM2(geometry),
    sketch: createSketch(geometry),
  };
}

/** Stores an area without validating it. An area with a `credit` counts as imported. */
export function addArea(state: FakeState, fields: NewArea): Area {
  const {
    id = randomUUID(),
    authorId = null,
    createdAt = state.getTimestamp(),
    entrances = [],
  } = fields;
  const area: Area = {
    description: '',
    facts: [],
    circle: null,
    credit: null,
    ...fields,
    ...deriveOutlineFields(fields.geometry),
    id,
    authorId,
    entrances: entrances.map((entrance) => ({ ...entrance, areaId: id, authorId, createdAt })),
    status: 'active',
    mergedIntoId: null,
    alternateNames: [],
    ratingAvg: 0,
    ratingCount: 0,
    ratingHistogram: [0, 0, 0, 0, 0],
    createdAt,
    updatedAt: createdAt,
  };
  state.areas.set(id, area);
  return area;
}

/** Returns the area, or its survivor if it was merged. */
export function findArea(state: FakeState, areaId: string): Area | undefined {
  return state.areas.get(state.areas.get(areaId)?.mergedIntoId ?? areaId);
}

export function getArea(state: FakeState, areaId: string): Area {
  const area = findArea(state, areaId);
  if (!area) throw createNotFoundError('area');
  return area;
}

export function isAreaVisible(viewer: Member | null, area: Area): boolean {
  return area.status === 'active' || canSeeHidden(viewer, area.authorId);
}

export function getVisibleArea(state: FakeState, viewer: Member | null, areaId: string): Area {
  const area = getArea(state, areaId);
  if (!isAreaVisible(viewer, area)) throw createNotFoundError('area');
  return area;
}

/** For writes, which a hidden area does not take. */
export function getActiveArea(state: FakeState, areaId: string): Area {
  return getVisibleArea(state, null, areaId);
}

export function toAreaResponse(viewer: Member | null, area: Area): Area {
  const entrances = area.entrances.toSorted(
    (a, b) =>
      a.createdAt.localeCompare(b.createdAt) ||
      a.label.localeCompare(b.label) ||
      a.id.localeCompare(b.id)
  );
  const myRating = viewer ? (viewer.ratings.get(area.id)?.stars ?? null) : undefined;
  return { ...area, entrances, myRating };
}

export function recountRatings(state: FakeState, area: Area): void {
  const allStars = [...state.members.values()].flatMap(
    (member) => member.ratings.get(area.id)?.stars ?? []
  );
  area.ratingHistogram = [1, 2, 3, 4, 5].map(
    (value) => allStars.filter((stars) => stars === value).length
  );
  area.ratingCount = allStars.length;
  area.ratingAvg = allStars.reduce((sum, stars) => sum + stars, 0) / Math.max(allStars.length, 1);
}
