import { measurePixelDistance, type Point, type Projection } from '@ferngate/domain/projection';
import type { MapMarker } from '@/types/map-view';

export const MARKER_TARGET_SIZE = 44;
const MIN_BADGE_SPACING = 30;

interface PlacedMarker {
  marker: MapMarker;
  point: Point;
}

interface MarkerLayout {
  badges: PlacedMarker[];
  /** Markers that would overlap an earlier badge, and are drawn as small dots. */
  dots: PlacedMarker[];
}

function hasSymbol(marker: MapMarker): boolean {
  return marker.icon !== undefined || marker.text !== undefined;
}

/** Drops the markers outside the view, and thins out the rest in the order given. */
export function layOutMarkers(markers: readonly MapMarker[], projection: Projection): MarkerLayout {
  const { width, height } = projection.size;
  const layout: MarkerLayout = { badges: [], dots: [] };
  const occupiedPoints: Point[] = [];

  for (const marker of markers) {
    const point = projection.project(marker.position);
    if (point.x < 0 || point.x > width || point.y < 0 || point.y > height) continue;

    const spacing = marker.onPress ? MARKER_TARGET_SIZE : MIN_BADGE_SPACING;
    if (!hasSymbol(marker)) {
      layout.badges.push({ marker, point });
    } else if (occupiedPoints.some((other) => measurePixelDistance(point, other) < spacing)) {
      layout.dots.push({ marker, point });
    } else {
      layout.badges.push({ marker, point });
      occupiedPoints.push(point);
    }
  }
  return layout;
}

/** Returns the nearest pressable marker whose touch target contains `point`. */
export function findMarkerAt(
  markers: readonly MapMarker[],
  projection: Projection,
  point: Point
): MapMarker | undefined {
  const [nearest] = markers
    .map((marker) => ({
      marker,
      distance: measurePixelDistance(projection.project(marker.position), point),
    }))
    .filter(({ marker, distance }) => marker.onPress && distance <= MARKER_TARGET_SIZE / 2)
    .sort((first, second) => first.distance - second.distance);
  return nearest?.marker;
}
