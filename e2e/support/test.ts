import {
  closeDatabase,
  connectDatabase,
  runTransaction,
  type Database,
} from '@ferngate/backend/db/client';
import {
  insertArea,
  insertMember,
  type AreaFixture,
} from '@ferngate/backend/test/support/fixtures';
import { createHttpClient, type HttpClient } from '@ferngate/backend/test/support/http-client';
import type { MailCatcher } from '@ferngate/dev/mail-catcher';
import { dropDatabase, ensureDatabase } from '@ferngate/dev/postgres';
import type { User } from '@ferngate/domain/schemas/account';
import type { Area } from '@ferngate/domain/schemas/area';
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { sql } from 'drizzle-orm';
import { startBackend, type Backend } from './backend';
import { buildLaunchOptions } from './browser';
import { collectPageErrors } from './page-errors';

export { expect };
export { API_ORIGIN } from './browser';
export * from './page-helpers';

/** An account, together with an HTTP client that is signed in to it. */
export type TestMember = User & HttpClient & { token: string };

interface WorkerFixtures {
  backend: Backend & { db: Database; databaseUrl: string };
}

interface TestFixtures {
  /** Empty at the start of each test. */
  db: Database;
  mail: MailCatcher;
  visitor: HttpClient;
  createArea: (fixture?: AreaFixture) => Promise<Area>;
  createMember: (overrides?: Parameters<typeof insertMember>[1]) => Promise<TestMember>;
  /** Opens a page with storage of its own, as on a second phone. */
  openDevice: () => Promise<Page>;
  /** The test fails unless this is empty at its end. Remove the entries that a test expects. */
  pageErrors: string[];
}

/** DELETE is much faster than TRUNCATE on small tables, and waits for no reader. */
function deleteAllRows(db: Database) {
  return runTransaction(db, async (tx) => {
    await tx.execute(sql`set local session_replication_role = replica`);
    const { rows } = await tx.execute<{ name: string }>(
      sql`select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'spatial_ref_sys'`
    );
    for (const { name } of rows) await tx.execute(sql`delete from ${sql.identifier(name)}`);
  });
}

/** Each worker has its own database, server, mail catcher and browser. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backend: [
    async ({ browserName }, use) => {
      const databaseName = `ferngate_e2e_${browserName}_${process.pid}`;
      const databaseUrl = await ensureDatabase(databaseName);
      const db = connectDatabase(databaseUrl, { max: 4 });
      try {
        const backend = await startBackend({
          databaseUrl,
          appUrl: String(process.env.E2E_APP_URL),
        });
        await use({ ...backend, db, databaseUrl });
        await backend.close();
      } finally {
        await closeDatabase(db);
        await dropDatabase(databaseName);
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  launchOptions: [({ backend }, use) => use(buildLaunchOptions(backend.port)), { scope: 'worker' }],

  db: [
    async ({ backend }, use) => {
      await deleteAllRows(backend.db);
      backend.errorLogLines.length = 0;
      await use(backend.db);
      expect(backend.errorLogLines, 'errors that the server logged').toEqual([]);
    },
    { auto: true },
  ],
  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectPageErrors(context, errors);
      await use(errors);
      expect(errors, 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],

  mail: ({ backend }, use) => use(backend.mail),
  visitor: ({ backend }, use) => use(createHttpClient(backend.url)),
  createArea: ({ db }, use) => use((fixture) => insertArea(db, fixture)),
  createMember: ({ backend, db }, use) =>
    use(async (overrides) => {
      const member = await insertMember(db, overrides);
      return { ...member, ...createHttpClient(backend.url, member.token) };
    }),
  openDevice: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
