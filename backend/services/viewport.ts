import { getCellRangeBbox, type CellRange } from '@ferngate/domain/grid';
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
} from './search/filter';
import { runStatement, type RequestColumns } from './search/statement';
import { createViewportStatement, CROWDED_VIEWPORT_STATEMENT } from './search/viewport-statements';

// About one point of a phone's screen.
const TOLERANCE_PER_VIEWPORT_HEIGHT = 1 / 1000;

function buildBoxColumns(name: string, boxes: Bbox[]): RequestColumns {
  const [box, wrappedBox = null] = boxes.map(formatBox);
  return { [name]: ['box', box], [`wrapped_${name}`]: ['box', wrappedBox] };
}

function buildOutlineColumns([, south, , north]: Bbox): RequestColumns {
  const tolerance = (north - south) * TOLERANCE_PER_VIEWPORT_HEIGHT;
  return { tolerance: ['float8', tolerance], decimal_count: ['int', tolerance < 1e-5 ? 6 : 5] };
}

function listCellXs({ minX, maxX }: CellRange): number[] {
  return Array.from({ length: maxX - minX + 1 }, (_, index) => minX + index);
}

function buildGridColumns(
  { zoom, ranges }: ClusterGrid,
  cellFlags: number[] | null
): RequestColumns {
  return {
    zoom: ['int', zoom],
    cell_flags: ['int[]', cellFlags],
    columns: ['int[]', ranges.flatMap(listCellXs)],
    inner_columns: ['int[]', ranges.flatMap((range) => listCellXs(range).slice(1, -1))],
    min_y: ['int', Math.min(...ranges.map((range) => range.minY))],
    max_y: ['int', Math.max(...ranges.map((range) => range.maxY))],
  };
}

/** Returns the viewport's outlines, or its clusters if there are too many, as JSON text. */
export async function searchViewportAsJson(db: Executor, query: ViewportQuery): Promise<string> {
  const viewport = wrapBbox(query.bbox);
  const grid = findClusterGrid(viewport);
  const cellFlags = listCellFlags(query, grid.zoom);
  const gridColumns = buildGridColumns(grid, cellFlags);

  if (cellFlags) {
    const json = await runStatement(db, CROWDED_VIEWPORT_STATEMENT, gridColumns);
    if (json !== '') return json;
  }

  // Live clusters count whole cells, which reach beyond the viewport.
  const region = cellFlags
    ? viewport
    : grid.ranges.map((range) => getCellRangeBbox(range, grid.zoom));
  for (const pass of listFilterPasses(query)) {
    const indexName = pass.tokenQuery === null ? 'bounds' : 'tokens';
    const statement = createViewportStatement(
      pass.textMode,
      indexName,
      cellFlags ? 'stored' : 'live'
    );
    const json = await runStatement(db, statement, {
      ...gridColumns,
      ...buildBoxColumns('viewport', viewport),
      ...buildOutlineColumns(query.bbox),
      ...buildFilterColumns(pass),
      ...(indexName === 'bounds'
        ? buildBoxColumns('box', region)
        : buildTokenColumns(pass, region)),
    });
    if (json !== '') return json;
  }
  return '{"areas":[],"clusters":[]}';
}
