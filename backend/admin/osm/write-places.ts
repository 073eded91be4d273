import type { PlaceRecord } from '@ferngate/domain/places';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { PLACE_BATCH_SIZE } from '../../services/place-writes';
import { cleanText } from '../clean-text';
import { getCountryName } from '../country-names';
import type { Tally } from '../report';
import { readBatches } from '../staging/batches';
import { parsePopulation, writePlaceBatches } from '../staging/place-batches';
import { listAlternateNames, type Tags } from './tags';

const COUNTRY_ADMIN_LEVEL = '2';

interface PlaceRow extends LatLon {
  id: string;
  name: string;
  tags: Tags;
  /** The tags of the boundaries around the place, the largest first. */
  boundaries: Tags[] | null;
}

const PLACES_QUERY = sql`
  with enclosures as (
    select place.id, json_agg(json_build_object(
      'name', boundary.name, 'admin_level', boundary.tags -> 'admin_level',
      'ISO3166-1', boundary.tags -> 'ISO3166-1'
    ) order by boundary.tags ->> 'admin_level', boundary.id) as boundaries
    from osm_elements boundary, lateral (
      select id from osm_elements
      where role = 'place' and ST_Intersects(boundary.geometry, geometry) order by id
    ) place
    where boundary.role = 'boundary' group by place.id
  )
  select id, name, tags, ST_Y(geometry) as lat, ST_X(geometry) as lon, boundaries
  from osm_elements left join enclosures using (id) where role = 'place' and name <> '' order by id`;

function toPlaceRecord({ id, name, tags, lat, lon, boundaries }: PlaceRow): PlaceRecord {
  const country = boundaries?.find((boundary) => boundary.admin_level === COUNTRY_ADMIN_LEVEL);
  const region = boundaries?.find((boundary) => boundary.admin_level !== COUNTRY_ADMIN_LEVEL);
  return {
    sourceId: id,
    name,
    alternateNames: listAlternateNames(tags),
    region: region?.name ?? null,
    country:
      getCountryName(country?.['ISO3166-1'] ?? tags['is_in:country_code']) ??
      (cleanText(country?.name ?? tags['is_in:country']) || null),
    population: parsePopulation(tags.population) ?? 0,
    lat,
    lon,
  };
}

async function* readPlaceRecords(tx: Transaction): AsyncGenerator<PlaceRecord[]> {
  for await (const rows of readBatches<PlaceRow>(tx, PLACES_QUERY, PLACE_BATCH_SIZE))
    yield rows.map(toPlaceRecord);
}

/** Stores the places in `osm_elements`, each with the region and country whose boundary encloses it. */
export function writeOsmPlaces(tx: Transaction, sourceName: string, tally: Tally): Promise<void> {
  return writePlaceBatches(tx, sourceName, readPlaceRecords(tx), tally);
}
