import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, createTimestampColumn } from '../column-types';
import { users } from './users';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: bytea().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** A recent link sign-in may set a password without the current one. */
    createdByLink: boolean().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    lastUsedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)]
);

export const mailPurpose = pgEnum('mail_purpose', ['sign_in', 'delete_account']);
export type MailPurpose = (typeof mailPurpose.enumValues)[number];

/** The job queue of mails that are not yet sent. */
export const signInRequests = pgTable(
  'sign_in_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    purpose: mailPurpose().notNull(),
    nextAttemptAt: createTimestampColumn().notNull().defaultNow(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.email)]
);

export const signInLinks = pgTable(
  'sign_in_links',
  {
    tokenHash: bytea().primaryKey(),
    email: text().notNull(),
    purpose: mailPurpose().notNull(),
    /** Argon2id, because a fast hash of eight digits could be reversed from a dump. */
    codeHash: text().notNull(),
    codeAttemptCount: integer().notNull().default(0),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.email)]
);

export const rateLimits = pgTable(
  'rate_limits',
  {
    keyHash: bytea().primaryKey(),
    /** The times of the hits in the rolling window, oldest first. */
    hits: createTimestampColumn().array().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.expiresAt)]
);
