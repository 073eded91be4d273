-- Drizzle cannot declare an INCLUDE clause.
CREATE INDEX "area_search_bounds_index" ON "area_search" USING gist ("bounds") INCLUDE ("flags", "grid_x", "grid_y", "rating_avg");
