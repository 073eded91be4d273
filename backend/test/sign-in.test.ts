import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { createHttpClient } from './support/http-client';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { visitor, db } = server;
afterAll(() => server.close());

const displayName = 'New Member';

function generateEmail() {
  return `${randomUUID()}@example.org`;
}

async function requestMail(email = generateEmail()) {
  await visitor.post('/auth/link', { email });
  return { email, ...(await server.mail.waitForMail(email.trim().toLowerCase())) };
}

function redeemLink(body) {
  return visitor.post('/auth/redeem', { displayName, ...body });
}

async function sendWrongCodes(email, count) {
  for (let attempt = 0; attempt < count; attempt++) await redeemLink({ email, code: 'wrong' });
}

describe('the sign-in mail', () => {
  test('holds the link and an 8-digit code, as text and as HTML', async () => {
    const mail = await requestMail();
    expect(mail.link).toMatch(/^https:\/\/ferngate\.example\/sign-in\?token=[\w-]{43}$/);
    expect(mail.code).toMatch(/^\d{8}$/);
    expect(mail.html).toContain(mail.link);
    expect(mail.html).toContain(mail.code);
  });

  test('is acknowledged alike for a known and an unknown address', async () => {
    const member = await server.createMember();
    const known = await visitor.post('/auth/link', { email: member.email });
    const unknown = await visitor.post('/auth/link', { email: generateEmail() });
    expect([known.status, known.text]).toEqual([202, '']);
    expect([unknown.status, unknown.text]).toEqual([202, '']);
  });

  test('is refused for an address that holds a header', async () => {
    const response = await visitor.post('/auth/link', {
      email: 'a@example.org\r\nBcc: b@example.org',
    });
    expect(response).toMatchObject({ status: 422, body: { field: 'email' } });
  });

  test('is limited to 5 for one address', async () => {
    const email = generateEmail();
    const responses = await Promise.all(
      Array.from({ length: 7 }, () => visitor.post('/auth/link', { email }))
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      202, 202, 202, 202, 202, 429, 429,
    ]);
  });
});

describe('a link', () => {
  test('asks a new address for a name and stays usable', async () => {
    const { token } = await requestMail();
    const first = await visitor.post('/auth/redeem', { token });
    expect(first).toMatchObject({ status: 422, body: { code: 'name_required' } });
    expect((await redeemLink({ token })).body.user.displayName).toBe(displayName);
  });

  test('signs in once under simultaneous requests', async () => {
    const { token } = await requestMail();
    const responses = await Promise.all(Array.from({ length: 10 }, () => redeemLink({ token })));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(401)]);
  });

  test('still works after its page was opened', async () => {
    const { token } = await requestMail();
    await visitor.get(`/sign-in?token=${token}`);
    expect((await redeemLink({ token })).status).toBe(200);
  });

  test('expires after 10 minutes', async () => {
    const { token, email } = await requestMail();
    await db.execute(
      sql`update sign_in_links set expires_at = expires_at - interval '10 minutes' where email = ${email}`
    );
    expect((await redeemLink({ token })).status).toBe(401);
  });

  test('outlives a newer mail', async () => {
    const { token, email } = await requestMail();
    await requestMail(email);
    expect((await redeemLink({ token })).status).toBe(200);
  });

  test('outlives five wrong codes', async () => {
    const { token, email } = await requestMail();
    await sendWrongCodes(email, 5);
    expect((await redeemLink({ token })).status).toBe(200);
  });

  test('leads to one account whatever the letter case of the address', async () => {
    const first = await redeemLink({ token: (await requestMail(' Ann@example.org ')).token });
    const second = await redeemLink({ token: (await requestMail('ann@example.org')).token });
    expect(second.body.user.id).toBe(first.body.user.id);
  });
});

describe('a code', () => {
  test('signs in after four wrong codes and a request for a name', async () => {
    const { email, code } = await requestMail();
    await sendWrongCodes(email, 4);
    await visitor.post('/auth/redeem', { email, code });
    expect((await redeemLink({ email, code })).status).toBe(200);
  });

  test('ends after five wrong codes', async () => {
    const { email, code } = await requestMail();
    await sendWrongCodes(email, 5);
    expect((await redeemLink({ email, code })).status).toBe(401);
  });

  test('ends when its link is used', async () => {
    const { email, code, token } = await requestMail();
    await redeemLink({ token });
    expect((await redeemLink({ email, code })).status).toBe(401);
  });

  test('does not work for another address', async () => {
    const { code } = await requestMail();
    const { email } = await requestMail();
    expect((await redeemLink({ email, code })).status).toBe(401);
  });
});

describe('a session', () => {
  function ageSession(member, days) {
    return db.execute(
      sql`update sessions set last_used_at = last_used_at - make_interval(days => ${days}) where user_id = ${member.id}`
    );
  }

  test('ends on sign-out', async () => {
    const member = await server.createMember();
    await member.post('/auth/signout');
    expect((await member.get('/account')).status).toBe(401);
  });

  test('ends after 30 days unused', async () => {
    const member = await server.createMember();
    await ageSession(member, 30);
    expect((await member.get('/account')).status).toBe(401);
  });

  test('is extended by use', async () => {
    const member = await server.createMember();
    await ageSession(member, 29);
    await member.get('/account');
    await ageSession(member, 29);
    expect((await member.get('/account')).status).toBe(200);
  });

  test('gets 401 when dead, even on a public route', async () => {
    const response = await createHttpClient(server.url, 'dead-token').get('/areas?centre=0,0');
    expect(response.status).toBe(401);
  });
});
