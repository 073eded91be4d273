import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { DAY_MS, runConcurrently, toAreaTarget } from './support/actions';
import { insertArea } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
afterAll(() => server.close());

const [first, second, third] = await runConcurrently(
  3,
  async () => (await insertArea(server.db)).id
);

async function createMemberWithFavourites(...areaIds) {
  const member = await server.createMember();
  for (const areaId of areaIds) await member.put('/favourites', { areaId, ageMs: 2 * DAY_MS });
  return member;
}

async function listFavourites(member) {
  return (await member.get('/favourites')).body.items;
}

async function listAreaIds(member) {
  return (await listFavourites(member)).map(({ areaId }) => areaId);
}

describe('order', () => {
  test('a new favourite goes to the end', async () => {
    const member = await createMemberWithFavourites(third, first, second);
    expect(await listAreaIds(member)).toEqual([third, first, second]);
  });

  test.each([
    ['after its neighbour', first, [first, third, second]],
    ['to the front', null, [third, first, second]],
    ['nowhere when its neighbour is gone', randomUUID(), [first, second, third]],
  ])('a favourite moves %s', async (_, after, expected) => {
    const member = await createMemberWithFavourites(first, second, third);
    await member.put('/favourites', { areaId: third, after });
    expect(await listAreaIds(member)).toEqual(expected);
  });
});

describe('a change queued yesterday', () => {
  test('does not undo today’s removal', async () => {
    const member = await createMemberWithFavourites(first);
    await member.delete(`/favourites?areaId=${first}`);
    await member.put('/favourites', { areaId: first, ageMs: DAY_MS });
    expect(await listAreaIds(member)).toEqual([]);
  });

  test('does not undo today’s addition', async () => {
    const member = await server.createMember();
    await member.put('/favourites', { areaId: first });
    await member.delete(`/favourites?areaId=${first}&ageMs=${DAY_MS}`);
    expect(await listAreaIds(member)).toEqual([first]);
  });

  test('does not undo today’s note', async () => {
    const member = await createMemberWithFavourites(first);
    await member.put('/favourites', { areaId: first, note: 'Today' });
    await member.put('/favourites', { areaId: first, note: 'Yesterday', ageMs: DAY_MS });
    expect(await listFavourites(member)).toMatchObject([{ note: 'Today' }]);
  });

  test('does not undo today’s move', async () => {
    const member = await createMemberWithFavourites(first, second);
    await member.put('/favourites', { areaId: first, after: second });
    await member.put('/favourites', { areaId: first, after: null, ageMs: DAY_MS });
    expect(await listAreaIds(member)).toEqual([second, first]);
  });

  test('keeps its note when today’s change was only a move', async () => {
    const member = await createMemberWithFavourites(first);
    await member.put('/favourites', { areaId: first, after: null });
    await member.put('/favourites', { areaId: first, note: 'Yesterday', ageMs: DAY_MS });
    expect(await listFavourites(member)).toMatchObject([{ note: 'Yesterday' }]);
  });
});

test('a note of 199 letters and an emoji is stored whole', async () => {
  const note = `${'a'.repeat(199)}🌲`;
  const member = await server.createMember();
  expect((await member.put('/favourites', { areaId: first, note })).body.note).toBe(note);
});

test('a field that is left out stays as it is', async () => {
  const member = await server.createMember();
  await member.put('/favourites', { areaId: first, note: 'Go in October' });
  expect((await member.put('/favourites', { areaId: first })).body.note).toBe('Go in October');
});

test('removing an unknown area succeeds', async () => {
  const member = await server.createMember();
  expect((await member.delete(`/favourites?areaId=${randomUUID()}`)).status).toBe(204);
});

test('a hidden area stays listed with no details', async () => {
  const area = await insertArea(server.db);
  const member = await createMemberWithFavourites(area.id);
  const moderator = await server.createMember({ role: 'moderator' });
  await moderator.post('/moderation/hide', toAreaTarget(area));
  expect(await listFavourites(member)).toMatchObject([{ areaId: area.id, area: null }]);
});

test('the 1,001st favourite is refused with the limit', async () => {
  const member = await server.createMember();
  await server.db.execute(sql`
    with copies as (
      insert into areas (name, type, search_name, search_text, geometry)
      select name, type, search_name, search_text, geometry from areas, generate_series(1, 1000)
      where id = ${first} returning id
    )
    insert into favourites (user_id, area_id, position) select ${member.id}, id, row_number() over () from copies
  `);
  const response = await member.put('/favourites', { areaId: first });
  expect(response).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('1,000') },
  });
});
