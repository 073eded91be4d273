import { findCellRange, findFinestZoom } from '@ferngate/domain/grid';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import type { AreaFilter } from '@ferngate/domain/schemas/search';
import { getTypoTarget, transposeCharacters, type SearchTerm } from '@ferngate/domain/text';
import { FLAG_BITS, listRequiredFlags } from './flags';

// Builds tsquery values over the lexemes of the SQL function build_search_tokens. Each selects a
// superset of the matches, which the statement's filter then narrows.

const CELL_TOKEN_ZOOMS = [10, 8, 5];
const WORLD_TOKEN_ZOOM = 2;
const MAX_CELL_TOKEN_COUNT = 12;
const WORD_PREFIX_LENGTH = { short: 2, long: 4 };
const TRIGRAM_LENGTH = 3;
// More conditions than this cost GIN more than the rows that they exclude.
const MAX_TERM_COUNT = 4;
const MAX_SUBSTRING_LENGTH = 12;

function requireAll(queries: string[]): string {
  return `(${[...new Set(queries)].join('&')})`;
}

function requireAny(queries: string[]): string {
  return `(${[...new Set(queries)].join('|')})`;
}

function buildNameSubstringQuery(text: string): string {
  if (text.length < TRIGRAM_LENGTH) return `'n${text}':*`;
  const trigramCount = Math.min(text.length, MAX_SUBSTRING_LENGTH) - TRIGRAM_LENGTH + 1;
  return requireAll(
    Array.from(
      { length: trigramCount },
      (_, index) => `'n${text.slice(index, index + TRIGRAM_LENGTH)}'`
    )
  );
}

function buildTermQuery({ text, isPrefixOnly }: SearchTerm): string {
  const hasOwnToken =
    text.length === WORD_PREFIX_LENGTH.short || text.length >= WORD_PREFIX_LENGTH.long;
  const wordQuery = hasOwnToken ? `'w${text.slice(0, WORD_PREFIX_LENGTH.long)}'` : `'w${text}':*`;
  return isPrefixOnly ? wordQuery : requireAny([wordQuery, buildNameSubstringQuery(text)]);
}

/** A typo leaves one half of the term intact, unless it transposes the two middle characters. */
function buildTypoQuery(term: SearchTerm): string {
  const target = getTypoTarget(term);
  if (target === null) return buildTermQuery(term);
  const middle = Math.floor(target.length / 2);
  const substrings = [
    target.slice(0, middle),
    target.slice(middle),
    transposeCharacters(target, middle - 1),
  ];
  return requireAny([buildTermQuery(term), ...substrings.map(buildNameSubstringQuery)]);
}

/** Returns null for a filter that every area passes. */
export function buildFilterTokenQuery(
  filter: AreaFilter,
  terms: SearchTerm[],
  allowsTypo: boolean
): string | null {
  const queries = terms
    .toSorted((left, right) => right.text.length - left.text.length)
    .slice(0, MAX_TERM_COUNT)
    .map(allowsTypo ? buildTypoQuery : buildTermQuery);
  queries.push(...listRequiredFlags(filter).map((name) => `f${FLAG_BITS[name]}`));
  if (filter.types.length > 0)
    queries.push(requireAny(filter.types.map((type) => `f${FLAG_BITS[type]}`)));
  if (filter.minRating > 0) queries.push(`r${Math.max(1, Math.floor(filter.minRating))}`);
  return queries.length > 0 ? requireAll(queries) : null;
}

export function buildCellTokenQuery(boxes: Bbox[]): string {
  const finestZoom = findFinestZoom(boxes, MAX_CELL_TOKEN_COUNT);
  const zoom = CELL_TOKEN_ZOOMS.find((tokenZoom) => tokenZoom <= finestZoom) ?? WORLD_TOKEN_ZOOM;
  const tokens: string[] = [];
  for (const { minX, minY, maxX, maxY } of boxes.map((box) => findCellRange(box, zoom))) {
    for (let x = minX; x <= maxX; x += 1) {
      for (let y = minY; y <= maxY; y += 1) tokens.push(`c${zoom}x${x}y${y}`);
    }
  }
  return requireAny(tokens);
}
