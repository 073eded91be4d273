import { TRIP_PACK_SIZE } from '@ferngate/domain/limits';
import { searchPlaces } from '@ferngate/domain/places';
import {
  areasQuerySchema,
  placeQuerySchema,
  searchQuerySchema,
  tripPackQuerySchema,
} from '@ferngate/domain/schemas/search';
import { findMatchingAreas, searchAreas } from '@ferngate/domain/search';
import { searchViewport } from '@ferngate/domain/viewport';
import { toAreaResponse } from '../areas';
import { createFakeRouter, getViewer, parseQuery } from '../context';
import { CLIENT_KEY, consumeRateLimit } from '../rate-limits';

export const searchRoutes = createFakeRouter();

searchRoutes.get('/areas', (c) => {
  const areas = [...c.var.state.areas.values()];
  const { bbox, ...filter } = parseQuery(c, areasQuerySchema);
  if (bbox) return c.json(searchViewport(areas, { ...filter, bbox }));
  return c.json(searchAreas(areas, parseQuery(c, searchQuerySchema)));
});

searchRoutes.get('/trip-pack', (c) => {
  const { state } = c.var;
  const query = parseQuery(c, tripPackQuerySchema);
  consumeRateLimit(state, 'tripPacks', CLIENT_KEY);
  const areas = findMatchingAreas([...state.areas.values()], query).slice(0, TRIP_PACK_SIZE);
  return c.json({ items: areas.map((area) => toAreaResponse(getViewer(c), area)) });
});

searchRoutes.get('/places', (c) => {
  const { q } = parseQuery(c, placeQuerySchema);
  return c.json({ items: searchPlaces(c.var.state.options.places ?? [], q) });
});
