import { closeDatabase, connectDatabase, type Database } from '@ferngate/backend/db/client';
import { migrateDatabase } from '@ferngate/backend/db/migrate';
import { sql } from 'drizzle-orm';
import { buildDatabaseUrl, dropDatabase, ensureDatabase } from './postgres';

export interface DataSource {
  databaseName: string;
  fillDatabase: (db: Database) => Promise<void>;
}

async function createFilledDatabase({ databaseName, fillDatabase }: DataSource): Promise<void> {
  await dropDatabase(databaseName);
  const db = connectDatabase(await ensureDatabase(databaseName));
  try {
    await migrateDatabase(db);
    await fillDatabase(db);
  } catch (error) {
    await dropDatabase(databaseName);
    throw error;
  } finally {
    await closeDatabase(db);
  }
}

/**
 * Returns the URL of the source's database, which it fills on first use. The database gets its name
 * only once it is complete, so an interrupted fill starts again and an existing one is never touched.
 */
export async function ensureFilledDatabase(source: DataSource): Promise<string> {
  const { databaseName } = source;
  const partialName = `${databaseName}_partial`;
  // One connection that never times out, because it holds the lock against a concurrent start.
  const adminDb = connectDatabase(buildDatabaseUrl('postgres'), { max: 1, idleTimeoutMillis: 0 });
  try {
    await adminDb.execute(sql`select pg_advisory_lock(hashtext(${databaseName}))`);
    const existing = await adminDb.execute(
      sql`select from pg_database where datname = ${databaseName}`
    );
    if (existing.rowCount === 0) {
      await createFilledDatabase({ ...source, databaseName: partialName });
      await adminDb.execute(
        sql`alter database ${sql.identifier(partialName)} rename to ${sql.identifier(databaseName)}`
      );
    }
  } finally {
    await closeDatabase(adminDb);
  }
  return buildDatabaseUrl(databaseName);
}
