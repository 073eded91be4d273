import { TEXT_LIMITS } from '@ferngate/domain/limits';
import {
  LOG_TARGET_TYPES,
  MODERATION_ACTIONS,
  REPORT_REASONS,
  REPORT_STATES,
  TARGET_TYPES,
} from '@ferngate/domain/schemas/moderation';
import { sql } from 'drizzle-orm';
import { bigint, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createLengthCheck, createTimestampColumn } from '../column-types';
import { areas } from './areas';
import { comments } from './comments';
import { users } from './users';

export const targetType = pgEnum('target_type', TARGET_TYPES);
export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportState = pgEnum('report_state', REPORT_STATES);
export const moderationAction = pgEnum('moderation_action', MODERATION_ACTIONS);
export const logTargetType = pgEnum('log_target_type', LOG_TARGET_TYPES);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    targetType: targetType().notNull(),
    targetId: uuid().notNull(),
    // These two columns give the polymorphic target a foreign key.
    areaId: uuid()
      .generatedAlwaysAs(sql`case when target_type = 'area' then target_id end`)
      .references(() => areas.id, { onDelete: 'cascade' }),
    commentId: uuid()
      .generatedAlwaysAs(sql`case when target_type = 'comment' then target_id end`)
      .references(() => comments.id, { onDelete: 'cascade' }),
    reporterId: uuid().references(() => users.id),
    reason: reportReason().notNull(),
    note: text().notNull().default(''),
    reportedText: text().notNull(),
    state: reportState().notNull().default('open'),
    /** The moderator whose action closed the report. Null again once the target is restored. */
    closedById: uuid().references(() => users.id),
    closedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('reports_open_index')
      .on(table.targetType, table.targetId, table.reporterId)
      .where(sql`${table.state} = 'open'`),
    index().on(table.areaId),
    index().on(table.commentId),
    index().on(table.reporterId),
    createLengthCheck('reports_note_length', table.note, TEXT_LIMITS.reportNote),
  ]
);

/** Holds ids and no names, so that it keeps nothing of a deleted account. */
export const moderationLog = pgTable(
  'moderation_log',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique(),
    moderatorId: uuid().references(() => users.id),
    action: moderationAction().notNull(),
    targetType: logTargetType().notNull(),
    targetId: uuid().notNull(),
    /** The area that the target is, or belongs to. */
    areaId: uuid().references(() => areas.id, { onDelete: 'set null' }),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.targetId), index().on(table.areaId)]
);
