import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { countStatuses, runConcurrently } from './support/actions';
import { createHttpClient } from './support/http-client';
import { startTestServer } from './support/server';

const server = await startTestServer({ TRUSTED_PROXIES: '127.0.0.1' });
const { visitor, db } = server;
afterAll(() => server.close());

const password = 'moss under a footbridge';
const newPassword = 'heron over the weir';

async function createMemberWithPassword() {
  const member = await server.createMember();
  await member.put('/account/password', { password });
  return member;
}

async function signInWithPassword({ email }) {
  const { body } = await visitor.post('/auth/password', { email, password });
  return createHttpClient(server.url, body.token);
}

function createClientAt(address) {
  return createHttpClient(server.url, undefined, { 'X-Forwarded-For': address });
}

describe('signing in', () => {
  test('works with the password that was set', async () => {
    const member = await createMemberWithPassword();
    const device = await signInWithPassword(member);
    expect((await device.get('/account')).body).toMatchObject({ id: member.id, hasPassword: true });
  });

  test('gives the same 401 for a wrong password and an unknown address', async () => {
    const { email } = await createMemberWithPassword();
    const wrong = await visitor.post('/auth/password', { email, password: 'wrong' });
    const unknown = await visitor.post('/auth/password', { email: 'nobody@example.org', password });
    expect(wrong.status).toBe(401);
    expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
  });

  test('allows 10 wrong passwords, also when they are simultaneous', async () => {
    const { email } = await createMemberWithPassword();
    const responses = await runConcurrently(14, () =>
      visitor.post('/auth/password', { email, password: 'wrong' })
    );
    expect(countStatuses(responses)).toEqual({ 401: 10, 429: 4 });
  });

  test('is not blocked by wrong passwords from another IP address', async () => {
    const { email } = await createMemberWithPassword();
    await runConcurrently(10, () =>
      createClientAt('192.0.2.1').post('/auth/password', { email, password: 'wrong' })
    );
    const response = await createClientAt('192.0.2.2').post('/auth/password', { email, password });
    expect(response.status).toBe(200);
  });
});

describe('setting a password', () => {
  test('stores it with Argon2id', async () => {
    const member = await createMemberWithPassword();
    const { rows } = await db.execute(sql`select password_hash from users where id = ${member.id}`);
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  test.each([
    'elevenchars',
    `${'ab'.repeat(64)}c`,
    'Password1234',
    'passwordpassword',
    'aaaaaaaaaaaa',
    'password123456',
    '1234567890123',
    'qwertyuiopasdfgh',
  ])('refuses %s', async (candidate) => {
    const member = await server.createMember();
    const response = await member.put('/account/password', { password: candidate });
    expect(response).toMatchObject({ status: 422, body: { field: 'password' } });
  });

  test('accepts an uncommon one that ends in a sequence', async () => {
    const member = await server.createMember();
    const response = await member.put('/account/password', { password: `${password} 123` });
    expect(response.status).toBe(204);
  });

  test('needs the current one once the link sign-in is 10 minutes old', async () => {
    const member = await createMemberWithPassword();
    await db.execute(
      sql`update sessions set created_at = now() - interval '10 minutes' where user_id = ${member.id}`
    );
    const response = await member.put('/account/password', { password: newPassword });
    expect(response).toMatchObject({ status: 403, body: { code: 'reauthentication_required' } });
  });

  test('refuses a wrong current password', async () => {
    const device = await signInWithPassword(await createMemberWithPassword());
    const response = await device.put('/account/password', {
      password: newPassword,
      currentPassword: 'wrong',
    });
    expect(response).toMatchObject({ status: 403, body: { field: 'currentPassword' } });
  });

  test('signs out the other devices only', async () => {
    const otherDevice = await createMemberWithPassword();
    const device = await signInWithPassword(otherDevice);
    await device.put('/account/password', { password: newPassword, currentPassword: password });
    expect((await otherDevice.get('/account')).status).toBe(401);
    expect((await device.get('/account')).status).toBe(200);
  });
});
