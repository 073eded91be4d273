import { describe, expect, test } from 'vitest';
import { createPolygon, movePoint, toPosition } from '../geometry';
import { findEntranceViolation, findOutlineViolation, resolveOutline } from '../outline-rules';
import type { Polygon, Position } from '../schemas/geometry';

/** Parses `lon lat, lon lat, …`, as in well-known text. */
function parseVertices(text: string) {
  return text.split(', ').map((pair) => pair.split(' ').map(Number) as Position);
}

function parsePolygon(text: string) {
  return createPolygon(parseVertices(text));
}

function createRegularPolygon(vertexCount: number, radiusM: number) {
  return createPolygon(
    Array.from({ length: vertexCount }, (_, index) =>
      toPosition(movePoint({ lat: 47, lon: 9 }, radiusM, (360 * index) / vertexCount))
    )
  );
}

function createSquareOfSize(sizeM2: number) {
  return createRegularPolygon(4, Math.sqrt(sizeM2 / 2));
}

const SQUARE_TEXT = '0 0, 0.01 0, 0.01 0.01, 0 0.01';
const square = parsePolygon(SQUARE_TEXT);

describe('findOutlineViolation', () => {
  test.each([
    ['an anticlockwise ring', square],
    ['a clockwise ring', parsePolygon('0 0, 0 0.01, 0.01 0.01, 0.01 0')],
    ['a vertex in the middle of an edge', parsePolygon('0 0, 0.01 0, 0.02 0, 0.01 0.01')],
    ['an edge along the 180th meridian', parsePolygon('179.99 0, 180 0, 180 0.01')],
    ['200 vertices', createRegularPolygon(200, 1000)],
    ['101 m²', createSquareOfSize(101)],
    ['499 km²', createSquareOfSize(499e6)],
  ])('accepts %s', (_, polygon) => {
    expect(findOutlineViolation(polygon)).toBeNull();
  });

  test.each([
    ['crossing edges', '0 0, 0.01 0.01, 0.01 0, 0 0.01'],
    ['a vertex on another edge', '0 0, 0.02 0, 0.02 0.01, 0.01 0, 0 0.01'],
    ['a vertex that is visited twice', '0 0, 0.01 0.01, 0.02 0, 0.02 0.02, 0.01 0.01, 0 0.02'],
    ['an edge that doubles back', '0 0, 0.02 0, 0.01 0, 0.01 0.01'],
  ])('reports %s as a self-intersection', (_, text) => {
    expect(findOutlineViolation(parsePolygon(text))?.message).toBe('Outline crosses itself');
  });

  test.each<[string, string, Polygon]>([
    ['no ring', 'too_few_vertices', { type: 'Polygon', coordinates: [] }],
    ['two distinct vertices', 'too_few_vertices', parsePolygon('0 0, 0.01 0, 0.01 0')],
    ['201 vertices', 'too_many_vertices', createRegularPolygon(201, 1000)],
    ['99 m²', 'too_small', createSquareOfSize(99)],
    ['collinear vertices', 'too_small', parsePolygon('9.5 47.1, 9.6 47.2, 9.7 47.3')],
    ['501 km²', 'too_large', createSquareOfSize(501e6)],
    [
      'a ring across 180°',
      'crosses_antimeridian',
      parsePolygon('179.99 0, -179.99 0, 179.99 0.01'),
    ],
    ['a sliver from pole to pole', 'too_long', parsePolygon('0 90, 0 -90, 0.00001 0')],
    ['a second ring', 'has_holes', { ...square, coordinates: [...square.coordinates, []] }],
  ])('reports %s as %s', (_, code, polygon) => {
    expect(findOutlineViolation(polygon)?.code).toBe(code);
  });
});

describe('resolveOutline', () => {
  test('drops a repeated vertex', () => {
    const geometry = parsePolygon('0 0, 0.01 0, 0.01 0, 0.01 0.01, 0 0.01');

    expect(resolveOutline({ geometry }).geometry).toEqual(square);
  });

  test('closes an open ring', () => {
    const geometry: Polygon = { type: 'Polygon', coordinates: [parseVertices(SQUARE_TEXT)] };

    expect(resolveOutline({ geometry }).geometry).toEqual(square);
  });

  test('rejects a radius whose circle exceeds the size limit', () => {
    expect(() => resolveOutline({ circle: { lat: 47, lon: 9, radiusM: 12_700 } })).toThrow(
      '500 km²'
    );
  });

  test('rejects a circle across the 180th meridian', () => {
    expect(() => resolveOutline({ circle: { lat: 0, lon: 179.999, radiusM: 500 } })).toThrow(
      '180th meridian'
    );
  });
});

describe('findEntranceViolation', () => {
  function createEntranceAt(distanceM: number) {
    return {
      ...movePoint({ lat: 0, lon: 0.005 }, distanceM, 180),
      label: 'South gate',
      kind: 'gate' as const,
    };
  }

  test('accepts an entrance 499 m outside', () => {
    expect(findEntranceViolation(square, createEntranceAt(499))).toBeNull();
  });

  test('names an entrance 501 m outside', () => {
    expect(findEntranceViolation(square, createEntranceAt(501))?.message).toBe(
      'Entrance “South gate” must be within 500 m of the outline'
    );
  });

  test('accepts an entrance inside, more than 500 m from every edge', () => {
    expect(
      findEntranceViolation(square, { lat: 0.005, lon: 0.005, label: '', kind: 'parking' })
    ).toBeNull();
  });
});
