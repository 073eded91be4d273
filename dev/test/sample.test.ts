import { findWrongRatingTotals } from '@ferngate/backend/test/support/invariants';
import { startTestServer, type TestServer } from '@ferngate/backend/test/support/server';
import { planAreaCreate } from '@ferngate/domain/area-rules';
import { measureDistanceM } from '@ferngate/domain/geometry';
import type { AreaCard } from '@ferngate/domain/schemas/area';
import type { LatLon, Page } from '@ferngate/domain/schemas/common';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createFakeApi } from '../fake-api/app';
import { loadSample } from '../fake-api/sample';
import { DENSE_CENTRES, SPARSE_CENTRES } from '../sample/centres';
import { DEV_SAMPLE, generateAreas } from '../sample/generate';
import { isOnLand } from '../sample/land';
import { planRegions, type Region } from '../sample/regions';
import { seedAreas } from '../sample/seed';
import { TOWNS } from '../sample/towns';

const OPTIONS = { areaCount: 1200, seed: 7 };

function countAreasNear(regions: Region[], centre: LatLon, distanceM: number) {
  return regions
    .filter((region) => measureDistanceM(region.centre, centre) <= distanceM)
    .reduce((sum, region) => sum + region.areaCount, 0);
}

describe('the generator', () => {
  it('repeats for one seed and differs for another', () => {
    const generate = (seed: number) => [...generateAreas({ areaCount: 30, seed })];
    expect(generate(1)).toEqual(generate(1));
    expect(generate(1)).not.toEqual(generate(2));
  });

  it.each([1, 777, 20_000])('plans exactly %i areas', (areaCount) => {
    expect(planRegions(areaCount).reduce((sum, region) => sum + region.areaCount, 0)).toBe(
      areaCount
    );
  });

  it('makes outlines and entrances that pass the rules for members', () => {
    for (const { ring, ...area } of generateAreas({ areaCount: 300, seed: 3 })) {
      expect(() =>
        planAreaCreate({ ...area, geometry: { type: 'Polygon', coordinates: [ring] } })
      ).not.toThrow();
    }
  });

  it('plans areas near every city of half a million for development', () => {
    const regions = planRegions(DEV_SAMPLE.areaCount);
    const cities = TOWNS.filter((town) => town.population >= 500_000);
    const isCovered = (city: LatLon) =>
      regions.some(
        (region) =>
          region.areaCount >= 10 && measureDistanceM(region.centre, city) <= region.radiusM
      );
    expect(cities.filter((city) => !isCovered(city))).toEqual([]);
  });

  it('plans dense regions and sparse country for a million', () => {
    const regions = planRegions(1_000_000);
    for (const centre of DENSE_CENTRES)
      expect(countAreasNear(regions, centre, 100_000)).toBe(40_000);
    for (const centre of SPARSE_CENTRES) expect(countAreasNear(regions, centre, 100_000)).toBe(200);
  });

  it.each([
    ['the Alps', { lat: 47, lon: 9 }, true],
    ['Siberia', { lat: 66, lon: 100 }, true],
    ['the Atlantic', { lat: 0, lon: -30 }, false],
    ['Lake Michigan', { lat: 43.5, lon: -87 }, false],
  ])('knows whether %s is land', (_, position, expected) => {
    expect(isOnLand(position)).toBe(expected);
  });

  it('names each town’s region and country', () => {
    expect(TOWNS.filter((town) => town.name === 'Portland')).toContainEqual(
      expect.objectContaining({ region: 'Oregon', country: 'United States' })
    );
  });
});

describe('a seeded database', () => {
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer();
    await seedAreas(server.db, OPTIONS);
  });
  afterAll(() => server.close());

  it('credits every area as made up', async () => {
    const { rows } = await server.db.execute(
      sql`select credit, count(*)::int from areas group by credit`
    );
    expect(rows).toEqual([
      { credit: expect.stringContaining('Made-up sample data'), count: OPTIONS.areaCount },
    ]);
  });

  it('has averages that match its ratings', async () => {
    expect(await server.db.$count(sql`ratings`)).toBeGreaterThan(OPTIONS.areaCount);
    expect(await findWrongRatingTotals(server.db)).toEqual([]);
  });

  it('finds the same areas as the in-memory API with the same sample', async () => {
    const fakeApi = createFakeApi();
    loadSample(fakeApi.state, OPTIONS);
    const path = '/areas?centre=47.14,9.52&radiusKm=100&sort=rating';
    const summarisePage = ({ items }: Page<AreaCard>) =>
      items.map(({ id, name, ratingAvg, nearestEntrance }) => ({
        id,
        name,
        ratingAvg,
        nearestEntrance,
      }));

    const serverCards = summarisePage((await server.visitor.get(path)).body);
    const fakeResponse = await fakeApi.app.request(path);
    expect(serverCards).toHaveLength(20);
    expect(summarisePage((await fakeResponse.json()) as Page<AreaCard>)).toEqual(serverCards);
  });
});
