// Neither query selects an author or a single rating, so an export holds nothing personal.

export const AREAS_QUERY = `
  select id::text, name, type::text, description, array_to_string(facts, ',') as facts,
    rating_avg as "ratingAvg", rating_count as "ratingCount", credit,
    ST_ForcePolygonCCW(geometry) as geometry
  from areas where status = 'active' order by areas.id`;

// A merge can move an entrance to an area of another source, so each carries its own credit.
export const ENTRANCES_QUERY = `
  select entrances.id::text, area_id::text as "areaId", label, kind::text,
    case when entrances.source = areas.source then areas.credit
      else (select credit from areas where source = entrances.source order by source_id limit 1)
    end as credit,
    ST_SetSRID(ST_MakePoint(lon, lat), 4326) as geometry
  from entrances join areas on areas.id = area_id
  where status = 'active' order by area_id, entrances.id`;
