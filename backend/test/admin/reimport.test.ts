import { describe, expect, test } from 'vitest';
import { createSquare, DEFAULT_CENTRE, insertArea, type AreaFixture } from '../support/fixtures';
import { buildGeoJson, HAS_GDAL } from '../support/import-files';
import { createImportHarness, offsetCentre } from '../support/import-harness';

const { db, files, importAreaFile, importAreaFeatures, listAreas } = createImportHarness();

const PARK = { name: 'Abisko', geometry: createSquare(offsetCentre(20, 0)) };
const DISTANT_OUTLINE = createSquare(offsetCentre(5000, 0));

function insertImportedArea(overrides: AreaFixture = {}) {
  return insertArea(db, {
    name: PARK.name,
    source: 'agency',
    sourceId: '1',
    entrances: [],
    ...overrides,
  });
}

describe.skipIf(!HAS_GDAL)('importing a source again', () => {
  test('changes nothing when the file is the same', async () => {
    await importAreaFeatures([PARK], { credit: 'CC0, Park Agency' });
    const expected = await listAreas();
    expect((await importAreaFeatures([PARK])).areas).toMatchObject({
      added: 0,
      updated: 0,
      unchanged: 1,
    });
    expect(await listAreas()).toEqual(expected);
  });

  test('updates a renamed and moved area by its id, and keeps its ratings', async () => {
    const { id } = await insertImportedArea({ stars: [4] });
    await importAreaFeatures([{ code: 1, name: 'New Name', geometry: DISTANT_OUTLINE }], {
      idField: 'code',
    });
    expect(await listAreas()).toMatchObject([{ id, name: 'New Name', ratingCount: 1 }]);
  });

  test.each([
    ['missing', null],
    ['new', 99],
  ])('matches by name and position when the id is %s', async (_, code) => {
    const { id } = await insertImportedArea();
    await importAreaFeatures([{ ...PARK, code }], { idField: 'code' });
    expect(await listAreas()).toMatchObject([{ id, type: 'park' }]);
  });

  test('matches a respelt name on the same outline', async () => {
    const { id } = await insertImportedArea({ name: 'Abisko nationalpark', type: 'park' });
    await importAreaFeatures([PARK]);
    expect(await listAreas()).toMatchObject([{ id, name: 'Abisko' }]);
  });

  test('takes the primary key of a GeoPackage as an id field', async () => {
    const { id } = await insertImportedArea({ sourceId: '7' });
    const geoJsonPath = files.writeFile(
      'keyed.geojson',
      buildGeoJson([{ ...PARK, code: 7, name: 'New Name' }])
    );
    await importAreaFile(files.convertFile(geoJsonPath, 'keyed.gpkg', '-lco', 'FID=code'), {
      idField: 'code',
    });
    expect(await listAreas()).toMatchObject([{ id, name: 'New Name' }]);
  });

  test('does not swap areas when a field named id only numbers the rows', async () => {
    const first = await insertImportedArea();
    const second = await insertImportedArea({
      name: 'Sarek',
      sourceId: '2',
      geometry: DISTANT_OUTLINE,
    });
    await importAreaFeatures([
      { id: 1, name: 'Sarek', geometry: DISTANT_OUTLINE },
      { ...PARK, id: 2 },
    ]);
    expect(await listAreas()).toMatchObject([
      { id: first.id, name: 'Abisko' },
      { id: second.id, name: 'Sarek' },
    ]);
  });

  test('adds a distant namesake, and keeps the area that the file lacks', async () => {
    await insertImportedArea();
    await importAreaFeatures([{ ...PARK, geometry: DISTANT_OUTLINE }]);
    expect(await listAreas()).toHaveLength(2);
  });

  test('does not revive a hidden area', async () => {
    const hiddenArea = await insertImportedArea({ status: 'hidden' });
    await importAreaFeatures([PARK]);
    expect(await listAreas()).toEqual([hiddenArea]);
  });

  test('keeps the old outline if the new one would strand a member’s entrance', async () => {
    const area = await insertImportedArea({ entrances: [{ source: null }] });
    await importAreaFeatures([{ ...PARK, code: 1, geometry: DISTANT_OUTLINE }], {
      idField: 'code',
    });
    expect(await listAreas()).toEqual([area]);
  });

  test('removes an imported entrance that the new outline strands', async () => {
    await insertImportedArea({ entrances: [{}] });
    await importAreaFeatures([{ ...PARK, code: 1, geometry: DISTANT_OUTLINE }], {
      idField: 'code',
    });
    expect(await listAreas()).toMatchObject([{ entrances: [] }]);
  });
});

describe.skipIf(!HAS_GDAL)('importing a second source', () => {
  test.each<[AreaFixture, string]>([
    [{ source: 'osm', name: 'Abisko nationalpark' }, 'Abisko (as Abisko nationalpark, from osm)'],
    [{ source: null, name: 'ÁBISKO' }, 'Abisko (as ÁBISKO, from a member)'],
    [{ source: 'osm', status: 'hidden' }, 'Abisko (as Abisko, from osm)'],
  ])('lists the duplicate of %j and does not add it', async (original, listedName) => {
    await insertImportedArea(original);
    expect((await importAreaFeatures([PARK])).areas).toMatchObject({
      added: 0,
      skipped: { 'duplicate of an area from another source': { names: [listedName] } },
    });
  });

  test.each<[string, AreaFixture]>([
    ['an unrelated name', { name: 'Birch Wood' }],
    [
      'a small part of its outline',
      { name: 'Abisko Pond', geometry: createSquare(DEFAULT_CENTRE, 30) },
    ],
  ])('adds an area over one that has %s', async (_, other) => {
    await insertImportedArea({ source: 'osm', ...other });
    expect((await importAreaFeatures([PARK])).areas?.added).toBe(1);
  });
});
