import type { AreaSummary } from '@ferngate/domain/schemas/area';
import { desc, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { areaSearch } from '../db/schema/area-index';
import { areas } from '../db/schema/areas';
import { AREA_SUMMARY_COLUMNS } from './area-detail';

const FEATURED_AREA_COUNT = 6;

/** Returns the active areas with the most ratings among those that average four stars or more. */
export function listFeaturedAreas(db: Executor): Promise<AreaSummary[]> {
  const featuredIds = db
    .select({ id: areaSearch.id })
    .from(areaSearch)
    // A literal, so that the condition matches that of area_search_featured_index.
    .where(sql`${areaSearch.ratingAvg} >= 4`)
    .orderBy(desc(areaSearch.ratingCount))
    .limit(FEATURED_AREA_COUNT);

  return db
    .select(AREA_SUMMARY_COLUMNS)
    .from(areas)
    .where(inArray(areas.id, featuredIds))
    .orderBy(desc(areas.ratingAvg), desc(areas.ratingCount), areas.id);
}
