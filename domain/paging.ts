import { PAGE_SIZE } from './limits';
import type { Page } from './schemas/common';

/** One row more than a page holds, which shows whether a next page exists. */
export const PAGE_FETCH_LIMIT = PAGE_SIZE + 1;

export function getPageOffset(page: number): number {
  return (page - 1) * PAGE_SIZE;
}

/** Builds a page from up to `PAGE_FETCH_LIMIT` rows that start at the page's offset. */
export function buildPage<Item>(rows: Item[], page: number): Page<Item> {
  return { items: rows.slice(0, PAGE_SIZE), nextPage: rows.length > PAGE_SIZE ? page + 1 : null };
}

/** Cuts one page out of a complete list. */
export function slicePage<Item>(items: Item[], page: number): Page<Item> {
  const offset = getPageOffset(page);
  return buildPage(items.slice(offset, offset + PAGE_FETCH_LIMIT), page);
}
