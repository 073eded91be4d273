import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { importOsm } from '../../admin/import-osm';
import { importPlaces } from '../../admin/import-places';
import type { ImportReport } from '../../admin/report';
import { getFirstRow } from '../../db/client';
import { getArea } from '../../services/area-detail';
import { createEntrance } from '../../services/entrances';
import { mergeAreas } from '../../services/merge';
import { searchPlaces } from '../../services/places';
import { setRating } from '../../services/ratings';
import { insertMember } from '../support/fixtures';
import { getSharedDataPath, HAS_GDAL, HAS_SHARED_DATA } from '../support/import-files';
import { createImportHarness } from '../support/import-harness';

const { db, importAreaFile, importEntranceFile, listAreas } = createImportHarness();

function importExtract(name: string) {
  return importOsm(db, { filePath: getSharedDataPath(`osm/${name}.osm.pbf`) });
}

function getEntranceShare({ coverage }: ImportReport) {
  return coverage && coverage.withEntranceCount / coverage.areaCount;
}

async function findArea(name: string) {
  return getFirstRow((await listAreas()).filter((area) => area.name === name));
}

/** Lists the names of areas from different imports that share a name and most of an outline. */
async function listDuplicateNames() {
  const { rows } = await db.execute(sql`
    select older.name from areas older join areas newer using (name)
    where older.created_at < newer.created_at
      and ST_Area(ST_Intersection(older.geometry, newer.geometry)) > ST_Area(newer.geometry) / 2`);
  return rows;
}

describe.skipIf(!HAS_GDAL || !HAS_SHARED_DATA)('real files', () => {
  test('Liechtenstein gives 41 areas, at least 85% with an entrance', async () => {
    const report = await importExtract('liechtenstein-2021');
    expect(report.areas?.added).toBe(41);
    expect(getEntranceShare(report)).toBeGreaterThanOrEqual(0.85);
  });

  test('Andorra 2025 over Andorra 2021 adds no duplicates and keeps what members did', async () => {
    await importExtract('andorra-2021');
    const moderator = await insertMember(db, { role: 'moderator' });
    const source = await findArea('Estany Segon de Juclar');
    const survivor = await findArea('Estany Primer de Juclar');
    const entrance = {
      id: randomUUID(),
      ...survivor.interiorPoint,
      label: 'Jetty',
      kind: 'gate' as const,
    };
    await setRating(db, moderator, source.id, { stars: 4 });
    await createEntrance(db, moderator, survivor.id, entrance);
    await mergeAreas(db, moderator, { sourceId: source.id, survivorId: survivor.id });

    const report = await importExtract('andorra-2025');

    expect(await getArea(db, null, source.id)).toMatchObject({
      id: survivor.id,
      ratingAvg: 4,
      entrances: expect.arrayContaining([expect.objectContaining(entrance)]),
    });
    expect(await listDuplicateNames()).toEqual([]);
    expect(getEntranceShare(report)).toBeGreaterThanOrEqual(0.75);
  });

  test('the Ordnance Survey zip gives 190 parks, 178 with access points', async () => {
    const filePath = getSharedDataPath('agency/os-greenspace-nt.zip');
    await importAreaFile(filePath, {
      layer: 'NT_GreenspaceSite',
      nameField: 'distName1',
      where: "function = 'Public Park Or Garden'",
    });
    const report = await importEntranceFile(filePath, {
      layer: 'NT_AccessPoint',
      areaIdField: 'refToGSite',
    });
    expect(report.coverage).toEqual({ areaCount: 190, withEntranceCount: 178 });
  });

  test('Sweden’s three files give the same 26 areas and list the 4 that are too large', async () => {
    const importParks = async (suffix: string, nameField?: string) =>
      (
        await importAreaFile(getSharedDataPath(`agency/sweden-national-parks${suffix}`), {
          nameField,
        })
      ).areas;
    const skipped = {
      'too large (over 500 km²)': { names: ['Padjelanta', 'Muddus', 'Stora Sjöfallet', 'Sarek'] },
    };

    expect(await importParks('.geojson', 'NAMN')).toMatchObject({ added: 26, skipped });
    expect(await importParks('.kml')).toMatchObject({ added: 0, unchanged: 26, skipped });
    expect(await importParks('-epsg3006.geojson', 'NAMN')).toMatchObject({ added: 0, skipped });
    expect(await listAreas()).toHaveLength(26);
  });

  test('the GeoNames zip ranks Portland, Oregon above Portland, Maine', async () => {
    await importPlaces(db, {
      filePath: getSharedDataPath('geonames/cities15000.zip'),
      regions: getSharedDataPath('geonames/admin1CodesASCII.txt'),
    });
    expect((await searchPlaces(db, 'Portland')).slice(0, 2)).toMatchObject([
      { region: 'Oregon' },
      { region: 'Maine' },
    ]);
  });
});
