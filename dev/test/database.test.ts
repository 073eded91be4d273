import { randomBytes } from 'node:crypto';
import { closeDatabase, connectDatabase, type Database } from '@ferngate/backend/db/client';
import { users } from '@ferngate/backend/db/schema/users';
import { insertMember } from '@ferngate/backend/test/support/fixtures';
import { afterEach, beforeEach, expect, inject, it } from 'vitest';
import { ensureFilledDatabase } from '../database';
import { dropDatabase, ensureDatabase } from '../postgres';

let databaseName: string;

beforeEach(() => {
  databaseName = `ferngate_test_${randomBytes(6).toString('hex')}`;
});
afterEach(() => dropDatabase(databaseName));

async function fillDatabase(db: Database) {
  await insertMember(db);
}

async function runWithDatabase<Result>(url: string, work: (db: Database) => Promise<Result>) {
  const db = connectDatabase(url);
  return work(db).finally(() => closeDatabase(db));
}

function countUsers(url: string) {
  return runWithDatabase(url, async (db) => db.$count(users));
}

it('fills once, and keeps what a developer added afterwards', async () => {
  const source = { databaseName, fillDatabase };
  const [url] = await Promise.all([ensureFilledDatabase(source), ensureFilledDatabase(source)]);
  await runWithDatabase(url, insertMember);

  expect(await countUsers(await ensureFilledDatabase(source))).toBe(2);
});

it('discards what an interrupted fill left', async () => {
  const partialUrl = await ensureDatabase(
    `${databaseName}_partial`,
    inject('templateDatabaseName')
  );
  await runWithDatabase(partialUrl, insertMember);

  expect(await countUsers(await ensureFilledDatabase({ databaseName, fillDatabase }))).toBe(1);
});
