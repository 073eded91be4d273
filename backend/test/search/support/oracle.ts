import type { Area } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { AreaFilter, SearchQuery, ViewportQuery } from '@ferngate/domain/schemas/search';

// A brute-force reading of the search rules for ASCII text, which shares no code with the product.

const EARTH_RADIUS_M = 6_371_008.7714;
const SAINT_SPELLINGS = ['st', 'saint', 'sankt'];

function toUnitVector({ lat, lon }: LatLon) {
  const [phi, lambda] = [(lat * Math.PI) / 180, (lon * Math.PI) / 180];
  return {
    x: Math.cos(phi) * Math.cos(lambda),
    y: Math.cos(phi) * Math.sin(lambda),
    z: Math.sin(phi),
  };
}

function measureArcM(from: LatLon, to: LatLon) {
  const [a, b] = [toUnitVector(from), toUnitVector(to)];
  return (
    2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z) / 2))
  );
}

function splitWords(text: string) {
  return text.toLowerCase().split(' ').filter(Boolean);
}

function listSpellings(text: string) {
  return splitWords(text).flatMap((word) =>
    SAINT_SPELLINGS.includes(word) ? SAINT_SPELLINGS : word
  );
}

function isOneTypoAway(left: string, right: string): boolean {
  if (left !== '' && left[0] === right[0]) return isOneTypoAway(left.slice(1), right.slice(1));
  const isSwap = left[0] === right[1] && left[1] === right[0] && left.slice(2) === right.slice(2);
  return (
    isSwap || left.slice(1) === right.slice(1) || left.slice(1) === right || left === right.slice(1)
  );
}

function matchesWord(area: Area, word: string) {
  const nameWords = [area.name, ...area.alternateNames].flatMap(listSpellings);
  return (
    [...nameWords, ...listSpellings(area.description)].some((other) => other.startsWith(word)) ||
    (!/^[a-z]{1,2}$/.test(word) && nameWords.some((other) => other.includes(word)))
  );
}

/** From two letters a typo is forgiven in a whole word, and from seven in any part of a name. */
function matchesWordWithTypo(area: Area, word: string) {
  if (word.length < 2) return false;
  return [area.name, ...area.alternateNames].some((name) => {
    const text = ` ${name.toLowerCase().replace(/\b(st|saint|sankt)\b/g, 'saint sankt st')} `;
    return [...text].some((_, start) =>
      [-1, 0, 1].some((lengthChange) => {
        const end = start + word.length + lengthChange;
        const isWholeWord = text[start - 1] === ' ' && text[end] === ' ';
        return (isWholeWord || word.length >= 7) && isOneTypoAway(word, text.slice(start, end));
      })
    );
  });
}

/** Recomputes what the product stores as `ratingCount` and `ratingAvg`. */
function summariseRatings({ ratingHistogram }: Area) {
  const count = ratingHistogram.reduce((sum, barCount) => sum + barCount, 0);
  const starSum = ratingHistogram.reduce((sum, barCount, index) => sum + barCount * (index + 1), 0);
  return { count, average: count > 0 ? starSum / count : 0 };
}

function applyFilter(areas: Area[], filter: AreaFilter) {
  const candidates = areas.filter((area) => {
    const kinds = area.entrances.map(({ kind }) => kind);
    return (
      area.status === 'active' &&
      (filter.types.length === 0 || filter.types.includes(area.type)) &&
      summariseRatings(area).average >= filter.minRating &&
      (!filter.parkingOnly || kinds.includes('parking')) &&
      (!filter.transitOnly || kinds.includes('transit')) &&
      filter.facts.every((fact) => area.facts.includes(fact))
    );
  });
  const words = [...new Set(splitWords(filter.query))];
  const exactMatches = candidates.filter((area) => words.every((word) => matchesWord(area, word)));
  if (exactMatches.length > 0 || splitWords(filter.query).join('').length < 3) return exactMatches;

  return candidates.filter((area) => {
    const unmatchedWords = words.filter((word) => !matchesWord(area, word));
    return (
      unmatchedWords.length === 1 && unmatchedWords.every((word) => matchesWordWithTypo(area, word))
    );
  });
}

/** Returns every match in order, unpaged. */
export function searchByBruteForce(areas: Area[], query: SearchQuery) {
  function toResult(area: Area) {
    const targets =
      area.entrances.length > 0 ? area.entrances : [{ ...area.centroid, id: undefined }];
    const distances = targets.map((target) => measureArcM(query.centre, target));
    const distanceM = Math.min(...distances);
    return {
      area,
      ...summariseRatings(area),
      distanceM,
      entranceId: targets[distances.indexOf(distanceM)]?.id,
    };
  }
  const nearbyAreas = areas.filter((area) => toResult(area).distanceM <= query.radiusKm * 1000);
  return applyFilter(nearbyAreas, query)
    .map(toResult)
    .sort((a, b) => {
      const ratingOrder = b.average - a.average || b.count - a.count;
      const distanceOrder = a.distanceM - b.distanceM || (a.area.id < b.area.id ? -1 : 1);
      return (query.sort === 'rating' && ratingOrder) || distanceOrder;
    });
}

export function listViewportByBruteForce(areas: Area[], query: ViewportQuery) {
  const [west, south, wrappedEast, north] = query.bbox;
  const east = wrappedEast < west ? wrappedEast + 360 : wrappedEast;
  const visibleAreas = areas.filter(({ bbox }) =>
    [-720, -360, 0, 360, 720].some(
      (shift) =>
        bbox[0] + shift <= east && bbox[2] + shift >= west && bbox[1] <= north && bbox[3] >= south
    )
  );
  return applyFilter(visibleAreas, query);
}
