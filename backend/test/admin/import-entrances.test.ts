import { beforeEach, describe, expect, test } from 'vitest';
import { getFirstRow } from '../../db/client';
import { deleteEntrance } from '../../services/entrances';
import { insertArea, insertMember } from '../support/fixtures';
import { HAS_GDAL } from '../support/import-files';
import { createImportHarness, createPoint, offsetCentre } from '../support/import-harness';

const { db, files, importEntranceFile, importEntranceFeatures, listEntrances } =
  createImportHarness();

let parkId: string;
beforeEach(async () => {
  parkId = (await insertArea(db, { source: 'agency', sourceId: 'P1', entrances: [] })).id;
});

describe.skipIf(!HAS_GDAL)('import-entrances', () => {
  test('joins the area that the id field names, although another is nearer', async () => {
    await insertArea(db, { source: 'agency', centre: offsetCentre(300, 0), entrances: [] });
    await importEntranceFeatures([{ site: 'P1', geometry: createPoint(190, 0) }], {
      areaIdField: 'site',
      kind: 'gate',
    });
    expect(await listEntrances()).toMatchObject([
      { areaId: parkId, kind: 'gate', label: 'East gate' },
    ]);
  });

  test('skips an entrance whose id names no area, or a distant one', async () => {
    const features = [
      { name: 'Unknown', site: 'P9', geometry: createPoint(0, 0) },
      { name: 'Distant', site: 'P1', geometry: createPoint(610, 0) },
    ];
    expect(
      (await importEntranceFeatures(features, { areaIdField: 'site' })).entrances
    ).toMatchObject({
      added: 0,
      skipped: {
        'no area has its id': { names: ['Unknown'] },
        'over 500 m from its area': { names: ['Distant'] },
      },
    });
  });

  test('joins the nearest area of its own source within 500 m', async () => {
    await insertArea(db, { source: 'osm', centre: offsetCentre(600, 0), entrances: [] });
    await importEntranceFeatures([
      { geometry: createPoint(590, 0) },
      { geometry: createPoint(610, 0) },
    ]);
    expect(await listEntrances()).toMatchObject([{ areaId: parkId }]);
  });

  test('follows a merged area to its survivor', async () => {
    await insertArea(db, {
      source: 'agency',
      sourceId: 'P2',
      status: 'merged',
      mergedIntoId: parkId,
      entrances: [],
    });
    await importEntranceFeatures([{ site: 'P2', geometry: createPoint(0, 0) }], {
      areaIdField: 'site',
    });
    expect(await listEntrances()).toMatchObject([{ areaId: parkId }]);
  });

  test('adds a second file to the first, although both number their rows from 1', async () => {
    await importEntranceFeatures([{ id: 1, geometry: createPoint(0, 100) }]);
    await importEntranceFeatures([{ id: 1, geometry: createPoint(0, -100) }]);
    expect(await listEntrances()).toHaveLength(2);
  });

  test('does not take a generated label as proof that two rows are one entrance', async () => {
    await importEntranceFeatures([{ id: 1, geometry: createPoint(-35, 100) }]);
    await importEntranceFeatures([{ id: 1, geometry: createPoint(35, 100) }]);
    expect(await listEntrances()).toHaveLength(2);
  });

  test('moves an unlabelled entrance that keeps its id and stays close', async () => {
    await importEntranceFeatures([{ id: 1, geometry: createPoint(0, 100) }]);
    await importEntranceFeatures([{ id: 1, geometry: createPoint(30, 100) }]);
    expect(await listEntrances()).toHaveLength(1);
  });

  test('adds nothing when a file is imported again', async () => {
    const features = [{ geometry: createPoint(0, 100) }, { geometry: createPoint(5, 100) }];
    await importEntranceFeatures(features);
    expect((await importEntranceFeatures(features)).entrances).toMatchObject({
      added: 0,
      updated: 0,
      unchanged: 2,
    });
  });

  test('moves an entrance that keeps its id and label', async () => {
    await importEntranceFeatures([{ id: 'G1', name: 'Lodge', geometry: createPoint(0, 100) }]);
    const report = await importEntranceFeatures([
      { id: 'G1', name: 'Lodge', geometry: createPoint(90, 100) },
    ]);
    expect(report.entrances).toMatchObject({ added: 0, updated: 1 });
  });

  test('leaves a member’s entrance in place of its duplicate', async () => {
    const area = await insertArea(db, {
      source: 'agency',
      centre: offsetCentre(2000, 0),
      entrances: [{ source: null }],
    });
    await importEntranceFeatures([{ kind: 'Gate', geometry: createPoint(2005, 0) }]);
    expect(await listEntrances()).toEqual(area.entrances);
  });

  test('keeps a member’s edit of an entrance that a merge moved to their area', async () => {
    const centre = offsetCentre(2000, 0);
    const survivor = await insertArea(db, {
      centre,
      source: null,
      entrances: [{ source: 'agency', kind: 'gate', label: 'Edited label' }],
    });
    await insertArea(db, {
      centre,
      source: 'agency',
      status: 'merged',
      mergedIntoId: survivor.id,
      entrances: [],
    });
    await importEntranceFeatures([{ kind: 'gate', name: 'Lodge', geometry: createPoint(2000, 0) }]);
    expect(await listEntrances()).toEqual(survivor.entrances);
  });

  test('does not restore a deleted entrance that the next edition has moved a little', async () => {
    await importEntranceFeatures([{ id: 'G1', geometry: createPoint(0, 100) }]);
    const moderator = await insertMember(db, { role: 'moderator' });
    await deleteEntrance(db, moderator, getFirstRow(await listEntrances()).id);
    await importEntranceFeatures([{ id: 'G1', geometry: createPoint(30, 100) }]);
    expect(await listEntrances()).toEqual([]);
  });

  test('lists the sources when the given one has no areas', async () => {
    await expect(
      importEntranceFeatures([{ geometry: createPoint(0, 0) }], { source: 'agnecy' })
    ).rejects.toThrow('--source:\n  agency');
  });
});

