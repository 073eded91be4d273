import type { Database } from '../db/client';
import { deriveEntrances, writeDerivedEntrances } from './osm/derive-entrances';
import {
  checkExtract,
  isUnsortedExtractError,
  readExtract,
  type OsmElement,
} from './osm/read-extract';
import { stageExtract } from './osm/stage-extract';
import { writeOsmPlaces } from './osm/write-places';
import { createTally, type ImportReport } from './report';
import { READ_PROGRESS, runImport, type ImportOptions } from './run-import';
import { assignAreaIds } from './staging/area-matching';
import { writeStagedAreas } from './staging/area-writes';
import {
  createChangedAreasTable,
  indexChangedAreas,
  measureEntranceCoverage,
} from './staging/changed-areas';

const OSM_SOURCE = { name: 'osm', credit: '© OpenStreetMap contributors', hasStableIds: true };
// GDAL cannot count the elements in advance. This is the size of a typical extract per element read.
const BYTES_PER_ELEMENT = 400;

async function* readElements(
  options: ImportOptions,
  order: { isSorted: boolean }
): AsyncGenerator<OsmElement> {
  const estimatedCount = (await checkExtract(options.filePath)) / BYTES_PER_ELEMENT;
  let elementCount = 0;
  for await (const element of readExtract(options.filePath, order)) {
    elementCount += 1;
    options.onProgress?.(
      'Reading the extract',
      READ_PROGRESS * Math.min(1, elementCount / estimatedCount)
    );
    yield element;
  }
}

function importElements(
  db: Database,
  options: ImportOptions,
  elements: AsyncIterable<OsmElement>
): Promise<ImportReport> {
  return runImport(db, options, async (tx) => {
    const tallies = { areas: createTally(), entrances: createTally(), places: createTally() };
    await createChangedAreasTable(tx);
    await stageExtract(tx, elements, tallies.areas);
    options.onProgress?.('Storing places', READ_PROGRESS);
    await writeOsmPlaces(tx, OSM_SOURCE.name, tallies.places);
    options.onProgress?.('Matching areas', 0.65);
    await assignAreaIds(tx, OSM_SOURCE, tallies.areas);
    options.onProgress?.('Deriving entrances', 0.7);
    await deriveEntrances(tx);
    options.onProgress?.('Storing areas', 0.85);
    await writeStagedAreas(tx, OSM_SOURCE, tallies);
    await writeDerivedEntrances(tx, OSM_SOURCE.name, tallies.entrances);
    options.onProgress?.('Indexing', 0.9);
    await indexChangedAreas(tx);
    return { ...tallies, coverage: await measureEntranceCoverage(tx, OSM_SOURCE.name) };
  });
}

/** Imports the areas, their derived entrances and the places of an OpenStreetMap extract. */
export async function importOsm(db: Database, options: ImportOptions): Promise<ImportReport> {
  try {
    return await importElements(db, options, readElements(options, { isSorted: true }));
  } catch (error) {
    if (!isUnsortedExtractError(error)) throw error;
    return importElements(db, options, readElements(options, { isSorted: false }));
  }
}
