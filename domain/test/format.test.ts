import { describe, expect, it } from 'vitest';
import { formatAge, formatCount, formatDistance, formatRating, formatSize } from '../format';

describe('formatDistance', () => {
  it.each([
    [0, '0 m'],
    [647, '650 m'],
    [996, '1 km'],
    [1849, '1.8 km'],
    [24_400, '24 km'],
  ])('formats %d m as %s', (distanceM, expected) => {
    expect(formatDistance(distanceM)).toBe(expected);
  });
});

describe('formatSize', () => {
  it.each([
    [1234.4, '1,234 m²'],
    [9999.6, '1 ha'],
    [124_000, '12.4 ha'],
    [999_990, '1 km²'],
    [1_420_000, '1.4 km²'],
  ])('formats %d m² as %s', (sizeM2, expected) => {
    expect(formatSize(sizeM2)).toBe(expected);
  });
});

describe('formatRating', () => {
  it.each([
    [2, '2.0'],
    [87 / 20, '4.4'],
    [14 / 3, '4.7'],
  ])('formats %d as %s', (ratingAvg, expected) => {
    expect(formatRating(ratingAvg)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 corners'],
    [1, '1 corner'],
    [1200, '1,200 corners'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'corner')).toBe(expected);
  });
});

describe('formatAge', () => {
  const nowMs = Date.parse('2026-05-10T12:00:00Z');

  it.each([
    ['2026-05-10T11:59:30Z', 'just now'],
    ['2026-05-10T12:05:00Z', 'just now'],
    ['2026-05-10T11:15:00Z', '45 minutes ago'],
    ['2026-05-07T00:00:00Z', '3 days ago'],
  ])('formats %s as %s', (timestamp, expected) => {
    expect(formatAge(timestamp, nowMs)).toBe(expected);
  });
});
