import { expect, test } from 'vitest';
import { importPlaces } from '../../admin/import-places';
import { searchPlaces } from '../../services/places';
import { createImportHarness } from '../support/import-harness';

const { db, files } = createImportHarness();

function buildRow(id: number, name: string, featureClass = 'P') {
  return `${id}\t${name}\t${name}\tFarnheim,"Ferny\t45.5\t-122.5\t${featureClass}\tPPL\tUS\t\tOR\t\t\t\t1200\t\t15\tAmerica/Los_Angeles\t2020-01-01\n`;
}

function importDump(content: string, regions?: string) {
  return importPlaces(db, { filePath: files.writeFile('cities.txt', content), regions });
}

test('imports a town with its alternate names, region and country', async () => {
  await importDump(
    buildRow(1, 'Fernville'),
    files.writeFile('regions.txt', 'US.OR\tOregon\tOregon\t1\n')
  );
  expect(await searchPlaces(db, 'Farnheim')).toEqual([
    { name: 'Fernville', lat: 45.5, lon: -122.5, region: 'Oregon', country: 'United States' },
  ]);
});

test('reads a dump with a byte-order mark, CRLF and blank lines', async () => {
  const content = `\uFEFF${buildRow(1, 'Fernville')}\n${buildRow(2, 'Oakville')}`.replaceAll(
    '\n',
    '\r\n'
  );
  expect((await importDump(content)).places?.added).toBe(2);
});

test('skips a record that is not a populated place', async () => {
  expect((await importDump(buildRow(1, 'Fern Peak', 'T'))).places).toMatchObject({
    added: 0,
    skipped: { 'not a populated place': { count: 1 } },
  });
});

test('updates a renamed town by its id', async () => {
  await importDump(buildRow(1, 'Fernville'));
  await importDump(buildRow(1, 'Fern City'));
  expect(await searchPlaces(db, 'Fern')).toMatchObject([{ name: 'Fern City' }]);
});

test('stores nothing from a truncated dump', async () => {
  await expect(
    importDump(buildRow(1, 'Fernville') + buildRow(2, 'Oakville').slice(0, 50))
  ).rejects.toThrow(/Row 2 .* truncated/);
  expect(await searchPlaces(db, 'Fernville')).toEqual([]);
});

test('rejects a region file in another format', async () => {
  const regions = files.writeFile('regions.csv', 'code,name\n');
  await expect(importDump(buildRow(1, 'Fernville'), regions)).rejects.toThrow(
    'not a GeoNames region file'
  );
});
