import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildSearchColumns,
  createExactMatcher,
  createTypoMatcher,
  foldText,
  parseSearchTerms,
} from '../text';
import { MATCHING_NAMES, SHORT_TYPO_NAMES, SYNTAX_QUERIES } from './text-cases';

function matchExactly(query: string, name: string, description = '') {
  const terms = parseSearchTerms(query);
  return (
    terms !== null &&
    createExactMatcher(terms)(buildSearchColumns({ name, alternateNames: [], description }))
  );
}

function matchWithTypo(query: string, name: string, description = '') {
  const terms = parseSearchTerms(query);
  return (
    terms !== null &&
    createTypoMatcher(terms)(buildSearchColumns({ name, alternateNames: [], description }))
  );
}

test.each(MATCHING_NAMES)('%s matches %s', (query, name) => {
  expect(matchExactly(query, name)).toBe(true);
});

test.each(SYNTAX_QUERIES)('%s is not a pattern', (query) => {
  expect(matchExactly(query, 'Łódź Lake')).toBe(false);
});

test('a term matches any part of a name', () => {
  expect(matchExactly('wald', 'Schwarzwald')).toBe(true);
});

test('a term matches only the start of a word in the description', () => {
  expect(matchExactly('board', 'Fen', 'A long boardwalk.')).toBe(true);
  expect(matchExactly('walk', 'Fen', 'A long boardwalk.')).toBe(false);
});

test('two Latin letters match only the start of a word', () => {
  expect(matchExactly('la', 'Blue Lake')).toBe(true);
  expect(matchExactly('ak', 'Blue Lake')).toBe(false);
});

test.each(['黄山', '水库', 'Church Hill'])('one Han character does not match inside %s', (name) => {
  expect(matchExactly('湖', name)).toBe(false);
});

test('searchName holds only the folded name, which imports compare', () => {
  const columns = buildSearchColumns({ name: '西湖', alternateNames: [], description: '' });
  expect(columns.searchName).toBe(' xihu ');
});

test('every term must match', () => {
  expect(matchExactly('blue pond', 'Blue Lake')).toBe(false);
});

test('St stays a prefix of other words, and Saint does not become one', () => {
  expect(matchExactly('st', 'Stone Wood')).toBe(true);
  expect(matchExactly('saint', 'Stone Wood')).toBe(false);
});

test.each(['rugeller', 'rugggeller', 'ruggaller', 'rugegller', 'ruggeller reit', 'ruggellerriet'])(
  '%s is one typo away from Ruggeller Riet',
  (query) => {
    expect(matchWithTypo(query, 'Ruggeller Riet')).toBe(true);
  }
);

test.each([
  ['two typos in a word', 'rugaler'],
  ['a typo in each of two words', 'rugeller reit'],
  ['a typo in a short part of a word', 'gelx'],
  ['a typo in a word of the description', 'boardwlak'],
])('%s does not match', (_, query) => {
  expect(matchWithTypo(query, 'Ruggeller Riet', 'A long boardwalk.')).toBe(false);
});

test.each(SHORT_TYPO_NAMES)('%s is one typo away from %s', (query, name) => {
  expect(matchWithTypo(query, name)).toBe(true);
});

test('a query of two letters allows no typo', () => {
  expect(matchWithTypo('ak', 'Oak')).toBe(false);
});

test('foldText spells St and Sankt as saint', () => {
  expect(['St. Gallen', 'Sankt Gallen', 'SAINT-GALLEN'].map(foldText)).toEqual(
    Array(3).fill('saint gallen')
  );
});

test('any text folds to words of a-z and 0-9', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(foldText(text)).toMatch(/^([a-z0-9]+( [a-z0-9]+)*)?$/);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('composed and decomposed accents fold alike', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
