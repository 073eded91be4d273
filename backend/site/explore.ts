import { createRuleError, createValidationError } from '@ferngate/domain/errors';
import { formatCoordinates } from '@ferngate/domain/navigation-url';
import type { AreaCard } from '@ferngate/domain/schemas/area';
import type { Page } from '@ferngate/domain/schemas/common';
import type { ErrorBody } from '@ferngate/domain/schemas/error';
import {
  placeQuerySchema,
  searchQuerySchema,
  type Place,
  type SearchQuery,
} from '@ferngate/domain/schemas/search';
import type { Database } from '../db/client';
import { searchAreas } from '../services/area-search';
import { searchPlaces } from '../services/places';

const filterSchema = searchQuerySchema.omit({ centre: true });
const FIELD_NAMES = ['place', ...Object.keys(searchQuerySchema.shape)];

/** The parameters of /explore as typed: those of GET /areas, and `place`. Empty ones are left out. */
export type SearchFields = Record<string, string>;

export interface SearchResults {
  query: SearchQuery;
  place: Place;
  otherPlaces: Place[];
  areas: Page<AreaCard>;
}

export interface ExploreOutcome {
  error?: ErrorBody;
  results?: SearchResults;
}

/** Joins repeated parameters, which is how a form sends checkboxes, into comma-separated lists. */
export function readSearchFields(parameters: Record<string, string[]>): SearchFields {
  const entries = FIELD_NAMES.map(
    (name) => [name, parameters[name]?.join(',').trim() ?? ''] as const
  );
  const fields = Object.fromEntries(entries.filter(([, value]) => value !== ''));
  return fields.centre ? { place: fields.centre, ...fields } : fields;
}

/** Searches around the best match for `place`, or around the match that lies at `centre`. */
export async function exploreAreas(db: Database, fields: SearchFields): Promise<ExploreOutcome> {
  const filter = filterSchema.safeParse(fields);
  if (!filter.success) return { error: createValidationError(filter.error).body };
  if (!fields.place) return {};

  const placeQuery = placeQuerySchema.safeParse({ q: fields.place });
  if (!placeQuery.success)
    return { error: { ...createValidationError(placeQuery.error).body, field: 'place' } };

  const places = await searchPlaces(db, placeQuery.data.q);
  const place =
    places.find((candidate) => formatCoordinates(candidate) === fields.centre) ?? places[0];
  if (!place) {
    const message = 'We don’t know that place. Try a nearby town, or paste coordinates';
    return { error: createRuleError('place', message, 'unknown_place').body };
  }

  const query = { ...filter.data, centre: { lat: place.lat, lon: place.lon } };
  const otherPlaces = places.filter((candidate) => candidate !== place);
  return { results: { query, place, otherPlaces, areas: await searchAreas(db, query) } };
}
