import { TEXT_LIMITS } from '@ferngate/domain/limits';
import { COMMENT_STATUSES } from '@ferngate/domain/schemas/comment';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createLengthCheck, createTimestampColumn } from '../column-types';
import { areas } from './areas';
import { users } from './users';

export const commentStatus = pgEnum('comment_status', COMMENT_STATUSES);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    areaId: uuid()
      .notNull()
      .references(() => areas.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id),
    text: text().notNull(),
    status: commentStatus().notNull().default('visible'),
    /** Dismissing the reports lifts an automatic hide, but not a moderator's. */
    autoHidden: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    editedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.areaId, table.createdAt, table.id),
    index().on(table.userId, table.createdAt, table.id),
    index('comments_hidden_index')
      .on(table.id)
      .where(sql`${table.status} = 'hidden'`),
    createLengthCheck('comments_text_length', table.text, TEXT_LIMITS.comment),
    check('comments_auto_hidden', sql`not ${table.autoHidden} or ${table.status} = 'hidden'`),
  ]
);

/** Tombstones, so that a queued repeat of a comment cannot undo its deletion. */
export const deletedComments = pgTable('deleted_comments', { id: uuid().primaryKey() });
