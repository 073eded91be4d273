import { MAX_RESPONSE_VERTEX_COUNT, TEXT_LIMITS } from '@ferngate/domain/limits';
import { AREA_STATUSES, AREA_TYPES, VISIT_FACTS } from '@ferngate/domain/schemas/area';
import type { Circle } from '@ferngate/domain/schemas/geometry';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { createLengthCheck, createTimestampColumn, geometry } from '../column-types';
import { users } from './users';

export const areaType = pgEnum('area_type', AREA_TYPES);
export const areaStatus = pgEnum('area_status', AREA_STATUSES);
export const visitFact = pgEnum('visit_fact', VISIT_FACTS);

const STAR_VALUES = [1, 2, 3, 4, 5];
const RATING_COUNT_SQL = STAR_VALUES.map((stars) => `rating_histogram[${stars}]`).join(' + ');
const RATING_SUM_SQL = STAR_VALUES.map((stars) => `${stars} * rating_histogram[${stars}]`).join(
  ' + '
);

export const areas = pgTable(
  'areas',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    type: areaType().notNull(),
    description: text().notNull().default(''),
    facts: visitFact().array().notNull().default([]),
    alternateNames: text().array().notNull().default([]),
    /** Both search columns come from `buildSearchColumns`. */
    searchName: text().notNull(),
    searchText: text().notNull(),

    geometry: geometry().notNull(),
    circle: jsonb().$type<Circle>(),
    centroid: geometry()
      .notNull()
      .generatedAlwaysAs(sql`ST_Centroid(geometry)`),
    /** Null when `geometry` has few enough vertices for a response. */
    simplifiedGeometry: geometry().generatedAlwaysAs(
      sql.raw(
        `case when ST_NPoints(geometry) > ${MAX_RESPONSE_VERTEX_COUNT} then simplify_outline(geometry, ${MAX_RESPONSE_VERTEX_COUNT}) end`
      )
    ),

    authorId: uuid().references(() => users.id),
    status: areaStatus().notNull().default('active'),
    /** Always the final survivor: a merge repoints the areas that were merged into its source. */
    mergedIntoId: uuid().references((): AnyPgColumn => areas.id),

    ratingHistogram: integer().array().notNull().default([0, 0, 0, 0, 0]),
    ratingCount: integer().notNull().generatedAlwaysAs(sql.raw(RATING_COUNT_SQL)),
    ratingAvg: doublePrecision()
      .notNull()
      .generatedAlwaysAs(sql.raw(`(${RATING_SUM_SQL})::float8 / greatest(${RATING_COUNT_SQL}, 1)`)),

    /** Null for an area that a member added. */
    source: text(),
    sourceId: text(),
    credit: text(),

    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().using('gist', table.geometry),
    index()
      .on(table.authorId, table.createdAt)
      .where(sql`${table.authorId} is not null`),
    index()
      .on(table.mergedIntoId)
      .where(sql`${table.mergedIntoId} is not null`),
    index('areas_hidden_index')
      .on(table.id)
      .where(sql`${table.status} = 'hidden'`),
    uniqueIndex()
      .on(table.source, table.sourceId)
      .where(sql`${table.source} is not null`),
    createLengthCheck('areas_name_length', table.name, TEXT_LIMITS.areaName),
    createLengthCheck('areas_description_length', table.description, TEXT_LIMITS.areaDescription),
    check(
      'areas_geometry_valid',
      sql`GeometryType(${table.geometry}) in ('POLYGON', 'MULTIPOLYGON') and ST_SRID(${table.geometry}) = 4326 and ST_NDims(${table.geometry}) = 2 and not ST_IsEmpty(${table.geometry}) and ST_IsValid(${table.geometry})`
    ),
    check(
      'areas_merged_into_other',
      sql`(${table.status} = 'merged') = (${table.mergedIntoId} is not null) and ${table.mergedIntoId} is distinct from ${table.id}`
    ),
    check(
      'areas_rating_histogram_valid',
      sql`cardinality(${table.ratingHistogram}) = 5 and 0 <= all(${table.ratingHistogram})`
    ),
  ]
);
