import { randomBytes } from 'node:crypto';
import { buildDatabaseUrl, dropDatabase, ensureDatabase } from '@ferngate/dev/postgres';
import { movePoint, toPosition } from '@ferngate/domain/geometry';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { importAreas, type AreaImportOptions } from '../../admin/import-areas';
import { importEntrances, type EntranceImportOptions } from '../../admin/import-entrances';
import { closeDatabase, connectDatabase } from '../../db/client';
import { selectAreas } from '../../services/area-detail';
import { DEFAULT_CENTRE } from './fixtures';
import { buildGeoJson, defineFileDirectory } from './import-files';

type Features = Parameters<typeof buildGeoJson>[0];

/** Returns the position at these offsets from the centre of the default square, whose side is 200 m. */
export function offsetCentre(eastM: number, northM: number) {
  return movePoint(movePoint(DEFAULT_CENTRE, eastM, 90), northM, 0);
}

export function createPoint(eastM: number, northM: number) {
  return { type: 'Point', coordinates: toPosition(offsetCentre(eastM, northM)) };
}

/** Gives a test file a directory, and a database whose areas and places are deleted before each test. */
export function createImportHarness() {
  const databaseName = `ferngate_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const db = connectDatabase(databaseUrl, { max: 4 });
  const files = defineFileDirectory();
  // Both are created in a hook, because `afterAll` does not run when every test is skipped.
  beforeAll(async () => {
    files.create();
    await ensureDatabase(databaseName, inject('templateDatabaseName'));
  });
  beforeEach(async () => {
    await db.execute(sql`
      delete from area_search; delete from area_cards; delete from area_cells;
      delete from areas; delete from places`);
  });
  afterAll(async () => {
    files.remove();
    await closeDatabase(db);
    await dropDatabase(databaseName);
  });

  const importAreaFile = (filePath: string, options: Partial<AreaImportOptions> = {}) =>
    importAreas(db, { filePath, source: 'agency', type: 'park', ...options });
  const importEntranceFile = (filePath: string, options: Partial<EntranceImportOptions> = {}) =>
    importEntrances(db, { filePath, source: 'agency', ...options });
  const listAreas = async () =>
    (await selectAreas(db, null, undefined)).sort((a, b) => a.name.localeCompare(b.name));

  return {
    db,
    databaseUrl,
    files,
    importAreaFile,
    importEntranceFile,
    importAreaFeatures: (features: Features, options?: Partial<AreaImportOptions>) =>
      importAreaFile(files.writeFile('areas.geojson', buildGeoJson(features)), options),
    importEntranceFeatures: (features: Features, options?: Partial<EntranceImportOptions>) =>
      importEntranceFile(files.writeFile('entrances.geojson', buildGeoJson(features)), options),
    listAreas,
    listEntrances: async () => (await listAreas()).flatMap((area) => area.entrances),
  };
}
