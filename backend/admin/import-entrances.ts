import { toLatLon } from '@ferngate/domain/geometry';
import {
  ENTRANCE_KINDS,
  entranceKindSchema,
  type EntranceKind,
} from '@ferngate/domain/schemas/entrance';
import { eq, isNotNull, sql } from 'drizzle-orm';
import type { Database, Executor, Transaction } from '../db/client';
import { areas } from '../db/schema/areas';
import { cleanText } from './clean-text';
import { CommandError, formatChoices } from './command-error';
import { extractPoints, isPositionInRange, OUT_OF_RANGE_REASON } from './feature-geometry';
import { chooseField } from './gdal/choices';
import { openVectorFile, type VectorFile, type VectorFileOptions } from './gdal/vector-file';
import { createTally, formatSkips, recordSkip, type ImportReport, type Tally } from './report';
import { READ_PROGRESS, runImport } from './run-import';
import {
  createChangedAreasTable,
  indexChangedAreas,
  measureEntranceCoverage,
} from './staging/changed-areas';
import {
  assignPointsToAreas,
  createPointInserter,
  readPointsByArea,
} from './staging/entrance-areas';
import {
  ENTRANCE_SHIFT_M,
  IS_DUPLICATE_ENTRANCE,
  MAX_SHIFT_WITH_SAME_ID_M,
  stageEntrances,
  writeStagedEntrances,
} from './staging/entrance-writes';

const MAX_ROUNDING_SHIFT_M = 1;

export interface EntranceImportOptions extends VectorFileOptions {
  source: string;
  kind?: EntranceKind;
  labelField?: string;
  areaIdField?: string;
}

// A generated label, such as "North gate", fits any entrance on that side of an area.
const HAS_SAME_LABEL = sql`(stored.kind, stored.label) = (staged.kind, staged.label)
  and (staged.has_own_label or ${ENTRANCE_SHIFT_M} <= ${MAX_SHIFT_WITH_SAME_ID_M})`;

// Two files of one source may both number their rows from 1, so an id alone identifies nothing.
const MATCH_CONDITIONS = [
  sql`stored.kind = staged.kind and ${ENTRANCE_SHIFT_M} <= ${MAX_ROUNDING_SHIFT_M}`,
  sql`stored.source_id = staged.source_id and (
    ${HAS_SAME_LABEL} or ${IS_DUPLICATE_ENTRANCE} or ${ENTRANCE_SHIFT_M} <= ${MAX_ROUNDING_SHIFT_M})`,
  sql`stored.label = staged.label and ${IS_DUPLICATE_ENTRANCE}`,
];

async function assertSourceHasAreas(db: Executor, source: string): Promise<void> {
  const [area] = await db
    .select({ id: areas.id })
    .from(areas)
    .where(eq(areas.source, source))
    .limit(1);
  if (area) return;
  const rows = await db
    .selectDistinct({ source: areas.source })
    .from(areas)
    .where(isNotNull(areas.source));
  const choices = formatChoices(rows.flatMap((row) => row.source ?? []));
  throw new CommandError(
    `The source "${source}" has no areas. Run import-areas first${choices ? `, or choose another --source:${choices}` : '.'}`
  );
}

function parseKind(text: string): EntranceKind {
  const kind = entranceKindSchema.safeParse(text.toLowerCase() || 'footpath').data;
  if (kind) return kind;
  throw new CommandError(
    `The file has the kind "${text}". Give one for every entrance with --kind:${formatChoices([...ENTRANCE_KINDS])}`
  );
}

async function stagePoints(
  tx: Transaction,
  { layer, features }: VectorFile,
  options: EntranceImportOptions,
  tally: Tally
): Promise<void> {
  const labelField =
    chooseField(layer, options.labelField, /^label$/i) ?? chooseField(layer, undefined, /^name$/i);
  const areaIdField = chooseField(layer, options.areaIdField);
  const idField = chooseField(layer, undefined, /^id$/i);
  const kindField = chooseField(layer, undefined, /^kind$/i);

  const inserter = await createPointInserter(tx);
  let pointCount = 0;
  for await (const { properties, geometry } of features) {
    const getValue = (field: string | undefined): string => cleanText(field && properties[field]);
    const label = getValue(labelField);
    const positions = extractPoints(geometry);
    if (positions.length === 0 || !positions.every(isPositionInRange)) {
      recordSkip(tally, positions.length === 0 ? 'no point geometry' : OUT_OF_RANGE_REASON, label);
      continue;
    }
    for (const position of positions) {
      await inserter.add({
        ...toLatLon(position),
        label,
        kind: options.kind ?? parseKind(getValue(kindField)),
        sourceId: getValue(idField) || null,
        areaSourceId: getValue(areaIdField) || null,
      });
    }
    pointCount += positions.length;
  }
  await inserter.finish();
  if (pointCount === 0) {
    throw new CommandError(
      [`${options.filePath} has no usable entrance.`, ...formatSkips(tally)].join('\n')
    );
  }
}

/** Imports the points of a vector file as entrances to the areas of one source. */
export async function importEntrances(
  db: Database,
  options: EntranceImportOptions
): Promise<ImportReport> {
  const file = await openVectorFile(options, 'entrances');
  return runImport(db, options, async (tx) => {
    const entrances = createTally();
    await assertSourceHasAreas(tx, options.source);
    await createChangedAreasTable(tx);
    await stagePoints(tx, file, options, entrances);
    options.onProgress?.('Storing entrances', READ_PROGRESS);
    await assignPointsToAreas(
      tx,
      options.source,
      options.areaIdField ? 'id' : 'distance',
      entrances
    );
    await stageEntrances(tx, readPointsByArea(tx));
    await writeStagedEntrances(
      tx,
      { name: options.source, matchConditions: MATCH_CONDITIONS },
      entrances
    );
    options.onProgress?.('Indexing', 0.8);
    await indexChangedAreas(tx);
    return { entrances, coverage: await measureEntranceCoverage(tx, options.source) };
  });
}
