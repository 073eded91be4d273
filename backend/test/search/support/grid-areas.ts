import type { LatLon } from '@ferngate/domain/schemas/common';
import { sql } from 'drizzle-orm';
import { runTransaction, type Database } from '../../../db/client';
import { refreshAreaIndex } from '../../../services/area-index';

interface GridOptions {
  origin: LatLon;
  count: number;
  stepDegrees: number;
  radiusDegrees?: number;
  vertexCount?: number;
}

/** Inserts parks in rows of 20, each a jagged star with an entrance at its middle. Returns their ids. */
export function insertGridAreas(db: Database, options: GridOptions) {
  const { origin, count, stepDegrees, radiusDegrees = 0.0005, vertexCount = 4 } = options;
  return runTransaction(db, async (tx) => {
    const { rows } = await tx.execute<{ id: string }>(sql`
      with centres as (
        select
          gen_random_uuid() as id, area_index,
          ${origin.lon} + area_index % 20 * ${stepDegrees}::float8 as lon,
          ${origin.lat} + area_index / 20 * ${stepDegrees}::float8 as lat
        from generate_series(0, ${count - 1}) area_index
      ),
      inserted as (
        insert into areas (id, name, type, search_name, search_text, geometry)
        select id, 'Grid Park', 'park', ' grid park ', ' grid park ', ST_Polygon(ST_AddPoint(ring, ST_StartPoint(ring)), 4326)
        from centres, lateral (
          select ST_MakeLine(ST_Point(lon + radius * cos(angle), lat + radius * sin(angle)) order by angle) as ring
          from (
            select
              2 * pi() * vertex_index / ${vertexCount} as angle,
              ${radiusDegrees} * (0.6 + 0.4 * sin(vertex_index ^ 2 + area_index)) as radius
            from generate_series(1, ${vertexCount}::int) vertex_index
          ) vertices
        ) outline
      )
      insert into entrances (area_id, lat, lon, label, kind)
      select id, lat, lon, '', 'gate' from centres returning area_id as id`);
    const ids = rows.map(({ id }) => id);
    await refreshAreaIndex(tx, ids);
    return ids;
  });
}
