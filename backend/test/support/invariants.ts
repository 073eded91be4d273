import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client';

/** Lists the areas whose stored count or average differs from their ratings. */
export async function findWrongRatingTotals(db: Database) {
  const { rows } = await db.execute(sql`
    select areas.id from areas
    cross join lateral (
      select count(stars) as count, coalesce(avg(stars), 0) as average from ratings where area_id = areas.id
    ) actual
    where rating_count <> actual.count or abs(rating_avg - actual.average) > 1e-9
  `);
  return rows;
}
