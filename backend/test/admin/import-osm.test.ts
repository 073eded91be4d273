import { measureDistanceM } from '@ferngate/domain/geometry';
import { searchQuerySchema } from '@ferngate/domain/schemas/search';
import { describe, expect, test } from 'vitest';
import { importOsm } from '../../admin/import-osm';
import { getFirstRow } from '../../db/client';
import { searchAreas } from '../../services/area-search';
import { deleteEntrance } from '../../services/entrances';
import { mergeAreas } from '../../services/merge';
import { searchPlaces } from '../../services/places';
import { insertArea, insertMember } from '../support/fixtures';
import { HAS_GDAL } from '../support/import-files';
import { createImportHarness, offsetCentre } from '../support/import-harness';
import { buildOsmXml, createElement, createSquareWay } from '../support/osm-xml';

const { db, files, listAreas, listEntrances } = createImportHarness();

const PARK_TAGS = { leisure: 'park', name: 'Town Park' };
const PARK = createSquareWay(PARK_TAGS);
const NORTH_GATE = createElement({ barrier: 'gate' }, [0, 100]);
const NORTH_PATH = createElement({ highway: 'footway' }, [0, 150], [0, 100], [0, 50]);

function importElements(...args: Parameters<typeof buildOsmXml>) {
  return importOsm(db, { filePath: files.writeFile('extract.osm', buildOsmXml(...args)) });
}

describe.skipIf(!HAS_GDAL)('import-osm areas and places', () => {
  test('imports a named polygon with its description and credit', async () => {
    await importElements([
      createSquareWay({ ...PARK_TAGS, description: 'The "old" park' }),
      createSquareWay({ natural: 'wood' }, 1000),
    ]);
    expect(await listAreas()).toMatchObject([
      {
        name: 'Town Park',
        type: 'park',
        description: 'The "old" park',
        credit: '© OpenStreetMap contributors',
      },
    ]);
  });

  test('lists a private area as skipped', async () => {
    const report = await importElements([createSquareWay({ ...PARK_TAGS, access: 'private' })]);
    expect(report.areas).toMatchObject({
      added: 0,
      skipped: { 'closed to the public': { names: ['Town Park'] } },
    });
  });

  test('makes a name in another language searchable', async () => {
    await importElements([createSquareWay({ ...PARK_TAGS, 'name:de': 'Stadtgarten' })]);
    const query = searchQuerySchema.parse({ centre: '47.14,9.52', query: 'stadtgarten' });
    expect((await searchAreas(db, query)).items).toMatchObject([{ name: 'Town Park' }]);
  });

  test('takes facts from the tags and from the public amenities inside', async () => {
    await importElements([
      createSquareWay({ ...PARK_TAGS, dog: 'leashed', fee: 'no' }),
      createElement({ amenity: 'toilets' }, [10, 10]),
      createElement({ leisure: 'picnic_table', access: 'private' }, [20, 20]),
      createElement({ leisure: 'playground' }, [300, 0]),
    ]);
    expect(await listAreas()).toMatchObject([{ facts: ['dogs', 'toilets'] }]);
  });

  test('gives a place the region and country around it', async () => {
    await importElements([
      createElement({ place: 'town', name: 'Vaduz' }, [0, 0]),
      createSquareWay({ boundary: 'administrative', admin_level: '6', name: 'Oberland' }),
      createSquareWay(
        { boundary: 'administrative', admin_level: '2', name: 'FL', 'ISO3166-1': 'LI' },
        0,
        900
      ),
    ]);
    expect(await searchPlaces(db, 'Vaduz')).toMatchObject([
      { region: 'Oberland', country: 'Liechtenstein' },
    ]);
  });

  test('reads an extract whose nodes are not in id order', async () => {
    expect((await importElements([PARK], { isSorted: false })).areas?.added).toBe(1);
  });

  test('rejects a truncated extract', async () => {
    const filePath = files.writeFile(
      'truncated.osm',
      buildOsmXml([PARK, NORTH_PATH]).slice(0, -30)
    );
    await expect(importOsm(db, { filePath })).rejects.toThrow('truncated');
  });

  test('rejects a file in another format', async () => {
    const filePath = files.writeFile('wrong.osm.pbf', '{"type": "FeatureCollection"}');
    await expect(importOsm(db, { filePath })).rejects.toThrow('not an OpenStreetMap extract');
  });
});

