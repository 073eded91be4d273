import { checkPostgresSetup, dropDatabase, ensureDatabase } from '@ferngate/dev/postgres';
import type { TestProject } from 'vitest/node';
import { closeDatabase, connectDatabase } from '../../db/client';
import { migrateDatabase } from '../../db/migrate';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which every test file then copies. */
export default async function createTemplateDatabase(project: TestProject) {
  await checkPostgresSetup();
  const name = `ferngate_test_${process.pid}`;
  await dropDatabase(name);
  const db = connectDatabase(await ensureDatabase(name));
  await migrateDatabase(db);
  await closeDatabase(db);

  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
