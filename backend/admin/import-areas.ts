import type { AreaType } from '@ferngate/domain/schemas/area';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../db/client';
import { areas } from '../db/schema/areas';
import { cleanText, convertHtmlToText } from './clean-text';
import { CommandError } from './command-error';
import { extractPolygons, extractTrackPolygons } from './feature-geometry';
import { chooseField, chooseNameField, createNameFieldError } from './gdal/choices';
import type { InputFormat } from './gdal/formats';
import { openVectorFile, type VectorFile, type VectorFileOptions } from './gdal/vector-file';
import { createTally, formatSkips, type ImportReport, type Tally } from './report';
import { READ_PROGRESS, runImport } from './run-import';
import { assignAreaIds } from './staging/area-matching';
import { createAreaStager, NO_NAME_REASON } from './staging/area-staging';
import { writeStagedAreas } from './staging/area-writes';
import {
  createChangedAreasTable,
  indexChangedAreas,
  measureEntranceCoverage,
} from './staging/changed-areas';

// GIS programs fill a KML description with an HTML table of the other fields.
const HTML_TABLE_PATTERN = /<(table|html)\b/i;

export interface AreaImportOptions extends VectorFileOptions {
  source: string;
  type: AreaType;
  nameField?: string;
  idField?: string;
  descriptionField?: string;
  credit?: string;
}

/** KML defines a description as HTML. In the other formats it is plain text. */
function parseDescription(text: string, format: InputFormat): string {
  if (HTML_TABLE_PATTERN.test(text)) return '';
  return format.name === 'KML' ? convertHtmlToText(text) : text;
}

async function stageFeatures(
  tx: Transaction,
  file: VectorFile,
  options: AreaImportOptions,
  tally: Tally
): Promise<void> {
  const nameField = chooseNameField(file.layer, options.nameField);
  const idField = chooseField(file.layer, options.idField, /^id$/i);
  const descriptionField = chooseField(file.layer, options.descriptionField, /^desc(ription)?$/i);
  const extractOutline = file.format.name === 'GPX' ? extractTrackPolygons : extractPolygons;

  const stager = await createAreaStager(tx, tally);
  for await (const { properties, geometry } of file.features) {
    const description = cleanText(descriptionField && properties[descriptionField]);
    await stager.add({
      sourceId: cleanText(idField && properties[idField]) || null,
      name: cleanText(properties[nameField]),
      type: options.type,
      description: parseDescription(description, file.format),
      facts: [],
      alternateNames: [],
      polygons: extractOutline(geometry),
    });
  }
  if ((await stager.finish()) > 0) return;
  if (NO_NAME_REASON in tally.skipped) throw createNameFieldError(file.layer);
  throw new CommandError(
    [`${options.filePath} has no usable area.`, ...formatSkips(tally)].join('\n')
  );
}

async function findStoredCredit(tx: Transaction, source: string): Promise<string | null> {
  const [area] = await tx
    .select({ credit: areas.credit })
    .from(areas)
    .where(eq(areas.source, source))
    .limit(1);
  return area?.credit ?? null;
}

/** Imports the named polygons of a vector file as areas of one type. */
export async function importAreas(db: Database, options: AreaImportOptions): Promise<ImportReport> {
  const file = await openVectorFile(options, 'areas');
  return runImport(db, options, async (tx) => {
    const tallies = { areas: createTally(), entrances: createTally() };
    const source = {
      name: options.source,
      credit: options.credit ?? (await findStoredCredit(tx, options.source)) ?? options.source,
      hasStableIds: options.idField !== undefined,
    };
    await createChangedAreasTable(tx);
    await stageFeatures(tx, file, options, tallies.areas);
    options.onProgress?.('Storing areas', READ_PROGRESS);
    await assignAreaIds(tx, source, tallies.areas);
    await writeStagedAreas(tx, source, tallies);
    options.onProgress?.('Indexing', 0.8);
    await indexChangedAreas(tx);
    return {
      areas: tallies.areas,
      entrances: tallies.entrances.removed > 0 ? tallies.entrances : undefined,
      coverage: await measureEntranceCoverage(tx, source.name),
    };
  });
}
