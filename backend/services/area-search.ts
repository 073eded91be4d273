import { MAX_SEARCH_PAGE, PAGE_SIZE } from '@ferngate/domain/limits';
import { getPageOffset } from '@ferngate/domain/paging';
import type { AreaCard } from '@ferngate/domain/schemas/area';
import type { Page } from '@ferngate/domain/schemas/common';
import type { SearchQuery } from '@ferngate/domain/schemas/search';
import type { Executor } from '../db/client';
import { searchRadius } from './search/radius-search';

/** Returns a page of cards as JSON text, which the API sends without parsing it. */
export async function searchAreasAsJson(db: Executor, query: SearchQuery): Promise<string> {
  const offset = getPageOffset(query.page);
  const { items, matchCount } = await searchRadius(db, query, {
    sort: query.sort,
    offset,
    size: PAGE_SIZE,
    format: 'card',
  });
  const nextPage =
    matchCount > offset + PAGE_SIZE && query.page < MAX_SEARCH_PAGE ? query.page + 1 : null;
  return `{"items":[${items}],"nextPage":${nextPage}}`;
}

export async function searchAreas(db: Executor, query: SearchQuery): Promise<Page<AreaCard>> {
  return JSON.parse(await searchAreasAsJson(db, query)) as Page<AreaCard>;
}
