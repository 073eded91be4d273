import { randomUUID } from 'node:crypto';
import { createPolygon, movePoint, toPosition } from '@ferngate/domain/geometry';
import { afterAll, describe, expect, test } from 'vitest';
import { consumeRateLimit } from '../services/rate-limits';
import { countStatuses, runConcurrently } from './support/actions';
import {
  buildAreaInput,
  buildEntranceInput,
  generateCentre,
  postArea,
  searchNear,
} from './support/area-inputs';
import { insertArea } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { visitor, db } = server;
const author = await server.createMember();
afterAll(() => server.close());

describe('a new area', () => {
  test('is stored with its details, author and entrances', async () => {
    const input = buildAreaInput(generateCentre(), {
      name: '  Heron Wood ',
      facts: ['toilets', 'dogs'],
    });

    const { status, body } = await postArea(author, input);

    expect(status).toBe(201);
    expect(body).toMatchObject({
      name: 'Heron Wood',
      facts: ['dogs', 'toilets'],
      status: 'active',
      authorId: author.id,
      entrances: [{ ...input.entrances[0], authorId: author.id }],
    });
  });

  test('is found by search at once, unrated', async () => {
    const centre = generateCentre();

    const { body } = await postArea(author, buildAreaInput(centre));

    expect(await searchNear(visitor, centre, { query: 'heron beech' })).toMatchObject([
      { id: body.id, ratingCount: 0 },
    ]);
  });

  test('stores a circle as a 64-gon and keeps its centre and radius', async () => {
    const centre = generateCentre();
    const circle = { ...centre, radiusM: 300 };

    const { body } = await postArea(
      author,
      buildAreaInput(centre, { geometry: undefined, circle })
    );

    expect(body.circle).toEqual(circle);
    expect(body.geometry.coordinates[0]).toHaveLength(65);
  });
});

describe('an invalid area', () => {
  const centre = generateCentre();
  const entrance = buildEntranceInput(centre);
  const crossingOutline = createPolygon(
    [45, 225, 135, 315].map((bearing) => toPosition(movePoint(centre, 100, bearing)))
  );

  test.each([
    ['crossing edges', { geometry: crossingOutline }, 'geometry', 'Outline crosses itself'],
    ['no outline', { geometry: undefined }, 'geometry', 'either geometry or circle'],
    [
      'a 20 km radius',
      { geometry: undefined, circle: { ...centre, radiusM: 20_000 } },
      'circle',
      '500 km²',
    ],
    [
      'a 49 m radius',
      { geometry: undefined, circle: { ...centre, radiusM: 49 } },
      'circle.radiusM',
      '50 m',
    ],
    ['a two-letter name', { name: ' Ab ' }, 'name', 'at least 3'],
    ['no entrance', { entrances: [] }, 'entrances', 'at least one entrance'],
    ['a repeated entrance id', { entrances: [entrance, entrance] }, 'entrances', 'only once'],
    [
      'an entrance 800 m outside',
      { entrances: [entrance, buildEntranceInput(movePoint(centre, 900, 0))] },
      'entrances.1',
      'must be within 500 m',
    ],
  ])('with %s gets 422', async (_, overrides, field, message) => {
    const response = await postArea(author, buildAreaInput(centre, overrides));

    expect(response).toMatchObject({
      status: 422,
      body: { field, message: expect.stringContaining(message) },
    });
  });
});

describe('a repeated id', () => {
  test('returns the stored area to its author', async () => {
    const input = buildAreaInput();
    const first = await postArea(author, input);

    const second = await postArea(author, { ...input, name: 'Another name' }, first.body.id);

    expect(second).toMatchObject({ status: 200, body: first.body });
  });

  test('makes one area from concurrent requests of one member', async () => {
    const [areaId, centre] = [randomUUID(), generateCentre()];
    const input = buildAreaInput(centre);

    const responses = await runConcurrently(6, () => postArea(author, input, areaId));

    expect(countStatuses(responses)).toEqual({ 200: 5, 201: 1 });
    expect(await searchNear(visitor, centre)).toHaveLength(1);
  });

  test('gets 409 for all but one of several concurrent members', async () => {
    const areaId = randomUUID();
    const members = await runConcurrently(4, () => server.createMember());

    const responses = await Promise.all(
      members.map((member) => postArea(member, buildAreaInput(), areaId))
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 3 });
  });

  test('returns the survivor of a merge', async () => {
    const survivor = await insertArea(db);
    const merged = await insertArea(db, {
      authorId: author.id,
      status: 'merged',
      mergedIntoId: survivor.id,
    });

    const response = await postArea(author, buildAreaInput(), merged.id);

    expect(response).toMatchObject({ status: 200, body: { id: survivor.id } });
  });

  test('of another area’s entrance gets 409 and stores nothing', async () => {
    const [areaId, centre] = [randomUUID(), generateCentre()];
    const other = await insertArea(db);
    const entrances = [buildEntranceInput(centre, { id: other.entrances[0].id })];

    const response = await postArea(author, buildAreaInput(centre, { entrances }), areaId);

    expect(response.status).toBe(409);
    expect((await author.get(`/areas/${areaId}`)).status).toBe(404);
  });
});

describe('an area whose centroid is inside another', () => {
  test('gets "Possible duplicate" with the other area', async () => {
    const centre = generateCentre();
    const existing = await insertArea(db, { centre });

    const response = await postArea(author, buildAreaInput(centre));

    expect(response).toMatchObject({
      status: 409,
      body: {
        code: 'possible_duplicate',
        message: 'Possible duplicate',
        candidates: [{ id: existing.id }],
      },
    });
  });

  test.each([
    ['the member continues', {}, { allowDuplicate: true }],
    ['the other has another type', { type: 'park' }, {}],
    ['the other is hidden', { status: 'hidden' }, {}],
  ] as const)('is added when %s', async (_, existing, overrides) => {
    const centre = generateCentre();
    await insertArea(db, { centre, ...existing });

    expect((await postArea(author, buildAreaInput(centre, overrides))).status).toBe(201);
  });
});

test('an area that overlaps another, with its centroid outside, is no duplicate', async () => {
  const centre = generateCentre();
  await insertArea(db, { centre: movePoint(centre, 150, 90) });

  expect((await postArea(author, buildAreaInput(centre))).status).toBe(201);
});

describe('the daily limit', () => {
  test.each([
    ['newAreas', 99, '100 areas a day'],
    ['newEntrances', 299, '300 entrances a day'],
  ] as const)(
    'on %s allows the last area and refuses the next',
    async (limitName, usedCount, message) => {
      const member = await server.createMember();
      await consumeRateLimit(db, limitName, member.id, usedCount);

      const last = await postArea(member, buildAreaInput());
      const next = await postArea(member, buildAreaInput());

      expect(last.status).toBe(201);
      expect(next).toMatchObject({
        status: 429,
        body: { message: expect.stringContaining(message) },
      });
    }
  );

  test('counts neither a repeat nor a possible duplicate', async () => {
    const member = await server.createMember();
    await consumeRateLimit(db, 'newAreas', member.id, 98);
    const input = buildAreaInput();
    const { body } = await postArea(member, input);

    await postArea(member, input, body.id);
    await postArea(member, input);

    expect((await postArea(member, buildAreaInput())).status).toBe(201);
  });
});
