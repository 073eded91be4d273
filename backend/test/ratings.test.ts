import { afterAll, expect, test } from 'vitest';
import { DAY_MS, runConcurrently } from './support/actions';
import { insertArea } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { visitor, db } = server;
afterAll(() => server.close());

async function setUpRating() {
  const areaPath = `/areas/${(await insertArea(db)).id}`;
  return { member: await server.createMember(), areaPath, ratingPath: `${areaPath}/rating` };
}

test('rating again replaces the earlier rating', async () => {
  const { member, ratingPath } = await setUpRating();
  await member.put(ratingPath, { stars: 4 });
  expect((await member.put(ratingPath, { stars: 2 })).body).toEqual({
    ratingAvg: 2,
    ratingCount: 1,
  });
});

test('myRating is given to a member and not to a visitor', async () => {
  const { member, areaPath, ratingPath } = await setUpRating();
  await member.put(ratingPath, { stars: 4 });
  expect((await member.get(areaPath)).body.myRating).toBe(4);
  expect((await visitor.get(areaPath)).body).not.toHaveProperty('myRating');
});

test('50 simultaneous ratings leave the exact count, average and histogram', async () => {
  const { areaPath, ratingPath } = await setUpRating();
  const members = await runConcurrently(50, () => server.createMember());
  await Promise.all(
    members.map((member, index) => member.put(ratingPath, { stars: (index % 4) + 1 }))
  );
  expect((await visitor.get(areaPath)).body).toMatchObject({
    ratingCount: 50,
    ratingAvg: 123 / 50,
    ratingHistogram: [13, 13, 12, 12, 0],
  });
});

test('a rating queued yesterday does not undo today’s', async () => {
  const { member, ratingPath } = await setUpRating();
  await member.put(ratingPath, { stars: 5 });
  expect((await member.put(ratingPath, { stars: 1, ageMs: DAY_MS })).body.ratingAvg).toBe(5);
});

test('a rating queued yesterday does not undo today’s removal', async () => {
  const { member, ratingPath } = await setUpRating();
  await member.put(ratingPath, { stars: 5 });
  await member.delete(ratingPath);
  expect((await member.put(ratingPath, { stars: 1, ageMs: DAY_MS })).body).toEqual({
    ratingAvg: 0,
    ratingCount: 0,
  });
});

test('a removal queued yesterday does not undo today’s rating', async () => {
  const { member, ratingPath } = await setUpRating();
  await member.put(ratingPath, { stars: 5 });
  expect((await member.delete(`${ratingPath}?ageMs=${DAY_MS}`)).body.ratingCount).toBe(1);
});

test('a rating leaves the area’s updatedAt unchanged', async () => {
  const { member, areaPath, ratingPath } = await setUpRating();
  const { updatedAt } = (await visitor.get(areaPath)).body;
  await member.put(ratingPath, { stars: 3 });
  expect((await visitor.get(areaPath)).body.updatedAt).toBe(updatedAt);
});

test.each([0, 6, 2.5, '3', null])('stars of %j are refused', async (stars) => {
  const { member, ratingPath } = await setUpRating();
  expect(await member.put(ratingPath, { stars })).toMatchObject({
    status: 422,
    body: { field: 'stars' },
  });
});
