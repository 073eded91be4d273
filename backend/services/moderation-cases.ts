import { buildPage, getPageOffset, PAGE_FETCH_LIMIT } from '@ferngate/domain/paging';
import type { Actor } from '@ferngate/domain/permissions';
import type { CasePage, ModerationCase, Target } from '@ferngate/domain/schemas/moderation';
import { and, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { comments } from '../db/schema/comments';
import { reports } from '../db/schema/moderation';
import { users } from '../db/schema/users';
import { selectAreasById } from './area-detail';
import { listCommentsWithArea } from './comment-lists';
import { IS_OPEN_REPORT, REPORT_COLUMNS } from './reports';

/** `targets` selects `target_type`, `target_id` and the `sort_key` that orders them. */
const CASE_LISTS = {
  queue: {
    targets: sql`
      select target_type::text, target_id, min(created_at) as sort_key
      from reports where state = 'open' group by 1, 2`,
    direction: sql`asc`,
    reportCondition: IS_OPEN_REPORT,
  },
  hidden: {
    targets: sql`
      select hidden.*, (select max(sequence) from moderation_log log where log.target_id = hidden.target_id) as sort_key
      from (
        select 'area' as target_type, id as target_id from areas where status = 'hidden'
        union all select 'comment', id from comments where status = 'hidden'
      ) hidden`,
    direction: sql`desc`,
    reportCondition: ne(reports.state, 'dismissed'),
  },
};

async function loadCases(
  db: Executor,
  moderator: Actor,
  targets: Target[],
  reportCondition: SQL
): Promise<ModerationCase[]> {
  const targetIds = targets.map(({ targetId }) => targetId);
  const targetAreas = await selectAreasById(db, moderator, targetIds);
  const targetComments = (
    await listCommentsWithArea(db, moderator, inArray(comments.id, targetIds), 1)
  ).items;
  const targetReports = await db
    .select({ ...REPORT_COLUMNS, reportedText: reports.reportedText })
    .from(reports)
    .where(
      and(
        or(inArray(reports.areaId, targetIds), inArray(reports.commentId, targetIds)),
        reportCondition
      )
    )
    .orderBy(reports.createdAt);
  const authorIds = [
    ...targetAreas.map((area) => area.authorId),
    ...targetComments.map((comment) => comment.userId),
  ];
  const authors = await db
    .select({
      id: users.id,
      displayName: sql<string>`${users.displayName}`,
      suspended: users.suspended,
    })
    .from(users)
    .where(
      inArray(
        users.id,
        authorIds.filter((id) => id !== null)
      )
    );

  function findAuthor(authorId: string | null): ModerationCase['author'] {
    return authors.find(({ id }) => id === authorId) ?? null;
  }

  return targets.flatMap(({ targetType, targetId }): ModerationCase[] => {
    const fields = {
      targetId,
      reports: targetReports.filter(
        (report) => report.targetType === targetType && report.targetId === targetId
      ),
    };
    if (targetType === 'area') {
      const area = targetAreas.find(({ id }) => id === targetId);
      return area
        ? [{ ...fields, targetType, target: area, author: findAuthor(area.authorId) }]
        : [];
    }
    const comment = targetComments.find(({ id }) => id === targetId);
    return comment
      ? [{ ...fields, targetType, target: comment, author: findAuthor(comment.userId) }]
      : [];
  });
}

/** The queue lists the oldest case first, and the hidden list the most recently hidden. */
export async function listCases(
  db: Executor,
  moderator: Actor,
  listName: keyof typeof CASE_LISTS,
  page: number
): Promise<CasePage> {
  const { targets, direction, reportCondition } = CASE_LISTS[listName];
  const { rows } = await db.execute<Target>(sql`
    select target_type as "targetType", target_id as "targetId" from (${targets}) targets
    order by sort_key ${direction}, target_id limit ${PAGE_FETCH_LIMIT} offset ${getPageOffset(page)}
  `);
  const { items, nextPage } = buildPage(rows, page);
  return {
    items: await loadCases(db, moderator, items, reportCondition),
    nextPage,
    total: await db.$count(sql`(${targets}) targets`),
  };
}
