import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { createLogger } from '../core/logger';
import { readSettings } from '../core/settings';
import { users } from '../db/schema/users';
import { startServer } from '../server';
import { createSession } from '../services/sessions';
import { createTestDatabase } from './support/database';
import { createHttpClient } from './support/http-client';
import { TEST_ENVIRONMENT } from './support/server';

const MERGED_AREA_PATH = '/areas/00000000-0000-4000-8000-000000000002';

const database = await createTestDatabase('template0');
const restoreClient = await database.db.$client.connect();
await restoreClient.query(
  await readFile(new URL('fixtures/database-v1.sql', import.meta.url), 'utf8')
);
// The dump empties this connection's search_path, so the connection is destroyed.
restoreClient.release(true);

const settings = readSettings({
  ...TEST_ENVIRONMENT,
  DATABASE_URL: database.url,
  SMTP_URL: 'smtp://127.0.0.1:0',
});
const server = await startServer(settings, createLogger('silent'));
afterAll(async () => {
  await server.close();
  await database.drop();
});

const url = `http://127.0.0.1:${server.port}`;
const visitor = createHttpClient(url);

async function createClientFor(email) {
  const [user] = await database.db.select().from(users).where(eq(users.email, email));
  return createHttpClient(
    url,
    await createSession(database.db, { userId: user.id, createdByLink: true })
  );
}

const author = await createClientFor('author@example.org');
const moderator = await createClientFor('moderator@example.org');

describe('a database in format 1', () => {
  test('keeps a member’s password', async () => {
    const response = await visitor.post('/auth/password', {
      email: 'author@example.org',
      password: 'moss under a footbridge',
    });
    expect(response.body.user.displayName).toBe('Sample author');
  });

  test('keeps an area with what was merged into it', async () => {
    expect((await author.get(MERGED_AREA_PATH)).body).toMatchObject({
      name: 'Sample Wood',
      description: 'Old beeches.',
      facts: ['dogs'],
      circle: { radiusM: 200 },
      entrances: [{ label: 'North gate' }, { label: 'Car park' }],
      ratingHistogram: [0, 1, 0, 0, 1],
      myRating: 5,
    });
  });

  test.each([
    [
      '/areas?centre=47.14,9.52&query=sample',
      visitor,
      [{ name: 'Sample Wood' }, { name: 'Sample Lake' }],
    ],
    ['/places?q=sampletown', visitor, [{ name: 'Sampletown' }]],
    [
      `${MERGED_AREA_PATH}/comments`,
      author,
      [{ text: 'By the author' }, { authorName: 'Former member' }],
    ],
    ['/favourites', author, [{ note: 'First note', mergedNotes: ['Second note'] }, { area: null }]],
    ['/blocks', author, [{ displayName: 'Sample blocked' }]],
    [
      '/moderation/queue',
      moderator,
      [{ target: { text: 'Reported' }, author: { suspended: true } }],
    ],
    ['/moderation/hidden', moderator, [{ target: { name: 'Sample Hidden' } }]],
    [
      '/moderation/log',
      moderator,
      ['hide', 'merge', 'suspend', 'remove_entrance'].map((action) => ({ action })),
    ],
  ])('keeps the items of %s', async (path, client, expected) => {
    expect((await client.get(path)).body.items).toMatchObject(expected);
  });
});
