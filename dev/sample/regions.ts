import { measureDistanceM } from '@ferngate/domain/geometry';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { DENSE_CENTRES, SPARSE_CENTRES } from './centres';
import { TOWNS } from './towns';

const DENSE_SHARE = 0.04;
const SPARSE_SHARE = 0.0002;
const WIDE_RADIUS_M = 100_000;
const TOWN_RADIUS_M = 18_000;
const MEAN_AREAS_PER_TOWN = 16;
// A town with ten times the population has twice the areas.
const POPULATION_EXPONENT = 0.3;

/** A disc that holds `areaCount` areas. */
export interface Region {
  centre: LatLon;
  radiusM: number;
  areaCount: number;
}

function planWideRegions(centres: readonly LatLon[], areaCount: number): Region[] {
  return centres.map((centre) => ({
    centre,
    radiusM: WIDE_RADIUS_M,
    areaCount: Math.floor(areaCount),
  }));
}

/** Shares `areaCount` among the capitals and the largest towns outside the wide regions. */
function planTownRegions(areaCount: number, wideRegions: Region[]): Region[] {
  const towns = TOWNS.toSorted(
    (a, b) => Number(b.isCapital) - Number(a.isCapital) || b.population - a.population
  )
    .slice(0, Math.ceil(areaCount / MEAN_AREAS_PER_TOWN))
    .filter((town) =>
      wideRegions.every(({ centre, radiusM }) => measureDistanceM(centre, town) > radiusM)
    );

  let remainingCount = areaCount;
  let remainingWeight = towns.reduce(
    (sum, town) => sum + town.population ** POPULATION_EXPONENT,
    0
  );
  return towns.toReversed().map((town) => {
    const weight = town.population ** POPULATION_EXPONENT;
    const townAreaCount = Math.round((remainingCount * weight) / remainingWeight);
    remainingCount -= townAreaCount;
    remainingWeight -= weight;
    return { centre: town, radiusM: TOWN_RADIUS_M, areaCount: townAreaCount };
  });
}

/** Returns regions whose counts add up to exactly `areaCount`. */
export function planRegions(areaCount: number): Region[] {
  const wideRegions = [
    ...planWideRegions(DENSE_CENTRES, areaCount * DENSE_SHARE),
    ...planWideRegions(SPARSE_CENTRES, areaCount * SPARSE_SHARE),
  ];
  const wideAreaCount = wideRegions.reduce((sum, region) => sum + region.areaCount, 0);
  return [...wideRegions, ...planTownRegions(areaCount - wideAreaCount, wideRegions)];
}
