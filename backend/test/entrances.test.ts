import { movePoint } from '@ferngate/domain/geometry';
import type { Area } from '@ferngate/domain/schemas/area';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { removedEntrances } from '../db/schema/entrances';
import { consumeRateLimit } from '../services/rate-limits';
import { countStatuses, runConcurrently } from './support/actions';
import { buildEntranceInput, generateCentre, searchNear } from './support/area-inputs';
import { DEFAULT_CENTRE, insertArea } from './support/fixtures';
import type { HttpClient } from './support/http-client';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { visitor, db } = server;
const [areaAuthor, entranceAuthor, otherMember] = await runConcurrently(3, () =>
  server.createMember()
);
const moderator = await server.createMember({ role: 'moderator' });
afterAll(() => server.close());

const distantPosition = movePoint(DEFAULT_CENTRE, 900, 0);

function postEntrance(client: HttpClient, area: Area, overrides: object = {}) {
  return client.post(`/areas/${area.id}/entrances`, buildEntranceInput(area.centroid, overrides));
}

/** Returns an entrance of `entranceAuthor` on an area of `areaAuthor`, which has one more. */
async function insertEntrance() {
  const area = await insertArea(db, { authorId: areaAuthor.id });
  return (await postEntrance(entranceAuthor, area)).body;
}

describe('adding an entrance', () => {
  test('is open to any member', async () => {
    const area = await insertArea(db, { authorId: areaAuthor.id });

    const response = await postEntrance(otherMember, area, { label: ' Stile ' });

    expect(response).toMatchObject({
      status: 201,
      body: { areaId: area.id, authorId: otherMember.id, label: 'Stile' },
    });
  });

  test('to an imported area reaches the parking filter at once', async () => {
    const area = await insertArea(db, { centre: generateCentre(), source: 'osm', entrances: [] });

    await postEntrance(otherMember, area, { kind: 'parking' });

    expect(await searchNear(visitor, area.centroid, { parkingOnly: 'true' })).toMatchObject([
      { id: area.id },
    ]);
  });

  test('800 m outside the outline gets 422', async () => {
    const response = await postEntrance(otherMember, await insertArea(db), distantPosition);

    expect(response).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining('must be within 500 m') },
    });
  });

  test('again returns the stored entrance to its author', async () => {
    const area = await insertArea(db);
    const { body } = await postEntrance(entranceAuthor, area);

    expect(await postEntrance(entranceAuthor, area, { id: body.id, label: 'Other' })).toMatchObject(
      { status: 200, body }
    );
  });

  test('with another member’s entrance id gets 409', async () => {
    const area = await insertArea(db, { authorId: areaAuthor.id });

    expect((await postEntrance(otherMember, area, { id: area.entrances[0].id })).status).toBe(409);
  });

  test('to a merged area adds it to the survivor', async () => {
    const survivor = await insertArea(db);
    const merged = await insertArea(db, { status: 'merged', mergedIntoId: survivor.id });

    expect((await postEntrance(otherMember, merged)).body.areaId).toBe(survivor.id);
  });

  test('to a hidden area gets 404', async () => {
    const area = await insertArea(db, { authorId: areaAuthor.id, status: 'hidden' });

    expect((await postEntrance(areaAuthor, area)).status).toBe(404);
  });

  test('stops at 50 from members, under concurrency and not counting imported ones', async () => {
    const area = await insertArea(db, { entrances: [...Array(48).fill({}), { source: 'osm' }] });
    const members = await runConcurrently(5, () => server.createMember());

    const responses = await Promise.all(members.map((member) => postEntrance(member, area)));

    expect(countStatuses(responses)).toEqual({ 201: 2, 422: 3 });
  });

  test('gets 429 after 300 in a day', async () => {
    const member = await server.createMember();
    await consumeRateLimit(db, 'newEntrances', member.id, 300);

    expect((await postEntrance(member, await insertArea(db))).status).toBe(429);
  });
});

