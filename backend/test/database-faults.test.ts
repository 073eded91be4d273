import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { toApiError } from '../core/errors';
import { closeDatabase, connectDatabase } from '../db/client';
import { createTimeoutConfig } from '../db/connection-config';
import { createTestDatabase } from './support/database';

const TIMEOUT_MS = 500;

const database = await createTestDatabase();
afterAll(() => database.drop());

function connectTestPool(poolConfig) {
  const db = connectDatabase(database.url, poolConfig);
  onTestFinished(() => closeDatabase(db));
  return db;
}

test('a connection that PostgreSQL refuses is a 503', async () => {
  const db = connectTestPool({ database: `${database.name}_missing` });
  expect(await db.execute(sql`select`).catch(toApiError)).toMatchObject({ status: 503 });
});

test('a faulty query is a 500', async () => {
  expect(await database.db.execute(sql`select 1 / 0`).catch(toApiError)).toMatchObject({
    status: 500,
  });
});

test('a query that gets no response is a 503, and its connection is discarded', async () => {
  const db = connectTestPool({ ...createTimeoutConfig(TIMEOUT_MS), statement_timeout: false });
  expect(await db.execute(sql`select pg_sleep(5)`).catch(toApiError)).toMatchObject({
    status: 503,
  });
  expect(db.$client.totalCount).toBe(0);
});

test('PostgreSQL ends an abandoned transaction', async () => {
  const client = await connectTestPool(createTimeoutConfig(TIMEOUT_MS)).$client.connect();
  const [[error]] = await Promise.all([once(client, 'error'), client.query('begin')]);
  client.release(true);
  expect(error.message).toContain('idle-in-transaction timeout');
});
