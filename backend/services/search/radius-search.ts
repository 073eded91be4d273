import { EARTH_RADIUS_M } from '@ferngate/domain/geometry';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import type { SortOrder, TripPackQuery } from '@ferngate/domain/schemas/search';
import { wrapBbox } from '@ferngate/domain/viewport';
import type { Executor } from '../../db/client';
import {
  buildFilterColumns,
  buildTokenColumns,
  formatBox,
  listFilterPasses,
  type FilterPass,
} from './filter';
import {
  createScanStatement,
  createTokenStatement,
  createUnfilteredStatement,
  type ItemFormat,
} from './radius-statements';
import { runStatement, type RequestColumns } from './statement';

const RADIANS_PER_DEGREE = Math.PI / 180;
// With fewer matches than one in this many areas, the token index is faster than a scan.
const SCANNED_ROWS_PER_MATCH: Record<SortOrder, number> = { distance: 8, rating: 30 };
// Few of the nearest areas match a term of this length, so a scan for it is usually wasted.
const MIN_SELECTIVE_TERM_LENGTH = 4;
// About the size of the smallest cell in the token index.
const FIRST_TOKEN_RADIUS_M = 16_000;

export interface ResultWindow {
  sort: SortOrder;
  offset: number;
  size: number;
  format: ItemFormat;
}

export interface RadiusResult {
  /** The window's items, joined with commas. */
  items: string;
  /** Counts no further than one match past the window. */
  matchCount: number;
}

interface RadiusRequest extends ResultWindow, FilterPass {
  centre: LatLon;
  radiusM: number;
  rowLimit: number;
}

/** PostgreSQL raises an error when the square of a tiny coordinate underflows. */
function roundCentre({ lat, lon }: LatLon): LatLon {
  return { lat: Math.round(lat * 1e12) / 1e12, lon: Math.round(lon * 1e12) / 1e12 };
}

/** The longitudes are unwrapped. Near a pole the box spans all of them. */
function encloseSearchCircle({ centre: { lat, lon }, radiusM }: RadiusRequest): Bbox {
  const latSpan = (radiusM + 1) / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(lat) + latSpan);
  const lonSpan = Math.min(360, latSpan / Math.cos(polewardLat * RADIANS_PER_DEGREE));
  return [lon - lonSpan, Math.max(-90, lat - latSpan), lon + lonSpan, Math.min(90, lat + latSpan)];
}

function buildRequestColumns(request: RadiusRequest): RequestColumns {
  const { centre } = request;
  const bbox = encloseSearchCircle(request);
  const [west, south, east, north] = bbox;
  const crossesAntimeridian = west < -180 || east > 180;
  return {
    centre: ['point', `(${centre.lon},${centre.lat})`],
    lat_radians: ['float8', centre.lat * RADIANS_PER_DEGREE],
    lon_radians: ['float8', centre.lon * RADIANS_PER_DEGREE],
    lat_cosine: ['float8', Math.cos(centre.lat * RADIANS_PER_DEGREE)],
    radius_m: ['float8', request.radiusM],
    box: ['box', formatBox(crossesAntimeridian ? [-180, south, 180, north] : bbox)],
    row_offset: ['bigint', request.offset],
    page_size: ['bigint', request.size],
    row_limit: ['bigint', request.rowLimit],
  };
}

function parseResult(text: string): RadiusResult {
  const separatorIndex = text.indexOf(';');
  return {
    matchCount: Number(text.slice(0, separatorIndex)),
    items: text.slice(separatorIndex + 1),
  };
}

async function searchUnfiltered(db: Executor, request: RadiusRequest): Promise<RadiusResult> {
  return parseResult(
    await runStatement(db, createUnfilteredStatement(request), buildRequestColumns(request))
  );
}

/** Rating order always scans first, because its token search reads the whole radius. */
function shouldScanFirst({ sort, terms }: RadiusRequest): boolean {
  return sort === 'rating' || terms.every(({ text }) => text.length < MIN_SELECTIVE_TERM_LENGTH);
}

/** Resolves to null if too few of the areas nearby pass the filter. */
async function searchByScan(db: Executor, request: RadiusRequest): Promise<RadiusResult | null> {
  const text = await runStatement(db, createScanStatement(request), {
    ...buildRequestColumns(request),
    ...buildFilterColumns(request),
    scan_limit: ['bigint', request.rowLimit * SCANNED_ROWS_PER_MATCH[request.sort]],
  });
  return text === '' ? null : parseResult(text);
}

/** The cost grows with the number of matches, so distance order widens the radius only as needed. */
async function searchByTokens(db: Executor, request: RadiusRequest): Promise<RadiusResult> {
  let radiusM = request.sort === 'distance' ? FIRST_TOKEN_RADIUS_M : request.radiusM;
  for (;;) {
    // A step that is not at most half the full radius would save less than its round trip costs.
    if (radiusM * 2 > request.radiusM) radiusM = request.radiusM;
    const step = { ...request, radiusM };
    const result = parseResult(
      await runStatement(db, createTokenStatement(step), {
        ...buildRequestColumns(step),
        ...buildFilterColumns(step),
        ...buildTokenColumns(step, wrapBbox(encloseSearchCircle(step))),
      })
    );
    if (result.matchCount === request.rowLimit || radiusM === request.radiusM) return result;
    // Aims for twice the matches that are needed, at the density found so far.
    radiusM *= Math.sqrt((2 * request.rowLimit) / Math.max(result.matchCount, 1));
  }
}

/** Returns one window of the ordered areas that are within the radius and pass the filter. */
export async function searchRadius(
  db: Executor,
  query: TripPackQuery,
  window: ResultWindow
): Promise<RadiusResult> {
  const region = {
    centre: roundCentre(query.centre),
    radiusM: query.radiusKm * 1000,
    rowLimit: window.offset + window.size + 1,
  };
  let canScan = true;

  for (const pass of listFilterPasses(query)) {
    const request = { ...window, ...pass, ...region };
    if (pass.tokenQuery === null) return searchUnfiltered(db, request);

    const scanResult: RadiusResult | null =
      canScan && shouldScanFirst(request) ? await searchByScan(db, request) : null;
    canScan = scanResult !== null;
    const result = scanResult ?? (await searchByTokens(db, request));
    if (result.matchCount > 0) return result;
  }
  return { items: '', matchCount: 0 };
}
