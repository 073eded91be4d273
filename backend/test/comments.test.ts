import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { countStatuses, postComment, runConcurrently } from './support/actions';
import { insertArea, insertComment } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { visitor, db } = server;
afterAll(() => server.close());

async function setUpComments() {
  const area = await insertArea(db);
  const draft = { id: randomUUID(), text: 'Bluebells in April.' };
  return { member: await server.createMember(), area, path: `/areas/${area.id}/comments`, draft };
}

describe('a comment id that is sent again', () => {
  test('returns the stored comment to its author', async () => {
    const { member, path, draft } = await setUpComments();
    const responses = await runConcurrently(12, () => member.post(path, draft));
    expect(countStatuses(responses)).toEqual({ 200: 11, 201: 1 });
    expect((await visitor.get(path)).body.items).toMatchObject([
      { ...draft, authorName: member.displayName },
    ]);
  });

  test('is a conflict for another member', async () => {
    const { member, path, draft } = await setUpComments();
    await member.post(path, draft);
    expect((await (await server.createMember()).post(path, draft)).status).toBe(409);
  });

  test('does not restore a deleted comment', async () => {
    const { member, path, draft } = await setUpComments();
    await member.post(path, draft);
    await member.delete(`/comments/${draft.id}`);
    await member.post(path, draft);
    expect((await visitor.get(path)).body.items).toEqual([]);
  });
});

describe('the hourly limit', () => {
  test('stores 10 of 20 simultaneous comments', async () => {
    const { member, area, path } = await setUpComments();
    const responses = await runConcurrently(20, () => postComment(member, area.id));
    expect(countStatuses(responses)).toEqual({ 201: 10, 429: 10 });
    expect((await visitor.get(path)).body.items).toHaveLength(10);
  });

  test('responds with its message and Retry-After', async () => {
    const { member, area } = await setUpComments();
    await runConcurrently(10, () => postComment(member, area.id));
    const response = await postComment(member, area.id);
    expect(response.body.message).toBe('Slow down, try again later');
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(3000);
  });

  test('counts deleted comments', async () => {
    const { member, area } = await setUpComments();
    const [{ body }] = await runConcurrently(10, () => postComment(member, area.id));
    await member.delete(`/comments/${body.id}`);
    expect((await postComment(member, area.id)).status).toBe(429);
  });

  test('frees one comment when the oldest is an hour old', async () => {
    const { member, area } = await setUpComments();
    await runConcurrently(10, () => postComment(member, area.id));
    await db.execute(sql`update rate_limits set hits[1] = hits[1] - interval '1 hour'`);
    const responses = await runConcurrently(3, () => postComment(member, area.id));
    expect(countStatuses(responses)).toEqual({ 201: 1, 429: 2 });
  });
});

test('comments are paged newest first', async () => {
  const { area, path } = await setUpComments();
  await runConcurrently(25, (index) =>
    insertComment(db, {
      areaId: area.id,
      text: String(index),
      createdAt: new Date(2026, 0, 25 - index),
    })
  );
  const pages = [(await visitor.get(path)).body, (await visitor.get(`${path}?page=2`)).body];
  expect(pages.map(({ nextPage }) => nextPage)).toEqual([2, null]);
  expect(pages.flatMap(({ items }) => items.map(({ text }) => Number(text)))).toEqual([
    ...Array(25).keys(),
  ]);
});

test('an edit replaces the text and sets editedAt', async () => {
  const { member, path, draft } = await setUpComments();
  await member.post(path, draft);
  const { body } = await member.patch(`/comments/${draft.id}`, { text: 'Bluebells in May.' });
  expect(body).toMatchObject({ text: 'Bluebells in May.', editedAt: expect.any(String) });
});

test.each(['  ', 'a'.repeat(1001), 'a\0b', '\uD800'])(
  'invalid text %# is refused',
  async (text) => {
    const { member, area } = await setUpComments();
    expect(await postComment(member, area.id, text)).toMatchObject({
      status: 422,
      body: { field: 'text' },
    });
  }
);

describe('blocking a member', () => {
  async function setUpBlock() {
    const { member: author, path, draft } = await setUpComments();
    await author.post(path, draft);
    const reader = await server.createMember();
    await reader.put(`/blocks/${author.id}`);
    return { author, reader, path };
  }

  test('hides their comments from the blocker only', async () => {
    const { reader, path } = await setUpBlock();
    expect((await reader.get(path)).body.items).toHaveLength(0);
    expect((await visitor.get(path)).body.items).toHaveLength(1);
  });

  test('lists them by name', async () => {
    const { author, reader } = await setUpBlock();
    expect((await reader.get('/blocks')).body.items).toEqual([
      { userId: author.id, displayName: author.displayName },
    ]);
  });

  test('is undone by unblocking', async () => {
    const { author, reader, path } = await setUpBlock();
    await reader.delete(`/blocks/${author.id}`);
    expect((await reader.get(path)).body.items).toHaveLength(1);
  });
});
