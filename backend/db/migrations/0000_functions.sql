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
$$;--> statement-breakpoint

-- Lists an area's lexemes for the token index. services/search/tokens.ts builds the queries on them.
--   w: the start of a word; n: a trigram of a name; f: a set flag bit;
--   r: a whole number of stars that the average reaches; c: a grid cell that the area touches.
CREATE FUNCTION build_search_tokens(
  search_name text, search_text text, flags integer, rating_avg float8, bounds box
) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 10000 AS $$
DECLARE
  tokens text[] := (ARRAY['r1', 'r2', 'r3', 'r4', 'r5'])[:floor(rating_avg)];
  north_east point := bounds[0] + point(180, 90);
  south_west point := bounds[1] + point(180, 90);
  word text;
  zoom integer;
  cell_size float8;
BEGIN
  FOREACH word IN ARRAY string_to_array(trim(search_text), ' ') LOOP
    tokens := tokens || ('w' || left(word, 2));
    tokens := tokens || ('w' || left(word, 4));
  END LOOP;
  FOR start_index IN 1 .. length(search_name) - 1 LOOP
    tokens := tokens || ('n' || substr(search_name, start_index, 3));
  END LOOP;
  FOR flag_bit IN 0 .. 30 LOOP
    EXIT WHEN flags >> flag_bit = 0;
    IF flags >> flag_bit & 1 = 1 THEN
      tokens := tokens || ('f' || flag_bit);
    END IF;
  END LOOP;
  FOREACH zoom IN ARRAY ARRAY[2, 5, 8, 10] LOOP
    cell_size := 360::float8 / (1 << zoom);
    FOR x IN floor(south_west[0] / cell_size) .. floor(north_east[0] / cell_size) LOOP
      FOR y IN floor(south_west[1] / cell_size) .. floor(north_east[1] / cell_size) LOOP
        tokens := tokens || concat('c', zoom, 'x', x, 'y', y);
      END LOOP;
    END LOOP;
  END LOOP;
  RETURN array_to_tsvector(tokens);
END
$$;
