import { emailSchema } from '@ferngate/domain/schemas/account';
import { eq } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { users } from '../db/schema/users';
import { CommandError } from './command-error';

export async function setUserRole(
  db: Executor,
  emailText: string,
  role: typeof users.$inferSelect.role
): Promise<void> {
  const email = emailSchema.safeParse(emailText).data;
  if (!email) throw new CommandError(`"${emailText}" is not an e-mail address.`);
  const { rowCount } = await db.update(users).set({ role }).where(eq(users.email, email));
  if (rowCount === 0)
    throw new CommandError(
      `No account has the address ${email}. Its owner must sign in once first.`
    );
}
