import { buildPage, getPageOffset, PAGE_FETCH_LIMIT } from '@ferngate/domain/paging';
import { canSeeHidden, isModerator, type Actor } from '@ferngate/domain/permissions';
import {
  FORMER_MEMBER_NAME,
  type Comment,
  type CommentWithArea,
} from '@ferngate/domain/schemas/comment';
import type { Page } from '@ferngate/domain/schemas/common';
import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { toIsoStringSql } from '../db/column-types';
import { cachePreparedQuery } from '../db/prepared-query';
import { areas } from '../db/schema/areas';
import { comments } from '../db/schema/comments';
import { blocks } from '../db/schema/users';
import { assertAreaVisible } from './area-detail';
import { toSurvivorIdSql } from './area-lock';

export const COMMENT_COLUMNS = {
  id: comments.id,
  areaId: comments.areaId,
  userId: comments.userId,
  authorName: sql<string>`coalesce((select display_name from users where users.id = comments.user_id), ${FORMER_MEMBER_NAME})`,
  text: comments.text,
  status: comments.status,
  createdAt: toIsoStringSql(comments.createdAt),
  editedAt: sql<string | null>`${toIsoStringSql(comments.editedAt)}`,
};

const NEWEST_FIRST = [desc(comments.createdAt), desc(comments.id)];

const getCommentPageQuery = cachePreparedQuery((db) => {
  // Null for a visitor, so that it equals no author and no blocker.
  const readerId = sql.placeholder('readerId');
  const isShown = sql`(${comments.status} = 'visible' or ${comments.userId} = ${readerId} or ${sql.placeholder('isModerator')})`;
  const isBlocked = sql`exists (select from ${blocks} where ${blocks.userId} = ${readerId} and ${blocks.blockedUserId} = ${comments.userId})`;
  return db
    .select(COMMENT_COLUMNS)
    .from(comments)
    .where(and(eq(comments.areaId, sql.placeholder('areaId')), isShown, not(isBlocked)))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_FETCH_LIMIT)
    .offset(sql.placeholder('offset'))
    .prepare('get_comment_page');
});

/** For an area that the caller has already found visible to `actor`. */
export async function selectCommentPage(
  db: Executor,
  actor: Actor | null,
  areaId: string,
  page: number
): Promise<Page<Comment>> {
  const rows = await getCommentPageQuery(db).execute({
    areaId,
    readerId: actor?.id ?? null,
    isModerator: isModerator(actor),
    offset: getPageOffset(page),
  });
  return buildPage(rows, page);
}

export async function listComments(
  db: Executor,
  actor: Actor | null,
  areaId: string,
  page: number
): Promise<Page<Comment>> {
  const [area] = await db
    .select({ id: areas.id, status: areas.status, authorId: areas.authorId })
    .from(areas)
    .where(eq(areas.id, toSurvivorIdSql(areaId)));
  assertAreaVisible(actor, area);
  return selectCommentPage(db, actor, area.id, page);
}

/** `condition` must exclude the comments that `actor` may not see. */
export async function listCommentsWithArea(
  db: Executor,
  actor: Actor,
  condition: SQL,
  page: number
): Promise<Page<CommentWithArea>> {
  const rows = await db
    .select({
      ...COMMENT_COLUMNS,
      area: { name: areas.name, status: areas.status, authorId: areas.authorId },
    })
    .from(comments)
    .innerJoin(areas, eq(areas.id, comments.areaId))
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_FETCH_LIMIT)
    .offset(getPageOffset(page));

  const items = rows.map(({ area, ...comment }) => ({
    ...comment,
    areaName: area.status === 'active' || canSeeHidden(actor, area.authorId) ? area.name : null,
  }));
  return buildPage(items, page);
}

export function listOwnComments(
  db: Executor,
  actor: Actor,
  page: number
): Promise<Page<CommentWithArea>> {
  return listCommentsWithArea(db, actor, eq(comments.userId, actor.id), page);
}
