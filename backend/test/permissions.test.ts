import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { listApiRoutes, reportAsNewMembers, toAreaTarget } from './support/actions';
import { createSquare, DEFAULT_CENTRE, insertArea, insertComment } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { db } = server;
afterAll(() => server.close());

const CALLERS = ['visitor', 'other member', 'author', 'moderator', 'suspended author'];

// Each returns the expected status for every caller, in the order of CALLERS.
const allowEveryone = (status) => [status, status, status, status, status];
const allowMembers = (status) => [401, status, status, status, status];
const allowContributors = (status) => [401, status, status, status, 403];
const allowAuthor = (status) => [401, 403, status, 403, 403];
const allowModerator = (status) => [401, 403, 403, status, 403];

const buildEntrance = () => ({ id: randomUUID(), ...DEFAULT_CENTRE, label: 'Gate', kind: 'gate' });

async function buildReportedTarget({ area }) {
  await reportAsNewMembers(server, toAreaTarget(area), 1);
  return toAreaTarget(area);
}

const ROUTES = {
  'GET /health': { expected: allowEveryone(200) },
  'GET /about': { expected: allowEveryone(200) },
  'GET /areas': { expected: allowEveryone(200), query: () => 'centre=0,0' },
  'GET /trip-pack': { expected: allowEveryone(200), query: () => 'centre=0,0' },
  'GET /places': { expected: allowEveryone(200), query: () => 'q=Vaduz' },
  'GET /areas/{id}': { expected: allowEveryone(200) },
  'GET /areas/{id}/comments': { expected: allowEveryone(200) },

  'POST /auth/link': {
    expected: allowEveryone(202),
    body: ({ author }) => ({ email: author.email }),
  },
  'POST /auth/redeem': {
    expected: allowEveryone(200),
    body: async ({ author: { email } }) => {
      await server.visitor.post('/auth/link', { email });
      return { token: (await server.mail.waitForMail(email)).token };
    },
  },
  'POST /auth/password': {
    expected: allowEveryone(200),
    body: async ({ thirdMember }) => {
      const password = 'moss under a footbridge';
      await thirdMember.put('/account/password', { password });
      return { email: thirdMember.email, password };
    },
  },
  'POST /auth/signout': { expected: allowMembers(204) },
  'GET /account': { expected: allowMembers(200) },
  'PATCH /account': { expected: allowContributors(200), body: () => ({ displayName: 'Renamed' }) },
  'DELETE /account': { expected: allowMembers(204) },
  'PUT /account/password': {
    expected: allowContributors(204),
    body: () => ({ password: 'heron over the weir' }),
  },
  'GET /account/areas': { expected: allowMembers(200) },
  'GET /account/comments': { expected: allowMembers(200) },
  'GET /account/export': { expected: allowMembers(200) },
  'GET /blocks': { expected: allowMembers(200) },
  'PUT /blocks/{userId}': { expected: allowContributors(204) },
  'DELETE /blocks/{userId}': { expected: allowContributors(204) },

  'POST /areas/{id}': {
    // The id is taken: its author gets the stored area, and anyone else a conflict.
    expected: [401, 409, 200, 409, 403],
    body: () => ({
      name: 'Test Wood',
      type: 'forest',
      geometry: createSquare(),
      entrances: [buildEntrance()],
      allowDuplicate: true,
    }),
  },
  'PATCH /areas/{id}': {
    expected: allowAuthor(200),
    body: ({ area }) => ({ name: 'Renamed', updatedAt: area.updatedAt }),
  },
  'DELETE /areas/{id}': { expected: allowAuthor(204) },
  'POST /areas/{id}/entrances': { expected: allowContributors(201), body: buildEntrance },
  'PATCH /entrances/{id}': { expected: allowAuthor(200), body: () => ({ label: 'Renamed' }) },
  'DELETE /entrances/{id}': { expected: [401, 403, 204, 204, 403] },
  'PUT /areas/{id}/rating': { expected: allowContributors(200), body: () => ({ stars: 3 }) },
  'DELETE /areas/{id}/rating': { expected: allowContributors(200) },
  'POST /areas/{id}/comments': {
    expected: allowContributors(201),
    body: () => ({ id: randomUUID(), text: 'New' }),
  },
  'PATCH /comments/{id}': { expected: allowAuthor(200), body: () => ({ text: 'Edited' }) },
  'DELETE /comments/{id}': { expected: allowAuthor(204) },
  'GET /favourites': { expected: allowMembers(200) },
  'PUT /favourites': { expected: allowMembers(200), body: ({ area }) => ({ areaId: area.id }) },
  'DELETE /favourites': { expected: allowMembers(204), query: ({ area }) => `areaId=${area.id}` },
  'POST /reports': {
    expected: allowContributors(201),
    body: ({ area }) => ({ ...toAreaTarget(area), reason: 'wrong' }),
  },

  'GET /moderation/queue': { expected: allowModerator(200) },
  'GET /moderation/hidden': { expected: allowModerator(200) },
  'GET /moderation/log': { expected: allowModerator(200) },
  'GET /moderation/merge-candidates': {
    expected: allowModerator(200),
    query: ({ area }) => `areaId=${area.id}`,
  },
  'POST /moderation/hide': { expected: allowModerator(204), body: buildReportedTarget },
  'POST /moderation/dismiss': { expected: allowModerator(204), body: buildReportedTarget },
  'POST /moderation/restore': {
    expected: allowModerator(204),
    body: async () => toAreaTarget(await insertArea(db, { status: 'hidden' })),
  },
  'POST /moderation/reopen': {
    expected: allowModerator(204),
    body: async (fixture) => {
      const target = await buildReportedTarget(fixture);
      await fixture.caller.post('/moderation/dismiss', target);
      return target;
    },
  },
  'POST /moderation/merge': {
    expected: allowModerator(200),
    body: async ({ area }) => ({ sourceId: area.id, survivorId: (await insertArea(db)).id }),
  },
  'PUT /moderation/suspensions/{userId}': { expected: allowModerator(204) },
  'DELETE /moderation/suspensions/{userId}': { expected: allowModerator(204) },
};

