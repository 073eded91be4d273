import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { runTransaction } from '../db/client';
import { comments } from '../db/schema/comments';
import { lockActiveArea } from '../services/area-lock';
import { postComment } from './support/actions';
import { generateCentre, searchNear } from './support/area-inputs';
import { insertArea, insertComment, type AreaFixture } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { visitor, db } = server;
const author = await server.createMember();
const otherMember = await server.createMember();
afterAll(() => server.close());

function insertOwnArea(fixture: AreaFixture = {}) {
  return insertArea(db, { centre: generateCentre(), authorId: author.id, ...fixture });
}

function countDependentRows(areaId: string) {
  const tables = ['entrances', 'ratings', 'comments', 'favourites'];
  return Promise.all(
    tables.map((table) => db.$count(sql`${sql.identifier(table)}`, sql`area_id = ${areaId}`))
  );
}

function countLockWaits() {
  return db.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and wait_event_type = 'Lock'`
  );
}

describe('deleting an area', () => {
  test('removes it from search', async () => {
    const area = await insertOwnArea();

    const { status } = await author.delete(`/areas/${area.id}`);

    expect(status).toBe(204);
    expect(await searchNear(visitor, area.centroid)).toEqual([]);
  });

  test('cascades to entrances, ratings, the author’s comments and others’ favourites', async () => {
    const area = await insertOwnArea({ stars: [5] });
    await postComment(author, area.id);
    await otherMember.put('/favourites', { areaId: area.id });
    expect(await countDependentRows(area.id)).toEqual([1, 1, 1, 1]);

    await author.delete(`/areas/${area.id}`);

    expect(await countDependentRows(area.id)).toEqual([0, 0, 0, 0]);
  });

  test.each([
    ['another member’s', { userId: otherMember.id }],
    ['a hidden', { userId: otherMember.id, status: 'hidden' }],
    ['a former member’s', { userId: null }],
  ] as const)('is refused while it has %s comment', async (_, comment) => {
    const area = await insertOwnArea();
    await insertComment(db, { areaId: area.id, ...comment });

    const response = await author.delete(`/areas/${area.id}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'has_comments' } });
  });

  test('is refused by either id once another area was merged into it', async () => {
    const survivor = await insertOwnArea();
    const merged = await insertOwnArea({ status: 'merged', mergedIntoId: survivor.id });

    const expected = { status: 409, body: { code: 'has_merges' } };
    expect(await author.delete(`/areas/${survivor.id}`)).toMatchObject(expected);
    expect(await author.delete(`/areas/${merged.id}`)).toMatchObject(expected);
  });

  test('gets 403 even for a moderator', async () => {
    const area = await insertOwnArea();
    const moderator = await server.createMember({ role: 'moderator' });

    expect((await moderator.delete(`/areas/${area.id}`)).status).toBe(403);
  });

  test('gets 404 while it is hidden', async () => {
    const area = await insertOwnArea({ status: 'hidden' });

    expect((await author.delete(`/areas/${area.id}`)).status).toBe(404);
  });
});

describe('a delete that races another member’s comment', () => {
  test('waits for the uncommitted comment, and is then refused', async () => {
    const area = await insertOwnArea();

    const { deletion } = await runTransaction(db, async (tx) => {
      await lockActiveArea(tx, area.id);
      await tx
        .insert(comments)
        .values({ areaId: area.id, userId: otherMember.id, text: 'Lovely.' });
      const deletion = author.delete(`/areas/${area.id}`);
      await expect.poll(countLockWaits, { timeout: 30_000 }).toBe(1);
      return { deletion };
    });

    expect(await deletion).toMatchObject({ status: 409, body: { code: 'has_comments' } });
  });

  test('never succeeds together with the comment', async () => {
    for (let round = 0; round < 20; round++) {
      const [area, commenter] = await Promise.all([insertOwnArea(), server.createMember()]);

      const [comment, deletion] = await Promise.all([
        postComment(commenter, area.id),
        author.delete(`/areas/${area.id}`),
      ]);

      expect([comment.status, deletion.status]).toBeOneOf([
        [201, 409],
        [404, 204],
      ]);
    }
  });
});
