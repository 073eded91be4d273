import { getCellSizeDegrees, MAX_GRID_ZOOM } from '@ferngate/domain/grid';
import { SKETCH_VERTEX_COUNT } from '@ferngate/domain/limits';
import { sql, type SQL } from 'drizzle-orm';
import { toFlagMaskSql } from './flags';

const CELL_SIZE_DEGREES = getCellSizeDegrees(MAX_GRID_ZOOM);

/** Rounds first, because PostgreSQL raises an error when a product of tiny numbers underflows. */
function toRadianPointSql(lon: SQL, lat: SQL): SQL {
  return sql`point(radians(round(${lon} * 1e12) / 1e12), radians(round(${lat} * 1e12) / 1e12))`;
}

/** Inserts the `area_search` rows of the active areas that meet `condition`. */
export function buildSearchRowInsert(condition: SQL): SQL {
  // PostGIS sorts points along a Hilbert curve, so neighbouring areas share heap pages.
  return sql`
    insert into area_search (
      id, flags, grid_x, grid_y, rating_count, rating_avg, bounds, outline_bounds,
      search_text, search_name, points
    )
    select
      id,
      ${toFlagMaskSql(sql`type`)} | coalesce(entrance.flags, 0)
        | (select coalesce(bit_or(${toFlagMaskSql(sql`fact`)}), 0) from unnest(facts) fact),
      least(floor((ST_X(centroid) + 180) / ${CELL_SIZE_DEGREES}), ${2 ** MAX_GRID_ZOOM - 1}),
      floor((ST_Y(centroid) + 90) / ${CELL_SIZE_DEGREES}),
      rating_count,
      rating_avg,
      bound_box(outline_bounds, coalesce(entrance.bounds, outline_bounds)),
      outline_bounds,
      search_text,
      search_name,
      coalesce(entrance.points, array[${toRadianPointSql(sql`ST_X(centroid)`, sql`ST_Y(centroid)`)}])
    from (
      select
        id, type, facts, centroid, rating_count, rating_avg, search_text, search_name,
        geometry::box3d::box as outline_bounds
      from areas where status = 'active' and ${condition} order by centroid
    ) area,
    lateral (
      select
        bit_or(${toFlagMaskSql(sql`kind`)}) as flags,
        box(point(min(lon), min(lat)), point(max(lon), max(lat))) as bounds,
        array_agg(${toRadianPointSql(sql`lon`, sql`lat`)} order by id) as points
      from entrances where area_id = area.id
    ) entrance`;
}

/** Inserts the `area_cards` rows of the active areas that meet `condition`. */
export function buildCardInsert(condition: SQL): SQL {
  return sql`
    insert into area_cards (id, fields, sketch, entrances)
    select
      id,
      format(
        '"id":"%s","name":%s,"type":"%s","centroid":{"lat":%s,"lon":%s},"entranceKinds":%s',
        id, to_json(name), type, ST_Y(centroid), ST_X(centroid), to_json(coalesce(entrance.kinds, '{}'))
      ),
      build_sketch(coalesce(simplified_geometry, geometry), ${SKETCH_VERTEX_COUNT}),
      coalesce(entrance.objects, '{}')
    from areas,
    lateral (
      select
        array_agg(distinct kind order by kind) as kinds,
        array_agg(to_json(card_entrance)::text order by id) as objects
      from (select id, lat, lon, label, kind from entrances where area_id = areas.id) card_entrance
    ) entrance
    where status = 'active' and ${condition}`;
}
