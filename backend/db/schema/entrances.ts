import { TEXT_LIMITS } from '@ferngate/domain/limits';
import { ENTRANCE_KINDS } from '@ferngate/domain/schemas/entrance';
import { sql } from 'drizzle-orm';
import { check, doublePrecision, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createLengthCheck, createTimestampColumn } from '../column-types';
import { areas } from './areas';
import { users } from './users';

export const entranceKind = pgEnum('entrance_kind', ENTRANCE_KINDS);

export const entrances = pgTable(
  'entrances',
  {
    id: uuid().primaryKey().defaultRandom(),
    areaId: uuid()
      .notNull()
      .references(() => areas.id, { onDelete: 'cascade' }),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    label: text().notNull(),
    kind: entranceKind().notNull(),
    authorId: uuid().references(() => users.id),
    /** Null for an entrance that a member added. */
    source: text(),
    sourceId: text(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.areaId),
    index()
      .on(table.authorId)
      .where(sql`${table.authorId} is not null`),
    createLengthCheck('entrances_label_length', table.label, TEXT_LIMITS.entranceLabel),
    check('entrances_position_valid', sql`abs(${table.lat}) <= 90 and abs(${table.lon}) <= 180`),
  ]
);

/** Imported entrances that were deleted in the app, which a re-import must not restore. */
export const removedEntrances = pgTable(
  'removed_entrances',
  {
    id: uuid().primaryKey(),
    areaId: uuid()
      .notNull()
      .references(() => areas.id, { onDelete: 'cascade' }),
    source: text().notNull(),
    sourceId: text(),
    kind: entranceKind().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [index().on(table.areaId)]
);
