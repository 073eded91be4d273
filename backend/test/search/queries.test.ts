import { MATCHING_NAMES, SHORT_TYPO_NAMES, SYNTAX_QUERIES } from '@ferngate/domain/test/text-cases';
import { afterAll, expect, test } from 'vitest';
import { consumeRateLimit } from '../../services/rate-limits';
import { runConcurrently } from '../support/actions';
import { createSquare, insertArea } from '../support/fixtures';
import { startTestServer } from '../support/server';
import { insertGridAreas } from './support/grid-areas';

const server = await startTestServer();
const { visitor, db } = server;
afterAll(() => server.close());

const NAME_CASES = [...MATCHING_NAMES, ...SHORT_TYPO_NAMES];
await Promise.all(NAME_CASES.map(([, name]) => insertArea(db, { name })));

function getAreas(parameters: Record<string, string>) {
  return visitor.get(`/areas?${new URLSearchParams({ centre: '47.14,9.52', ...parameters })}`);
}

async function findNames(parameters: Record<string, string>) {
  const { body } = await getAreas(parameters);
  return (body.items ?? body.areas).map(({ name }: { name: string }) => name);
}

test.each(NAME_CASES)('%s finds %s', async (query, name) => {
  expect(await findNames({ query })).toContain(name);
});

test('one Han character matches only its own syllable', async () => {
  expect(await findNames({ query: '湖' })).toEqual(['杭州西湖']);
});

test.each(SYNTAX_QUERIES)('%s is text, in a search and in a viewport', async (query) => {
  expect(await findNames({ query })).toEqual([]);
  expect(await findNames({ query, bbox: '9,47,10,48' })).toEqual([]);
});

test('a name and a label that hold JSON syntax come back unchanged', async () => {
  const text = '"},{\\ %s;\n</b>';
  await insertArea(db, { name: text, centre: { lat: 5, lon: 5 }, entrances: [{ label: text }] });
  expect((await getAreas({ centre: '5,5' })).body.items).toMatchObject([
    { name: text, nearestEntrance: { label: text } },
  ]);
});

test('latitude and longitude 0 are a centre', async () => {
  await insertArea(db, { name: 'Null Island', centre: { lat: 0, lon: 0 } });
  expect(await findNames({ centre: '0,0' })).toEqual(['Null Island']);
});

test('a search reaches across the 180th meridian', async () => {
  await insertArea(db, { name: 'Taveuni', centre: { lat: -16.8, lon: -179.95 } });
  expect(await findNames({ centre: '-16.8,179.95' })).toEqual(['Taveuni']);
});

test.each([
  { bbox: '170,60,-170,61', lat: 60.5, lon: -175 },
  { bbox: '-259,30,-212,31', lat: 30.5, lon: 120 },
])('the viewport $bbox wraps round', async ({ bbox, ...centre }) => {
  await insertArea(db, { name: 'Wrapped', centre });
  expect(await findNames({ bbox })).toEqual(['Wrapped']);
});

test('the parking filter keeps the distance to the nearest entrance of any kind', async () => {
  const entrances = [{ kind: 'gate' as const }, { kind: 'parking' as const, lat: 10.003 }];
  await insertArea(db, { centre: { lat: 10, lon: 10 }, entrances });
  const { body } = await getAreas({ centre: '10,10', parkingOnly: 'true' });
  expect(body.items).toMatchObject([{ distanceM: 0, nearestEntrance: { kind: 'gate' } }]);
});

test.each([
  { sort: 'distance', lat: 20 },
  { sort: 'rating', lat: 22 },
])(
  '45 areas at one distance each appear once over three pages in $sort order',
  async ({ sort, lat }) => {
    const ids = await insertGridAreas(db, { origin: { lat, lon: 20 }, count: 45, stepDegrees: 0 });
    const pages = await runConcurrently(3, (index) =>
      getAreas({ centre: `${lat},20.1`, sort, page: String(index + 1) })
    );

    expect(pages.flatMap(({ body }) => body.items).map(({ id }) => id)).toEqual(ids.sort());
    expect(pages.map(({ body }) => body.nextPage)).toEqual([2, 3, null]);
  }
);

