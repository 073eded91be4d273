import { measureDistanceM } from '@ferngate/domain/geometry';
import type { EntranceFields, EntranceKind } from '@ferngate/domain/schemas/entrance';

const MAX_DERIVED_ENTRANCES = 12;
// A second car park or stop must save a longer walk than it adds by lying away from the outline.
const DISTANCE_PENALTY = 4;
// Among equally good candidates, one with a name is easier to find.
const NAME_BONUS_M = 20;
// The opening nearest to a selected car park or stop outranks every other.
const TRAILHEAD_BONUS_M = 1_000_000;
// A path that crosses the outline this close to a gate goes through that gate.
const SAME_OPENING_DISTANCE_M = 20;
// Spacing grows with the area, so a path that weaves along a large outline counts once.
const SPACING_PER_DIAGONAL = 0.1;

interface KindRule {
  kind: EntranceKind;
  maxCount: number;
  minSpacingM: number;
}

const KIND_RULES: KindRule[] = [
  { kind: 'parking', maxCount: 4, minSpacingM: 150 },
  { kind: 'transit', maxCount: 3, minSpacingM: 150 },
  { kind: 'gate', maxCount: MAX_DERIVED_ENTRANCES, minSpacingM: 30 },
  { kind: 'footpath', maxCount: MAX_DERIVED_ENTRANCES, minSpacingM: 60 },
];

export interface EntranceCandidate extends EntranceFields {
  elementId: string;
  /** From the outline, and 0 inside it. */
  distanceM: number;
}

function isOpening({ kind }: EntranceCandidate): boolean {
  return kind === 'gate' || kind === 'footpath';
}

function measureGapM(candidate: EntranceCandidate, others: EntranceCandidate[]): number {
  return others.reduce(
    (gapM, other) => Math.min(gapM, measureDistanceM(candidate, other)),
    Infinity
  );
}

function dropPathsThroughGates(candidates: EntranceCandidate[]): EntranceCandidate[] {
  const gates = candidates.filter(({ kind }) => kind === 'gate');
  return candidates.filter(
    (candidate) =>
      candidate.kind !== 'footpath' || measureGapM(candidate, gates) > SAME_OPENING_DISTANCE_M
  );
}

function findNearestOpening(
  origin: EntranceCandidate,
  candidates: EntranceCandidate[]
): EntranceCandidate | undefined {
  const openings = candidates.filter(isOpening);
  const gapM = measureGapM(origin, openings);
  return openings.find((opening) => measureDistanceM(origin, opening) === gapM);
}

/** Returns the candidate that adds most to `selected`, or undefined if none is worth adding. */
function findNextEntrance(
  candidates: EntranceCandidate[],
  selected: EntranceCandidate[],
  trailheads: Set<EntranceCandidate | undefined>,
  { kind, maxCount, minSpacingM }: KindRule
): EntranceCandidate | undefined {
  const sameKind = selected.filter((entrance) => entrance.kind === kind);
  if (sameKind.length >= maxCount) return undefined;

  let best: { candidate: EntranceCandidate; score: number } | undefined;
  for (const candidate of candidates) {
    if (candidate.kind !== kind) continue;
    const gapM = sameKind.length > 0 ? measureGapM(candidate, sameKind) : 0;
    const benefitM = gapM - DISTANCE_PENALTY * candidate.distanceM;
    if (sameKind.length > 0 && benefitM < minSpacingM) continue;
    const score =
      benefitM +
      (candidate.label ? NAME_BONUS_M : 0) +
      (trailheads.has(candidate) ? TRAILHEAD_BONUS_M : 0);
    if (!best || score > best.score) best = { candidate, score };
  }
  return best?.candidate;
}

/**
 * Selects entrances that are spread around an area whose bounding box has the diagonal `diagonalM`.
 * The kinds take turns: each gets its nearest candidate, then those farthest from its earlier ones.
 */
export function selectEntrances(
  allCandidates: EntranceCandidate[],
  diagonalM: number
): EntranceCandidate[] {
  const candidates = dropPathsThroughGates(allCandidates);
  const selected: EntranceCandidate[] = [];
  const trailheads = new Set<EntranceCandidate | undefined>();
  const queue = KIND_RULES.map((rule) => ({
    ...rule,
    minSpacingM: Math.max(rule.minSpacingM, SPACING_PER_DIAGONAL * diagonalM),
  }));

  for (
    let rule = queue.shift();
    rule && selected.length < MAX_DERIVED_ENTRANCES;
    rule = queue.shift()
  ) {
    const entrance = findNextEntrance(candidates, selected, trailheads, rule);
    if (!entrance) continue;
    selected.push(entrance);
    if (!isOpening(entrance)) trailheads.add(findNearestOpening(entrance, candidates));
    queue.push(rule);
  }
  // Repeated labels are numbered in this order.
  return selected.sort((a, b) => a.lon - b.lon);
}
