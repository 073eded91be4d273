import {
  containsPoint,
  createPolygon,
  findCentroid,
  findInteriorPoint,
  measureDistanceM,
  measureDistanceToOutlineM,
  measureSizeM2,
  movePoint,
  toPosition,
} from '@ferngate/domain/geometry';
import { findOutlineViolation, listDistinctVertices } from '@ferngate/domain/outline-rules';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { sql, type SQL } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { toGeometrySql, toPointSql } from '../db/column-types';
import { createTestDatabase } from './support/database';

const { db, drop } = await createTestDatabase();
afterAll(drop);

const SEED = 4;

async function selectValue(expression: SQL) {
  const { rows } = await db.execute(sql`select ${expression} as value`);
  return rows[0].value;
}

function assertProperty<Value>(
  arbitrary: fc.Arbitrary<Value>,
  assertion: (value: Value) => Promise<void>,
  numRuns = 150
) {
  return fc.assert(fc.asyncProperty(arbitrary, assertion), { seed: SEED, numRuns });
}

/** Vertices on a 5 × 5 grid, where repeated, touching and collinear ones are frequent. */
function generateGridOutlines(origin: LatLon) {
  const gridIndex = fc.integer({ min: 0, max: 4 });
  return fc
    .record({
      // A power of two makes collinear vertices exactly so, and 0.01 only nearly so.
      step: fc.constantFrom(1 / 128, 0.01),
      cells: fc.array(fc.tuple(gridIndex, gridIndex), { minLength: 3, maxLength: 7 }),
    })
    .map(({ step, cells }) =>
      createPolygon(cells.map(([x, y]) => [origin.lon + x * step, origin.lat + y * step]))
    )
    .filter((outline) => listDistinctVertices(outline).length > 3);
}

/** A star-shaped outline from 100 m to 24 km across, and a point in or around it. */
function generateOutlinesWithPoint(centre: LatLon) {
  return fc
    .record({
      radiusM: fc.integer({ min: 50, max: 12_000 }),
      vertexPercentages: fc.array(fc.integer({ min: 20, max: 100 }), {
        minLength: 3,
        maxLength: 40,
        size: 'max',
      }),
      pointPercentage: fc.integer({ min: 0, max: 200 }),
      pointBearing: fc.integer({ min: 0, max: 359 }),
    })
    .map(({ radiusM, vertexPercentages, pointPercentage, pointBearing }) => {
      const stepDegrees = 360 / vertexPercentages.length;
      const vertices = vertexPercentages.map((percentage, index) =>
        toPosition(movePoint(centre, (radiusM * percentage) / 100, 0.5 + index * stepDegrees))
      );
      const point = movePoint(centre, (radiusM * pointPercentage) / 100, pointBearing);
      return { outline: createPolygon(vertices), point };
    });
}

describe.each([
  ['the equator', { lat: 0, lon: 0 }],
  ['70° north', { lat: 70, lon: 25 }],
])('at %s, the domain agrees with PostGIS on', (_, centre) => {
  const outlinesWithPoint = generateOutlinesWithPoint(centre);

  test('which outlines cross themselves', () =>
    assertProperty(
      generateGridOutlines(centre),
      async (outline) => {
        const isValid = await selectValue(sql`ST_IsValid(${toGeometrySql(outline)}, 0)`);
        expect(findOutlineViolation(outline)?.code === 'self_intersection').toBe(!isValid);
      },
      600
    ));

  test('the size of an outline', () =>
    assertProperty(outlinesWithPoint, async ({ outline }) => {
      const expected = await selectValue(sql`ST_Area(${toGeometrySql(outline)}::geography, false)`);
      expect(measureSizeM2(outline) / expected).toBeCloseTo(1, 2);
    }));

  test('the centroid', () =>
    assertProperty(outlinesWithPoint, async ({ outline }) => {
      const centroid = toPointSql(findCentroid(outline));
      const offsetDegrees = await selectValue(
        sql`ST_Distance(ST_Centroid(${toGeometrySql(outline)}), ${centroid})`
      );
      expect(offsetDegrees).toBeLessThan(1e-9);
    }));

  test('the interior point being inside', () =>
    assertProperty(outlinesWithPoint, async ({ outline }) => {
      const point = toPointSql(findInteriorPoint(outline));
      expect(await selectValue(sql`ST_Contains(${toGeometrySql(outline)}, ${point})`)).toBe(true);
    }));

  test('which points an outline contains', () =>
    assertProperty(outlinesWithPoint, async ({ outline, point }) => {
      const expected = await selectValue(
        sql`ST_Intersects(${toGeometrySql(outline)}, ${toPointSql(point)})`
      );
      expect(containsPoint(outline, point)).toBe(expected);
    }));

  test('the distance between points', () =>
    assertProperty(outlinesWithPoint, async ({ point }) => {
      const expected = await selectValue(
        sql`ST_Distance(${toPointSql(centre)}::geography, ${toPointSql(point)}::geography, false)`
      );
      expect(measureDistanceM(centre, point)).toBeCloseTo(expected, 5);
    }));

  test('the distance to an outline', () =>
    assertProperty(outlinesWithPoint, async ({ outline, point }) => {
      const expected = await selectValue(
        sql`ST_Distance(${toGeometrySql(outline)}::geography, ${toPointSql(point)}::geography, false)`
      );
      expect(measureDistanceToOutlineM(outline, point)).toBeCloseTo(expected, 1);
    }));
});
