import { startMailCatcher } from '@ferngate/dev/mail-catcher';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../core/logger';
import { createMailer } from '../core/mailer';
import { readSettings } from '../core/settings';
import { rateLimits, sessions, signInLinks, signInRequests } from '../db/schema/auth';
import { deleteExpiredRows } from '../services/expiry';
import { deliverDueMails, requestSignInMail } from '../services/sign-in-mail';
import { startWorker } from '../worker';
import { createTestDatabase } from './support/database';
import { insertMember } from './support/fixtures';
import { TEST_ENVIRONMENT } from './support/server';

const database = await createTestDatabase();
const { db } = database;
afterAll(() => database.drop());

function createDependencies(smtpUrl) {
  const settings = readSettings({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: database.url,
    SMTP_URL: smtpUrl,
  });
  const logLines = [];
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  return { db, settings, logger, logLines, mailer: createMailer(settings) };
}

async function startTestMailCatcher(port) {
  const mail = await startMailCatcher({ port });
  onTestFinished(() => mail.close());
  return mail;
}

function insertRequest(values) {
  return db
    .insert(signInRequests)
    .values({ purpose: 'sign_in', nextAttemptAt: new Date(0), ...values });
}

test('a mail is retried until the SMTP server is back', async () => {
  const email = 'retried@example.org';
  const stoppedMail = await startMailCatcher({});
  await stoppedMail.close();
  const dependencies = createDependencies(stoppedMail.url);
  onTestFinished(startWorker(dependencies.settings, dependencies.logger).stop);

  await requestSignInMail(db, { email, purpose: 'sign_in', clientAddress: 'test' });
  await vi.waitFor(
    () => expect(dependencies.logLines.join()).toContain('SMTP delivery failed'),
    30_000
  );

  const mail = await startTestMailCatcher(Number(new URL(stoppedMail.url).port));
  expect((await mail.waitForMail(email)).code).toMatch(/^\d{8}$/);
});

test('a mail is not sent after 15 minutes', async () => {
  const mail = await startTestMailCatcher();
  await insertRequest({
    email: 'late@example.org',
    createdAt: sql`now() - interval '16 minutes'`,
  });
  await deliverDueMails(createDependencies(mail.url));
  expect(mail.messages).toEqual([]);
});

test('two attempts at once send one mail', async () => {
  const mail = await startTestMailCatcher();
  await insertRequest({ email: 'once@example.org' });
  const dependencies = createDependencies(mail.url);
  await Promise.all([deliverDueMails(dependencies), deliverDueMails(dependencies)]);
  expect(mail.messages).toHaveLength(1);
});

test('a mail whose attempt never ended is sent by another process after its lease', async () => {
  const mail = await startTestMailCatcher();
  const dependencies = createDependencies(mail.url);
  const hungMailer = { send: vi.fn(() => new Promise(() => undefined)) };
  await insertRequest({ email: 'orphaned@example.org' });
  void deliverDueMails({ ...dependencies, mailer: hungMailer });
  await vi.waitFor(() => expect(hungMailer.send).toHaveBeenCalled(), 30_000);

  await db.execute(
    sql`update sign_in_requests set next_attempt_at = next_attempt_at - interval '1 minute'`
  );
  await deliverDueMails(dependencies);
  expect(mail.messages).toHaveLength(1);
});

test('the sweep deletes expired requests, links, sessions and counters', async () => {
  const expiresAt = new Date(0);
  const hash = Buffer.from('expired');
  const { id: userId, email } = await insertMember(db);
  await insertRequest({ email, createdAt: expiresAt });
  await db
    .insert(signInLinks)
    .values({ tokenHash: hash, email, purpose: 'sign_in', codeHash: '', expiresAt });
  await db
    .insert(sessions)
    .values({ tokenHash: hash, userId, createdByLink: true, lastUsedAt: expiresAt });
  await db.insert(rateLimits).values({ keyHash: hash, hits: [], expiresAt });

  await deleteExpiredRows(db);

  expect({
    requests: await db.$count(signInRequests, eq(signInRequests.email, email)),
    links: await db.$count(signInLinks, eq(signInLinks.email, email)),
    counters: await db.$count(rateLimits, eq(rateLimits.keyHash, hash)),
    liveSessions: await db.$count(sessions, eq(sessions.userId, userId)),
  }).toEqual({ requests: 0, links: 0, counters: 0, liveSessions: 1 });
});
