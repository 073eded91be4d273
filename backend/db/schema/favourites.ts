import { TEXT_LIMITS } from '@ferngate/domain/limits';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createLengthCheck, createTimestampColumn } from '../column-types';
import { areas } from './areas';
import { users } from './users';

/** `FavouriteState` in the domain describes the columns. */
export const favourites = pgTable(
  'favourites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    areaId: uuid()
      .notNull()
      .references(() => areas.id, { onDelete: 'cascade' }),
    note: text().notNull().default(''),
    mergedNotes: text().array().notNull().default([]),
    position: integer().notNull(),
    removed: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
    noteUpdatedAt: createTimestampColumn(),
    movedAt: createTimestampColumn(),
    mergedAt: createTimestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.areaId] }),
    index().on(table.areaId),
    createLengthCheck('favourites_note_length', table.note, TEXT_LIMITS.favouriteNote),
  ]
);
