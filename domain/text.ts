import anyAscii from 'any-ascii';

const APOSTROPHE_PATTERN = /['`´‘’ʻʼ′\u00AD]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]+/u;
const LATIN_WORD_PATTERN = /^[\p{Script=Latin}\p{M}]+$/u;
const HAN_CHARACTERS_PATTERN = /\p{Script=Han}/gu;
const SINGLE_HAN_CHARACTER_PATTERN = /^\p{Script=Han}$/u;
const FOLDED_WORD_PATTERN = /^[a-z0-9]*$/;
const SAINT_SPELLINGS = ['saint', 'sankt', 'st'];

const MAX_PREFIX_ONLY_LENGTH = 2;
const TYPO_TERM_LENGTH = { min: 2, max: 30 };
// Two letters alone are one typo away from too many names.
const MIN_TYPO_QUERY_LENGTH = 3;
// A short term with a typo is part of too many unrelated names, so it must be a whole word.
const MAX_WHOLE_WORD_TYPO_LENGTH = 6;

/** Stands for any one character in a typo variant, as it does in SQL's LIKE. */
export const WILDCARD = '_';

export interface SearchTerm {
  /** Holds only a-z, 0-9, < and >, so it is safe inside a LIKE pattern or a regular expression. */
  text: string;
  /** True for one or two Latin letters, which match only the start of a word. */
  isPrefixOnly: boolean;
  allowsTypo: boolean;
}

/** In both columns every word has a space on either side. */
export interface SearchColumns {
  /** The folded name and alternate names, two spaces apart. */
  searchName: string;
  /** The distinct folded words and Han syllables of the names and the description. */
  searchText: string;
}

function splitWords(text: string): string[] {
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKC')
    .toLowerCase()
    .split(SEPARATOR_PATTERN);
}

function foldWord(word: string): string {
  if (FOLDED_WORD_PATTERN.test(word)) return word;
  return anyAscii(word)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Transliterates `text` to words of a-z and 0-9, dropping case, accents and punctuation. */
export function foldWords(text: string): string[] {
  return splitWords(text).map(foldWord).filter(Boolean);
}

/** Joins the folded words with single spaces, and spells St and Sankt as `saint`. */
export function foldText(text: string): string {
  return foldWords(text)
    .map((word) => (SAINT_SPELLINGS.includes(word) ? 'saint' : word))
    .join(' ');
}

/** The brackets keep the syllable of 湖, hu, from matching inside that of 黄, huang. */
function toDelimitedSyllable(hanCharacter: string): string {
  return `<${foldWord(hanCharacter)}>`;
}

/** Stores every spelling of Saint, so that a partly typed one matches too. */
function listIndexedWords(text: string): string[] {
  return foldWords(text).flatMap((word) =>
    SAINT_SPELLINGS.includes(word) ? SAINT_SPELLINGS : word
  );
}

function listHanSyllables(text: string): string[] {
  return (text.normalize('NFKC').match(HAN_CHARACTERS_PATTERN) ?? []).map(toDelimitedSyllable);
}

export function buildSearchColumns(area: {
  name: string;
  alternateNames: string[];
  description: string;
}): SearchColumns {
  const names = [area.name, ...area.alternateNames].map(listIndexedWords);
  const distinctWords = new Set([
    ...names.flat(),
    ...listIndexedWords(area.description),
    ...[area.name, ...area.alternateNames, area.description].flatMap(listHanSyllables),
  ]);
  return {
    searchName: names.map((words) => ` ${words.join(' ')} `).join(''),
    searchText: ` ${[...distinctWords].join(' ')} `,
  };
}

/** Returns no terms for an empty query, and null for punctuation alone, which matches nothing. */
export function parseSearchTerms(query: string): SearchTerm[] | null {
  const queryLength = foldWords(query).join('').length;
  const terms = [...new Set(splitWords(query))].flatMap((word) => {
    if (SINGLE_HAN_CHARACTER_PATTERN.test(word)) {
      return { text: toDelimitedSyllable(word), isPrefixOnly: false, allowsTypo: false };
    }
    const text = foldWord(word);
    const isPrefixOnly = text.length <= MAX_PREFIX_ONLY_LENGTH && LATIN_WORD_PATTERN.test(word);
    const allowsTypo =
      queryLength >= MIN_TYPO_QUERY_LENGTH &&
      text.length >= TYPO_TERM_LENGTH.min &&
      text.length <= TYPO_TERM_LENGTH.max;
    return text ? { text, isPrefixOnly, allowsTypo } : [];
  });
  return terms.length === 0 && query.trim() !== '' ? null : terms;
}

/** Swaps the characters at `index` and `index + 1`. */
export function transposeCharacters(text: string, index: number): string {
  return text.slice(0, index) + text.charAt(index + 1) + text.charAt(index) + text.slice(index + 2);
}

/** Lists `word` after each possible deletion, substitution, insertion and adjacent transposition. */
export function listTypoVariants(word: string): string[] {
  const variants = new Set([word + WILDCARD]);
  for (let index = 0; index < word.length; index += 1) {
    const prefix = word.slice(0, index);
    variants.add(prefix + word.slice(index + 1));
    variants.add(prefix + WILDCARD + word.slice(index + 1));
    variants.add(prefix + WILDCARD + word.slice(index));
    variants.add(transposeCharacters(word, index));
  }
  return [...variants];
}

/**
 * Returns what `searchName` must contain, give or take a typo: the term, between spaces if it must
 * be a whole word. Returns null for a term that allows no typo.
 */
export function getTypoTarget({ text, allowsTypo }: SearchTerm): string | null {
  if (!allowsTypo) return null;
  return text.length > MAX_WHOLE_WORD_TYPO_LENGTH ? text : ` ${text} `;
}

/** Lists the substrings of `searchName` that are one typo away from `term`. */
export function listTermCorrections(term: SearchTerm): string[] {
  const target = getTypoTarget(term);
  if (target === null) return [];
  return listTypoVariants(term.text).map((variant) => target.replace(term.text, variant));
}

export type TextMatcher = (columns: SearchColumns) => boolean;

/** Every term must be the start of any word, or any part of a name. */
export function createExactMatcher(terms: SearchTerm[]): TextMatcher {
  return ({ searchName, searchText }) =>
    terms.every(
      ({ text, isPrefixOnly }) =>
        searchText.includes(` ${text}`) || (!isPrefixOnly && searchName.includes(text))
    );
}

/** One term may match a name with one typo; the others must match exactly. */
export function createTypoMatcher(terms: SearchTerm[]): TextMatcher {
  const matchers = terms.flatMap((term): TextMatcher[] => {
    const corrections = listTermCorrections(term);
    if (corrections.length === 0) return [];
    const pattern = new RegExp(corrections.join('|').replaceAll(WILDCARD, '.'));
    const matchOtherTerms = createExactMatcher(terms.filter((other) => other.text !== term.text));
    return [(columns) => pattern.test(columns.searchName) && matchOtherTerms(columns)];
  });
  return (columns) => matchers.some((matchText) => matchText(columns));
}
