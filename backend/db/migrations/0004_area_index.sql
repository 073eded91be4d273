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
$$;--> statement-breakpoint
CREATE TABLE "area_cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"fields" text NOT NULL,
	"sketch" text NOT NULL,
	"entrances" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "area_cells" (
	"zoom" integer NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"flags" integer NOT NULL,
	"grid_x_sum" bigint NOT NULL,
	"grid_y_sum" bigint NOT NULL,
	"area_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "area_search" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flags" integer NOT NULL,
	"grid_x" integer NOT NULL,
	"grid_y" integer NOT NULL,
	"rating_count" integer NOT NULL,
	"rating_avg" double precision NOT NULL,
	"bounds" "box" NOT NULL,
	"outline_bounds" "box" NOT NULL,
	"search_text" text NOT NULL,
	"search_name" text NOT NULL,
	"points" "point"[] NOT NULL
);
--> statement-breakpoint
CREATE INDEX "area_cells_zoom_flags_x_y_index" ON "area_cells" USING btree ("zoom","flags","x","y");--> statement-breakpoint
CREATE INDEX "area_search_rating_index" ON "area_search" USING gist ("bounds",(rating_avg + least(rating_count, 1000) * 1e-15::float8)) WHERE rating_count > 0;--> statement-breakpoint
CREATE INDEX "area_search_tokens_index" ON "area_search" USING gin (build_search_tokens(search_name, search_text, flags, rating_avg, bounds)) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "area_search_bounds_index" ON "area_search" USING gist ("bounds") INCLUDE ("flags", "grid_x", "grid_y", "rating_avg");
