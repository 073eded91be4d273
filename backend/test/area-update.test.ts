import { movePoint } from '@ferngate/domain/geometry';
import type { Area } from '@ferngate/domain/schemas/area';
import { afterAll, describe, expect, test } from 'vitest';
import { countStatuses, runConcurrently } from './support/actions';
import { buildEntranceInput, generateCentre, searchNear } from './support/area-inputs';
import { createSquare, insertArea, type AreaFixture } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { visitor, db } = server;
const author = await server.createMember();
const otherMember = await server.createMember();
afterAll(() => server.close());

function insertOwnArea(fixture: AreaFixture = {}) {
  return insertArea(db, { centre: generateCentre(), authorId: author.id, ...fixture });
}

function patchArea(area: Area, changes: object, client = author) {
  return client.patch(`/areas/${area.id}`, { updatedAt: area.updatedAt, ...changes });
}

describe('an edit', () => {
  test('changes only the given fields and updatedAt', async () => {
    const area = await insertOwnArea({ description: 'Old beeches.', facts: ['dogs'] });

    const { body } = await patchArea(area, { name: 'Raven Wood' });

    expect(body).toMatchObject({
      ...area,
      name: 'Raven Wood',
      updatedAt: expect.not.stringMatching(area.updatedAt),
    });
  });

  test('reaches search at once', async () => {
    const area = await insertOwnArea();

    await patchArea(area, { name: 'Raven Crag', type: 'rock', facts: ['picnic'] });

    const filter = { query: 'raven', types: 'rock', facts: 'picnic' };
    expect(await searchNear(visitor, area.centroid, filter)).toMatchObject([{ id: area.id }]);
  });

  test('clears the circle when a polygon replaces it', async () => {
    const centre = generateCentre();
    const area = await insertOwnArea({ centre, circle: { ...centre, radiusM: 100 } });

    const { body } = await patchArea(area, { geometry: createSquare(centre, 400) });

    expect(body.circle).toBeNull();
  });

  test('validates the new outline', async () => {
    const area = await insertOwnArea();

    const response = await patchArea(area, { geometry: createSquare(area.centroid, 5) });

    expect(response).toMatchObject({ status: 422, body: { code: 'too_small' } });
  });

  test('by another member gets 403', async () => {
    const area = await insertOwnArea();

    expect((await patchArea(area, { name: 'Raven Wood' }, otherMember)).status).toBe(403);
  });

  test('of a hidden area gets 404', async () => {
    const area = await insertOwnArea({ status: 'hidden' });

    expect((await patchArea(area, { name: 'Raven Wood' })).status).toBe(404);
  });

  test('through a merged id cannot change another member’s survivor', async () => {
    const survivor = await insertArea(db, { authorId: otherMember.id });
    const merged = await insertOwnArea({ status: 'merged', mergedIntoId: survivor.id });

    const response = await patchArea(merged, { name: 'Raven Wood', updatedAt: survivor.updatedAt });

    expect(response.status).toBe(403);
  });
});

describe('the version check', () => {
  test('accepts one of several concurrent edits and tells the others', async () => {
    const area = await insertOwnArea();

    const responses = await runConcurrently(5, (index) =>
      patchArea(area, { name: `Name ${index}` })
    );

    const accepted = responses.find(({ status }) => status === 200);
    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 4 });
    expect(responses.filter(({ body }) => body.code === 'stale')).toHaveLength(4);
    expect((await visitor.get(`/areas/${area.id}`)).body.name).toBe(accepted?.body.name);
  });

  test('ignores another member’s rating and entrance', async () => {
    const area = await insertOwnArea();
    await otherMember.put(`/areas/${area.id}/rating`, { stars: 4 });
    await otherMember.post(`/areas/${area.id}/entrances`, buildEntranceInput(area.centroid));

    const response = await patchArea(area, { name: 'Raven Wood' });

    expect(response).toMatchObject({ status: 200, body: { ratingCount: 1, entrances: [{}, {}] } });
  });

  test('keeps updatedAt when only entrances change', async () => {
    const area = await insertOwnArea();

    const { body } = await patchArea(area, {
      entrances: [{ ...area.entrances[0], label: 'Stile' }],
    });

    expect(body).toMatchObject({ updatedAt: area.updatedAt, entrances: [{ label: 'Stile' }] });
  });
});

describe('moving the outline 2 km', () => {
  async function planMove() {
    const area = await insertOwnArea();
    const centre = movePoint(area.centroid, 2000, 90);
    return { area, centre, geometry: createSquare(centre) };
  }

  test('is refused if it strands an entrance, which the message names', async () => {
    const { area, geometry } = await planMove();

    const response = await patchArea(area, { geometry });

    expect(response).toMatchObject({
      status: 422,
      body: { message: 'Entrance “Main gate” must be within 500 m of the outline' },
    });
  });

  test('is accepted together with a move of the entrance', async () => {
    const { area, centre, geometry } = await planMove();

    await patchArea(area, { geometry, entrances: [{ ...area.entrances[0], ...centre }] });

    expect(await searchNear(visitor, centre)).toMatchObject([{ id: area.id }]);
    expect(await searchNear(visitor, area.centroid)).toEqual([]);
  });

  test('is accepted together with a replacement of the only entrance', async () => {
    const { area, centre, geometry } = await planMove();
    const entrances = [buildEntranceInput(centre)];

    const { body } = await patchArea(area, {
      geometry,
      entrances,
      removedEntranceIds: [area.entrances[0].id],
    });

    expect(body.entrances).toMatchObject(entrances);
  });
});

describe('entrance changes in an edit', () => {
  test('cannot remove every entrance', async () => {
    const area = await insertOwnArea();

    const response = await patchArea(area, { removedEntranceIds: [area.entrances[0].id] });

    expect(response).toMatchObject({ status: 422, body: { code: 'last_entrance' } });
  });

  test('cannot remove another area’s entrance', async () => {
    const [area, otherArea] = [await insertOwnArea(), await insertArea(db)];

    await patchArea(area, { removedEntranceIds: [otherArea.entrances[0].id] });

    expect((await visitor.get(`/areas/${otherArea.id}`)).body).toEqual(otherArea);
  });

  test('roll back the whole edit when an id belongs to another area', async () => {
    const [area, otherArea] = [await insertOwnArea(), await insertArea(db)];
    const entrances = [buildEntranceInput(area.centroid, { id: otherArea.entrances[0].id })];

    const response = await patchArea(area, { name: 'Raven Wood', entrances });

    expect(response.status).toBe(409);
    expect((await visitor.get(`/areas/${area.id}`)).body).toEqual(area);
  });
});
