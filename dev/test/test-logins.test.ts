import { users } from '@ferngate/backend/db/schema/users';
import { startTestServer } from '@ferngate/backend/test/support/server';
import { expect, it, onTestFinished } from 'vitest';
import { ensureTestLogins, TEST_LOGINS, TEST_PASSWORD } from '../test-logins';

it('restores the password, role and standing of every test login', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await ensureTestLogins(server.db);
  await server.db.update(users).set({ passwordHash: null, role: 'member', suspended: true });

  await ensureTestLogins(server.db);
  for (const login of TEST_LOGINS) {
    const response = await server.visitor.post('/auth/password', {
      email: login.email,
      password: TEST_PASSWORD,
    });
    expect(response.body.user).toMatchObject({ ...login, suspended: false });
  }
});