describe.skipIf(!HAS_GDAL)('import-osm entrances', () => {
  test('derives and labels an entrance of each kind', async () => {
    await importElements([
      PARK,
      NORTH_GATE,
      NORTH_PATH,
      createElement({ highway: 'path' }, [0, -150], [0, -50]),
      createSquareWay({ amenity: 'parking' }, 300, 20),
      createElement({ highway: 'bus_stop', name: 'Post Office' }, [-490, 0]),
    ]);
    expect(await listEntrances()).toMatchObject([
      { kind: 'parking', label: 'East car park' },
      { kind: 'gate', label: 'North gate' },
      { kind: 'transit', label: 'Post Office' },
      { kind: 'footpath', label: 'South path' },
    ]);
  });

  test('takes the nearest point of a passing path when none crosses', async () => {
    await importElements([PARK, createElement({ highway: 'path' }, [0, 230], [230, 0])]);
    expect(
      measureDistanceM(getFirstRow(await listEntrances()), offsetCentre(115, 115))
    ).toBeLessThan(1);
  });

  test('ignores a path, a gate, a car park and a stop that are out of range', async () => {
    await importElements([
      PARK,
      createElement({ highway: 'path' }, [-50, 135], [50, 135]),
      createElement({ barrier: 'gate' }, [0, -110]),
      createElement({ amenity: 'parking' }, [310, 0]),
      createElement({ highway: 'bus_stop' }, [-510, 0]),
    ]);
    expect(await listAreas()).toMatchObject([{ entrances: [] }]);
  });

  test('ignores what is closed to the public', async () => {
    await importElements([
      PARK,
      NORTH_PATH,
      createElement({ barrier: 'gate', access: 'private' }, [0, 100]),
      createElement({ highway: 'track', access: 'no' }, [0, -150], [0, -100], [0, -50]),
      createElement({ barrier: 'gate' }, [0, -100]),
      createElement({ amenity: 'parking', access: 'customers' }, [120, 0]),
    ]);
    expect(await listAreas()).toMatchObject([{ entrances: [] }]);
  });

  test('keeps every id when the ways are redrawn under new ids', async () => {
    await importElements([PARK, NORTH_PATH]);
    const { id, areaId } = getFirstRow(await listEntrances());
    await importElements([PARK, NORTH_PATH], { firstWayId: 100 });
    expect(await listEntrances()).toMatchObject([{ id, areaId }]);
  });

  test('removes a derived entrance that the extract no longer has', async () => {
    await importElements([PARK, NORTH_GATE]);
    await importElements([PARK]);
    expect(await listAreas()).toMatchObject([{ entrances: [] }]);
  });

  test('derives nothing from a new outline that was skipped for a member’s entrance', async () => {
    const area = await insertArea(db, {
      source: 'osm',
      sourceId: 'way/100',
      centre: offsetCentre(5000, 0),
      entrances: [{ source: null }],
    });
    await importElements([PARK, NORTH_GATE], { firstWayId: 100 });
    expect(await listAreas()).toEqual([area]);
  });

  test('does not restore an entrance that a moderator deleted', async () => {
    await importElements([PARK, NORTH_GATE]);
    await deleteEntrance(
      db,
      await insertMember(db, { role: 'moderator' }),
      getFirstRow(await listEntrances()).id
    );
    await importElements([PARK, NORTH_GATE]);
    expect(await listAreas()).toMatchObject([{ entrances: [] }]);
  });

  test('keeps an entrance that a merge moved', async () => {
    const elements = [
      PARK,
      NORTH_GATE,
      createSquareWay({ natural: 'wood', name: 'West Wood' }, -250),
    ];
    await importElements(elements);
    const [sourceId = '', survivorId = ''] = (await listAreas()).map(({ id }) => id);
    await mergeAreas(db, await insertMember(db, { role: 'moderator' }), { sourceId, survivorId });
    await importElements(elements);
    expect(await listEntrances()).toMatchObject([{ areaId: survivorId, label: 'North gate' }]);
  });
});
