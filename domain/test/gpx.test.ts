import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { buildGpx, buildGpxFileName, type GpxArea } from '../gpx';
import type { Ring } from '../schemas/geometry';

function createRing(west: number, side: number): Ring {
  return [
    [west, west],
    [west + side, west],
    [west + side, west + side],
    [west, west],
  ];
}

const AREA: GpxArea = {
  name: 'Oak Wood',
  type: 'forest',
  description: '',
  credit: '© OpenStreetMap contributors',
  geometry: { type: 'Polygon', coordinates: [createRing(0, 1)] },
  interiorPoint: { lat: 0.25, lon: 0.75 },
  entrances: [{ lat: 0, lon: 0.0000005, label: 'Park & Ride', kind: 'parking' }],
};

function parseGpx(areas: GpxArea[]) {
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(buildGpx(areas))
    .gpx;
}

test('writes an entrance as a waypoint with fixed decimals and the credit', () => {
  expect(parseGpx([AREA]).wpt).toEqual({
    lat: '0.0000000',
    lon: '0.0000005',
    name: 'Oak Wood – Park & Ride',
    src: '© OpenStreetMap contributors',
    type: 'parking',
  });
});

test('escapes an ampersand', () => {
  expect(buildGpx([AREA])).toContain('Park &amp; Ride');
});

test('keeps markup in a name as text', () => {
  const name = '</name><wpt/>&amp; ]]> 🌳';
  expect(parseGpx([{ ...AREA, name }]).trk.name).toBe(name);
});

test('drops the characters that XML cannot hold', () => {
  expect(parseGpx([{ ...AREA, description: 'Old\u0008 oaks\uFFFF' }]).trk.desc).toBe('Old oaks');
});

test('gives an area with no entrance an approximate waypoint inside it', () => {
  expect(parseGpx([{ ...AREA, entrances: [] }]).wpt).toMatchObject({
    lat: '0.2500000',
    name: 'Oak Wood – approximate position',
  });
});

test('writes a segment for each ring of an outline', () => {
  const coordinates = [[createRing(0, 1)], [createRing(2, 1)]];
  expect(
    parseGpx([{ ...AREA, geometry: { type: 'MultiPolygon', coordinates } }]).trk.trkseg
  ).toHaveLength(2);
});

test('writes every waypoint before the first track', () => {
  expect(buildGpx([AREA, AREA]).match(/<(wpt|trk)\b/g)).toEqual(['<wpt', '<wpt', '<trk', '<trk']);
});

test.each([
  ['Łódź: ../Park & Ride', 'Łódź-Park-Ride.gpx'],
  ['🌳🌳🌳', 'Ferngate.gpx'],
])('names the file for %s', (name, expected) => {
  expect(buildGpxFileName(name)).toBe(expected);
});
