import { getCellRangeBbox, type CellRange } from '@ferngate/domain/grid';
import { MAX_VIEWPORT_FEATURES } from '@ferngate/domain/limits';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import type { ViewportQuery } from '@ferngate/domain/schemas/search';
import { findClusterGrid, wrapBbox, type ClusterGrid } from '@ferngate/domain/viewport';
import type { Executor } from '../db/client';
import { listCellFlags } from './search/cell-counts';
import {
  buildFilterColumns,
  buildTokenColumns,
  formatBox,
  listFilterPasses,
  type FilterPass,
} from './search/filter';
import { runStatement, splitList, type RequestColumns } from './search/statement';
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
  return pass.tokenQuery === null ? 'bounds' : 'tokens';
}

function buildCandidateColumns(pass: FilterPass, boxes: Bbox[]): RequestColumns {
  const [box, wrappedBox = null] = boxes.map(formatBox);
  return {
    box: ['box', box],
    wrapped_box: ['box', wrappedBox],
    ...buildFilterColumns(pass),
    ...(chooseIndex(pass) === 'tokens' && buildTokenColumns(pass, boxes)),
  };
}

function listColumns({ minX, maxX }: CellRange): number[] {
  return Array.from({ length: maxX - minX + 1 }, (_, index) => minX + index);
}

function buildGridColumns({ zoom, ranges }: ClusterGrid): RequestColumns {
  return {
    zoom: ['int', zoom],
    columns: ['int[]', ranges.flatMap(listColumns)],
    min_y: ['int', Math.min(...ranges.map((range) => range.minY))],
    max_y: ['int', Math.max(...ranges.map((range) => range.maxY))],
  };
}

function selectOutlines(db: Executor, ids: string[], [, south, , north]: Bbox): Promise<string> {
  const tolerance = (north - south) * TOLERANCE_PER_VIEWPORT_HEIGHT;
  return runStatement(db, OUTLINE_STATEMENT, {
    ids: ['uuid[]', ids],
    tolerance: ['float8', tolerance],
    decimal_count: ['int', tolerance < 1e-5 ? 6 : 5],
  });
}

function selectStoredClusters(
  db: Executor,
  grid: ClusterGrid,
  cellFlags: number[],
  minInnerCount: number
): Promise<string> {
  return runStatement(db, STORED_CLUSTER_STATEMENT, {
    ...buildGridColumns(grid),
    cell_flags: ['int[]', cellFlags],
    inner_columns: ['int[]', grid.ranges.flatMap((range) => listColumns(range).slice(1, -1))],
    min_inner_count: ['int', minInnerCount],
  });
}

function selectLiveClusters(db: Executor, grid: ClusterGrid, pass: FilterPass): Promise<string> {
  const boxes = grid.ranges.map((range) => getCellRangeBbox(range, grid.zoom));
  return runStatement(db, createLiveClusterStatement(pass.textMode, chooseIndex(pass)), {
    ...buildGridColumns(grid),
    ...buildCandidateColumns(pass, boxes),
  });
}

function formatViewport({ areas = '', clusters = '' }): string {
  return `{"areas":[${areas}],"clusters":[${clusters}]}`;
}

/** Returns the viewport's outlines, or its clusters if there are too many, as JSON text. */
export async function searchViewportAsJson(db: Executor, query: ViewportQuery): Promise<string> {
  const boxes = wrapBbox(query.bbox);
  const grid = findClusterGrid(boxes);
  const cellFlags = listCellFlags(query, grid.zoom);

  // Stored counts usually show by themselves that there are too many outlines, which saves the probe.
  if (cellFlags) {
    const clusters = await selectStoredClusters(db, grid, cellFlags, MAX_VIEWPORT_FEATURES + 1);
    if (clusters !== '') return formatViewport({ clusters });
  }

  for (const pass of listFilterPasses(query)) {
    const probe = createProbeStatement(pass.textMode, chooseIndex(pass));
    const ids = splitList(await runStatement(db, probe, buildCandidateColumns(pass, boxes)));
    if (ids.length === 0) continue;
    if (ids.length <= MAX_VIEWPORT_FEATURES) {
      return formatViewport({ areas: await selectOutlines(db, ids, query.bbox) });
    }
    const clusters = cellFlags
      ? await selectStoredClusters(db, grid, cellFlags, 0)
      : await selectLiveClusters(db, grid, pass);
    return formatViewport({ clusters });
  }
  return formatViewport({});
}
