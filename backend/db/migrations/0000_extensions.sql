CREATE EXTENSION IF NOT EXISTS postgis;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint

-- The functions fix their search_path because pg_restore runs them with an empty one.

-- Drops the parts and holes below min_area square degrees, but never the largest part.
CREATE FUNCTION drop_small_rings(outline geometry, min_area float8) RETURNS geometry
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE SET search_path FROM CURRENT AS $$
  SELECT ST_CollectionHomogenize(ST_Collect(ST_MakePolygon(
    ST_ExteriorRing(part.geom),
    ARRAY(
      SELECT ST_ExteriorRing(ring.geom) FROM ST_DumpRings(part.geom) ring
      WHERE ring.path[1] > 0 AND ST_Area(ring.geom) >= min_area
    )
  )))
  FROM (
    SELECT geom, row_number() OVER (ORDER BY ST_Area(geom) DESC) AS size_rank FROM ST_Dump(outline)
  ) part
  WHERE part.size_rank = 1 OR ST_Area(part.geom) >= min_area
$$;--> statement-breakpoint

-- Raises the tolerance until the outline has at most max_vertex_count vertices.
CREATE FUNCTION simplify_outline(outline geometry, max_vertex_count integer) RETURNS geometry
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE SET search_path FROM CURRENT AS $$
DECLARE
  diagonal float8 := ST_Length(ST_BoundingDiagonal(outline));
  tolerance float8 := diagonal / (max_vertex_count * 10);
BEGIN
  WHILE ST_NPoints(outline) > max_vertex_count AND tolerance < diagonal LOOP
    IF ST_NRings(outline) > 1 THEN
      outline := drop_small_rings(outline, (3 * tolerance) ^ 2);
    END IF;
    outline := ST_SimplifyPreserveTopology(outline, tolerance);
    tolerance := tolerance * 1.5;
  END LOOP;
  RETURN outline;
END
$$;--> statement-breakpoint

-- Returns the exterior ring of the largest part as a closed JSON ring of [lon, lat] positions.
CREATE FUNCTION build_sketch(outline geometry, vertex_count integer) RETURNS json
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE SET search_path FROM CURRENT AS $$
BEGIN
  IF ST_NRings(outline) > 1 THEN
    SELECT ST_MakePolygon(ST_ExteriorRing(geom)) INTO outline
    FROM ST_Dump(outline) ORDER BY ST_Area(geom) DESC LIMIT 1;
  END IF;
  IF ST_NPoints(outline) > vertex_count + 1 THEN
    outline := simplify_outline(outline, vertex_count + 1);
  END IF;
  RETURN ST_AsGeoJSON(ST_ExteriorRing(ST_GeometryN(outline, 1)), 5)::json -> 'coordinates';
END
$$;
