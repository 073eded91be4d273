import { expect, test } from 'vitest';
import type { Bbox } from '../schemas/geometry';
import { findClusterGrid, wrapBbox } from '../viewport';

test.each<[string, Bbox, Bbox[]]>([
  ['keeps an ordinary box', [9, 47, 10, 48], [[9, 47, 10, 48]]],
  [
    'splits a box whose west is greater than its east',
    [170, 0, -170, 1],
    [
      [170, 0, 180, 1],
      [-180, 0, -170, 1],
    ],
  ],
  [
    'splits a box that runs past 180',
    [170, 0, 190, 1],
    [
      [170, 0, 180, 1],
      [-180, 0, -170, 1],
    ],
  ],
  ['shifts a box that is wholly beyond -180', [-259, 0, -212, 1], [[101, 0, 148, 1]]],
  ['clips a box that is wider than the world', [-300, 0, 300, 1], [[-180, 0, 180, 1]]],
])('wrapBbox %s', (_, bbox, expected) => {
  expect(wrapBbox(bbox)).toEqual(expected);
});

test('a viewport that nearly circles the world lists each column of cells once', () => {
  const { zoom, ranges } = findClusterGrid(wrapBbox([10.1, -80, 10, 80]));
  expect(ranges).toMatchObject([{ minX: 0, maxX: 2 ** zoom - 1 }]);
});
