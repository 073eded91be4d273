import { buildPage, getPageOffset, PAGE_FETCH_LIMIT } from '@ferngate/domain/paging';
import { FORMER_MEMBER_NAME } from '@ferngate/domain/schemas/comment';
import type { Page } from '@ferngate/domain/schemas/common';
import type { LogEntry } from '@ferngate/domain/schemas/moderation';
import { and, desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../db/client';
import { areas } from '../db/schema/areas';
import { moderationLog } from '../db/schema/moderation';
import { users } from '../db/schema/users';

type NewLogEntry = Pick<
  typeof moderationLog.$inferSelect,
  'moderatorId' | 'action' | 'targetType' | 'targetId' | 'areaId'
>;

const moderators = alias(users, 'moderators');

export async function recordModerationAction(tx: Executor, entry: NewLogEntry): Promise<void> {
  await tx.insert(moderationLog).values(entry);
}

export async function listModerationLog(db: Executor, page: number): Promise<Page<LogEntry>> {
  const rows = await db
    .select({
      entry: moderationLog,
      areaName: areas.name,
      moderator: { id: moderators.id, name: moderators.displayName },
      targetUser: { id: users.id, name: users.displayName },
    })
    .from(moderationLog)
    .leftJoin(areas, eq(areas.id, moderationLog.areaId))
    .leftJoin(
      moderators,
      and(eq(moderators.id, moderationLog.moderatorId), eq(moderators.deleted, false))
    )
    .leftJoin(users, and(eq(users.id, moderationLog.targetId), eq(users.deleted, false)))
    .orderBy(desc(moderationLog.sequence))
    .limit(PAGE_FETCH_LIMIT)
    .offset(getPageOffset(page));

  const entries = rows.map(({ entry, areaName, moderator, targetUser }) => ({
    id: entry.id,
    action: entry.action,
    targetType: entry.targetType,
    ...(entry.targetType === 'user'
      ? { targetId: targetUser?.id ?? null, targetName: targetUser?.name ?? FORMER_MEMBER_NAME }
      : { targetId: entry.targetId, targetName: areaName ?? 'Deleted area' }),
    moderatorId: moderator?.id ?? null,
    moderatorName: entry.moderatorId && (moderator?.name ?? FORMER_MEMBER_NAME),
    createdAt: entry.createdAt.toISOString(),
  }));
  return buildPage(entries, page);
}
