import { createNotFoundError, createRuleError } from '@ferngate/domain/errors';
import type { Actor } from '@ferngate/domain/permissions';
import type { BlockedMember } from '@ferngate/domain/schemas/account';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database, Executor } from '../db/client';
import { blocks, users } from '../db/schema/users';
import { runMemberTransaction } from './member-transaction';

export function listBlockedMembers(db: Executor, actor: Actor): Promise<BlockedMember[]> {
  return db
    .select({ userId: users.id, displayName: sql<string>`${users.displayName}` })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(eq(blocks.userId, actor.id))
    .orderBy(desc(blocks.createdAt));
}

export async function blockMember(db: Database, actor: Actor, userId: string): Promise<void> {
  if (userId === actor.id) throw createRuleError('userId', 'You can’t block yourself');
  await runMemberTransaction(db, actor, async (tx) => {
    const memberCount = await tx.$count(users, and(eq(users.id, userId), eq(users.deleted, false)));
    if (memberCount === 0) throw createNotFoundError('member');
    await tx
      .insert(blocks)
      .values({ userId: actor.id, blockedUserId: userId })
      .onConflictDoNothing();
  });
}

export async function unblockMember(db: Executor, actor: Actor, userId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.userId, actor.id), eq(blocks.blockedUserId, userId)));
}
