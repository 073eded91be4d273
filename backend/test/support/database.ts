import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '@ferngate/dev/postgres';
import { inject } from 'vitest';
import { closeDatabase, connectDatabase } from '../../db/client';

/** Creates an empty database, which is migrated unless `template` names another to copy. */
export async function createTestDatabase(template = inject('templateDatabaseName')) {
  const name = `ferngate_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name, template);
  const db = connectDatabase(url, { max: 4 });

  async function drop() {
    await closeDatabase(db);
    await dropDatabase(name);
  }
  return { name, url, db, drop };
}
