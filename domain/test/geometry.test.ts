import { describe, expect, test } from 'vitest';
import {
  containsPoint,
  createCircleOutline,
  createPolygon,
  createSketch,
  findCentroid,
  findInteriorPoint,
  measureDistanceM,
  measureDistanceToOutlineM,
  measureSizeM2,
  toLatLon,
} from '../geometry';
import type { Outline, Ring } from '../schemas/geometry';

const METRES_PER_DEGREE = 111_195.08;

function createSquareRing(west: number, south: number, side: number): Ring {
  const [east, north] = [west + side, south + side];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

const largePart = createSquareRing(0, 0, 0.03);
const hole = createSquareRing(0.01, 0.01, 0.01);
const smallPart = createSquareRing(0.1, 0.01, 0.01);
const multiPolygon: Outline = {
  type: 'MultiPolygon',
  coordinates: [[smallPart], [largePart, hole]],
};

test('a distance across the 180th meridian takes the short way', () => {
  const distanceM = measureDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 });

  expect(distanceM).toBeCloseTo(METRES_PER_DEGREE, 1);
});

describe('an outline with a hole and two parts', () => {
  test('has the size of its parts minus the hole', () => {
    const cellM2 = (0.01 * METRES_PER_DEGREE) ** 2;

    expect(measureSizeM2(multiPolygon) / cellM2).toBeCloseTo(9 - 1 + 1, 4);
  });

  test('has a centroid weighted by size', () => {
    expect(findCentroid(multiPolygon)).toEqual({
      lat: expect.closeTo(0.015, 9),
      lon: expect.closeTo(0.025, 9),
    });
  });

  test('has its interior point in the largest part, outside the hole', () => {
    const point = findInteriorPoint(multiPolygon);

    expect(containsPoint({ type: 'Polygon', coordinates: [largePart, hole] }, point)).toBe(true);
  });

  test('is at distance 0 from a point inside it', () => {
    expect(measureDistanceToOutlineM(multiPolygon, { lat: 0.005, lon: 0.005 })).toBe(0);
  });

  test('measures a point in the hole to the edge of the hole', () => {
    const distanceM = measureDistanceToOutlineM(multiPolygon, { lat: 0.015, lon: 0.015 });

    expect(distanceM).toBeCloseTo(0.005 * METRES_PER_DEGREE, 1);
  });

  test('is sketched by its largest part', () => {
    expect(createSketch(multiPolygon)).toEqual(largePart);
  });
});

test('a concave outline contains its interior point but not its centroid', () => {
  const chevron = createPolygon([
    [0, 0],
    [1, 2],
    [2, 0],
    [1, 1.8],
  ]);

  expect(containsPoint(chevron, findCentroid(chevron))).toBe(false);
  expect(containsPoint(chevron, findInteriorPoint(chevron))).toBe(true);
});

describe('a circle', () => {
  const circle = { lat: 70, lon: 20, radiusM: 5000 };

  test('becomes a closed 64-gon with every vertex at the radius', () => {
    const [ring = []] = createCircleOutline(circle).coordinates;

    const distancesM = ring.map((vertex) => Math.round(measureDistanceM(circle, toLatLon(vertex))));
    expect(distancesM).toEqual(Array(65).fill(5000));
  });

  test('is sketched by a closed ring of 32 vertices', () => {
    const sketch = createSketch(createCircleOutline(circle));

    expect(sketch).toHaveLength(33);
    expect(sketch.at(-1)).toEqual(sketch[0]);
  });
});
