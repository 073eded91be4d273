import { AREA_TYPES } from '@ferngate/domain/schemas/area';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import type { AreaFilter } from '@ferngate/domain/schemas/search';
import { listTermCorrections, parseSearchTerms, type SearchTerm } from '@ferngate/domain/text';
import { sql, type SQL } from 'drizzle-orm';
import { SEARCH_TOKENS } from '../../db/schema/area-index';
import { listRequiredFlags, toFlagMask } from './flags';
import type { RequestColumns } from './statement';
import { buildCellTokenQuery, buildFilterTokenQuery } from './tokens';

export type TextMode = 'none' | 'exact' | 'typo';

/** One attempt to match a filter. */
export interface FilterPass {
  filter: AreaFilter;
  terms: SearchTerm[];
  textMode: TextMode;
  /** Null if every area passes. */
  tokenQuery: string | null;
}

const ATTRIBUTE_CONDITION = sql`
  flags & request.type_mask <> 0
  and flags & request.required_mask = request.required_mask
  and rating_avg >= request.min_rating`;

const UNMATCHED_TERMS = sql`
  select from (
    select unnest(request.name_patterns) as name_pattern, unnest(request.word_patterns) as word_pattern
  ) term
  where search_name not like name_pattern and search_text not like word_pattern`;

/** The LIKE ALL and LIKE ANY tests are redundant, but spare most rows the slower subqueries. */
export const FILTER_CONDITIONS: Record<TextMode, SQL> = {
  none: ATTRIBUTE_CONDITION,
  exact: sql`${ATTRIBUTE_CONDITION} and case when search_text like all(request.name_patterns) then
    not exists (${UNMATCHED_TERMS})
  end`,
  typo: sql`${ATTRIBUTE_CONDITION} and case when search_name like any(request.corrections) then
    exists (
      select from unnest(request.corrections, request.corrected_patterns) typo(correction, corrected_pattern)
      where search_name like correction
        and not exists (${UNMATCHED_TERMS} and name_pattern <> corrected_pattern)
    )
  end`,
};

/** GIN skips through one condition's entries by the other's only if they are separate scan keys. */
export const TOKEN_CANDIDATES = sql`(
  select * from area_search
  where ${SEARCH_TOKENS} @@ request.cell_tokens and ${SEARCH_TOKENS} @@ request.filter_tokens
  offset 0
) candidates`;

/** Lists the passes to try in order, until one matches something. */
export function listFilterPasses(filter: AreaFilter): FilterPass[] {
  const terms = parseSearchTerms(filter.query);
  if (!terms) return [];
  const textModes: TextMode[] = [terms.length === 0 ? 'none' : 'exact'];
  if (terms.some((term) => term.allowsTypo)) textModes.push('typo');
  return textModes.map((textMode) => ({
    filter,
    terms,
    textMode,
    tokenQuery: buildFilterTokenQuery(filter, terms, textMode === 'typo'),
  }));
}

function toWordPattern(term: SearchTerm): string {
  return `% ${term.text}%`;
}

function toNamePattern(term: SearchTerm): string {
  return term.isPrefixOnly ? toWordPattern(term) : `%${term.text}%`;
}

/** The request columns that `FILTER_CONDITIONS` reads. */
export function buildFilterColumns({ filter, terms, textMode }: FilterPass): RequestColumns {
  const columns: RequestColumns = {
    type_mask: ['int', toFlagMask(filter.types.length > 0 ? filter.types : AREA_TYPES)],
    required_mask: ['int', toFlagMask(listRequiredFlags(filter))],
    min_rating: ['float8', filter.minRating],
  };
  if (textMode !== 'none') {
    columns.name_patterns = ['text[]', terms.map(toNamePattern)];
    columns.word_patterns = ['text[]', terms.map(toWordPattern)];
  }
  if (textMode === 'typo') {
    const typos = terms.flatMap((term) =>
      listTermCorrections(term).map((correction) => ({ term, correction }))
    );
    columns.corrections = ['text[]', typos.map(({ correction }) => `%${correction}%`)];
    columns.corrected_patterns = ['text[]', typos.map(({ term }) => toNamePattern(term))];
  }
  return columns;
}

/** The request columns that `TOKEN_CANDIDATES` reads. */
export function buildTokenColumns(pass: FilterPass, boxes: Bbox[]): RequestColumns {
  const cellQuery = buildCellTokenQuery(boxes);
  return {
    cell_tokens: ['tsquery', cellQuery],
    filter_tokens: ['tsquery', pass.tokenQuery ?? cellQuery],
  };
}

export function formatBox([west, south, east, north]: Bbox): string {
  return `(${west},${south}),(${east},${north})`;
}
