import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { comments } from '../db/schema/comments';
import { DAY_MS, postComment, runConcurrently, toAreaTarget } from './support/actions';
import { insertArea } from './support/fixtures';
import { findWrongRatingTotals } from './support/invariants';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { db } = server;
afterAll(() => server.close());

const POOL_SIZE = 6;
const statuses = new Set();
const acceptedCommentIds = [];
const acceptedNotes = [];

const OPERATIONS = {
  rate: ({ member, area, stars }) => member.put(`/areas/${area.id}/rating`, { stars }),
  unrate: ({ member, area }) => member.delete(`/areas/${area.id}/rating`),
  comment: async ({ member, area }) => {
    const response = await postComment(member, area.id);
    if (response.status === 201) acceptedCommentIds.push(response.body.id);
    return response;
  },
  favourite: async ({ member, area, otherArea }) => {
    // One queued note for each member and area, since a second would rightly replace the first.
    const note = member.notedAreaIds.has(area.id) ? undefined : randomUUID();
    member.notedAreaIds.add(area.id);
    const response = await member.put('/favourites', {
      areaId: area.id,
      note,
      after: otherArea.id,
      ageMs: DAY_MS,
    });
    if (note && response.status === 200) acceptedNotes.push({ member, note });
    return response;
  },
  merge: ({ moderator, area, otherArea }) =>
    moderator.post('/moderation/merge', { sourceId: area.id, survivorId: otherArea.id }),
  hide: ({ moderator, area }) => moderator.post('/moderation/hide', toAreaTarget(area)),
  restore: ({ moderator, area }) => moderator.post('/moderation/restore', toAreaTarget(area)),
  deleteAccount: ({ member }) => member.delete('/account'),
};
const WEIGHTS = {
  rate: 8,
  unrate: 2,
  comment: 6,
  favourite: 10,
  merge: 3,
  hide: 1,
  restore: 2,
  deleteAccount: 1,
};

const poolIndex = fc.nat(POOL_SIZE - 1);
const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))
  ),
  memberIndex: poolIndex,
  areaIndex: poolIndex,
  otherAreaIndex: poolIndex,
  stars: fc.integer({ min: 1, max: 5 }),
});
/** A list of batches. The operations of one batch run at the same moment. */
const historyArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 2, maxLength: 8 }), {
  minLength: 8,
  maxLength: 12,
});

async function runHistory(batches) {
  const areas = await runConcurrently(POOL_SIZE, () => insertArea(db));
  const members = await runConcurrently(POOL_SIZE, async () => ({
    ...(await server.createMember()),
    notedAreaIds: new Set(),
  }));
  const moderators = await runConcurrently(2, () => server.createMember({ role: 'moderator' }));

  for (const batch of batches) {
    const responses = await Promise.all(
      batch.map(({ name, memberIndex, areaIndex, otherAreaIndex, stars }) =>
        OPERATIONS[name]({
          member: members[memberIndex],
          moderator: moderators[memberIndex % 2],
          area: areas[areaIndex],
          otherArea: areas[otherAreaIndex],
          stars,
        })
      )
    );
    for (const { status } of responses) statuses.add(status);
  }
}

beforeAll(async () => {
  for (const history of fc.sample(historyArbitrary, {
    seed: 20270108,
    numRuns: 12,
    unbiased: true,
  }))
    await runHistory(history);
});

test('no request fails with a server error or a deadlock', () => {
  expect(Math.max(...statuses)).toBeLessThan(500);
});

test('every average equals its ratings', async () => {
  expect(await findWrongRatingTotals(db)).toEqual([]);
});

test('no accepted comment is lost', async () => {
  const storedIds = (await db.select().from(comments)).map(({ id }) => id);
  expect(acceptedCommentIds.length).toBeGreaterThan(20);
  expect(storedIds.sort()).toEqual(acceptedCommentIds.sort());
});

test('no accepted note of a remaining member is lost', async () => {
  expect(acceptedNotes.length).toBeGreaterThan(20);
  for (const { member, note } of acceptedNotes) {
    const response = await member.get('/favourites');
    if (response.status !== 401)
      expect(response.body.items.flatMap((item) => [item.note, ...item.mergedNotes])).toContain(
        note
      );
  }
});

test('every merged area points to one that is not merged', async () => {
  const { rows } = await db.execute(
    sql`select survivor.status from areas join areas survivor on survivor.id = areas.merged_into_id`
  );
  expect(rows.length).toBeGreaterThan(10);
  expect(rows).not.toContainEqual({ status: 'merged' });
});

test('no comment, rating or favourite is left on a merged area', async () => {
  const { rows } = await db.execute(sql`
    select id from areas where status = 'merged' and id in (
      select area_id from comments union select area_id from ratings union select area_id from favourites
    )
  `);
  expect(rows).toEqual([]);
});
