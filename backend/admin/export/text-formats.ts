import {
  buildGpxTrack,
  buildGpxWaypoints,
  GPX_FOOTER,
  GPX_HEADER,
  type GpxArea,
} from '@ferngate/domain/gpx';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { readBatches } from '../staging/batches';
import { AREAS_QUERY, ENTRANCES_QUERY } from './queries';

const BATCH_SIZE = 500;

const GPX_WAYPOINTS_QUERY = sql`
  select name, credit,
    (select json_build_object('lat', ST_Y(point), 'lon', ST_X(point))
     from ST_PointOnSurface(geometry) as point) as "interiorPoint",
    (select coalesce(json_agg(json_build_object('lat', lat, 'lon', lon, 'label', label, 'kind', kind)
       order by id), '[]') from entrances where area_id = areas.id) as entrances
  from areas where status = 'active' order by id`;

const GPX_TRACKS_QUERY = sql.raw(
  `select name, type, description, credit, ST_AsGeoJSON(geometry)::json as geometry from (${AREAS_QUERY}) area`
);

export async function* generateGeoJson(tx: Transaction): AsyncGenerator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for (const query of [AREAS_QUERY, ENTRANCES_QUERY]) {
    const featureQuery = sql.raw(
      `select ST_AsGeoJSON(exported.*) as feature from (${query}) exported`
    );
    for await (const rows of readBatches<{ feature: string }>(tx, featureQuery, BATCH_SIZE)) {
      yield separator + rows.map(({ feature }) => feature).join(',\n');
      separator = ',\n';
    }
  }
  yield '\n]}\n';
}

export async function* generateGpx(tx: Transaction): AsyncGenerator<string> {
  yield GPX_HEADER;
  for await (const areas of readBatches<GpxArea>(tx, GPX_WAYPOINTS_QUERY, BATCH_SIZE)) {
    yield areas.map(buildGpxWaypoints).join('');
  }
  for await (const areas of readBatches<GpxArea>(tx, GPX_TRACKS_QUERY, BATCH_SIZE)) {
    yield areas.map(buildGpxTrack).join('');
  }
  yield GPX_FOOTER;
}
