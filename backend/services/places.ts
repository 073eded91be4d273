import { MAX_PLACE_RESULTS } from '@ferngate/domain/limits';
import { listPlaceQueries, parseCoordinatePlace, type PlaceQuery } from '@ferngate/domain/places';
import type { Place } from '@ferngate/domain/schemas/search';
import type { Database } from '../db/client';

// A subquery hides a parameter's value from the planner, which then keeps one generic plan.
const KEY = '(select $1::text)';
const LOCALITY_PATTERNS = '(select $2::text[])::text[]';
const TYPO_VARIANTS = '(select $3::text[])::text[]';
const FIRST_HALVES = '(select $4::text[])';
const SECOND_HALF = '(select $5::text)';

// A key holds only a-z and 0-9, so every key with a prefix sorts before that prefix plus '~'.
//
// prefix_matches reads populations by their number of digits, largest first, and stops at the
// limit. So a two-letter prefix reads a few cities, and not ten thousand villages.
//
// One typo leaves either half of a key intact, so typo_matches tests only the keys of a near
// length that start with the first half or end with the second. OFFSET 0 keeps each subquery an
// index scan per length, where the planner would flatten it into a join over the whole table.
const SEARCH_SQL = `
  with exact_matches as (
    select place_id, population, case kind when 'name' then 1 else 2 end as rank
    from place_keys
    where kind <> 'word' and length(key) = length(${KEY}) and key = ${KEY}
      and locality like all(${LOCALITY_PATTERNS})
  ),
  prefix_matches as (
    select place_id, population, 3 as rank
    from generate_series(10, 1, -1) with ordinality as magnitudes(digit_count, position),
    lateral (
      select distinct place_id, population from place_keys
      where kind <> 'alternate' and length(population::text) = digit_count
        and key between ${KEY} and ${KEY} || '~' and locality like all(${LOCALITY_PATTERNS})
      order by population desc, place_id limit ${MAX_PLACE_RESULTS}
    ) largest
    order by position, population desc, place_id limit ${MAX_PLACE_RESULTS}
  ),
  typo_matches as (
    select place_id, population, case kind when 'name' then 4 else 5 end as rank
    from unnest(array[length(${KEY}) - 1, length(${KEY}), length(${KEY}) + 1]) as key_length,
    lateral (
      select starting.* from unnest(${FIRST_HALVES}) as first_half,
      lateral (
        select * from place_keys
        where kind <> 'word' and length(key) = key_length
          and key between first_half and first_half || '~'
        offset 0
      ) starting
      union all
      select * from place_keys
      where kind <> 'word' and length(key) = key_length
        and reverse(key) between reverse(${SECOND_HALF}) and reverse(${SECOND_HALF}) || '~'
      offset 0
    ) candidates
    where cardinality(${TYPO_VARIANTS}) > 0 and not exists (select from exact_matches)
      and (select count(*) from prefix_matches) < ${MAX_PLACE_RESULTS}
      and key like any(${TYPO_VARIANTS}) and locality like all(${LOCALITY_PATTERNS})
  ),
  best_matches as (
    select place_id, population, min(rank) as rank
    from (table exact_matches union all table prefix_matches union all table typo_matches) matches
    group by place_id, population
    order by rank, population desc, place_id limit ${MAX_PLACE_RESULTS}
  )
  select name, lat, lon, region, country
  from best_matches join places on places.id = place_id
  order by rank, best_matches.population desc, place_id`;

/** A transposition across the middle alters both halves, so it gets a first half of its own. */
function splitKey(key: string): { firstHalves: string[]; secondHalf: string } {
  const middle = Math.ceil(key.length / 2);
  return {
    firstHalves: [
      key.slice(0, middle),
      key.slice(0, middle - 1) + key.charAt(middle) + key.charAt(middle - 1),
    ],
    secondHalf: key.slice(middle),
  };
}

async function findMatchingPlaces(db: Database, query: PlaceQuery): Promise<Place[]> {
  const { firstHalves, secondHalf } = splitKey(query.key);
  const localityPatterns = query.localityTerms.map((term) => `%${term}%`);
  // A named statement is planned once a connection, and planning costs more than running it.
  const { rows } = await db.$client.query<Place>({
    name: 'search_places',
    text: SEARCH_SQL,
    values: [query.key, localityPatterns, query.typoVariants, firstHalves, secondHalf],
  });
  return rows;
}

/** Returns what `searchPlaces` of the domain package returns for the same places. */
export async function searchPlaces(db: Database, text: string): Promise<Place[]> {
  const coordinatePlace = parseCoordinatePlace(text);
  if (coordinatePlace) return [coordinatePlace];

  for (const query of listPlaceQueries(text)) {
    const matches = await findMatchingPlaces(db, query);
    if (matches.length > 0) return matches;
  }
  return [];
}
