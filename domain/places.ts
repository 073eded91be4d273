import { parseCoordinates } from './coordinates';
import { MAX_PLACE_RESULTS } from './limits';
import type { Place } from './schemas/search';
import { foldText, foldWords, listTypoVariants, WILDCARD } from './text';

const MIN_TYPO_KEY_LENGTH = 4;
const COORDINATE_DECIMALS = 5;

export interface PlaceRecord extends Place {
  sourceId: string;
  alternateNames?: string[];
  /** 0 when unknown. */
  population: number;
}

/** A key is a folded name without spaces, so it holds only a-z and 0-9. */
export interface PlaceKeys {
  /** Match in full, by prefix and with one typo. */
  nameKeys: string[];
  /** Match in full and with one typo. By prefix, a large city's hundreds would match most text. */
  alternateKeys: string[];
  /** The name from each later word on. They match by prefix only. */
  wordKeys: string[];
  /** The folded words of the region and the country, each after a space. */
  locality: string;
}

export interface PlaceQuery {
  key: string;
  /** Substrings that `locality` must contain. */
  localityTerms: string[];
  /** Empty when `key` is too short to forgive a typo. */
  typoVariants: string[];
}

/** Also lists the name with St, Saint or Sankt spelt in each of the ways in `saintSpellings`. */
function listKeys(name: string, saintSpellings: string[]): string[] {
  const words = foldText(name).split(' ');
  if (!words.includes('saint')) return [words.join('')];
  const respeltNames = saintSpellings.map((spelling) =>
    words.map((word) => (word === 'saint' ? spelling : word))
  );
  return [foldWords(name), ...respeltNames].map((nameWords) => nameWords.join(''));
}

export function buildPlaceKeys(place: Omit<PlaceRecord, 'sourceId'>): PlaceKeys {
  const words = foldWords(place.name);
  // Sankt is only an alternate key, or else the prefix "san" would match every Saint.
  const nameKeys = [...new Set(listKeys(place.name, ['saint', 'st']))];
  const allKeys = [place.name, ...(place.alternateNames ?? [])].flatMap((name) =>
    listKeys(name, ['saint', 'st', 'sankt'])
  );
  return {
    nameKeys,
    alternateKeys: [...new Set(allKeys)].filter((key) => key && !nameKeys.includes(key)),
    wordKeys: words.map((_, index) => words.slice(index).join('')).slice(1),
    locality: toWordPrefixes(`${place.region ?? ''} ${place.country ?? ''}`).join(''),
  };
}

function toWordPrefixes(text: string): string[] {
  return foldWords(text).map((word) => ` ${word}`);
}

function createPlaceQuery(name: string, locality = ''): PlaceQuery {
  const key = foldWords(name).join('');
  return {
    key,
    localityTerms: toWordPrefixes(locality),
    typoVariants: key.length < MIN_TYPO_KEY_LENGTH ? [] : listTypoVariants(key),
  };
}

/**
 * Lists the queries to try until one matches: `text` as a name, then as a name followed by a region
 * or country, which starts at the first comma or else is the last word.
 */
export function listPlaceQueries(text: string): PlaceQuery[] {
  const splitIndex = text.includes(',') ? text.indexOf(',') : text.trimEnd().lastIndexOf(' ');
  const queries = [createPlaceQuery(text)];
  if (splitIndex > 0)
    queries.push(createPlaceQuery(text.slice(0, splitIndex), text.slice(splitIndex)));
  return queries.filter((query) => query.key);
}

/** Returns pasted coordinates as a place, or null if `text` is not coordinates. */
export function parseCoordinatePlace(text: string): Place | null {
  const position = parseCoordinates(text);
  if (!position) return null;
  const name = [position.lat, position.lon]
    .map((degrees) => degrees.toFixed(COORDINATE_DECIMALS))
    .join(', ');
  return { name, ...position, region: null, country: null };
}

const keyCache = new WeakMap<PlaceRecord, PlaceKeys>();

function getPlaceKeys(place: PlaceRecord): PlaceKeys {
  const cachedKeys = keyCache.get(place);
  if (cachedKeys) return cachedKeys;
  const keys = buildPlaceKeys(place);
  keyCache.set(place, keys);
  return keys;
}

function findMatchingPlaces(
  places: readonly PlaceRecord[],
  { key, localityTerms, typoVariants }: PlaceQuery
): PlaceRecord[] {
  const filterPlaces = (isMatch: (keys: PlaceKeys) => boolean): PlaceRecord[] =>
    places
      .filter((place) => {
        const keys = getPlaceKeys(place);
        return isMatch(keys) && localityTerms.every((term) => keys.locality.includes(term));
      })
      .sort((a, b) => b.population - a.population || (a.sourceId < b.sourceId ? -1 : 1));
  const hasPrefix = (other: string): boolean => other.startsWith(key);

  const exactMatches = [
    ...filterPlaces(({ nameKeys }) => nameKeys.includes(key)),
    ...filterPlaces(({ alternateKeys }) => alternateKeys.includes(key)),
  ];
  const prefixMatches = filterPlaces(
    ({ nameKeys, wordKeys }) => nameKeys.some(hasPrefix) || wordKeys.some(hasPrefix)
  );
  if (exactMatches.length > 0 || typoVariants.length === 0)
    return [...exactMatches, ...prefixMatches];

  const typoPattern = new RegExp(`^(${typoVariants.join('|').replaceAll(WILDCARD, '.')})$`);
  const hasTypo = (other: string): boolean => typoPattern.test(other);
  return [
    ...prefixMatches,
    ...filterPlaces(({ nameKeys }) => nameKeys.some(hasTypo)),
    ...filterPlaces(({ alternateKeys }) => alternateKeys.some(hasTypo)),
  ];
}

/**
 * Ranks exact names, exact alternate names and prefixes, then, if no name is exact, names one typo
 * away. Within a rank the larger population comes first.
 */
export function searchPlaces(places: readonly PlaceRecord[], text: string): Place[] {
  const coordinatePlace = parseCoordinatePlace(text);
  if (coordinatePlace) return [coordinatePlace];

  for (const query of listPlaceQueries(text)) {
    const matches = [...new Set(findMatchingPlaces(places, query))].slice(0, MAX_PLACE_RESULTS);
    if (matches.length > 0) {
      return matches.map(({ name, lat, lon, region, country }) => ({
        name,
        lat,
        lon,
        region,
        country,
      }));
    }
  }
  return [];
}