test('areas that enclose the centre rank by their distant entrances', async () => {
  const centre = { lat: -10, lon: 40 };
  await runConcurrently(30, () =>
    insertArea(db, {
      geometry: createSquare(centre, 20_000),
      entrances: [{ lat: -10.09, lon: 40 }],
    })
  );
  await insertGridAreas(db, { origin: { lat: -9.95, lon: 40 }, count: 20, stepDegrees: 0.001 });
  expect(await findNames({ centre: '-10,40' })).toEqual(Array(20).fill('Grid Park'));
});

test('equal averages rank by count, also above 1,000 ratings', async () => {
  const counts = Array.from({ length: 30 }, (_, index) => 1025 - index);
  for (const count of counts) {
    await insertArea(db, {
      centre: { lat: -40, lon: count / 1000 },
      ratingHistogram: [0, 0, 0, count, 0],
    });
  }
  const pages = await runConcurrently(2, (index) =>
    getAreas({ centre: '-40,0.9', sort: 'rating', page: String(index + 1) })
  );
  expect(pages.flatMap(({ body }) => body.items).map((card) => card.ratingCount)).toEqual(counts);
});

test('a query with a typo pages through its matches', async () => {
  await insertGridAreas(db, { origin: { lat: -50, lon: 20 }, count: 25, stepDegrees: 0.002 });
  expect(await findNames({ centre: '-50,20', query: 'gird', page: '2' })).toHaveLength(5);
});

test('a page past the exact matches does not fall back to typos', async () => {
  const origin = { lat: -55, lon: 20 };
  await insertGridAreas(db, { origin, count: 25, stepDegrees: 0.002 });
  await insertArea(db, { name: 'Gird Hill', centre: origin });
  expect(await findNames({ centre: '-55,20', query: 'gird', page: '2' })).toEqual([]);
});

test('page 50 is the last, however many areas match', async () => {
  await insertGridAreas(db, { origin: { lat: -30, lon: 20 }, count: 1010, stepDegrees: 0.002 });
  const { body } = await getAreas({ centre: '-30,20', page: '50' });
  expect([body.items.length, body.nextPage]).toEqual([20, null]);
});

test.each([
  ['centre', ''],
  ['centre', ','],
  ['centre', '47.14,'],
  ['centre', '91,0'],
  ['centre', '0,181'],
  ['centre', '1,2,3'],
  ['radiusKm', ''],
  ['radiusKm', '0.5'],
  ['radiusKm', '101'],
  ['query', 'a\0b'],
  ['query', 'a'.repeat(101)],
  ['types', 'forest,swamp'],
  ['facts', 'cats'],
  ['minRating', '5.1'],
  ['minRating', 'NaN'],
  ['parkingOnly', 'yes'],
  ['transitOnly', '1'],
  ['sort', 'name'],
  ['page', '0'],
  ['page', '1.5'],
  ['page', '51'],
  ['bbox', '1,2,3'],
  ['bbox', '0,10,1,5'],
  ['bbox', '0,0,1e999,1'],
])('%s=%j gets a 422 that names the parameter', async (name, value) => {
  const { status, body } = await getAreas({ [name]: value });
  expect([status, body.field]).toEqual([422, name]);
});

test.each<Record<string, string>>([
  { centre: '90,180', radiusKm: '100' },
  { centre: '-90,-180', sort: 'rating' },
  { centre: '1e-300,5e-324' },
  { minRating: '5e-324' },
  { bbox: '0,0,0,0' },
  { bbox: '0,0,5e-324,5e-324' },
  { bbox: '180,90,-180,90', query: 'wood' },
  { query: '国'.repeat(100), bbox: '9,47,10,48' },
])('the extreme but valid query %j succeeds', async (parameters) => {
  expect((await getAreas(parameters)).status).toBe(200);
});

test('a query with neither centre nor bbox gets a 422 that names centre', async () => {
  expect(await visitor.get('/areas')).toMatchObject({ status: 422, body: { field: 'centre' } });
});

test('the 61st trip pack in an hour gets 429', async () => {
  await consumeRateLimit(db, 'tripPacks', '127.0.0.1', 59);
  expect((await visitor.get('/trip-pack?centre=1,1')).status).toBe(200);
  expect((await visitor.get('/trip-pack?centre=1,1')).status).toBe(429);
});
