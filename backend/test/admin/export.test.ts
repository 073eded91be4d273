import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { exportAreas } from '../../admin/export-areas';
import { insertArea, insertComment, insertMember } from '../support/fixtures';
import { HAS_GDAL } from '../support/import-files';
import { createImportHarness } from '../support/import-harness';

const { db, databaseUrl, files } = createImportHarness();

/** Exports the database, and returns every feature of the file as `ogrinfo` prints it. */
async function exportAndPrint(fileName: string) {
  const filePath = files.getPath(fileName);
  await exportAreas(db, { filePath, databaseUrl });
  return execFileSync('ogrinfo', ['-ro', '-al', '-q', filePath], { encoding: 'utf8' });
}

describe.skipIf(!HAS_GDAL).each(['areas.geojson', 'areas.gpkg', 'areas.gpx'])(
  'export %s',
  (fileName) => {
    test('holds an area and its entrance, each with the credit', async () => {
      await insertArea(db, {
        name: 'Oak <Wood>',
        source: 'agency',
        credit: '© Park Agency',
        entrances: [{ label: 'Park & Ride' }],
      });
      const output = await exportAndPrint(fileName);
      expect(output).toContain('= Oak <Wood>\n');
      expect(output).toContain('Park & Ride');
      expect(output).toContain('POINT (9.52 47.14)');
      expect(output.match(/© Park Agency/g)).toHaveLength(2);
    });

    test('holds nothing hidden or personal', async () => {
      const member = await insertMember(db);
      const area = await insertArea(db, { name: 'Public Wood', authorId: member.id });
      await insertComment(db, { areaId: area.id, userId: member.id, text: 'Secret comment' });
      await insertArea(db, {
        name: 'Secret Wood',
        status: 'hidden',
        entrances: [{ label: 'Secret gate' }],
      });
      const output = await exportAndPrint(fileName);
      expect(output).toContain('Public Wood');
      expect(output).not.toMatch(
        new RegExp(['Secret', member.id, member.email, member.displayName].join('|'))
      );
    });
  }
);

test('exports an empty database as an empty FeatureCollection', async () => {
  const filePath = files.getPath('empty.geojson');
  await exportAreas(db, { filePath, databaseUrl });
  expect(JSON.parse(await readFile(filePath, 'utf8'))).toEqual({
    type: 'FeatureCollection',
    features: [],
  });
});

test.each([
  ['areas.xlsx', /must end in one of \.geojson/],
  ['missing/areas.gpx', /does not exist/],
])('rejects the file name %s', async (fileName, message) => {
  await expect(exportAreas(db, { filePath: files.getPath(fileName), databaseUrl })).rejects.toThrow(
    message
  );
});
