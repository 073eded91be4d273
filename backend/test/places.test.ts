import { searchPlaces as searchPlacesInMemory, type PlaceRecord } from '@ferngate/domain/places';
import type { Place } from '@ferngate/domain/schemas/search';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { places } from '../db/schema/places';
import { upsertPlaces } from '../services/place-writes';
import { searchPlaces } from '../services/places';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createPlace(
  name: string,
  population = 1000,
  overrides: Partial<PlaceRecord> = {}
): PlaceRecord {
  return {
    sourceId: `${name}-${population}`,
    name,
    population,
    region: null,
    country: null,
    lat: 47,
    lon: 9,
    ...overrides,
  };
}

async function replacePlaces(records: PlaceRecord[]) {
  await server.db.delete(places);
  await upsertPlaces(server.db, 'geonames', records);
}

async function findPlaces(text: string): Promise<Place[]> {
  return (await server.visitor.get(`/places?q=${encodeURIComponent(text)}`)).body.items;
}

describe('GET /places', () => {
  beforeAll(() =>
    replacePlaces([
      createPlace('Portland', 66_000, { region: 'Maine', country: 'United States' }),
      createPlace('Portland', 632_000, { region: 'Oregon', country: 'United States' }),
      createPlace('York', 150_000),
      createPlace('New York', 8_000_000),
      createPlace('Yorkton', 15_000),
      createPlace('Munich', 1_260_000, { alternateNames: ['München', 'Monaco'] }),
      createPlace('Monaco', 32_000),
      ...['Vaduz', 'Łódź', 'Tromsø', 'Iğdır', 'Орёл', 'Sankt Wendel', 'Saint-Malo'].map((name) =>
        createPlace(name)
      ),
      ...Array.from({ length: 12 }, (_, index) => createPlace('Springfield', index)),
    ])
  );

  test('lists namesakes by population, with their region and country', async () => {
    expect(await findPlaces('Portland')).toEqual([
      { name: 'Portland', lat: 47, lon: 9, region: 'Oregon', country: 'United States' },
      { name: 'Portland', lat: 47, lon: 9, region: 'Maine', country: 'United States' },
    ]);
  });

  test.each(['Portland, Maine', 'portland maine'])('narrows %s to the region', async (text) => {
    expect(await findPlaces(text)).toMatchObject([{ region: 'Maine' }]);
  });

  test('ranks an exact name above larger places that match by prefix', async () => {
    expect(await findPlaces('york')).toMatchObject([
      { name: 'York' },
      { name: 'New York' },
      { name: 'Yorkton' },
    ]);
  });

  test('ranks an own name above the alternate name of a larger place', async () => {
    expect(await findPlaces('Monaco')).toMatchObject([{ name: 'Monaco' }, { name: 'Munich' }]);
  });

  test.each([
    ['lodz', 'Łódź'],
    ['tromso', 'Tromsø'],
    ['igdir', 'Iğdır'],
    ['Орел', 'Орёл'],
    ['St. Wendel', 'Sankt Wendel'],
    ['saint malo', 'Saint-Malo'],
    ['munchen', 'Munich'],
    ['va', 'Vaduz'],
  ])('finds %s as %s', async (text, name) => {
    expect(await findPlaces(text)).toMatchObject([{ name }]);
  });

  test.each(['Vaudz', 'Waduz', 'Vadutz', 'Vduz'])('forgives the typo in %s', async (text) => {
    expect(await findPlaces(text)).toMatchObject([{ name: 'Vaduz' }]);
  });

  test.each(['Wadutz', '', '%', '_', '\\'])('finds nothing for %j', async (text) => {
    expect(await findPlaces(text)).toEqual([]);
  });

  test('returns at most 10 places', async () => {
    expect(await findPlaces('Springfield')).toHaveLength(10);
  });

  test('returns pasted coordinates as a place', async () => {
    expect(await findPlaces('N50°15.915 E87°42.205')).toEqual([
      { name: '50.26525, 87.70342', lat: 50.26525, lon: 87.70342, region: null, country: null },
    ]);
  });

  test.each(['', '?q=%00', `?q=${'a'.repeat(101)}`])(
    'responds with 422 to an invalid q (%#)',
    async (queryString) => {
      expect(await server.visitor.get(`/places${queryString}`)).toMatchObject({
        status: 422,
        body: { field: 'q' },
      });
    }
  );
});

describe('a place from two sources', () => {
  const geoNamesVaduz = createPlace('Vaduz', 5197, { country: 'Liechtenstein' });

  test('is listed once, with what either source knows', async () => {
    await replacePlaces([geoNamesVaduz]);
    await upsertPlaces(server.db, 'osm', [
      createPlace('Vaduz', 0, { lat: 47.01, region: 'Oberland' }),
    ]);
    expect(await findPlaces('Vaduz')).toMatchObject([
      { region: 'Oberland', country: 'Liechtenstein' },
    ]);
  });

  test('is recognised by an alternate name', async () => {
    await replacePlaces([createPlace('Munich', 1, { alternateNames: ['München'] })]);
    await upsertPlaces(server.db, 'osm', [createPlace('München')]);
    expect(await findPlaces('München')).toHaveLength(1);
  });

  test('is not confused with a distant namesake', async () => {
    await replacePlaces([geoNamesVaduz]);
    await upsertPlaces(server.db, 'osm', [createPlace('Vaduz', 0, { lat: 47.5 })]);
    expect(await findPlaces('Vaduz')).toHaveLength(2);
  });

  test('is unchanged when its first source is imported again', async () => {
    await replacePlaces([geoNamesVaduz]);
    await upsertPlaces(server.db, 'osm', [
      createPlace('Vaduz', 0, { region: 'Oberland', alternateNames: ['Вадуц'] }),
    ]);
    expect(await upsertPlaces(server.db, 'geonames', [geoNamesVaduz])).toEqual({
      added: 0,
      updated: 0,
      unchanged: 1,
    });
  });
});

test('the indexed search returns what the in-memory search returns', async () => {
  const nameArbitrary = fc.stringMatching(/^[abc]{1,4}( [abc]{1,3})?$/);
  const placeArbitrary = fc.record({
    name: nameArbitrary,
    alternateNames: fc.array(nameArbitrary, { maxLength: 2 }),
    region: nameArbitrary,
    population: fc.oneof(fc.nat(20), fc.nat(2000), fc.nat(2_000_000)),
  });
  const records = fc
    .sample(placeArbitrary, { seed: 1, numRuns: 300 })
    .map((fields, index) => createPlace(fields.name, 0, { ...fields, sourceId: String(index) }));
  await replacePlaces(records);

  await fc.assert(
    fc.asyncProperty(nameArbitrary, async (text) => {
      expect(await searchPlaces(server.db, text)).toEqual(searchPlacesInMemory(records, text));
    }),
    { seed: 2, numRuns: 300 }
  );
});
