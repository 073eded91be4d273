import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { MAX_QUEUED_QUERIES } from '../api/middleware/request-limits';
import { createApp } from '../app';
import { createLogger } from '../core/logger';
import { readSettings } from '../core/settings';
import { closeDatabase, connectDatabase } from '../db/client';
import { consumeRateLimit } from '../services/rate-limits';
import { createTestDatabase } from './support/database';
import { insertArea } from './support/fixtures';
import { createHttpClient } from './support/http-client';
import { startTestServer, TEST_ENVIRONMENT } from './support/server';

const server = await startTestServer({ CORS_ORIGINS: 'https://app.example' });
const { visitor, db } = server;
afterAll(() => server.close());

const member = await server.createMember();
const areaPath = `/areas/${(await insertArea(db, { description: 'Beech. '.repeat(200) })).id}`;

function createVisitor(headers) {
  return createHttpClient(server.url, undefined, headers);
}

function createTestApp(databases) {
  const settings = readSettings({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.mail.url,
  });
  return createApp({ db, replicaDb: db, ...databases, settings, logger: createLogger('silent') });
}

describe('errors', () => {
  test.each([
    ['application/json', '{"email":'],
    ['text/plain', 'hello'],
  ])('a body of %s that is not JSON gets 400', async (type, body) => {
    const response = await fetch(`${server.url}/auth/link`, {
      method: 'POST',
      headers: { 'Content-Type': type },
      body,
    });
    expect([response.status, (await response.json()).code]).toEqual([400, 'not_json']);
  });

  test('a body over 256 kB gets 413 with the limit', async () => {
    const response = await visitor.post('/auth/link', { email: 'a'.repeat(300_000) });
    expect(response).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('256 kB') },
    });
  });

  test('an unknown path gets a JSON 404', async () => {
    expect(await visitor.get('/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  test('an unreachable database gets 503', async () => {
    const app = createTestApp({ db: connectDatabase('postgres:///ferngate?host=/nonexistent') });
    expect((await app.request('/health')).status).toBe(503);
  });

  test('a full queue for connections gets 503 without waiting', async () => {
    const busyDb = connectDatabase(server.databaseUrl, { max: 1 });
    const heldClient = await busyDb.$client.connect();
    const queuedQueries = Array.from({ length: MAX_QUEUED_QUERIES }, () =>
      busyDb.$client.query('select')
    );
    onTestFinished(async () => {
      heldClient.release();
      await Promise.all(queuedQueries);
      await closeDatabase(busyDb);
    });
    expect((await createTestApp({ db: busyDb }).request('/health')).status).toBe(503);
  });
});

describe('caching', () => {
  test('a visitor’s response is compressed', async () => {
    expect((await visitor.get(areaPath)).headers.get('Content-Encoding')).toBe('gzip');
  });

  test.each(['identity', 'gzip;q=0'])(
    'a response is not compressed for Accept-Encoding: %s',
    async (encoding) => {
      const response = await createVisitor({ 'Accept-Encoding': encoding }).get(areaPath);
      expect(response.headers.get('Content-Encoding')).toBeNull();
    }
  );

  test('a visitor’s ETag is valid until the area changes', async () => {
    const cachingVisitor = createVisitor({
      'If-None-Match': (await visitor.get(areaPath)).headers.get('ETag'),
    });
    expect((await cachingVisitor.get(areaPath)).status).toBe(304);
    await member.put(`${areaPath}/rating`, { stars: 3 });
    expect((await cachingVisitor.get(areaPath)).status).toBe(200);
  });

  test('a member’s response is never stored', async () => {
    expect((await member.get(areaPath)).headers.get('Cache-Control')).toBe('private, no-store');
  });
});

test.each([
  ['https://app.example', 'https://app.example'],
  ['https://other.example', null],
])('CORS for %s allows %s', async (origin, expected) => {
  const response = await createVisitor({ Origin: origin }).get('/health');
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expected);
});

test('X-Forwarded-For from an untrusted client does not evade a limit', async () => {
  await consumeRateLimit(db, 'signInMailsPerIp', '127.0.0.1', 200);
  const response = await createVisitor({ 'X-Forwarded-For': '192.0.2.1' }).post('/auth/link', {
    email: member.email,
  });
  expect(response.status).toBe(429);
});

test('a visitor reads from the replica, and a member from the primary', async () => {
  const emptyReplica = await createTestDatabase();
  onTestFinished(() => emptyReplica.drop());
  const app = createTestApp({ replicaDb: emptyReplica.db });

  expect((await app.request(areaPath)).status).toBe(404);
  expect(
    (await app.request(areaPath, { headers: { Authorization: `Bearer ${member.token}` } })).status
  ).toBe(200);
});
