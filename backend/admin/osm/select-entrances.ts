import { measureDistanceM } from '@ferngate/domain/geometry';
import type { EntranceFields, EntranceKind } from '@ferngate/domain/schemas/entrance';

export const MAX_DERIVED_ENTRANCES = 12;

// A second car park or stop must save a longer walk than it adds by lying away from the outline.
const DISTANCE_PENALTY = 4;
// Among equally good candidates, one with a name is easier to find.
const NAME_BONUS_M = 20;

const KIND_RULES: { kind: EntranceKind; maxCount: number; minSpacingM: number }[] = [
  { kind: 'gate', maxCount: MAX_DERIVED_ENTRANCES, minSpacingM: 30 },
  { kind: 'footpath', maxCount: MAX_DERIVED_ENTRANCES, minSpacingM: 60 },
  { kind: 'parking', maxCount: 4, minSpacingM: 150 },
  { kind: 'transit', maxCount: 3, minSpacingM: 150 },
];
// A path that crosses the outline this close to a gate goes through that gate.
const SAME_OPENING_DISTANCE_M = 20;

export interface EntranceCandidate extends EntranceFields {
  elementId: string;
  /** From the outline, and 0 inside it. */
  distanceM: number;
}

function measureGapM(candidate: EntranceCandidate, others: EntranceCandidate[]): number {
  return Math.min(...others.map((other) => measureDistanceM(candidate, other)));
}

/** Returns the candidate that adds most to `selected`, or undefined if none is worth adding. */
function findNextEntrance(
  candidates: EntranceCandidate[],
  selected: EntranceCandidate[],
  { kind, maxCount, minSpacingM }: (typeof KIND_RULES)[number]
): EntranceCandidate | undefined {
  const sameKind = selected.filter((entrance) => entrance.kind === kind);
  if (sameKind.length >= maxCount) return undefined;
  const gates =
    kind === 'footpath' ? candidates.filter((candidate) => candidate.kind === 'gate') : [];

  let best: { candidate: EntranceCandidate; score: number } | undefined;
  for (const candidate of candidates) {
    if (candidate.kind !== kind || measureGapM(candidate, gates) <= SAME_OPENING_DISTANCE_M)
      continue;
    const gapM = sameKind.length > 0 ? measureGapM(candidate, sameKind) : 0;
    const benefitM = gapM - DISTANCE_PENALTY * candidate.distanceM;
    if (sameKind.length > 0 && benefitM < minSpacingM) continue;
    const score = benefitM + (candidate.label ? NAME_BONUS_M : 0);
    if (!best || score > best.score) best = { candidate, score };
  }
  return best?.candidate;
}

/**
 * Selects entrances that are spread around the area. The kinds take turns, so each kind that was
 * found gets its nearest candidate, and then the ones farthest from those already selected.
 */
export function selectEntrances(candidates: EntranceCandidate[]): EntranceCandidate[] {
  const selected: EntranceCandidate[] = [];
  const turns = [...KIND_RULES];
  for (
    let rule = turns.shift();
    rule && selected.length < MAX_DERIVED_ENTRANCES;
    rule = turns.shift()
  ) {
    const entrance = findNextEntrance(candidates, selected, rule);
    if (!entrance) continue;
    selected.push(entrance);
    turns.push(rule);
  }
  return selected;
}
