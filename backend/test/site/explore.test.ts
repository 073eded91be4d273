import { movePoint } from '@ferngate/domain/geometry';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runTransaction } from '../../db/client';
import { upsertPlaces } from '../../services/place-writes';
import { insertArea } from '../support/fixtures';
import { startTestServer, type TestServer } from '../support/server';

const OREGON = { lat: 45.52, lon: -122.68 };
const MAINE = { lat: 43.66, lon: -70.26 };
const EQUATOR = { lat: 0, lon: 0 };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  const portland = { name: 'Portland', country: 'United States', alternateNames: [] };
  await runTransaction(server.db, (tx) =>
    upsertPlaces(tx, 'test', [
      { ...portland, ...OREGON, sourceId: '1', region: 'Oregon', population: 650_000 },
      { ...portland, ...MAINE, sourceId: '2', region: 'Maine', population: 68_000 },
    ])
  );
  await insertArea(server.db, { name: 'Fir Ridge', centre: OREGON, stars: [3], facts: ['dogs'] });
  await insertArea(server.db, {
    name: 'Rose Park',
    type: 'park',
    centre: movePoint(OREGON, 3000, 0),
    stars: [5],
    entrances: [{ kind: 'parking' }],
  });
  await insertArea(server.db, {
    name: 'Mill Pond',
    type: 'water',
    centre: movePoint(OREGON, 8000, 0),
    entrances: [{ kind: 'transit' }],
  });
  await insertArea(server.db, { name: 'Harbour Wood', centre: MAINE });
  for (let index = 1; index <= 21; index++) {
    await insertArea(server.db, {
      name: `Wood ${index}`,
      centre: movePoint(EQUATOR, 500 * index, 90),
    });
  }
});
afterAll(() => server.close());

async function listAreaNames(path: string) {
  const { text } = await server.visitor.get(path);
  return Array.from(text.matchAll(/<a href="\/area\/[^"]+">([^<]+)/g), (match) => match[1]);
}

async function findLinkUrl(path: string, linkText: string) {
  const { text } = await server.visitor.get(path);
  return String(new RegExp(`href="([^"]+)">${linkText}<`).exec(text)?.[1]).replaceAll('&amp;', '&');
}

test('the home page lists areas rated four stars or more', async () => {
  expect(await listAreaNames('/')).toEqual(['Rose Park']);
});

describe('GET /explore', () => {
  test.each([
    ['query=&minRating=', ['Fir Ridge', 'Rose Park', 'Mill Pond']],
    ['radiusKm=5', ['Fir Ridge', 'Rose Park']],
    ['query=pond', ['Mill Pond']],
    ['types=park&types=water', ['Rose Park', 'Mill Pond']],
    ['types=park,water', ['Rose Park', 'Mill Pond']],
    ['minRating=4', ['Rose Park']],
    ['parkingOnly=true', ['Rose Park']],
    ['transitOnly=true', ['Mill Pond']],
    ['facts=dogs', ['Fir Ridge']],
    ['sort=rating', ['Rose Park', 'Fir Ridge', 'Mill Pond']],
  ])('applies %s', async (parameters, expected) => {
    expect(await listAreaNames(`/explore?place=Portland&${parameters}`)).toEqual(expected);
  });

  test('links to the same search around a namesake', async () => {
    const url = await findLinkUrl('/explore?place=Portland', 'Portland, Maine, United States');
    expect(await listAreaNames(url)).toEqual(['Harbour Wood']);
  });

  test('ignores the centre of an earlier search once the place has changed', async () => {
    expect(await listAreaNames('/explore?place=0,0&centre=43.6600000,-70.2600000')).toContain(
      'Wood 1'
    );
  });

  test('searches around a centre given without a place', async () => {
    expect(await listAreaNames('/explore?centre=43.66,-70.26')).toEqual(['Harbour Wood']);
  });

  test('keeps the search in the link to the next page', async () => {
    const url = await findLinkUrl('/explore?place=0,0&types=forest', 'Next');
    expect(await listAreaNames(url)).toEqual(['Wood 21']);
  });

  test('shows a radius between the presets as selected', async () => {
    const { text } = await server.visitor.get('/explore?place=Portland&radiusKm=7');
    expect(text).toContain('<option value="7" selected="">7 km</option>');
  });

  test('says that a place is unknown and keeps what was typed', async () => {
    const { text } = await server.visitor.get('/explore?place=Atlantis');

    expect(text).toContain('We don’t know that place');
    expect(text).toContain('value="Atlantis"');
  });

  test.each([
    ['place=Portland&radiusKm=500', 'from 1 to 100'],
    ['place=Portland&page=51', 'from 1 to 50'],
    ['place=%00', 'holds a character'],
    [`place=${'a'.repeat(101)}`, 'at most 100 characters'],
  ])('refuses %s with the reason in the form', async (parameters, expected) => {
    const { status, text } = await server.visitor.get(`/explore?${parameters}`);

    expect(status).toBe(422);
    expect(/<form.*<\/form>/s.exec(text)?.[0]).toContain(expected);
  });
});
