import { TEXT_LIMITS } from '@ferngate/domain/limits';
import { USER_ROLES } from '@ferngate/domain/schemas/account';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createLengthCheck, createTimestampColumn } from '../column-types';

export const userRole = pgEnum('user_role', USER_ROLES);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    displayName: text(),
    passwordHash: text(),
    role: userRole().notNull().default('member'),
    suspended: boolean().notNull().default(false),
    deleted: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    createLengthCheck('users_display_name_length', table.displayName, TEXT_LIMITS.displayName),
    check('users_email_normalised', sql`${table.email} = lower(btrim(${table.email}))`),
    check(
      'users_erased_when_deleted',
      sql`case when ${table.deleted} then num_nonnulls(${table.email}, ${table.displayName}, ${table.passwordHash}) = 0 else num_nulls(${table.email}, ${table.displayName}) = 0 end`
    ),
  ]
);

export const blocks = pgTable(
  'blocks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    blockedUserId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index().on(table.blockedUserId),
    check('blocks_other_user', sql`${table.userId} <> ${table.blockedUserId}`),
  ]
);
