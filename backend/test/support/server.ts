import { startMailCatcher } from '@ferngate/dev/mail-catcher';
import { createLogger } from '../../core/logger';
import { readSettings } from '../../core/settings';
import { startServer } from '../../server';
import { createTestDatabase } from './database';
import { insertMember } from './fixtures';
import { createHttpClient } from './http-client';

export const TEST_ENVIRONMENT = {
  MAIL_FROM: 'Ferngate <hello@ferngate.example>',
  PUBLIC_URL: 'https://ferngate.example',
  PORT: '0',
};

/** Starts the real server on loopback, with a database and an SMTP server of its own. */
export async function startTestServer(environment: Record<string, string> = {}) {
  const database = await createTestDatabase();
  const mail = await startMailCatcher({});
  const logLines: string[] = [];
  const settings = readSettings({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: database.url,
    SMTP_URL: mail.url,
    ...environment,
  });
  const server = await startServer(
    settings,
    createLogger('info', { write: (line) => logLines.push(line) })
  );
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    db: database.db,
    databaseUrl: database.url,
    mail,
    logLines,
    visitor: createHttpClient(url),
    /** Returns the new member's account together with a client that is signed in as them. */
    async createMember(overrides?: Parameters<typeof insertMember>[1]) {
      const member = await insertMember(database.db, overrides);
      return { ...member, ...createHttpClient(url, member.token) };
    },
    async close() {
      await server.close();
      await mail.close();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestMember = Awaited<ReturnType<TestServer['createMember']>>;
