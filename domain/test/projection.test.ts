import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { measureDistanceM, movePoint } from '../geometry';
import {
  buildGridPath,
  buildOutlinePath,
  buildSketchPath,
  chooseScaleBar,
  createProjection,
  encloseCircle,
  enclosePositions,
  fitCamera,
  fitProjection,
  measurePixelDistance,
} from '../projection';
import type { Ring } from '../schemas/geometry';

const SIZE = { width: 390, height: 600 };
const SEEDED = { seed: 20270108 };

const projectionArbitrary = fc
  .record({
    lat: fc.double({ min: -80, max: 80, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    radiusM: fc.integer({ min: 20, max: 20_000 }),
  })
  .map(({ radiusM, ...centre }) => fitProjection(encloseCircle(centre, radiusM), SIZE));
const pointArbitrary = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });

function createSquareRing(min: number, max: number): Ring {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
}

describe('createProjection', () => {
  test('project inverts unproject', () => {
    fc.assert(
      fc.property(projectionArbitrary, pointArbitrary, ({ project, unproject }, point) => {
        expect(measurePixelDistance(project(unproject(point)), point)).toBeLessThan(0.001);
      }),
      SEEDED
    );
  });

  test('metresPerPixel agrees with the great-circle distance in every direction', () => {
    fc.assert(
      fc.property(
        projectionArbitrary,
        fc.nat(359),
        ({ centre, metresPerPixel, project }, bearing) => {
          const position = movePoint(centre, 100 * metresPerPixel, bearing);
          expect(measurePixelDistance(project(centre), project(position))).toBeCloseTo(100, 0);
        }
      ),
      SEEDED
    );
  });

  test('fitting its bbox returns its camera', () => {
    fc.assert(
      fc.property(projectionArbitrary, ({ bbox, camera }) => {
        const fitted = fitCamera(bbox, SIZE);
        expect(measurePixelDistance(fitted, camera) / camera.resolution).toBeLessThan(0.001);
        expect(fitted.resolution / camera.resolution).toBeCloseTo(1, 6);
      }),
      SEEDED
    );
  });

  test('a view from 170 to -170 is continuous across the 180th meridian', () => {
    const { project, unproject } = fitProjection([170, -1, -170, 1], SIZE);

    expect(project({ lat: 0, lon: 175 }).x).toBeCloseTo(SIZE.width / 4);
    expect(project({ lat: 0, lon: -175 }).x).toBeCloseTo((SIZE.width * 3) / 4);
    expect(unproject({ x: SIZE.width, y: 0 }).lon).toBeCloseTo(-170);
  });
});

describe('fitProjection', () => {
  test('leaves the padding free on the tighter axis', () => {
    const { project } = fitProjection([9, 47, 10, 47.1], SIZE, 20);

    expect(project({ lat: 47, lon: 9 }).x).toBeCloseTo(20);
    expect(project({ lat: 47, lon: 10 }).x).toBeCloseTo(370);
  });

  test.each([0, 90, -90])('centres a single position at latitude %d', (lat) => {
    const point = fitProjection([0, lat, 0, lat], SIZE).project({ lat, lon: 0 });
    expect(measurePixelDistance(point, { x: 195, y: 300 })).toBeLessThan(0.001);
  });
});

test('enclosePositions takes the short way across the 180th meridian', () => {
  expect(
    enclosePositions([
      { lat: 1, lon: 179 },
      { lat: 2, lon: -179 },
    ])
  ).toEqual([179, 1, 181, 2]);
});

test('buildOutlinePath has a closed subpath for each part and hole', () => {
  const coordinates = [
    [createSquareRing(0, 0.4), createSquareRing(0.1, 0.2)],
    [createSquareRing(0.5, 1)],
  ];
  const path = buildOutlinePath(
    { type: 'MultiPolygon', coordinates },
    fitProjection([0, 0, 1, 1], SIZE)
  );
  expect(path.match(/M[^MZ]+Z/g)).toHaveLength(3);
});

test('buildSketchPath fits the ring to its tile, north up', () => {
  expect(buildSketchPath(createSquareRing(0, 0.01), 80)).toBe('M10,70 70,70 70,10 10,10 10,70Z');
});

test('buildGridPath moves its lines with the ground', () => {
  const camera = { x: 0.5, y: 0.5, resolution: 2 ** -20 };
  const pannedCamera = { ...camera, x: camera.x + 10 * camera.resolution };

  expect(buildGridPath(createProjection(camera, SIZE))).toContain('M195.0,0V600');
  expect(buildGridPath(createProjection(pannedCamera, SIZE))).toContain('M185.0,0V600');
});

test('chooseScaleBar spans the round distance that it names', () => {
  fc.assert(
    fc.property(projectionArbitrary, (projection) => {
      const { width, label } = chooseScaleBar(projection, 100);
      const labelledM = parseFloat(label) * (label.endsWith('km') ? 1000 : 1);
      const end = projection.unproject({ x: SIZE.width / 2 + width, y: SIZE.height / 2 });

      expect(label).toMatch(/^[125]0* k?m$/);
      expect(width).toBeLessThanOrEqual(100.001);
      expect(measureDistanceM(projection.centre, end) / labelledM).toBeCloseTo(1, 2);
    }),
    SEEDED
  );
});
