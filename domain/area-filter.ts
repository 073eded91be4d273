import type { Area } from './schemas/area';
import { ENTRANCE_KINDS, type EntranceKind } from './schemas/entrance';
import type { AreaFilter } from './schemas/search';
import {
  buildSearchColumns,
  createExactMatcher,
  createTypoMatcher,
  parseSearchTerms,
  type SearchColumns,
  type TextMatcher,
} from './text';

// Folding costs more than the rest of a search. Callers replace an edited area and never mutate it.
const searchColumnsCache = new WeakMap<Area, SearchColumns>();

function getSearchColumns(area: Area): SearchColumns {
  const columns = searchColumnsCache.get(area) ?? buildSearchColumns(area);
  searchColumnsCache.set(area, columns);
  return columns;
}

function hasEntranceKind(area: Area, kind: EntranceKind): boolean {
  return area.entrances.some((entrance) => entrance.kind === kind);
}

export function listEntranceKinds(area: Area): EntranceKind[] {
  return ENTRANCE_KINDS.filter((kind) => hasEntranceKind(area, kind));
}

function matchesAttributes(area: Area, filter: AreaFilter): boolean {
  return (
    area.status === 'active' &&
    area.ratingAvg >= filter.minRating &&
    (filter.types.length === 0 || filter.types.includes(area.type)) &&
    (!filter.parkingOnly || hasEntranceKind(area, 'parking')) &&
    (!filter.transitOnly || hasEntranceKind(area, 'transit')) &&
    filter.facts.every((fact) => area.facts.includes(fact))
  );
}

/** Builds the test for `filter`. It allows a typo if none of `candidates` matches exactly. */
export function createAreaMatcher(filter: AreaFilter, candidates: Area[]): (area: Area) => boolean {
  const terms = parseSearchTerms(filter.query);
  if (!terms) return () => false;
  if (terms.length === 0) return (area) => matchesAttributes(area, filter);

  const addAttributeTest = (matchText: TextMatcher) => (area: Area) =>
    matchesAttributes(area, filter) && matchText(getSearchColumns(area));
  const matchExactly = addAttributeTest(createExactMatcher(terms));
  return candidates.some(matchExactly) ? matchExactly : addAttributeTest(createTypoMatcher(terms));
}
