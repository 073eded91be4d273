import {
  containsPoint,
  measureDistanceM,
  measureDistanceToOutlineM,
  toLatLon,
} from '@ferngate/domain/geometry';
import type { Area } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import {
  mergeCandidateQuerySchema,
  type MergeCandidate,
} from '@ferngate/domain/schemas/moderation';
import { foldWords } from '@ferngate/domain/text';
import { getVisibleArea, toAreaResponse } from '../areas';
import { createFakeRouter, parseQuery, requireMember } from '../context';
import { filterValues } from '../state';

const MAX_CANDIDATE_COUNT = 10;
const MAX_CENTROID_DISTANCE_M = 30_000;
const MAX_SIMILAR_NAME_DISTANCE_M = 10_000;
const MAX_OTHER_NAME_DISTANCE_M = 1000;

function listProbePoints(area: Area): LatLon[] {
  return [area.interiorPoint, ...area.sketch.map(toLatLon)];
}

/** Approximates the server: it compares vertices in place of outlines, and first words in place of trigrams. */
function compareAreas(area: Area, other: Area): MergeCandidate {
  const probes = [
    ...listProbePoints(area).map((point) => ({ point, outline: other.geometry })),
    ...listProbePoints(other).map((point) => ({ point, outline: area.geometry })),
  ];
  return {
    area: other,
    overlaps: probes.some(({ point, outline }) => containsPoint(outline, point)),
    hasSimilarName: foldWords(area.name)[0] === foldWords(other.name)[0],
    distanceM: Math.min(
      ...probes.map(({ point, outline }) => measureDistanceToOutlineM(outline, point))
    ),
  };
}

function scoreCandidate({ overlaps, hasSimilarName }: MergeCandidate): number {
  return Number(overlaps) + Number(hasSimilarName);
}

export const mergeCandidateRoutes = createFakeRouter();

mergeCandidateRoutes.get('/moderation/merge-candidates', (c) => {
  const { state } = c.var;
  const moderator = requireMember(c, 'moderator');
  const area = getVisibleArea(state, moderator, parseQuery(c, mergeCandidateQuerySchema).areaId);
  const items = filterValues(state.areas, (other) => other !== area && other.status === 'active')
    .filter((other) => measureDistanceM(area.centroid, other.centroid) <= MAX_CENTROID_DISTANCE_M)
    .map((other) => compareAreas(area, toAreaResponse(moderator, other)))
    .filter(
      ({ hasSimilarName, distanceM }) =>
        distanceM <= (hasSimilarName ? MAX_SIMILAR_NAME_DISTANCE_M : MAX_OTHER_NAME_DISTANCE_M)
    )
    .sort((a, b) => scoreCandidate(b) - scoreCandidate(a) || a.distanceM - b.distanceM)
    .slice(0, MAX_CANDIDATE_COUNT);
  return c.json({ items, nextPage: null });
});
