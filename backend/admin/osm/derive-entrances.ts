import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import type { Tally } from '../report';
import { readBatches } from '../staging/batches';
import {
  IS_DUPLICATE_ENTRANCE,
  stageEntrances,
  writeStagedEntrances,
  type AreaEntrances,
} from '../staging/entrance-writes';
import { ENTRANCE_CANDIDATES_QUERY, type AreaCandidates } from './entrance-candidates';
import { selectEntrances } from './select-entrances';

const AREA_BATCH_SIZE = 200;

// A source id starts with the id of the area for which it was derived. So an entrance that a merge
// moved here, or that `import-entrances` added, is neither replaced nor removed.
const IS_DERIVED_FOR_ITS_AREA = sql`starts_with(stored.source_id, stored.area_id::text)`;

async function* readSelectedEntrances(tx: Transaction): AsyncGenerator<AreaEntrances[]> {
  const batches = readBatches<AreaCandidates>(tx, ENTRANCE_CANDIDATES_QUERY, AREA_BATCH_SIZE);
  for await (const batch of batches) {
    yield batch.map((area) => ({
      ...area,
      entrances: selectEntrances(area.entrances, area.diagonalM).map((entrance) => ({
        ...entrance,
        sourceId: `${area.areaId}/${entrance.elementId}`,
      })),
    }));
  }
}

/** Stages the entrances of every area in `staged_areas`. This is the slow part, and locks no area. */
export function deriveEntrances(tx: Transaction): Promise<void> {
  return stageEntrances(tx, readSelectedEntrances(tx));
}

/** Replaces the derived entrances of every area in `staged_areas`, keeping the ids of those that remain. */
export async function writeDerivedEntrances(
  tx: Transaction,
  sourceName: string,
  tally: Tally
): Promise<void> {
  // An area that `writeStagedAreas` skipped keeps its old outline, and so its old entrances.
  await tx.execute(sql`
    delete from staged_entrances staged
    where not exists (select from staged_areas where area_id = staged.area_id)`);
  const source = {
    name: sourceName,
    matchConditions: [
      sql`${IS_DERIVED_FOR_ITS_AREA} and ${IS_DUPLICATE_ENTRANCE}`,
      sql`stored.source_id = staged.source_id and staged.kind <> 'footpath'`,
    ],
    removalCondition: sql`${IS_DERIVED_FOR_ITS_AREA} and stored.area_id in (select area_id from staged_areas)`,
  };
  await writeStagedEntrances(tx, source, tally);
}
