import { movePoint } from '@ferngate/domain/geometry';
import type { EntranceKind } from '@ferngate/domain/schemas/entrance';
import { describe, expect, test } from 'vitest';
import { selectEntrances } from '../../admin/osm/select-entrances';
import { getAreaType, getEntranceKind, isClosedToWalkers } from '../../admin/osm/tags';
import { labelEntrances } from '../../admin/staging/entrance-labels';

const CENTRE = { lat: 42.5, lon: 1.5 };
const DIAGONAL_M = 2800;

/** Creates a candidate on a circular outline with a radius of 1 km. */
function createCandidate(kind: EntranceKind, bearing: number, label = '') {
  return {
    ...movePoint(CENTRE, 1000, bearing),
    kind,
    label,
    distanceM: 0,
    elementId: `${kind}/${bearing}`,
  };
}

describe('tags', () => {
  test.each([
    [{ landuse: 'forest', leisure: 'nature_reserve' }, 'reserve'],
    [{ natural: 'scree' }, 'rock'],
    [{ natural: 'water', amenity: 'fountain' }, undefined],
    [{ landuse: 'farmland' }, undefined],
  ])('%j has the type %s', (tags, expected) => {
    expect(getAreaType(tags)).toBe(expected);
  });

  test.each([
    [{ access: 'no' }, true],
    [{ access: 'private', foot: 'permissive' }, false],
    [{ foot: 'no' }, true],
    [{}, false],
  ])('%j is closed to walkers: %s', (tags, expected) => {
    expect(isClosedToWalkers(tags)).toBe(expected);
  });

  test('a path in a tunnel is no entrance', () => {
    expect(getEntranceKind({ highway: 'footway', tunnel: 'yes' })).toBeUndefined();
  });
});

describe('selectEntrances', () => {
  const paths = Array.from({ length: 72 }, (_, index) => createCandidate('footpath', 5 * index));

  test('spreads 12 entrances over every side', () => {
    const labels = labelEntrances(selectEntrances(paths, DIAGONAL_M), CENTRE).map(
      ({ label }) => label
    );
    expect(labels).toHaveLength(12);
    expect(new Set(labels.map((label) => label.split(' ')[0])).size).toBe(8);
  });

  test('keeps a kind that has one candidate among many of another', () => {
    const candidates = [
      ...paths,
      createCandidate('transit', 1),
      createCandidate('parking', 2),
      createCandidate('gate', 3),
    ];
    expect(new Set(selectEntrances(candidates, DIAGONAL_M).map(({ kind }) => kind)).size).toBe(4);
  });

  test('selects the path that starts at the car park', () => {
    const selected = selectEntrances([...paths, createCandidate('parking', 101)], DIAGONAL_M);
    expect(selected.map(({ elementId }) => elementId)).toContain('footpath/100');
  });

  test('counts a path that weaves along the outline once', () => {
    expect(selectEntrances(paths.slice(0, 3), DIAGONAL_M)).toHaveLength(1);
  });
});

describe('labelEntrances', () => {
  test('adds the direction, and then a number, to a repeated label', () => {
    const stops = [0, 180, 185].map((bearing) => createCandidate('transit', bearing, 'Lake'));
    expect(labelEntrances(stops, CENTRE).map(({ label }) => label)).toEqual([
      'Lake (north)',
      'Lake (south)',
      'Lake (south) 2',
    ]);
  });

  test('truncates a long label to 60 code points', () => {
    expect(labelEntrances([createCandidate('gate', 0, '🌳'.repeat(70))], CENTRE)).toMatchObject([
      { label: `${'🌳'.repeat(59)}…` },
    ]);
  });
});
