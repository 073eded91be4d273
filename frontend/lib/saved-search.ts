import type { Area, AreaCard } from '@ferngate/domain/schemas/area';
import {
  areaFilterSchema,
  type Viewport,
  type ViewportQuery,
} from '@ferngate/domain/schemas/search';
import { findAreaCards, sortAreaCards } from '@ferngate/domain/search';
import { searchViewport } from '@ferngate/domain/viewport';
import { removeDuplicates } from '@/lib/pages';
import type { AreaSearch } from '@/lib/query-keys';

const EMPTY_FILTER = areaFilterSchema.parse({});

// Both searches return undefined where nothing at all is saved: an empty result would claim that
// there are no areas there.

/** Merges the saved areas that match with `knownCards`, which the server sent for this search. */
export function searchSavedAreas(
  areas: Area[],
  search: AreaSearch,
  knownCards: AreaCard[]
): AreaCard[] | undefined {
  const cards = findAreaCards(areas, search);
  const isCovered =
    cards.length > 0 || findAreaCards(areas, { ...search, ...EMPTY_FILTER }).length > 0;
  return isCovered
    ? sortAreaCards(removeDuplicates([...knownCards, ...cards]), search.sort)
    : undefined;
}

function hasFeatures({ areas, clusters }: Viewport): boolean {
  return areas.length > 0 || clusters.length > 0;
}

export function searchSavedViewport(areas: Area[], query: ViewportQuery): Viewport | undefined {
  const viewport = searchViewport(areas, query);
  const isCovered =
    hasFeatures(viewport) || hasFeatures(searchViewport(areas, { ...query, ...EMPTY_FILTER }));
  return isCovered ? viewport : undefined;
}
