import { Random } from '@ferngate/dev/sample/random';
import { AREA_TYPES } from '@ferngate/domain/schemas/area';
import { eq, inArray, sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { runTransaction, type Transaction } from '../../db/client';
import { toGeometrySql } from '../../db/column-types';
import { areas } from '../../db/schema/areas';
import { rebuildAreaIndex, refreshAreaIndex } from '../../services/area-index';
import { runConcurrently } from '../support/actions';
import { createSquare, DEFAULT_CENTRE, insertArea } from '../support/fixtures';
import { startTestServer } from '../support/server';
import { insertGridAreas } from './support/grid-areas';

const AREA_COUNT = 340;

const server = await startTestServer();
const { visitor, db } = server;
afterAll(() => server.close());

let areaIds: string[];
beforeEach(async () => {
  await db.delete(areas);
  await runTransaction(db, rebuildAreaIndex);
  areaIds = await insertGridAreas(db, {
    origin: DEFAULT_CENTRE,
    count: AREA_COUNT,
    stepDegrees: 0.02,
  });
});

async function countClusteredAreas(filter = '') {
  const { clusters } = (await visitor.get(`/areas?bbox=0,40,20,55&${filter}`)).body;
  return clusters.reduce((sum: number, { count }: { count: number }) => sum + count, 0);
}

async function selectCellTotals() {
  const { rows } = await db.execute(sql`
    select zoom, flags, x, y, sum(area_count) as area_count, sum(grid_x_sum) as x_sum, sum(grid_y_sum) as y_sum
    from area_cells group by 1, 2, 3, 4 having sum(area_count) <> 0 order by 1, 2, 3, 4`);
  return rows;
}

async function deleteAreas(tx: Transaction, ids: string[]) {
  await tx.delete(areas).where(inArray(areas.id, ids));
  await refreshAreaIndex(tx, ids);
}

async function changeRandomArea(tx: Transaction, random: Random) {
  const id = random.pickItem(areaIds.slice(0, 30));
  if (random.nextBoolean(0.05)) return deleteAreas(tx, [id]);

  const centre = { lat: random.nextFloat(47, 47.5), lon: random.nextFloat(9.5, 10) };
  const status = random.nextBoolean(0.3) ? 'hidden' : 'active';
  await tx
    .update(areas)
    .set({
      status,
      type: random.pickItem(AREA_TYPES),
      geometry: toGeometrySql(createSquare(centre)),
    })
    .where(eq(areas.id, id));
  await refreshAreaIndex(tx, [id]);
}

test('cell counts after concurrent writes equal those of a rebuild', async () => {
  await runConcurrently(4, async (writerIndex) => {
    const random = new Random(writerIndex);
    const member = await server.createMember();
    for (let writeIndex = 0; writeIndex < 25; writeIndex += 1) {
      await runTransaction(db, (tx) => changeRandomArea(tx, random));
      await member.put(`/areas/${random.pickItem(areaIds.slice(0, 30))}/rating`, {
        stars: random.nextInteger(1, 5),
      });
    }
  });
  const incrementalTotals = await selectCellTotals();
  await runTransaction(db, rebuildAreaIndex);

  expect(incrementalTotals).toEqual(await selectCellTotals());
  expect(await countClusteredAreas()).toBe(await db.$count(areas, eq(areas.status, 'active')));
});

test('a write does not wait for an open transaction that changed the same cells', async () => {
  await runTransaction(db, async (openTx) => {
    await deleteAreas(openTx, areaIds.slice(0, 1));
    await runTransaction(db, async (tx) => {
      await tx.execute(sql`set local lock_timeout = '5s'`);
      await deleteAreas(tx, areaIds.slice(1, 2));
    });
    expect(await countClusteredAreas()).toBe(AREA_COUNT - 1);
  });
  expect(await countClusteredAreas()).toBe(AREA_COUNT - 2);
});

test('a write leaves one row in each cell that it touches', async () => {
  await insertArea(db);
  await insertArea(db);
  const { rows } = await db.execute(
    sql`select from area_cells group by zoom, flags, x, y having count(*) > 1`
  );
  expect(rows).toEqual([]);
});

test('searches and viewports read the old rows while a rebuild is open', async () => {
  const paths = [
    '/areas?centre=47.14,9.52',
    '/areas?bbox=9.5,47.1,9.6,47.2&query=grid',
    '/areas?bbox=0,40,20,55',
  ];
  const getBodies = () => Promise.all(paths.map(async (path) => (await visitor.get(path)).body));
  const bodiesBefore = await getBodies();

  await runTransaction(db, async (tx) => {
    await tx.delete(areas).where(inArray(areas.id, areaIds.slice(0, 10)));
    await rebuildAreaIndex(tx);
    expect(await getBodies()).toEqual(bodiesBefore);
  });
  expect(await countClusteredAreas()).toBe(AREA_COUNT - 10);
});

test.each([
  ['facts=dogs', AREA_COUNT],
  ['facts=fee,dogs,fee', AREA_COUNT - 10],
  ['minRating=3.5', AREA_COUNT],
  ['minRating=3.6', AREA_COUNT - 10],
  ['minRating=5', AREA_COUNT - 10],
  ['minRating=4&facts=dogs', AREA_COUNT - 10],
])('the clusters of %s count %i areas', async (filter, expectedCount) => {
  await runTransaction(db, async (tx) => {
    await tx.update(areas).set({ facts: ['dogs', 'fee'], ratingHistogram: [0, 0, 0, 0, 1] });
    await tx
      .update(areas)
      .set({ facts: ['dogs', 'picnic'], ratingHistogram: [0, 0, 1, 1, 0] })
      .where(inArray(areas.id, areaIds.slice(0, 10)));
    await refreshAreaIndex(tx, areaIds);
  });
  expect(await countClusteredAreas(filter)).toBe(expectedCount);
});

test('a rating reaches the rating filter of searches and viewports', async () => {
  const member = await server.createMember();
  await member.put(`/areas/${areaIds[0]}/rating`, { stars: 5 });

  const expected = [{ id: areaIds[0], ratingAvg: 5, ratingCount: 1 }];
  expect((await visitor.get('/areas?centre=47.14,9.52&minRating=4')).body.items).toMatchObject(
    expected
  );
  expect((await visitor.get('/areas?bbox=0,40,20,55&minRating=4')).body.areas).toMatchObject(
    expected
  );
});
