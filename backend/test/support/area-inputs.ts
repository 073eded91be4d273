import { randomUUID } from 'node:crypto';
import { movePoint } from '@ferngate/domain/geometry';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { createSquare, DEFAULT_CENTRE } from './fixtures';
import type { HttpClient } from './http-client';

let centreCount = 0;

/** Each centre is 5 km from the previous one, so that tests sharing a database stay apart. */
export function generateCentre() {
  centreCount += 1;
  return movePoint(DEFAULT_CENTRE, centreCount * 5000, 180);
}

export function buildEntranceInput(position: LatLon, overrides: object = {}) {
  return { id: randomUUID(), ...position, label: 'North gate', kind: 'gate', ...overrides };
}

/** A 200 m square with one entrance at its centre. */
export function buildAreaInput(centre = generateCentre(), overrides: object = {}) {
  return {
    name: 'Heron Wood',
    type: 'forest',
    description: 'Old beeches.',
    geometry: createSquare(centre),
    entrances: [buildEntranceInput(centre)],
    ...overrides,
  };
}

export function postArea(client: HttpClient, input: object, areaId: string = randomUUID()) {
  return client.post(`/areas/${areaId}`, input);
}

export async function searchNear(
  client: HttpClient,
  centre: LatLon,
  filter: Record<string, string> = {}
) {
  const query = new URLSearchParams({
    centre: `${centre.lat},${centre.lon}`,
    radiusKm: '1',
    ...filter,
  });
  return (await client.get(`/areas?${query}`)).body.items;
}
