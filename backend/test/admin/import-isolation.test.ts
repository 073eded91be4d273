import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runGdal } from '../../admin/gdal/process';
import { createSquare } from '../support/fixtures';
import { buildGeoJson, HAS_GDAL } from '../support/import-files';
import { createImportHarness } from '../support/import-harness';

const { files, importAreaFile, listAreas } = createImportHarness();

const PARK = { name: 'Town Park', geometry: createSquare() };
const otherPath = files.getPath('other.geojson');
beforeAll(() => writeFile(otherPath, buildGeoJson([PARK])));

const requestedUrls: unknown[] = [];
const server = createServer((request, response) => {
  requestedUrls.push(request.url);
  response.end();
}).listen(0, '127.0.0.1');
await once(server, 'listening');
const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
afterAll(() => void server.close());

describe.skipIf(!HAS_GDAL)('a file that refers to another file or a URL', () => {
  test.each(['vrt', 'geojson', 'gpkg', 'kml', 'gpx', 'csv'])(
    'is not read as VRT under the extension %s',
    async (extension) => {
      const vrt = `<OGRVRTDataSource><OGRVRTLayer name="other"><SrcDataSource>${otherPath}</SrcDataSource></OGRVRTLayer></OGRVRTDataSource>`;
      await expect(importAreaFile(files.writeFile(`virtual.${extension}`, vrt))).rejects.toThrow(
        /format|no features/
      );
    }
  );

  test.each([
    ['a link', { type: 'link', properties: { href: `${serverUrl}/crs` } }],
    ['an init file', { type: 'name', properties: { name: `+init=${otherPath}:1` } }],
    ['a dictionary file', { type: 'name', properties: { name: `DICT:${otherPath},1` } }],
  ])('is rejected when its GeoJSON crs is %s', async (_, crs) => {
    await expect(
      importAreaFile(files.writeFile('crs.geojson', buildGeoJson([PARK], { crs })))
    ).rejects.toThrow('must name a code');
    expect(requestedUrls).toEqual([]);
  });

  test('is rejected when its .prj names a grid file', async () => {
    files.writeFile('grid.prj', `+proj=longlat +ellps=bessel +nadgrids=${otherPath}`);
    const filePath = files.writeFile(
      'grid.csv',
      'name,WKT\nPark,"POLYGON ((0 0, 0 0.1, 0.1 0, 0 0))"\n'
    );
    await expect(importAreaFile(filePath)).rejects.toThrow('refers to another file');
  });

  test('is imported without the targets of its KML links', async () => {
    const links = [files.convertFile(otherPath, 'other.kml'), `${serverUrl}/other.kml`];
    const kml = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
      ${links.map((href) => `<NetworkLink><Link><href>${href}</href></Link></NetworkLink>`).join('')}
      <Placemark><name>Own Park</name><styleUrl>${serverUrl}/style.kml#green</styleUrl>
      <Polygon><outerBoundaryIs><LinearRing><coordinates>${PARK.geometry.coordinates.flat().join(' ')}
      </coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></Document></kml>`;
    await importAreaFile(files.writeFile('links.kml', kml));
    expect(await listAreas()).toMatchObject([{ name: 'Own Park' }]);
    expect(requestedUrls).toEqual([]);
  });

  test('cannot make GDAL itself send a request', async () => {
    const crs = { type: 'link', properties: { href: `${serverUrl}/crs` } };
    const filePath = files.writeFile('unchecked.geojson', buildGeoJson([PARK], { crs }));
    const inspection = runGdal({
      program: 'ogrinfo',
      args: ['-so', '-al', filePath],
      drivers: ['GeoJSON'],
      filePath,
      failureMessage: '',
    });
    await expect(inspection).rejects.toThrow(/proxy/i);
    expect(requestedUrls).toEqual([]);
  });
});
