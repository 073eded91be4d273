import { afterAll, describe, expect, test } from 'vitest';
import { siteRoutes } from '../site/routes';
import {
  listApiRoutes,
  postComment,
  postReport,
  toAreaTarget,
  toCommentTarget,
} from './support/actions';
import { DEFAULT_CENTRE, insertArea } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
afterAll(() => server.close());

const AREA_SECRET = 'Concealedwood';
const COMMENT_SECRET = 'Concealedremark';

const author = await server.createMember();
const moderator = await server.createMember({ role: 'moderator' });
const member = await server.createMember();
const hiddenArea = await insertArea(server.db, {
  name: AREA_SECRET,
  description: AREA_SECRET,
  authorId: author.id,
  entrances: [{ label: AREA_SECRET }],
  stars: [5, 5, 5, 5, 5],
});
const mergedArea = await insertArea(server.db);
const activeArea = await insertArea(server.db);
const hiddenComment = (await postComment(author, activeArea.id, COMMENT_SECRET)).body;
await postComment(author, hiddenArea.id, AREA_SECRET);

// The other member has every relation to the content that could leak it.
await member.put('/favourites', { areaId: hiddenArea.id });
await member.put(`/areas/${hiddenArea.id}/rating`, { stars: 5 });
await postComment(member, hiddenArea.id);
await moderator.post('/moderation/merge', { sourceId: mergedArea.id, survivorId: hiddenArea.id });
for (const target of [toAreaTarget(hiddenArea), toCommentTarget(hiddenComment)]) {
  await postReport(member, target);
  await moderator.post('/moderation/hide', target);
}

const { lat, lon } = DEFAULT_CENTRE;
const QUERIES = [
  `centre=${lat},${lon}&place=${lat},${lon}&areaId=${activeArea.id}&q=conceal`,
  `centre=${lat},${lon}&place=${lat},${lon}&sort=rating&query=conceal`,
  `bbox=${lon - 1},${lat - 1},${lon + 1},${lat + 1}`,
];
const patterns = [
  ...(await listApiRoutes(server.visitor)),
  ...siteRoutes.routes.map(({ method, path }) => `${method} ${path}`),
].flatMap((route) => (route.startsWith('GET ') ? route.slice('GET '.length) : []));
const paths = new Set(
  patterns.flatMap((pattern) =>
    [hiddenArea, mergedArea, activeArea].map(({ id }) => pattern.replace(/\{id\}|:id/, id))
  )
);

async function listPathsRevealing(client, secret) {
  const revealingPaths = [];
  for (const path of paths) {
    const responses = await Promise.all(QUERIES.map((query) => client.get(`${path}?${query}`)));
    if (responses.some(({ text }) => text.includes(secret))) revealingPaths.push(path);
  }
  return revealingPaths;
}

describe.each([
  ['area', AREA_SECRET, `/areas/${hiddenArea.id}`],
  ['comment', COMMENT_SECRET, `/areas/${activeArea.id}/comments`],
])('a hidden %s', (_, secret, path) => {
  test.each([
    ['a visitor', server.visitor],
    ['another member', member],
  ])('reaches %s by no route or page', async (_, client) => {
    expect(await listPathsRevealing(client, secret)).toEqual([]);
  });

  test.each([
    ['its author', author],
    ['a moderator', moderator],
  ])('is shown to %s, labelled as hidden', async (_, client) => {
    const { text } = await client.get(path);
    expect(text).toContain(secret);
    expect(text).toContain('"status":"hidden"');
  });
});

test.each([
  ['its author', author],
  ['a moderator', moderator],
])('a hidden area is in no search, map or trip of %s', async (_, client) => {
  const revealingPaths = await listPathsRevealing(client, AREA_SECRET);
  expect(revealingPaths).not.toContain('/areas');
  expect(revealingPaths).not.toContain('/trip-pack');
});