function createCaller(callerName, author) {
  if (callerName === 'visitor') return server.visitor;
  if (callerName.endsWith('author')) return author;
  return server.createMember({ role: callerName === 'moderator' ? 'moderator' : 'member' });
}

async function createFixture(callerName) {
  const author = await server.createMember({ suspended: callerName === 'suspended author' });
  const area = await insertArea(db, { authorId: author.id, entrances: [{}, {}] });
  return {
    author,
    area,
    comment: await insertComment(db, { areaId: area.id, userId: author.id }),
    thirdMember: await server.createMember(),
    caller: await createCaller(callerName, author),
  };
}

test('every route of the API has a row', async () => {
  expect(Object.keys(ROUTES).sort()).toEqual((await listApiRoutes(server.visitor)).sort());
});

describe.each(Object.entries(ROUTES))('%s', (route, { expected, query, body }) => {
  const [method, pattern] = route.split(' ');

  test.each(CALLERS.map((name, index) => [name, expected[index]]))(
    '%s gets %i',
    async (callerName, status) => {
      const fixture = await createFixture(callerName);
      const path = pattern
        .replace('/areas/{id}', `/areas/${fixture.area.id}`)
        .replace('/entrances/{id}', `/entrances/${fixture.area.entrances[0].id}`)
        .replace('/comments/{id}', `/comments/${fixture.comment.id}`)
        .replace('{userId}', fixture.thirdMember.id);

      const response = await fixture.caller.request(
        method,
        `${path}?${query?.(fixture) ?? ''}`,
        await body?.(fixture)
      );
      expect(response.status, response.text).toBe(status);
    }
  );
});
