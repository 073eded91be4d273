import type { SearchQuery, ViewportQuery } from '@ferngate/domain/schemas/search';

/** A search across all of its pages. */
export type AreaSearch = Omit<SearchQuery, 'page'>;

/** Each plural key is the prefix of the keys after it, for invalidating them together. */
export const queryKeys = {
  searches: ['search'],
  search: (search: AreaSearch | null) => ['search', search],
  viewports: ['viewport'],
  viewport: (query: ViewportQuery | null) => ['viewport', query],
  areas: ['area'],
  area: (areaId: string) => ['area', areaId],
  allComments: ['comments'],
  comments: (areaId: string) => ['comments', areaId],
  allFavourites: ['favourites'],
  favourites: (userId: string) => ['favourites', userId],
  /** Queries that read the phone's storage and never the server. */
  saved: ['saved'],
  savedAreas: ['saved', 'areas'],
  savedResults: (search: AreaSearch | null) => ['saved', 'results', search],
  trips: ['saved', 'trips'],
  places: (text: string) => ['places', text],
  about: ['about'],
  myAreas: ['my-areas'],
  myComments: ['my-comments'],
  blocks: ['blocks'],
  moderation: ['moderation'],
} as const;
