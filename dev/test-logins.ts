import { hashPassword } from '@ferngate/backend/core/password-hash';
import type { Database } from '@ferngate/backend/db/client';
import { users } from '@ferngate/backend/db/schema/users';

export const TEST_PASSWORD = 'ferngate-test-login';

/** Four accounts, so that three of them can report a comment by the fourth. */
export const TEST_LOGINS = [
  { email: 'member1@ferngate.test', displayName: 'Test member 1', role: 'member' },
  { email: 'member2@ferngate.test', displayName: 'Test member 2', role: 'member' },
  { email: 'member3@ferngate.test', displayName: 'Test member 3', role: 'member' },
  { email: 'moderator@ferngate.test', displayName: 'Test moderator', role: 'moderator' },
] as const;

/** Recreates a deleted test account, and restores the password, role and standing of the others. */
export async function ensureTestLogins(db: Database): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const login of TEST_LOGINS) {
    await db
      .insert(users)
      .values({ ...login, passwordHash })
      .onConflictDoUpdate({
        target: users.email,
        set: { passwordHash, role: login.role, suspended: false },
      });
  }
}
