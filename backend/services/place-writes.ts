import { isDeepStrictEqual } from 'node:util';
import { buildPlaceKeys, type PlaceRecord } from '@ferngate/domain/places';
import { max, min, sql } from 'drizzle-orm';
import type { Executor } from '../db/client';
import { places } from '../db/schema/places';

export const PLACE_BATCH_SIZE = 5000;

// Two gazetteers can put the centre of one city several kilometres apart.
const MAX_DUPLICATE_DISTANCE_M = 7000;

type PlaceRow = typeof places.$inferSelect;

export interface PlaceCounts {
  added: number;
  updated: number;
  unchanged: number;
}

async function selectPlacesById(tx: Executor, ids: string[]): Promise<Map<string, PlaceRow>> {
  const rows = await tx
    .select()
    .from(places)
    .where(sql`${places.id} = any(${sql.param(ids)})`);
  return new Map(rows.map((row) => [row.id, row]));
}

async function hasOtherSource(tx: Executor, source: string): Promise<boolean> {
  const [range] = await tx
    .select({ first: min(places.source), last: max(places.source) })
    .from(places);
  return [range?.first, range?.last].some((other) => other && other !== source);
}

/** Maps the id of each row that another source has, under a shared name, to that source's id. */
async function findDuplicateIds(
  tx: Executor,
  source: string,
  rows: PlaceRow[]
): Promise<Map<string, string>> {
  const candidates = rows.map((row) => {
    const { nameKeys, alternateKeys } = buildPlaceKeys(row);
    return { id: row.id, lat: row.lat, lon: row.lon, names: nameKeys, alternates: alternateKeys };
  });
  const result = await tx.execute<{ id: string; duplicateId: string }>(sql`
    select distinct on (nearest.id) candidate.id, nearest.id as "duplicateId"
    from json_to_recordset(${JSON.stringify(candidates)})
      as candidate(id text, lat float8, lon float8, names text[], alternates text[]),
    lateral (
      select places.id, distance_m
      from unnest(names || alternates) as candidate_key
      join place_keys on kind <> 'word' and length(key) = length(candidate_key) and key = candidate_key
      join places on places.id = place_id,
      ST_Distance(ST_Point(places.lon, places.lat)::geography,
                  ST_Point(candidate.lon, candidate.lat)::geography, false) as distance_m
      where places.source <> ${source} and distance_m <= ${MAX_DUPLICATE_DISTANCE_M}
        and (kind = 'name' or candidate_key = any(names))
      order by kind = 'name' and candidate_key = any(names) desc, distance_m limit 1
    ) nearest
    where not exists (select from places where places.id = candidate.id)
    order by nearest.id, nearest.distance_m`);
  return new Map(result.rows.map(({ id, duplicateId }) => [id, duplicateId]));
}

/** The source that first added a place overwrites its values; another source only fills gaps. */
function mergePlaces(stored: PlaceRow, incoming: PlaceRow): PlaceRow {
  const [primary, secondary] =
    stored.source === incoming.source ? [incoming, stored] : [stored, incoming];
  const names = new Set([...stored.alternateNames, ...incoming.alternateNames, secondary.name]);
  return {
    ...primary,
    region: primary.region ?? secondary.region,
    country: primary.country ?? secondary.country,
    population: primary.population || secondary.population,
    alternateNames: [...names].filter((name) => name !== primary.name),
  };
}

async function writePlaces(tx: Executor, rows: PlaceRow[]): Promise<void> {
  if (rows.length === 0) return;
  const rowsWithKeys = rows.map((row) => ({ ...row, ...buildPlaceKeys(row) }));
  await tx.execute(sql`
    with incoming as (
      select * from json_to_recordset(${JSON.stringify(rowsWithKeys)}) as (
        id text, source text, name text, region text, country text, population integer,
        lat float8, lon float8, "alternateNames" text[],
        "nameKeys" text[], "alternateKeys" text[], "wordKeys" text[], locality text)
    ),
    upserted_places as (
      insert into places (id, source, name, region, country, population, lat, lon, alternate_names)
      select id, source, name, region, country, population, lat, lon, "alternateNames" from incoming
      on conflict (id) do update set
        name = excluded.name, region = excluded.region, country = excluded.country,
        population = excluded.population, lat = excluded.lat, lon = excluded.lon,
        alternate_names = excluded.alternate_names
    ),
    deleted_keys as (delete from place_keys where place_id = any(array(select id from incoming)))
    insert into place_keys (place_id, kind, key, population, locality)
    select id, kind::place_key_kind, unnest(keys), population, locality
    from incoming,
      lateral (values ('name', "nameKeys"), ('alternate', "alternateKeys"), ('word', "wordKeys"))
        as key_lists(kind, keys)`);
}

function toPlaceRow(source: string, record: PlaceRecord): PlaceRow {
  const { sourceId, name, region, country, population, lat, lon } = record;
  const alternateNames = [...new Set(record.alternateNames)].filter((other) => other !== name);
  return {
    id: `${source}/${sourceId}`,
    source,
    name,
    region,
    country,
    population,
    lat,
    lon,
    alternateNames,
  };
}

/** Adds or updates places by source id. A place that another source has is merged into that one. */
export async function upsertPlaces(
  tx: Executor,
  source: string,
  records: readonly PlaceRecord[]
): Promise<PlaceCounts> {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  const mayHaveDuplicates = await hasOtherSource(tx, source);

  for (let offset = 0; offset < records.length; offset += PLACE_BATCH_SIZE) {
    const rows = records
      .slice(offset, offset + PLACE_BATCH_SIZE)
      .map((record) => toPlaceRow(source, record));
    const duplicateIds = mayHaveDuplicates ? await findDuplicateIds(tx, source, rows) : null;
    const rowsByStoredId = new Map(rows.map((row) => [duplicateIds?.get(row.id) ?? row.id, row]));
    const storedRows = await selectPlacesById(tx, [...rowsByStoredId.keys()]);

    const changedRows: PlaceRow[] = [];
    for (const [storedId, row] of rowsByStoredId) {
      const stored = storedRows.get(storedId);
      const merged = stored ? mergePlaces(stored, row) : row;
      if (isDeepStrictEqual(stored, merged)) {
        counts.unchanged += 1;
      } else {
        counts[stored ? 'updated' : 'added'] += 1;
        changedRows.push(merged);
      }
    }
    await writePlaces(tx, changedRows);
  }
  return counts;
}
