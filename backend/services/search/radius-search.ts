import { EARTH_RADIUS_M } from '@ferngate/domain/geometry';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import type { SortOrder, TripPackQuery } from '@ferngate/domain/schemas/search';
import { wrapBbox } from '@ferngate/domain/viewport';
import type { Executor } from '../../db/client';
import { buildFilterColumns, buildTokenColumns, formatBox, listFilterPasses } from './filter';
import { createScanStatement, createTokenStatement, type ItemFormat } from './radius-statements';
import { runStatement, type RequestColumns } from './statement';

const RADIANS_PER_DEGREE = Math.PI / 180;
// With fewer matches than one in this many areas, the token index is faster than a scan.
const SCANNED_ROWS_PER_MATCH = 30;

export interface ResultWindow {
  sort: SortOrder;
  offset: number;
  size: number;
  format: ItemFormat;
}

export interface RadiusResult {
  /** The window's items, joined with commas. */
  items: string;
  hasMore: boolean;
}

/** The longitudes are unwrapped. Near a pole the box spans all of them. */
function encloseSearchCircle({ lat, lon }: LatLon, radiusM: number): Bbox {
  const latSpan = (radiusM + 1) / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(lat) + latSpan);
  const lonSpan = Math.min(360, latSpan / Math.cos(polewardLat * RADIANS_PER_DEGREE));
  return [lon - lonSpan, Math.max(-90, lat - latSpan), lon + lonSpan, Math.min(90, lat + latSpan)];
}

function buildRegionColumns(
  { centre, radiusKm }: TripPackQuery,
  bbox: Bbox,
  window: ResultWindow
): RequestColumns {
  const [west, south, east, north] = bbox;
  const crossesAntimeridian = west < -180 || east > 180;
  const rowLimit = window.offset + window.size + 1;
  return {
    centre: ['point', `(${centre.lon},${centre.lat})`],
    lat_radians: ['float8', centre.lat * RADIANS_PER_DEGREE],
    lon_radians: ['float8', centre.lon * RADIANS_PER_DEGREE],
    lat_cosine: ['float8', Math.cos(centre.lat * RADIANS_PER_DEGREE)],
    radius_m: ['float8', radiusKm * 1000],
    box: ['box', formatBox(crossesAntimeridian ? [-180, south, 180, north] : bbox)],
    row_offset: ['bigint', window.offset],
    page_size: ['bigint', window.size],
    row_limit: ['bigint', rowLimit],
    scan_limit: ['bigint', rowLimit * SCANNED_ROWS_PER_MATCH],
  };
}

/** Returns one window of the ordered areas that are within the radius and pass the filter. */
export async function searchRadius(
  db: Executor,
  query: TripPackQuery,
  window: ResultWindow
): Promise<RadiusResult> {
  const bbox = encloseSearchCircle(query.centre, query.radiusKm * 1000);
  const regionColumns = buildRegionColumns(query, bbox, window);
  let needsTokenIndex = false;

  for (const pass of listFilterPasses(query)) {
    const options = { textMode: pass.textMode, sort: window.sort, format: window.format };
    const columns = { ...regionColumns, ...buildFilterColumns(pass) };

    let result: string | null = needsTokenIndex
      ? null
      : await runStatement(db, createScanStatement(options), columns);
    if (result === null) {
      needsTokenIndex = true;
      const tokenColumns = buildTokenColumns(pass, wrapBbox(bbox));
      result = String(
        await runStatement(db, createTokenStatement(options), { ...columns, ...tokenColumns })
      );
    }

    const separatorIndex = result.indexOf(';');
    const matchCount = Number(result.slice(0, separatorIndex));
    if (matchCount > 0) {
      return {
        items: result.slice(separatorIndex + 1),
        hasMore: matchCount > window.offset + window.size,
      };
    }
  }
  return { items: '', hasMore: false };
}
