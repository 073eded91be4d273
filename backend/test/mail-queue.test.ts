import { startMailCatcher } from '@ferngate/dev/mail-catcher';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../core/logger';
import { createMailer } from '../core/mailer';
import { readSettings } from '../core/settings';
import { rateLimits, sessions, signInLinks, signInRequests } from '../db/schema/auth';
import { deleteExpiredRows } from '../services/expiry';
import { deliverSignInMail, requestSignInMail, requeueSignInMails } from '../services/sign-in-mail';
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

async function startTestWorker(dependencies) {
  const worker = await startWorker(dependencies);
  onTestFinished(() => worker.stop());
}

async function insertRequest(values) {
  const [request] = await db
    .insert(signInRequests)
    .values({ purpose: 'sign_in', ...values })
    .returning();
  return request;
}

test('a mail is retried until the SMTP server is back', async () => {
  const email = 'retried@example.org';
  const stoppedMail = await startMailCatcher({});
  await stoppedMail.close();
  const dependencies = createDependencies(stoppedMail.url);
  await startTestWorker(dependencies);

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
  const request = await insertRequest({
    email: 'late@example.org',
    createdAt: sql`now() - interval '16 minutes'`,
  });
  await deliverSignInMail(createDependencies(mail.url), request.id);
  expect(mail.messages).toEqual([]);
});

test('two attempts at once send one mail', async () => {
  const mail = await startTestMailCatcher();
  const request = await insertRequest({ email: 'once@example.org' });
  const dependencies = createDependencies(mail.url);
  await Promise.all([
    deliverSignInMail(dependencies, request.id),
    deliverSignInMail(dependencies, request.id),
  ]);
  expect(mail.messages).toHaveLength(1);
});

test('a mail that a killed process had leased is sent by another', async () => {
  const email = 'orphaned@example.org';
  const mail = await startTestMailCatcher();
  await insertRequest({ email, leaseExpiresAt: sql`now() - interval '1 second'` });
  await startTestWorker(createDependencies(mail.url));
  await requeueSignInMails(db);
  expect((await mail.waitForMail(email)).code).toMatch(/^\d{8}$/);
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
