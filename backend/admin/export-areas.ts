import { createWriteStream } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, extname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { getFirstRow, runTransaction, type Database, type Transaction } from '../db/client';
import { CommandError } from './command-error';
import { writeGeoPackage } from './export/geopackage';
import { generateGeoJson, generateGpx } from './export/text-formats';

export interface ExportOptions {
  filePath: string;
  /** ogr2ogr opens its own connection to write a GeoPackage. */
  databaseUrl: string;
}

export type ExportCounts = { areaCount: number; entranceCount: number };
type ExportWriter = (tx: Transaction, options: ExportOptions) => Promise<void>;

const writeGeoJson: ExportWriter = (tx, { filePath }) =>
  pipeline(generateGeoJson(tx), createWriteStream(filePath));

const WRITERS_BY_EXTENSION: Partial<Record<string, ExportWriter>> = {
  '.geojson': writeGeoJson,
  '.json': writeGeoJson,
  '.gpkg': (tx, { databaseUrl, filePath }) => writeGeoPackage(tx, databaseUrl, filePath),
  '.gpx': (tx, { filePath }) => pipeline(generateGpx(tx), createWriteStream(filePath)),
};

async function countExportedRows(tx: Transaction): Promise<ExportCounts> {
  const { rows } = await tx.execute<ExportCounts>(sql`
    select (select count(*)::int from areas where status = 'active') as "areaCount",
      count(*)::int as "entranceCount"
    from entrances join areas on areas.id = area_id where status = 'active'`);
  return getFirstRow(rows);
}

/** Writes the active areas and their entrances. A file at `filePath` is replaced only on success. */
export async function exportAreas(db: Database, options: ExportOptions): Promise<ExportCounts> {
  const extension = extname(options.filePath).toLowerCase();
  const writeExport = WRITERS_BY_EXTENSION[extension];
  if (!writeExport) {
    throw new CommandError(
      `The file name must end in one of ${Object.keys(WRITERS_BY_EXTENSION).join(', ')}.`
    );
  }

  const outputDirectory = dirname(resolve(options.filePath));
  const temporaryDirectory = await mkdtemp(join(outputDirectory, '.ferngate-export-')).catch(() => {
    throw new CommandError(`The directory ${outputDirectory} does not exist or is not writable.`);
  });
  try {
    const temporaryPath = join(temporaryDirectory, `export${extension}`);
    const counts = await runTransaction(db, async (tx) => {
      await tx.execute(sql`set transaction isolation level repeatable read, read only`);
      await writeExport(tx, { ...options, filePath: temporaryPath });
      return countExportedRows(tx);
    });
    await rename(temporaryPath, options.filePath);
    return counts;
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
