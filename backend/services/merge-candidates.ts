import type { Actor } from '@ferngate/domain/permissions';
import type { MergeCandidate } from '@ferngate/domain/schemas/moderation';
import { sql } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { getArea, selectAreasById } from './area-detail';

const NEIGHBOUR_COUNT = 200;
const MAX_CANDIDATE_COUNT = 10;
const MAX_SIMILAR_NAME_DISTANCE_M = 10_000;
const MAX_OTHER_NAME_DISTANCE_M = 1000;
const MIN_NAME_SIMILARITY = 0.4;

/** Suggests nearby active areas, those that overlap or have a similar name first. */
export async function listMergeCandidates(
  db: Executor,
  moderator: Actor,
  areaId: string
): Promise<MergeCandidate[]> {
  const { id } = await getArea(db, moderator, areaId);
  const { rows } = await db.execute<Omit<MergeCandidate, 'area'> & { id: string }>(sql`
    with measured as (
      select
        neighbour.id,
        ST_Relate(neighbour.geometry, area.geometry, '2********') as is_overlapping,
        similarity(neighbour.search_name, area.search_name) as name_similarity,
        ST_Length(ST_ShortestLine(neighbour.geometry, area.geometry)::geography, false) as distance_m
      from areas area
      cross join lateral (
        select id, geometry, search_name from areas
        where status = 'active' and id <> area.id
        order by geometry <#> area.geometry limit ${NEIGHBOUR_COUNT}
      ) neighbour
      where area.id = ${id}
    )
    select id, is_overlapping as "overlaps", distance_m as "distanceM",
      name_similarity >= ${MIN_NAME_SIMILARITY} as "hasSimilarName"
    from measured
    where distance_m <= ${MAX_OTHER_NAME_DISTANCE_M}
      or (name_similarity >= ${MIN_NAME_SIMILARITY} and distance_m <= ${MAX_SIMILAR_NAME_DISTANCE_M})
    order by is_overlapping::int + 2 * name_similarity desc, distance_m, id
    limit ${MAX_CANDIDATE_COUNT}
  `);

  const candidateAreas = await selectAreasById(
    db,
    moderator,
    rows.map((row) => row.id)
  );
  return rows.flatMap(({ id: candidateId, ...measures }) => {
    const area = candidateAreas.find((candidate) => candidate.id === candidateId);
    return area ? [{ area, ...measures }] : [];
  });
}