describe.each([
  ['its author', entranceAuthor, 200, 204],
  ['the area’s author', areaAuthor, 200, 204],
  ['a moderator', moderator, 403, 204],
  ['another member', otherMember, 403, 403],
])('for %s, an entrance', (_, member, editStatus, deleteStatus) => {
  test(`answers an edit with ${editStatus}`, async () => {
    const { id } = await insertEntrance();

    expect((await member.patch(`/entrances/${id}`, { label: 'Stile' })).status).toBe(editStatus);
  });

  test(`answers a delete with ${deleteStatus}`, async () => {
    const { id } = await insertEntrance();

    expect((await member.delete(`/entrances/${id}`)).status).toBe(deleteStatus);
  });
});

describe('editing an entrance', () => {
  test('stores only the given fields', async () => {
    const entrance = await insertEntrance();

    await areaAuthor.patch(`/entrances/${entrance.id}`, { kind: 'parking' });

    const { body } = await visitor.get(`/areas/${entrance.areaId}`);
    expect(body.entrances).toContainEqual({ ...entrance, kind: 'parking' });
  });

  test('cannot move it beyond 500 m', async () => {
    const { id } = await insertEntrance();

    const response = await entranceAuthor.patch(`/entrances/${id}`, { lat: distantPosition.lat });

    expect(response).toMatchObject({ status: 422, body: { code: 'entrance_too_far' } });
  });

  test('of a hidden area gets 404', async () => {
    const area = await insertArea(db, { authorId: areaAuthor.id, status: 'hidden' });

    expect((await areaAuthor.patch(`/entrances/${area.entrances[0].id}`, {})).status).toBe(404);
  });

  test('that a merge left behind gets 404', async () => {
    const survivor = await insertArea(db, { authorId: areaAuthor.id });
    const merged = await insertArea(db, {
      authorId: areaAuthor.id,
      status: 'merged',
      mergedIntoId: survivor.id,
    });

    expect((await areaAuthor.patch(`/entrances/${merged.entrances[0].id}`, {})).status).toBe(404);
  });
});

describe('removing an entrance', () => {
  test('leaves a member’s area its last one, even when two are removed at once', async () => {
    const { entrances } = await insertArea(db, { authorId: areaAuthor.id, entrances: [{}, {}] });

    const responses = await Promise.all([
      areaAuthor.delete(`/entrances/${entrances[0].id}`),
      moderator.delete(`/entrances/${entrances[1].id}`),
    ]);

    expect(countStatuses(responses)).toEqual({ 204: 1, 422: 1 });
  });

  test('may leave an imported area with none', async () => {
    const area = await insertArea(db, { centre: generateCentre(), source: 'osm' });

    await moderator.delete(`/entrances/${area.entrances[0].id}`);

    expect(await searchNear(visitor, area.centroid)).toMatchObject([
      { id: area.id, nearestEntrance: null },
    ]);
  });

  test('that was imported leaves a tombstone for the next import', async () => {
    const area = await insertArea(db, { source: 'osm', entrances: [{ sourceId: 'node/1' }] });

    await moderator.delete(`/entrances/${area.entrances[0].id}`);

    const tombstones = await db
      .select()
      .from(removedEntrances)
      .where(eq(removedEntrances.areaId, area.id));
    expect(tombstones).toMatchObject([{ source: 'osm', sourceId: 'node/1' }]);
  });

  test.each([
    ['a moderator', moderator, ['remove_entrance']],
    ['its author', entranceAuthor, []],
  ])('as %s logs only a moderator’s action', async (_, member, expectedActions) => {
    const { id } = await insertEntrance();

    await member.delete(`/entrances/${id}`);

    const { items } = (await moderator.get('/moderation/log')).body;
    const actions = items.filter(({ targetId }) => targetId === id).map(({ action }) => action);
    expect(actions).toEqual(expectedActions);
  });
});
