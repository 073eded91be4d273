import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { CommandError } from '@ferngate/backend/admin/command-error';
import { importOsm } from '@ferngate/backend/admin/import-osm';
import { formatReport } from '@ferngate/backend/admin/report';
import type { DataSource } from './database';

export const SAMPLE_DATA_SOURCE: DataSource = {
  databaseName: 'ferngate_dev',
  fillDatabase: async (db) => {
    console.log('Creating the sample database. This happens once.');
    // Imported late, because loading the gazetteer takes a second that later starts can save.
    const { DEV_SAMPLE } = await import('./sample/generate');
    const { seedSample } = await import('./sample/seed');
    await seedSample(db, DEV_SAMPLE);
  },
};

/** Each extract has a database of its own, named after a hash of the file's content. */
export async function createExtractDataSource(fileArgument: string): Promise<DataSource> {
  // npm runs scripts in the project's root, and passes the shell's directory as INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '', fileArgument);
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash).catch((error: NodeJS.ErrnoException) => {
    throw new CommandError(
      `Cannot read ${filePath} (${error.code}). Give the path of an .osm.pbf extract, or none for the sample.`
    );
  });

  return {
    databaseName: `ferngate_dev_${hash.digest('hex').slice(0, 12)}`,
    fillDatabase: async (db) => {
      console.log(`Importing ${filePath}. This happens once.`);
      console.log(formatReport(await importOsm(db, { filePath })));
    },
  };
}
