import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  point,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

// These tables are derived from `areas` and `entrances`, and hold active areas only. They have no
// foreign keys, because `refreshAreaIndex` needs a deleted area's row to decrement its cells.

const box = customType<{ data: string }>({ dataType: () => 'box' });

/** One number that sorts like (average, count): the count only changes the last binary digits. */
export const RATING_RANK = sql`(rating_avg + least(rating_count, 1000) * 1e-15::float8)`;

export const SEARCH_TOKENS = sql`build_search_tokens(search_name, search_text, flags, rating_avg, bounds)`;

/** What a search filters and sorts on. */
export const areaSearch = pgTable(
  'area_search',
  {
    id: uuid().primaryKey(),
    /** A bit for the type, for parking, for public transport and for each visit fact. */
    flags: integer().notNull(),
    /** The centroid's cell at `MAX_GRID_ZOOM`. */
    gridX: integer().notNull(),
    gridY: integer().notNull(),
    ratingCount: integer().notNull(),
    ratingAvg: doublePrecision().notNull(),
    /** Encloses the outline and the entrances, in degrees. */
    bounds: box().notNull(),
    outlineBounds: box().notNull(),
    searchText: text().notNull(),
    searchName: text().notNull(),
    /** The entrances in id order, or else the centroid, as (longitude, latitude) in radians. */
    points: point().array().notNull(),
  },
  (table) => [
    // A migration adds area_search_bounds_index, whose INCLUDE clause Drizzle cannot declare.
    index('area_search_rating_index')
      .using('gist', table.bounds, RATING_RANK)
      .where(sql`rating_count > 0`),
    index('area_search_featured_index')
      .on(table.ratingCount)
      .where(sql`rating_avg >= 4`),
    // Every search would have to read the pending list that fastupdate keeps.
    index('area_search_tokens_index').using('gin', SEARCH_TOKENS).with({ fastupdate: 'off' }),
  ]
);

/** The serialised parts of a card that depend neither on the search centre nor on ratings. */
export const areaCards = pgTable('area_cards', {
  id: uuid().primaryKey(),
  /** The members of a JSON object, without its braces. */
  fields: text().notNull(),
  sketch: text().notNull(),
  /** JSON objects, in the order of `areaSearch.points`. */
  entrances: text().array().notNull(),
});

/** Areas per grid cell. A cell can have several rows, and its count is their sum. */
export const areaCells = pgTable(
  'area_cells',
  {
    zoom: integer().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    /** The counted areas' type and entrance bits, fact bits or half stars; 0 counts all areas. */
    flags: integer().notNull(),
    gridXSum: bigint({ mode: 'bigint' }).notNull(),
    gridYSum: bigint({ mode: 'bigint' }).notNull(),
    areaCount: integer().notNull(),
  },
  (table) => [index().on(table.zoom, table.flags, table.x, table.y)]
);
