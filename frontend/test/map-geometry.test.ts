import {
  createProjection,
  fitProjection,
  measurePixelDistance,
  MIN_RESOLUTION,
} from '@ferngate/domain/projection';
import { formatClusterCount, mergeCrowdedClusters } from '@/components/map/clusters';
import { findMarkerAt, layOutMarkers } from '@/components/map/marker-layout';
import { panCamera, zoomCamera } from '@/lib/camera-motion';
import type { MapMarker } from '@/types/map-view';
import { getWorldLayers } from '../../dev/app/map/natural-earth';
import { buildShapesPath } from '../../dev/app/map/shape-path';

const SIZE = { width: 390, height: 600 };
const PROJECTION = fitProjection([9.4, 47, 9.6, 47.2], SIZE);

function createMarker(id: string, x: number): MapMarker {
  return {
    id,
    label: id,
    position: PROJECTION.unproject({ x, y: 100 }),
    colour: '#000000',
    icon: 'tree',
    onPress: jest.fn(),
  };
}

describe('camera motion', () => {
  const focus = { x: 40, y: 500 };

  test.each([0.3, 2, 1e9])('zooming by %d keeps the ground at the focus', (factor) => {
    const zoomed = createProjection(zoomCamera(PROJECTION.camera, SIZE, focus, factor), SIZE);
    expect(measurePixelDistance(zoomed.project(PROJECTION.unproject(focus)), focus)).toBeLessThan(
      0.01
    );
  });

  test('zooming in stops at the finest resolution', () => {
    expect(zoomCamera(PROJECTION.camera, SIZE, focus, 1e9).resolution).toBe(MIN_RESOLUTION);
  });

  test('zooming out stops when the world fills the view', () => {
    expect(zoomCamera(PROJECTION.camera, SIZE, focus, 1e-9)).toMatchObject({
      y: 0.5,
      resolution: 1 / SIZE.height,
    });
  });

  test('panning stops at the top of the world', () => {
    const { bbox } = createProjection(panCamera(PROJECTION.camera, SIZE, { x: 0, y: 1e9 }), SIZE);
    expect(bbox[3]).toBeCloseTo(85.05);
  });
});

describe('markers', () => {
  const markers = [
    createMarker('first', 100),
    createMarker('crowded', 120),
    createMarker('apart', 200),
  ];

  test('one that would overlap an earlier one becomes a dot', () => {
    const { badges, dots } = layOutMarkers(markers, PROJECTION);

    expect(badges.map(({ marker }) => marker.id)).toEqual(['first', 'apart']);
    expect(dots.map(({ marker }) => marker.id)).toEqual(['crowded']);
  });

  test.each([
    [115, 'crowded'],
    [160, undefined],
  ])('a tap at x = %d finds %s', (x, expected) => {
    expect(findMarkerAt(markers, PROJECTION, { x, y: 100 })?.id).toBe(expected);
  });
});

describe('clusters', () => {
  test('a crowded one is added to its larger neighbour', () => {
    const createCluster = (x: number, count: number) => ({
      ...PROJECTION.unproject({ x, y: 100 }),
      count,
    });
    const clusters = [createCluster(100, 5), createCluster(120, 40), createCluster(300, 7)];

    expect(mergeCrowdedClusters(clusters, PROJECTION)).toEqual([
      createCluster(120, 45),
      createCluster(300, 7),
    ]);
  });

  test.each([
    [999, '999'],
    [1240, '1.2k'],
    [34_499, '34k'],
    [999_999, '1M'],
  ])('a count of %d reads %s', (count, expected) => {
    expect(formatClusterCount(count)).toBe(expected);
  });
});

describe('the local map', () => {
  const { land } = getWorldLayers('coarse');

  test('draws land on both sides of the 180th meridian', () => {
    const path = buildShapesPath(land, 'ring', fitProjection([175, 65, -175, 70], SIZE));
    const xValues = (path.match(/-?[\d.]+(?=,)/g) ?? []).map(Number);

    expect(Math.min(...xValues)).toBeLessThan(0);
    expect(Math.max(...xValues)).toBeGreaterThan(SIZE.width);
  });

  test('draws no land in the open ocean at the latitude of an island on that meridian', () => {
    expect(buildShapesPath(land, 'ring', fitProjection([-25, -18, -23, -15], SIZE))).toBe('');
  });
});
