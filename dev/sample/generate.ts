import { getCompassPoint } from '@ferngate/domain/compass';
import {
  VISIT_FACTS,
  type AreaDetails,
  type AreaType,
  type VisitFact,
} from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { EntranceCreate, EntranceKind } from '@ferngate/domain/schemas/entrance';
import type { Ring } from '@ferngate/domain/schemas/geometry';
import { generatePosition, generateRing } from './outline';
import { Random, type Weights } from './random';
import { planRegions, type Region } from './regions';
import { generateCommentText, generateDescription, generateName } from './text';

export const SAMPLE_SOURCE = 'sample';
export const SAMPLE_CREDIT = 'Made-up sample data. This place does not exist.';

export const SAMPLE_MEMBERS = Array.from({ length: 200 }, (_, index) => ({
  id: `5a3b1e00-0000-4000-8000-${String(index + 1).padStart(12, '0')}`,
  email: `sample-${index + 1}@example.invalid`,
  displayName: `Sample member ${index + 1}`,
}));

const TYPE_WEIGHTS: Weights<AreaType> = {
  park: 28,
  forest: 24,
  water: 17,
  meadow: 12,
  reserve: 11,
  other: 5,
  rock: 3,
};
const TYPICAL_RADIUS_M: Record<AreaType, number> = {
  forest: 900,
  reserve: 800,
  water: 450,
  meadow: 400,
  other: 400,
  park: 300,
  rock: 200,
};
const FACT_PROBABILITIES: Record<VisitFact, number> = {
  dogs: 0.35,
  picnic: 0.25,
  toilets: 0.15,
  wheelchair: 0.12,
  playground: 0.08,
  swimming: 0.25,
  fee: 0.02,
};
const ENTRANCE_KIND_WEIGHTS: Weights<EntranceKind> = {
  footpath: 50,
  parking: 22,
  gate: 18,
  transit: 10,
};
const ENTRANCE_NOUNS: Record<EntranceKind, string> = {
  footpath: 'path',
  parking: 'car park',
  gate: 'gate',
  transit: 'bus stop',
};
const ENTRANCE_COUNTS = [1, 1, 2, 2, 2, 3, 3, 4, 5];
const FIRST_TIME_MS = Date.UTC(2024, 0, 1);
const LAST_TIME_MS = Date.UTC(2026, 0, 1);

export interface SampleOptions {
  areaCount: number;
  seed: number;
}

export const DEV_SAMPLE: SampleOptions = { areaCount: 20_000, seed: 1 };

/** One member's rating of an area, with the comment that they left. */
interface SampleReview {
  userId: string;
  stars: number;
  comment: { id: string; text: string } | null;
  createdAt: string;
}

export interface SampleArea extends AreaDetails {
  id: string;
  ring: Ring;
  entrances: EntranceCreate[];
  reviews: SampleReview[];
  createdAt: string;
}

/** Spreads the entrances evenly over the vertices of `ring`. A few areas get none. */
function generateEntrances(random: Random, centre: LatLon, ring: Ring): EntranceCreate[] {
  if (random.nextBoolean(0.04)) return [];
  const vertexStep = Math.ceil((ring.length - 1) / random.pickItem(ENTRANCE_COUNTS));
  return ring
    .slice(1)
    .filter((_, index) => index % vertexStep === 0)
    .map(([lon, lat]) => {
      const kind = random.pickWeighted(ENTRANCE_KIND_WEIGHTS);
      const label = `${getCompassPoint(centre, { lat, lon })} ${ENTRANCE_NOUNS[kind]}`;
      return { id: random.nextUuid(), lat, lon, kind, label };
    });
}

/** Most rated areas have a few ratings, and a few have dozens. */
function generateReviews(random: Random, areaTimeMs: number): SampleReview[] {
  if (random.nextBoolean(0.4)) return [];
  const reviewCount = Math.floor(1 / random.nextFloat(0.015, 0.8));
  const firstMemberIndex = random.nextInteger(0, SAMPLE_MEMBERS.length - reviewCount);
  const meanStars = 4.8 - 2.8 * random.nextFloat() ** 1.5;

  const commentTexts = new Set<string>();
  return SAMPLE_MEMBERS.slice(firstMemberIndex, firstMemberIndex + reviewCount).map((member) => {
    const stars = Math.min(5, Math.max(1, Math.round(meanStars + random.nextFloat(-1.2, 1.2))));
    const text = generateCommentText(random, stars);
    const hasComment = random.nextBoolean(0.4) && !commentTexts.has(text);
    if (hasComment) commentTexts.add(text);
    return {
      userId: member.id,
      stars,
      comment: hasComment ? { id: random.nextUuid(), text } : null,
      createdAt: new Date(random.nextFloat(areaTimeMs, LAST_TIME_MS)).toISOString(),
    };
  });
}

function generateFacts(random: Random, type: AreaType): VisitFact[] {
  return VISIT_FACTS.filter(
    (fact) =>
      (fact !== 'swimming' || type === 'water') && random.nextBoolean(FACT_PROBABILITIES[fact])
  );
}

function generateArea(random: Random, region: Region): SampleArea {
  const type = random.pickWeighted(TYPE_WEIGHTS);
  const centre = generatePosition(random, region);
  // Smaller outlines where the region is crowded, so that few of them overlap.
  const maxRadiusM = (0.3 * region.radiusM) / Math.sqrt(region.areaCount);
  const radiusM = Math.min(TYPICAL_RADIUS_M[type], maxRadiusM) * random.nextFloat(0.4, 1.5);
  const ring = generateRing(random, centre, radiusM);
  const createdAtMs = random.nextFloat(FIRST_TIME_MS, LAST_TIME_MS);
  return {
    id: random.nextUuid(),
    name: generateName(random, type),
    type,
    description: generateDescription(random, type),
    facts: generateFacts(random, type),
    ring,
    entrances: generateEntrances(random, centre, ring),
    reviews: generateReviews(random, createdAtMs),
    createdAt: new Date(createdAtMs).toISOString(),
  };
}

/** Yields exactly `areaCount` areas, the same ones for the same options. */
export function* generateAreas({ areaCount, seed }: SampleOptions): Generator<SampleArea> {
  const random = new Random(seed);
  for (const region of planRegions(areaCount)) {
    for (let index = 0; index < region.areaCount; index++) yield generateArea(random, region);
  }
}
