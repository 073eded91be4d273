import { createUnauthorizedError } from '@ferngate/domain/errors';
import { buildPage, getPageOffset, PAGE_FETCH_LIMIT } from '@ferngate/domain/paging';
import type { Actor } from '@ferngate/domain/permissions';
import type { AccountUpdate, User } from '@ferngate/domain/schemas/account';
import type { AreaSummary } from '@ferngate/domain/schemas/area';
import type { Page } from '@ferngate/domain/schemas/common';
import { and, desc, eq, ne } from 'drizzle-orm';
import { getFirstRow, type Database, type Executor } from '../db/client';
import { areas } from '../db/schema/areas';
import { users } from '../db/schema/users';
import { AREA_SUMMARY_COLUMNS } from './area-detail';
import { runMemberTransaction } from './member-transaction';

export type UserRow = typeof users.$inferSelect;

export function toUser(row: UserRow): User {
  const { id, email, displayName, role, suspended, deleted } = row;
  if (email === null || displayName === null) throw createUnauthorizedError();
  return {
    id,
    email,
    displayName,
    role,
    suspended,
    deleted,
    hasPassword: row.passwordHash !== null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getAccount(db: Executor, actor: Actor): Promise<User> {
  return toUser(getFirstRow(await db.select().from(users).where(eq(users.id, actor.id))));
}

export function updateAccount(db: Database, actor: Actor, update: AccountUpdate): Promise<User> {
  return runMemberTransaction(db, actor, async (tx) =>
    toUser(
      getFirstRow(await tx.update(users).set(update).where(eq(users.id, actor.id)).returning())
    )
  );
}

export async function listOwnAreas(
  db: Executor,
  actor: Actor,
  page: number
): Promise<Page<AreaSummary>> {
  const rows = await db
    .select(AREA_SUMMARY_COLUMNS)
    .from(areas)
    .where(and(eq(areas.authorId, actor.id), ne(areas.status, 'merged')))
    .orderBy(desc(areas.createdAt), desc(areas.id))
    .limit(PAGE_FETCH_LIMIT)
    .offset(getPageOffset(page));
  return buildPage(rows, page);
}
