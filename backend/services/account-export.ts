import type { Actor } from '@ferngate/domain/permissions';
import type { AccountExport } from '@ferngate/domain/schemas/account-export';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { toIsoStringSql } from '../db/column-types';
import { areas } from '../db/schema/areas';
import { sessions } from '../db/schema/auth';
import { comments } from '../db/schema/comments';
import { entrances } from '../db/schema/entrances';
import { favourites } from '../db/schema/favourites';
import { reports } from '../db/schema/moderation';
import { ratings } from '../db/schema/ratings';
import { getAccount } from './account';
import { ENTRANCE_COLUMNS, selectAreas } from './area-detail';
import { listBlockedMembers } from './blocks';
import { COMMENT_COLUMNS } from './comment-lists';
import { FAVOURITE_COLUMNS, isFavouriteOf } from './favourites';
import { REPORT_COLUMNS } from './reports';

export async function exportAccount(db: Executor, actor: Actor): Promise<AccountExport> {
  return {
    user: await getAccount(db, actor),
    areas: await selectAreas(db, actor, eq(areas.authorId, actor.id)),
    entrances: await db
      .select(ENTRANCE_COLUMNS)
      .from(entrances)
      .where(eq(entrances.authorId, actor.id)),
    ratings: await db
      .select({
        areaId: ratings.areaId,
        stars: ratings.stars,
        updatedAt: toIsoStringSql(ratings.updatedAt),
      })
      .from(ratings)
      .where(eq(ratings.userId, actor.id)),
    comments: await db.select(COMMENT_COLUMNS).from(comments).where(eq(comments.userId, actor.id)),
    favourites: await db
      .select(FAVOURITE_COLUMNS)
      .from(favourites)
      .where(isFavouriteOf(actor))
      .orderBy(favourites.position),
    removedFavourites: await db
      .select({ areaId: favourites.areaId, removedAt: toIsoStringSql(favourites.updatedAt) })
      .from(favourites)
      .where(and(eq(favourites.userId, actor.id), eq(favourites.removed, true))),
    reports: await db.select(REPORT_COLUMNS).from(reports).where(eq(reports.reporterId, actor.id)),
    blocks: await listBlockedMembers(db, actor),
    sessions: await db
      .select({
        createdAt: toIsoStringSql(sessions.createdAt),
        lastUsedAt: toIsoStringSql(sessions.lastUsedAt),
      })
      .from(sessions)
      .where(eq(sessions.userId, actor.id)),
  };
}
