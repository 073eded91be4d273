import { createPolygon } from '@ferngate/domain/geometry';
import type { User } from '@ferngate/domain/schemas/account';
import type { Area } from '@ferngate/domain/schemas/area';
import type { Entrance } from '@ferngate/domain/schemas/entrance';
import type { Place } from '@ferngate/domain/schemas/search';
import { randomUUID } from 'node:crypto';

const TIMESTAMP = '2026-05-01T10:00:00.000Z';

export const VADUZ: Place = {
  name: 'Vaduz',
  region: null,
  country: 'Liechtenstein',
  lat: 47.14151,
  lon: 9.52154,
};

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'ann@example.org',
    displayName: 'Ann',
    role: 'member',
    hasPassword: false,
    suspended: false,
    deleted: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function createEntrance(overrides: Partial<Entrance> = {}): Entrance {
  return {
    id: randomUUID(),
    areaId: randomUUID(),
    label: 'North gate',
    kind: 'gate',
    lat: 47.15,
    lon: 9.535,
    authorId: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** A square forest east of Vaduz, with one entrance. */
export function createArea(overrides: Partial<Area> = {}): Area {
  const id = overrides.id ?? randomUUID();
  const geometry = createPolygon([
    [9.53, 47.14],
    [9.54, 47.14],
    [9.54, 47.15],
    [9.53, 47.15],
  ]);
  return {
    id,
    name: 'Castle Beechwood',
    type: 'forest',
    description: 'Old beeches on the slope above town.',
    status: 'active',
    geometry,
    sketch: geometry.coordinates.flat(),
    circle: null,
    centroid: { lat: 47.145, lon: 9.535 },
    interiorPoint: { lat: 47.145, lon: 9.535 },
    bbox: [9.53, 47.14, 9.54, 47.15],
    sizeM2: 841_000,
    entrances: [createEntrance({ areaId: id })],
    ratingAvg: 0,
    ratingCount: 0,
    ratingHistogram: [0, 0, 0, 0, 0],
    facts: [],
    alternateNames: [],
    credit: null,
    authorId: null,
    mergedIntoId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
