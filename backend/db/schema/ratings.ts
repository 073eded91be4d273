import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../column-types';
import { areas } from './areas';
import { users } from './users';

export const ratings = pgTable(
  'ratings',
  {
    areaId: uuid()
      .notNull()
      .references(() => areas.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null is a tombstone: it stops an older queued rating from undoing the removal. */
    stars: smallint(),
    /** When the member acted, which is before the request arrived if it was queued. */
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.areaId, table.userId] }),
    index().on(table.userId),
    check('ratings_stars_range', sql`${table.stars} between 1 and 5`),
  ]
);
