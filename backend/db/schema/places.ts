import { sql } from 'drizzle-orm';
import {
  check,
  customType,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

/** Sorts by byte in any database locale, so that a prefix is one range of a B-tree. */
const byteOrderedText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

export const placeKeyKind = pgEnum('place_key_kind', ['name', 'alternate', 'word']);

export const places = pgTable(
  'places',
  {
    /** The source and its own id, such as `geonames/3042030`. */
    id: byteOrderedText().primaryKey(),
    source: text().notNull(),
    name: text().notNull(),
    region: text(),
    country: text(),
    population: integer().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    alternateNames: text().array().notNull(),
  },
  (table) => [
    index().on(table.source),
    check('places_population_valid', sql`${table.population} >= 0`),
    check('places_position_valid', sql`abs(${table.lat}) <= 90 and abs(${table.lon}) <= 180`),
  ]
);

/** Derived from `places` by `buildPlaceKeys`. */
export const placeKeys = pgTable(
  'place_keys',
  {
    placeId: byteOrderedText()
      .notNull()
      .references(() => places.id, { onDelete: 'cascade' }),
    kind: placeKeyKind().notNull(),
    key: byteOrderedText().notNull(),
    population: integer().notNull(),
    locality: text().notNull(),
  },
  (table) => [
    index().on(table.placeId),
    index('place_keys_start_index')
      .on(sql`length(${table.key})`, table.key)
      .where(sql`${table.kind} <> 'word'`),
    index('place_keys_end_index')
      .on(sql`length(${table.key})`, sql`reverse(${table.key})`)
      .where(sql`${table.kind} <> 'word'`),
    index('place_keys_prefix_index')
      .on(sql`length(${table.population}::text)`, table.key)
      .where(sql`${table.kind} <> 'alternate'`),
  ]
);