describe.skipIf(!HAS_GDAL)('import-entrances spellings', () => {
  test.each([
    ['plain.csv', 'name,lat,lon\nTör,47.1405,9.52\n'],
    ['decimal-commas.csv', 'name;lat;lon\r\nTör;47,1405;9,52\r\n'],
    ['byte-order-mark.csv', '\uFEFFlat,lon,name\n47.1405,9.52,Tör'],
    ['header-case.csv', 'NAME, Latitude, LONGITUDE\nTör, 47.1405, 9.52\n'],
    ['empty-rows.csv', 'name,lat,lon\n\n,,\nTör,47.1405,9.52\n,,\n\n'],
    ['quoted.csv', 'note,name,lat,lon\n"A 6"" step,\nthen a, b, c, d, e",Tör,"47,1405","9,52",\n'],
    [
      'waypoints.gpx',
      '<gpx version="1.1"><wpt lat="47.1405" lon="9.52"><name>Tör</name></wpt></gpx>',
    ],
  ])('imports %s', async (fileName, content) => {
    const report = await importEntranceFile(files.writeFile(fileName, content));
    expect(report.entrances?.skipped).toEqual({});
    expect(await listEntrances()).toMatchObject([{ label: 'Tör', lat: 47.1405, lon: 9.52 }]);
  });

  test.each([
    ['title.csv', /Remove any title row/, 'Park gates\nname,lat,lon\nTor,47.14,9.52\n'],
    ['latin1.csv', /not UTF-8/, Buffer.from('name,lat,lon\nTör,47.14,9.52\n', 'latin1')],
    ['nul.csv', /NUL bytes/, 'name,lat,lon\nTor\0,47.14,9.52\n'],
    ['minutes.csv', /record 1 for field lat/, 'name,lat,lon\nTor,47°08.4,9.52\n'],
    ['cut.csv', /truncated: row 3/, 'name,lat,lon\nTor,47.14,9.52\nLodge,47.1'],
    ['cut-in-quotes.csv', /truncated/, 'lat,lon,name\n47.14,9.52,"Tor, no'],
    ['stray-quote.csv', /stray quotation/, 'lat,lon,name\n47.14,9.52,6" gate\n47.141,9.52,Tor\n'],
    ['unquoted-commas.csv', /too many cells/, 'name,lat,lon\nTor,47,14,9,52\n'],
    ['empty-first-row.csv', /starts with an empty row/, '\nname,lat,lon\nTor,47.14,9.52\n'],
    ['grid.csv', /--crs/, 'name,x,y\nTor,539000,5221000\n'],
    ['unknown-kind.csv', /kind "stile".*--kind/, 'kind,lat,lon\nstile,47.14,9.52\n'],
  ])('rejects %s with %s', async (fileName, message, content) => {
    await expect(importEntranceFile(files.writeFile(fileName, content))).rejects.toThrow(message);
  });
});
