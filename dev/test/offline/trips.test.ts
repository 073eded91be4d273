import { randomUUID } from 'node:crypto';
import { createPolygon, movePoint, toLatLon, toPosition } from '@ferngate/domain/geometry';
import { MAX_FAVOURITES, TRIP_PACK_SIZE } from '@ferngate/domain/limits';
import type { Area } from '@ferngate/domain/schemas/area';
import type { Position } from '@ferngate/domain/schemas/geometry';
import { describe, expect, test } from 'vitest';
import { searchSavedAreas, searchSavedViewport } from '@/lib/saved-search';
import { findSavedArea, getSavedAreasOptions } from '@/services/cache/saved-areas';
import { decodeAreas, encodeAreas } from '@/services/storage/area-codec';
import { readTripAreas, readTrips, writeTrip } from '@/services/storage/trip-storage';
import { findMatchingTrip, removeTrip, saveTrip } from '@/services/trips';
import { advanceUntil, installFakeClock } from './support/clock';
import { addArea, CENTRE, SEARCH } from './support/phone';
import { createScenario, openArea } from './support/scenario';

const TRIP = { id: 'trip', placeName: 'Vaduz', query: SEARCH };

installFakeClock();

async function createTripScenario() {
  const scenario = await createScenario();
  const { layer } = scenario.phone;
  await advanceUntil(saveTrip(layer, TRIP));
  return {
    ...scenario,
    layer,
    savedAreas: await layer.queryClient.query(getSavedAreasOptions(layer)),
  };
}

describe('a search of saved areas', () => {
  test('applies the filters and measures from the given position', async () => {
    const { savedAreas } = await createTripScenario();

    const cards = searchSavedAreas(
      savedAreas,
      { ...SEARCH, centre: movePoint(CENTRE, 2000, 90), types: ['water'] },
      []
    );

    expect(cards).toMatchObject([{ name: 'Heron Ponds', distanceM: expect.closeTo(2000, 0) }]);
  });

  test('is empty when the filters exclude every saved area', async () => {
    const { savedAreas } = await createTripScenario();

    expect(searchSavedAreas(savedAreas, { ...SEARCH, types: ['rock'] }, [])).toEqual([]);
  });

  test('has no result where nothing is saved', async () => {
    const { savedAreas } = await createTripScenario();

    expect(
      searchSavedAreas(savedAreas, { ...SEARCH, centre: { lat: 0, lon: 0 } }, [])
    ).toBeUndefined();
    expect(searchSavedViewport(savedAreas, { ...SEARCH, bbox: [0, 0, 1, 1] })).toBeUndefined();
  });
});

test('a refresh replaces the trip and the older copy of a viewed area', async () => {
  const { server, phone, layer, wood } = await createTripScenario();
  await openArea(phone, wood.id);
  server.state.areas.set(wood.id, { ...wood, name: 'Renamed Wood' });
  addArea(server, 'Orchid Fen');

  await advanceUntil(saveTrip(layer, TRIP));

  expect(await readTrips(layer.storage)).toMatchObject([{ areaCount: 3 }]);
  expect(await findSavedArea(layer, wood.id)).toMatchObject({ name: 'Renamed Wood' });
});

test('a failed refresh keeps the trip', async () => {
  const { phone, layer } = await createTripScenario();
  await phone.setConnected(false);

  await expect(saveTrip(layer, TRIP)).rejects.toThrow('Can’t reach Ferngate');
  expect(await readTripAreas(layer.storage)).toHaveLength(2);
});

test('removing a trip frees all of its keys', async () => {
  const { layer } = await createTripScenario();

  await removeTrip(layer, TRIP.id);

  expect(await layer.storage.listKeys('trips/')).toEqual([]);
});

test('a search matches its trip after the position drifts, but not with another filter', async () => {
  const { layer } = await createTripScenario();
  const trips = await readTrips(layer.storage);

  expect(findMatchingTrip(trips, { ...SEARCH, centre: movePoint(CENTRE, 40, 0) })).toBe(trips[0]);
  expect(findMatchingTrip(trips, { ...SEARCH, parkingOnly: true })).toBeUndefined();
});

test('an encoded area keeps its text, parts and holes', async () => {
  const { wood } = await createScenario();
  const createRing = (west: number, side: number): Position[] => [
    [west, -1],
    [west + side, -1],
    [west, side - 1],
    [west, -1],
  ];
  const area: Area = {
    ...wood,
    name: 'Łąka 森 🌲 "quoted"',
    sketch: createRing(-180, 1),
    geometry: {
      type: 'MultiPolygon',
      coordinates: [[createRing(-180, 1), createRing(-179.875, 0.125)], [createRing(179, 1)]],
    },
  };

  expect(decodeAreas(encodeAreas([area], Infinity))).toEqual([area]);
});

test('1,000 favourites and a trip of 500 other detailed areas fit on Android together', async () => {
  const { phone, wood, user } = await createScenario();
  const { storage, favouritesStorage } = phone.layer;
  const areas = Array.from({ length: MAX_FAVOURITES + TRIP_PACK_SIZE }, (_, areaIndex): Area => {
    const id = randomUUID();
    const centroid = movePoint(CENTRE, areaIndex * 15, areaIndex);
    // 400 irregular vertices, and the 12 entrances that an import derives at most.
    const vertices = Array.from({ length: 400 }, (_, index) =>
      toPosition(
        movePoint(centroid, 900 + 60 * Math.sin((areaIndex + 1) * index * index), index * 0.9)
      )
    );
    const sketch = vertices.filter((_, index) => index % 13 === 0);
    const entrances = sketch.slice(0, 12).map((position, index) => ({
      ...wood.entrances[0],
      ...toLatLon(position),
      id: randomUUID(),
      areaId: id,
      label: `Gate ${index} of area ${areaIndex}`,
    }));
    return {
      ...wood,
      id,
      name: `Area ${areaIndex}`,
      centroid,
      sketch,
      entrances,
      geometry: createPolygon(vertices),
    };
  });
  const favourites = areas.slice(0, MAX_FAVOURITES).map((area, position) => ({
    areaId: area.id,
    area,
    position,
    note: 'Go in late October, and bring binoculars',
    mergedNotes: [],
    createdAt: area.createdAt,
  }));

  await favouritesStorage.save(user.id, favourites);
  await writeTrip(storage, TRIP, areas.slice(MAX_FAVOURITES));

  const storedFavourites = await favouritesStorage.load(user.id);
  expect(storedFavourites?.map(({ area }) => area?.entrances)).toEqual(
    favourites.map(({ area }) => area.entrances)
  );
  expect(await readTripAreas(storage)).toHaveLength(TRIP_PACK_SIZE);
});
