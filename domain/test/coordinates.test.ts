import { expect, test } from 'vitest';
import { parseCoordinates } from '../coordinates';

test.each([
  ['50,26525, 87,70342', 50.26525, 87.70342],
  ['50°15’54.9”N 87°42’12.3”E', 50.26525, 87.70342],
  ['N50°15.915 E87°42.205', 50.26525, 87.70342],
  ['47.14,9.52', 47.14, 9.52],
  ['(36.5, −6.25)', 36.5, -6.25],
  ['33.9° S, 70.6° W', -33.9, -70.6],
  ['0, 0', 0, 0],
  ['0°0\'0"N 9°30\'0"E', 0, 9.5],
])('parses %s', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({ lat, lon });
});

test.each(['', 'Portland', '9490', '91.5, 10.5', '47.1, 181', '47.1,', '6th of October'])(
  'returns null for %j',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  }
);
