import { createReadStream } from 'node:fs';
import type { PlaceRecord } from '@ferngate/domain/places';
import { latLonSchema, parseDecimal } from '@ferngate/domain/schemas/common';
import type { Database } from '../db/client';
import { PLACE_BATCH_SIZE } from '../services/place-writes';
import { cleanText } from './clean-text';
import { CommandError } from './command-error';
import { getCountryName } from './country-names';
import { checkInputFile, readLines, readZipEntries } from './input-file';
import { createTally, recordSkip, type ImportReport, type Tally } from './report';
import { runImport, type ImportOptions } from './run-import';
import { parsePopulation, writePlaceBatches } from './staging/place-batches';

const COLUMN_COUNT = 19;
const COLUMN_INDEXES = {
  id: 0,
  name: 1,
  asciiName: 2,
  alternateNames: 3,
  lat: 4,
  lon: 5,
  featureClass: 6,
  featureCode: 7,
  countryCode: 8,
  regionCode: 10,
  population: 14,
};
const POPULATED_PLACE_CLASS = 'P';
const FORMER_PLACE_CODES = ['PPLH', 'PPLQ', 'PPLW'];
const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;

export interface PlaceImportOptions extends ImportOptions {
  /** The path of GeoNames' admin1CodesASCII.txt. */
  regions?: string;
}

/** Maps codes such as `US.OR` to names. */
type RegionNames = Map<string, string>;

async function readRegionNames(filePath: string): Promise<RegionNames> {
  await checkInputFile(filePath);
  const names: RegionNames = new Map();
  for await (const line of readLines(createReadStream(filePath), filePath)) {
    if (!line.trim()) continue;
    const [code = '', name] = line.split('\t').map(cleanText);
    if (!/^[A-Z]{2}\./.test(code) || name === undefined) {
      throw new CommandError(
        `${filePath} is not a GeoNames region file (admin1CodesASCII.txt): it has the line "${line.slice(0, 40)}".`
      );
    }
    names.set(code, name);
  }
  return names;
}

/** Yields the bytes of a dump, or of the dump in a zip archive. */
async function* readDump({ filePath, onProgress }: ImportOptions): AsyncGenerator<Buffer> {
  const plainFile = {
    name: 'dump.txt',
    byteCount: await checkInputFile(filePath),
    open: async () => createReadStream(filePath),
  };
  for await (const file of /\.zip$/i.test(filePath) ? readZipEntries(filePath) : [plainFile]) {
    if (!/(?<!readme)\.txt$/i.test(file.name)) continue;
    let readByteCount = 0;
    for await (const chunk of await file.open()) {
      readByteCount += chunk.length;
      onProgress?.('Storing places', readByteCount / file.byteCount);
      yield chunk;
    }
  }
}

/** `rowName` locates the line in an error. */
function parseRow(
  line: string,
  rowName: string,
  regionNames: RegionNames
): { record: PlaceRecord; isPopulated: boolean } {
  const values = line.split('\t');
  const getValue = (column: keyof typeof COLUMN_INDEXES): string =>
    cleanText(values[COLUMN_INDEXES[column]]);
  if (values.length < COLUMN_COUNT || !/^\d+$/.test(getValue('id'))) {
    throw new CommandError(
      `${rowName} is truncated or not a GeoNames record, which is an id and ${COLUMN_COUNT - 1} more tab-separated columns.`
    );
  }
  const position = latLonSchema.safeParse({
    lat: parseDecimal(getValue('lat')),
    lon: parseDecimal(getValue('lon')),
  });
  if (!position.success) {
    throw new CommandError(
      `${rowName} has the invalid position "${getValue('lat')}", "${getValue('lon')}".`
    );
  }

  const alternateNames = [getValue('asciiName'), ...getValue('alternateNames').split(',')];
  return {
    isPopulated:
      getValue('featureClass') === POPULATED_PLACE_CLASS &&
      !FORMER_PLACE_CODES.includes(getValue('featureCode')),
    record: {
      ...position.data,
      sourceId: getValue('id'),
      name: getValue('name'),
      alternateNames: alternateNames.filter((name) => name && !AIRPORT_CODE_PATTERN.test(name)),
      region: regionNames.get(`${getValue('countryCode')}.${getValue('regionCode')}`) || null,
      country: getCountryName(getValue('countryCode')),
      population: parsePopulation(getValue('population')) ?? 0,
    },
  };
}

async function* readPlaceRecords(
  options: PlaceImportOptions,
  tally: Tally
): AsyncGenerator<PlaceRecord[]> {
  const regionNames: RegionNames = options.regions
    ? await readRegionNames(options.regions)
    : new Map();
  let records: PlaceRecord[] = [];
  let rowCount = 0;
  for await (const line of readLines(readDump(options), options.filePath)) {
    if (!line.trim()) continue;
    rowCount += 1;
    const { record, isPopulated } = parseRow(
      line,
      `Row ${rowCount} of ${options.filePath}`,
      regionNames
    );
    if (!isPopulated) recordSkip(tally, 'not a populated place');
    else if (!record.name) recordSkip(tally, 'no name');
    else records.push(record);

    if (records.length === PLACE_BATCH_SIZE) {
      yield records;
      records = [];
    }
  }
  if (rowCount === 0) throw new CommandError(`${options.filePath} contains no GeoNames records.`);
  yield records;
}

/** Imports the populated places of a GeoNames dump. */
export function importPlaces(db: Database, options: PlaceImportOptions): Promise<ImportReport> {
  return runImport(db, options, async (tx) => {
    const places = createTally();
    await writePlaceBatches(tx, 'geonames', readPlaceRecords(options, places), places);
    return { places };
  });
}
