-- Lists an area's lexemes for the token index. services/search/tokens.ts builds the queries on them.
--   w: the start of a word; n: a trigram of a name; f: a set flag bit;
--   r: a whole number of stars that the average reaches; c: a grid cell that the area touches.
CREATE FUNCTION build_search_tokens(
  search_name text, search_text text, flags integer, rating_avg float8, bounds box
) RETURNS tsvector LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 10000 AS $$
  SELECT array_to_tsvector(ARRAY(
    SELECT 'w' || left(unnest(string_to_array(trim(search_text), ' ')), 4)
    UNION ALL
    SELECT 'n' || substr(search_name, generate_series(1, length(search_name) - 1), 3)
    UNION ALL
    SELECT 'f' || flag_bit FROM generate_series(0, 15) flag_bit WHERE flags >> flag_bit & 1 = 1
    UNION ALL
    SELECT 'r' || generate_series(1, floor(rating_avg)::integer)
    UNION ALL
    SELECT concat('c', zoom, 'x', x, 'y', generate_series(
      floor(((bounds[1])[1] + 90) / cell_size)::integer, floor(((bounds[0])[1] + 90) / cell_size)::integer
    ))
    FROM (
      SELECT zoom, cell_size, generate_series(
        floor(((bounds[1])[0] + 180) / cell_size)::integer, floor(((bounds[0])[0] + 180) / cell_size)::integer
      ) AS x
      FROM (SELECT zoom, 360 / 2::float8 ^ zoom AS cell_size FROM unnest(ARRAY[2, 5, 8, 10]) zoom) grid
    ) grid_column
  ))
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
