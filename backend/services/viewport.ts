import { getCellRangeBbox } from '@ferngate/domain/grid';
import { MAX_VIEWPORT_FEATURES } from '@ferngate/domain/limits';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import type { ViewportQuery } from '@ferngate/domain/schemas/search';
import { findClusterGrid, wrapBbox } from '@ferngate/domain/viewport';
import type { Executor } from '../db/client';
import { listCellFlags } from './search/cell-counts';
import {
  buildFilterColumns,
  buildTokenColumns,
  formatBox,
  listFilterPasses,
  type FilterPass,
} from './search/filter';
import { runStatement } from './search/statement';
import {
  createLiveClusterStatement,
  createProbeStatement,
  OUTLINE_STATEMENT,
  STORED_CLUSTER_STATEMENT,
  type IndexName,
} from './search/viewport-statements';

// About one point of a phone's screen.
const TOLERANCE_PER_VIEWPORT_HEIGHT = 1 / 1000;

function chooseIndex(pass: FilterPass): IndexName {
  return pass.textMode === 'none' ? 'bounds' : 'tokens';
}

async function probeViewport(db: Executor, pass: FilterPass, boxes: Bbox[]): Promise<string[]> {
  const ids = await runStatement<string[]>(
    db,
    createProbeStatement(pass.textMode, chooseIndex(pass)),
    {
      ...buildFilterColumns(pass),
      ...buildTokenColumns(pass, boxes),
      boxes: ['box[]', `{${boxes.map(formatBox).join(';')}}`],
    }
  );
  return ids ?? [];
}

function selectOutlines(
  db: Executor,
  ids: string[],
  [, south, , north]: Bbox
): Promise<string | null> {
  const tolerance = (north - south) * TOLERANCE_PER_VIEWPORT_HEIGHT;
  return runStatement(db, OUTLINE_STATEMENT, {
    ids: ['uuid[]', ids],
    tolerance: ['float8', tolerance],
    decimal_count: ['int', tolerance < 1e-5 ? 6 : 5],
  });
}

function selectClusters(db: Executor, pass: FilterPass, boxes: Bbox[]): Promise<string | null> {
  const { zoom, ranges } = findClusterGrid(boxes);
  const cellRanges = JSON.stringify(
    ranges.map((range) => ({ ...range, box: formatBox(getCellRangeBbox(range, zoom)) }))
  );

  const cellFlags = listCellFlags(pass.filter, zoom);
  if (cellFlags) {
    return runStatement(db, STORED_CLUSTER_STATEMENT, {
      zoom: ['int', zoom],
      cell_ranges: ['json', cellRanges],
      cell_flags: ['int[]', cellFlags],
    });
  }
  return runStatement(db, createLiveClusterStatement(pass.textMode, chooseIndex(pass)), {
    ...buildFilterColumns(pass),
    ...buildTokenColumns(
      pass,
      ranges.map((range) => getCellRangeBbox(range, zoom))
    ),
    zoom: ['int', zoom],
    cell_ranges: ['json', cellRanges],
  });
}

/** Returns the viewport's outlines, or its clusters if there are too many, as JSON text. */
export async function searchViewportAsJson(db: Executor, query: ViewportQuery): Promise<string> {
  const boxes = wrapBbox(query.bbox);
  for (const pass of listFilterPasses(query)) {
    const ids = await probeViewport(db, pass, boxes);
    if (ids.length > MAX_VIEWPORT_FEATURES) {
      return `{"areas":[],"clusters":[${(await selectClusters(db, pass, boxes)) ?? ''}]}`;
    }
    if (ids.length > 0) {
      return `{"areas":[${(await selectOutlines(db, ids, query.bbox)) ?? ''}],"clusters":[]}`;
    }
  }
  return '{"areas":[],"clusters":[]}';
}
