import { readFile, writeFile } from 'node:fs/promises';
import { createPolygon, toPosition } from '@ferngate/domain/geometry';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { beforeAll, describe, expect, test } from 'vitest';
import { formatReport } from '../../admin/report';
import { createSquare, DEFAULT_CENTRE } from '../support/fixtures';
import { buildGeoJson, HAS_GDAL } from '../support/import-files';
import { createImportHarness, createPoint, offsetCentre } from '../support/import-harness';

const { files, importAreaFile, importAreaFeatures, listAreas } = createImportHarness();

const PARK = { name: 'Ängsö Park', geometry: createSquare() };
const IMPORTED_PARK = {
  name: PARK.name,
  centroid: { lat: expect.closeTo(47.14, 5), lon: expect.closeTo(9.52, 5) },
};
const PARK_CSV = `name,WKT\n${PARK.name},"POLYGON ((9.51 47.13, 9.53 47.13, 9.53 47.15, 9.51 47.15, 9.51 47.13))"\n`;
const parkPath = files.getPath('park.geojson');
beforeAll(() => writeFile(parkPath, buildGeoJson([PARK])));

function createOutline(vertices: LatLon[]) {
  return createPolygon(vertices.map(toPosition));
}

describe.skipIf(!HAS_GDAL)('import-areas formats', () => {
  test.each([
    ['mercator.geojson', ['-t_srs', 'EPSG:3857']],
    ['park.shp.zip', ['-t_srs', 'EPSG:32632', '-dim', 'XYZ']],
    ['park.gpkg', ['-t_srs', 'EPSG:3035']],
    ['park.kml', []],
    ['park.gpx', ['-nlt', 'MULTILINESTRING']],
  ])('imports %s', async (fileName, ogr2ogrArgs) => {
    await importAreaFile(files.convertFile(parkPath, fileName, ...ogr2ogrArgs));
    expect(await listAreas()).toMatchObject([IMPORTED_PARK]);
  });

  test.each([
    ['-parks.csv', 'named.csv', ['-lco', 'GEOMETRY=AS_WKT']],
    [`parks} 'old" copy.ZIP`, 'named.shp.zip', []],
  ])('imports a file named %s', async (fileName, convertedName, ogr2ogrArgs) => {
    const content = await readFile(files.convertFile(parkPath, convertedName, ...ogr2ogrArgs));
    await importAreaFile(files.writeFile(fileName, content), { crs: 'EPSG:4326' });
    expect(await listAreas()).toMatchObject([IMPORTED_PARK]);
  });

  test.each([
    ['described.kml', 'Oak & ash. Open daily'],
    ['described.gpkg', '<img src="a.png">Oak &amp; <b>ash</b>.<br>Open daily'],
  ])('reads the markup in a description of %s as %s', async (fileName, expectedDescription) => {
    const description = '<img src="a.png">Oak &amp; <b>ash</b>.<br>Open daily';
    const sourcePath = files.writeFile(
      'described.geojson',
      buildGeoJson([{ ...PARK, description }])
    );
    await importAreaFile(files.convertFile(sourcePath, fileName));
    expect(await listAreas()).toMatchObject([{ description: expectedDescription }]);
  });

  test('imports WKT from CSV in the system that --crs names', async () => {
    await importAreaFile(files.writeFile('park.csv', PARK_CSV), { crs: 'EPSG:4326' });
    expect(await listAreas()).toMatchObject([IMPORTED_PARK]);
  });

  test('imports GeoJSON with a byte-order mark and an upper-case field', async () => {
    await importAreaFile(
      files.writeFile(
        'bom.geojson',
        `\uFEFF${buildGeoJson([{ NAME: PARK.name, geometry: PARK.geometry }])}`
      )
    );
    expect(await listAreas()).toMatchObject([IMPORTED_PARK]);
  });

  test('reads every point of KML that has each coordinate on its own line', async () => {
    const kml = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Placemark><name>${PARK.name}</name>
      <Polygon><outerBoundaryIs><LinearRing><coordinates>
      ${PARK.geometry.coordinates.flat().join('\n')}
      </coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></Document></kml>`;
    await importAreaFile(files.writeFile('lines.kml', kml));
    expect(await listAreas()).toMatchObject([
      { ...IMPORTED_PARK, sizeM2: expect.closeTo(40_000, -2) },
    ]);
  });
});

describe.skipIf(!HAS_GDAL)('import-areas outlines', () => {
  const eastPart = createSquare(offsetCentre(500, 0));

  test('keeps the parts and holes of a MultiPolygon in one area', async () => {
    const hole = createSquare(DEFAULT_CENTRE, 100).coordinates;
    const coordinates = [[...PARK.geometry.coordinates, ...hole], eastPart.coordinates];
    await importAreaFeatures([{ ...PARK, geometry: { type: 'MultiPolygon', coordinates } }]);
    expect(await listAreas()).toMatchObject([
      { geometry: { type: 'MultiPolygon' }, sizeM2: expect.closeTo(70_000, -2) },
    ]);
  });

  test('joins the features that share an id and a name', async () => {
    await importAreaFeatures(
      [
        { ...PARK, code: 7 },
        { ...PARK, code: 7, geometry: eastPart },
      ],
      { idField: 'code' }
    );
    expect(await listAreas()).toMatchObject([{ sizeM2: expect.closeTo(80_000, -2) }]);
  });

  test('keeps namesakes apart when every feature has the same id', async () => {
    await importAreaFeatures([
      { ...PARK, Id: 0 },
      { ...PARK, Id: 0, geometry: createSquare(offsetCentre(30_000, 0)) },
      { name: 'Other Park', Id: 0, geometry: eastPart },
    ]);
    expect(await listAreas()).toHaveLength(3);
  });

  test('repairs an outline that crosses itself', async () => {
    const geometry = createOutline([
      offsetCentre(0, 0),
      offsetCentre(200, 200),
      offsetCentre(200, 0),
      offsetCentre(0, 200),
    ]);
    await importAreaFeatures([{ ...PARK, geometry }]);
    expect(await listAreas()).toMatchObject([{ sizeM2: expect.closeTo(20_000, -2) }]);
  });

  test('takes the usable features and lists each skip with its reason', async () => {
    const report = await importAreaFeatures([
      PARK,
      PARK,
      { ...PARK, name: null },
      { name: 'Nowhere', geometry: null },
      {
        name: 'Dateline',
        geometry: createOutline([
          { lat: 0, lon: 179.99 },
          { lat: 0, lon: -179.99 },
          { lat: 0.01, lon: 179.99 },
        ]),
      },
      { name: 'Vast', geometry: createSquare(DEFAULT_CENTRE, 23_000) },
      { name: 'Tiny', geometry: createSquare(DEFAULT_CENTRE, 9) },
      { name: 'Flat', geometry: createOutline([1, 2, 3].map((lon) => ({ lat: 0, lon }))) },
    ]);
    expect(formatReport(report).split('\n')).toEqual([
      'Areas: 1 added, 0 updated, 0 unchanged, 7 skipped',
      '  1 skipped: no name',
      '  1 skipped: no polygon geometry',
      '    Nowhere',
      '  1 skipped: crosses the 180th meridian',
      '    Dateline',
      '  1 skipped: too large (over 500 km²)',
      '    Vast',
      '  2 skipped: too small (under 100 m²)',
      '    Tiny',
      '    Flat',
      '  1 skipped: repeated in the file',
      '    Ängsö Park',
      'With an entrance: 0% of this source’s areas (0 of 1)',
    ]);
  });

  test('a dry run reports what the import then does', async () => {
    const dryRunReport = await importAreaFile(parkPath, { dryRun: true });
    expect(await listAreas()).toEqual([]);
    expect(await importAreaFile(parkPath)).toEqual(dryRunReport);
  });
});

describe.skipIf(!HAS_GDAL)('import-areas refusals', () => {
  test('lists the layers when there are several', async () => {
    files.convertFile(parkPath, 'layers.gpkg', '-nln', 'parks');
    const filePath = files.convertFile(parkPath, 'layers.gpkg', '-update', '-nln', 'woods');
    await expect(importAreaFile(filePath)).rejects.toThrow(/--layer:\n {2}parks .*\n {2}woods /);
  });

  test('rejects a --where that matches nothing', async () => {
    await expect(importAreaFile(parkPath, { where: "name = 'Other'" })).rejects.toThrow(
      'No feature matches'
    );
  });

  const gridOutline = createOutline([
    { lon: 5e5, lat: 6e6 },
    { lon: 501e3, lat: 6e6 },
    { lon: 5e5, lat: 6001e3 },
  ]);
  test.each([
    [
      'no-name-field.geojson',
      /--name-field:\n {2}NAMN\n {2}LAN/,
      buildGeoJson([{ NAMN: 'Abisko', LAN: 'BD', geometry: PARK.geometry }]),
    ],
    ['no-crs.csv', /declares no coordinate system/, PARK_CSV],
    [
      'undeclared-grid.geojson',
      /outside ±180°.*--crs/,
      buildGeoJson([{ ...PARK, geometry: gridOutline }]),
    ],
    [
      'points.geojson',
      /no polygon geometry/,
      buildGeoJson([{ ...PARK, geometry: createPoint(0, 0) }]),
    ],
    ['cut.geojson', /truncated/, buildGeoJson([PARK, PARK]).slice(0, -40)],
    ['cut-after-feature.geojson', /truncated/, buildGeoJson([PARK]).slice(0, -2)],
    ['cut.zip', /not a complete zip archive/, 'PK\u0003\u0004'],
    ['cut.kml', /truncated/, '<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Placemark>'],
    ['waypoints.gpx', /no tracks or routes/, '<gpx version="1.1"><wpt lat="47" lon="9"/></gpx>'],
    ['blank.gpkg', /is empty/, ''],
    ['notes.pdf', /not in a supported format/, '%PDF'],
  ])('rejects %s with %s', async (fileName, message, content) => {
    await expect(importAreaFile(files.writeFile(fileName, content))).rejects.toThrow(message);
  });

  test('stores nothing from a CSV that ends within an outline', async () => {
    const filePath = files.writeFile('cut.csv', `${PARK_CSV}Other Park,"POLYGON ((9.6 47.1, 9.7`);
    await expect(importAreaFile(filePath, { crs: 'EPSG:4326' })).rejects.toThrow('truncated');
    expect(await listAreas()).toEqual([]);
  });
});
