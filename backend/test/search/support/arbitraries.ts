import { AREA_TYPES, VISIT_FACTS } from '@ferngate/domain/schemas/area';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import { SORT_ORDERS, type SearchQuery, type ViewportQuery } from '@ferngate/domain/schemas/search';
import { wrapLongitude } from '@ferngate/domain/viewport';
import fc from 'fast-check';
import { DESCRIPTION_WORDS, movePointWrapped, NAME_WORDS, RARE_WORDS, REGIONS } from './dataset';

/** Mostly `defaultValue`, so that the combined filters still match something. */
function preferDefault<Value>(defaultValue: Value, arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof({ weight: 4, arbitrary: fc.constant(defaultValue) }, { weight: 1, arbitrary });
}

const wordArbitrary = fc
  .tuple(fc.constantFrom(...NAME_WORDS, ...RARE_WORDS, ...DESCRIPTION_WORDS), fc.nat(9))
  .chain(([word, offset]) => {
    const [head, tail] = [word.slice(0, offset % word.length), word.slice(offset % word.length)];
    const swapped = head + tail.charAt(1) + tail.charAt(0) + tail.slice(2);
    return fc.constantFrom(
      word,
      head,
      tail,
      swapped,
      head + tail.slice(1),
      `${head}x${tail}`,
      `${head}x${tail.slice(1)}`
    );
  });

const filterArbitraries = {
  query: fc.array(wordArbitrary, { maxLength: 2 }).map((words) => words.join(' ').trim()),
  types: preferDefault([], fc.subarray([...AREA_TYPES])),
  minRating: preferDefault(0, fc.constantFrom(0.5, 3, 3.5, 4.5, 5)),
  parkingOnly: preferDefault(false, fc.constant(true)),
  transitOnly: preferDefault(false, fc.constant(true)),
  facts: preferDefault([], fc.subarray([...VISIT_FACTS], { maxLength: 2 })),
};

const centreArbitrary = fc
  .tuple(
    fc.oneof(
      ...REGIONS.map(({ centre, areaCount }) => ({
        weight: areaCount + 200,
        arbitrary: fc.constant(centre),
      }))
    ),
    fc.nat(60_000),
    fc.nat(359)
  )
  .map(([centre, distanceM, bearing]) => movePointWrapped(centre, distanceM, bearing));

export const searchQueryArbitrary: fc.Arbitrary<SearchQuery> = fc.record({
  ...filterArbitraries,
  centre: centreArbitrary,
  radiusKm: fc.integer({ min: 1, max: 100 }),
  sort: fc.constantFrom(...SORT_ORDERS),
  page: preferDefault(1, fc.integer({ min: 2, max: 12 })),
});

const bboxArbitrary = fc
  .tuple(
    centreArbitrary,
    fc.constantFrom(0.05, 0.3, 0.5, 1, 3, 30, 179.99),
    fc.constantFrom(-360, 0, 360, 'wrapped')
  )
  .map(([{ lat, lon }, halfSpan, shift]): Bbox => {
    const toLongitude = (value: number) =>
      shift === 'wrapped' ? wrapLongitude(value) : value + shift;
    return [
      toLongitude(lon - halfSpan),
      Math.max(-90, lat - halfSpan),
      toLongitude(lon + halfSpan),
      Math.min(90, lat + halfSpan),
    ];
  });

export const viewportQueryArbitrary: fc.Arbitrary<ViewportQuery> = fc.record({
  ...filterArbitraries,
  bbox: bboxArbitrary,
});

export function buildAreasPath(query: SearchQuery | ViewportQuery) {
  const parameters =
    'centre' in query ? { ...query, centre: [query.centre.lat, query.centre.lon] } : query;
  return `/areas?${new URLSearchParams(Object.entries(parameters).map(([name, value]): [string, string] => [name, String(value)]))}`;
}
