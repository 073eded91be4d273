import { createAreaMatcher, listEntranceKinds } from './area-filter';
import { measureDistanceM } from './geometry';
import { MAX_SEARCH_PAGE, PAGE_SIZE } from './limits';
import { slicePage } from './paging';
import type { Area, AreaCard } from './schemas/area';
import type { LatLon, Page } from './schemas/common';
import type { Entrance } from './schemas/entrance';
import type { SearchQuery, SortOrder, TripPackQuery } from './schemas/search';

interface Ranked {
  id: string;
  distanceM: number;
}

/** Rounds to millimetres, as the server does, so that floating-point error cannot break a tie. */
function measureRoundedDistanceM(from: LatLon, to: LatLon): number {
  return Math.round(measureDistanceM(from, to) * 1000) / 1000;
}

function compareByDistance(left: Ranked, right: Ranked): number {
  return left.distanceM - right.distanceM || (left.id < right.id ? -1 : 1);
}

function compareByRating(left: AreaCard, right: AreaCard): number {
  return (
    right.ratingAvg - left.ratingAvg ||
    right.ratingCount - left.ratingCount ||
    compareByDistance(left, right)
  );
}

function findNearestEntrance(area: Area, centre: LatLon): Entrance | undefined {
  const [nearest] = area.entrances
    .map((entrance) => ({
      id: entrance.id,
      distanceM: measureRoundedDistanceM(centre, entrance),
      entrance,
    }))
    .sort(compareByDistance);
  return nearest?.entrance;
}

function measureAreaDistanceM(area: Area, centre: LatLon): number {
  const points = area.entrances.length > 0 ? area.entrances : [area.centroid];
  return Math.min(...points.map((point) => measureRoundedDistanceM(centre, point)));
}

export function toAreaCard(area: Area, centre: LatLon): AreaCard {
  const entrance = findNearestEntrance(area, centre);
  return {
    id: area.id,
    name: area.name,
    type: area.type,
    centroid: area.centroid,
    distanceM: measureAreaDistanceM(area, centre),
    nearestEntrance: entrance
      ? {
          id: entrance.id,
          lat: entrance.lat,
          lon: entrance.lon,
          label: entrance.label,
          kind: entrance.kind,
        }
      : null,
    entranceKinds: listEntranceKinds(area),
    ratingAvg: area.ratingAvg,
    ratingCount: area.ratingCount,
    sketch: area.sketch,
  };
}

function filterAreas(areas: Area[], query: TripPackQuery): Area[] {
  const candidates = areas.filter(
    (area) => measureAreaDistanceM(area, query.centre) <= query.radiusKm * 1000
  );
  return candidates.filter(createAreaMatcher(query, candidates));
}

export function sortAreaCards(cards: AreaCard[], sort: SortOrder): AreaCard[] {
  return [...cards].sort(sort === 'rating' ? compareByRating : compareByDistance);
}

/** Returns every active area within the radius that passes the filter, nearest first. */
export function findMatchingAreas(areas: Area[], query: TripPackQuery): Area[] {
  return filterAreas(areas, query)
    .map((area) => ({ id: area.id, distanceM: measureAreaDistanceM(area, query.centre), area }))
    .sort(compareByDistance)
    .map(({ area }) => area);
}

/** Returns the cards of every match, in order. */
export function findAreaCards(areas: Area[], query: Omit<SearchQuery, 'page'>): AreaCard[] {
  const cards = filterAreas(areas, query).map((area) => toAreaCard(area, query.centre));
  return sortAreaCards(cards, query.sort);
}

/** The in-memory equivalent of GET /areas with `centre`. */
export function searchAreas(areas: Area[], query: SearchQuery): Page<AreaCard> {
  return slicePage(findAreaCards(areas, query).slice(0, MAX_SEARCH_PAGE * PAGE_SIZE), query.page);
}
