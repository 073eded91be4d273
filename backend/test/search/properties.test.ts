import { setImmediate } from 'node:timers/promises';
import { createFakeApi } from '@ferngate/dev/fake-api/app';
import { areaCardSchema } from '@ferngate/domain/schemas/area';
import { createPageSchema } from '@ferngate/domain/schemas/common';
import {
  searchQuerySchema,
  tripPackSchema,
  viewportSchema,
  type Cluster,
} from '@ferngate/domain/schemas/search';
import { searchAreas } from '@ferngate/domain/search';
import { searchViewport } from '@ferngate/domain/viewport';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import {
  buildAreasPath,
  searchQueryArbitrary,
  viewportQueryArbitrary,
} from './support/arbitraries';
import { insertDataset } from './support/dataset';
import { listViewportByBruteForce, searchByBruteForce } from './support/oracle';

const SEED = 20_270_108;
const PARAMETERS = { seed: SEED, numRuns: 200, unbiased: true };

const server = await startTestServer();
afterAll(() => server.close());

const areas = await insertDataset(server.db, SEED);
const fakeApi = createFakeApi();
for (const area of areas) fakeApi.state.areas.set(area.id, area);

async function getFromServer(path: string) {
  return (await server.visitor.get(path)).body;
}

async function getFromFakeApi(path: string) {
  // Without I/O this would starve the timers of the kept-alive connection to the server.
  await setImmediate();
  return (await fakeApi.app.request(path)).json();
}

function listSortedIds(items: { id: string }[]) {
  return items.map(({ id }) => id).sort();
}

function sortClusters(clusters: Cluster[]) {
  return clusters.toSorted((a, b) => a.count - b.count || a.lon - b.lon);
}

describe.each([
  ['the server', getFromServer],
  ['the in-memory API', getFromFakeApi],
])('%s', (_, getBody) => {
  test('a search returns the page that brute force does', async () => {
    const property = fc.asyncProperty(searchQueryArbitrary, async (query) => {
      const matches = searchByBruteForce(areas, query);
      const { items, nextPage } = createPageSchema(areaCardSchema).parse(
        await getBody(buildAreasPath(query))
      );

      expect(items.map((card) => [card.id, card.nearestEntrance?.id, card.distanceM])).toEqual(
        matches
          .slice((query.page - 1) * 20, query.page * 20)
          .map(({ area, entranceId, distanceM }) => [
            area.id,
            entranceId,
            expect.closeTo(distanceM, 2),
          ])
      );
      expect(nextPage).toBe(matches.length > query.page * 20 ? query.page + 1 : null);
    });
    await fc.assert(property, PARAMETERS);
  });

  test('a viewport holds the areas that brute force finds, or clusters above 300', async () => {
    const property = fc.asyncProperty(viewportQueryArbitrary, async (query) => {
      const matches = listViewportByBruteForce(areas, query);
      const viewport = viewportSchema.parse(await getBody(buildAreasPath(query)));

      expect(listSortedIds(viewport.areas)).toEqual(
        matches.length > 300 ? [] : listSortedIds(matches)
      );
      expect(viewport.clusters.length > 0).toBe(matches.length > 300);
    });
    await fc.assert(property, PARAMETERS);
  });

  test('the clusters of the whole world count every active area once', async () => {
    const { clusters } = viewportSchema.parse(await getBody('/areas?bbox=-180,-90,180,90'));
    const activeAreas = areas.filter(({ status }) => status === 'active');
    expect(clusters.reduce((sum, { count }) => sum + count, 0)).toBe(activeAreas.length);
  });

  test('a trip pack holds the nearest 500 areas in full', async () => {
    const parameters = { centre: '47.14,9.52', radiusKm: '100' };
    const nearest = searchByBruteForce(areas, searchQuerySchema.parse(parameters)).slice(0, 500);
    const { items } = tripPackSchema.parse(
      await getBody(`/trip-pack?${new URLSearchParams(parameters)}`)
    );
    expect(items).toEqual(nearest.map(({ area }) => area));
  });
});

test('the server serialises the same cards as the search in memory builds', async () => {
  const property = fc.asyncProperty(searchQueryArbitrary, async (query) => {
    expect((await getFromServer(buildAreasPath(query))).items).toEqual(
      searchAreas(areas, query).items.map((card) => ({
        ...card,
        distanceM: expect.closeTo(card.distanceM, 2),
      }))
    );
  });
  await fc.assert(property, { ...PARAMETERS, seed: SEED + 1, numRuns: 100 });
});

test('the server’s clusters equal those grouped in memory', async () => {
  const property = fc.asyncProperty(viewportQueryArbitrary, async (query) => {
    const { clusters } = searchViewport(areas, query);
    fc.pre(clusters.length > 0);
    expect(sortClusters((await getFromServer(buildAreasPath(query))).clusters)).toEqual(
      sortClusters(clusters).map(({ lat, lon, count }) => ({
        lat: expect.closeTo(lat, 5),
        lon: expect.closeTo(lon, 5),
        count,
      }))
    );
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 100 });
});
