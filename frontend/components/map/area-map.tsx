import { containsPoint, measureSizeM2 } from '@ferngate/domain/geometry';
import { encloseCircle, type Projection } from '@ferngate/domain/projection';
import type { AreaCard } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import type { MapArea } from '@ferngate/domain/schemas/search';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useMapAreas } from '@/hooks/use-map-areas';
import { usePalette } from '@/hooks/use-palette';
import { usePosition } from '@/hooks/use-position';
import { requireContributor } from '@/services/require-contributor';
import { clearFilters, hasActiveFilters, useFilterStore } from '@/store/filter-store';
import { AreaPreview } from './area-preview';
import { MapButton } from './map-button';
import { toAreaMarker, toAreaPolygon, toClusterMarker, toPositionMarker } from './map-features';
import { MapNotice } from './map-notice';
import { MapSurface, type MapSurfaceHandle } from './map-surface';

const CLUSTER_ZOOM_FACTOR = 4;
const POSITION_RADIUS_M = 2000;

/** Of nested areas, such as a pond in a park, returns the smallest. */
function findAreaAt(areas: MapArea[], position: LatLon): MapArea | undefined {
  return areas
    .filter((area) => containsPoint(area.geometry, position))
    .sort((first, second) => measureSizeM2(first.geometry) - measureSizeM2(second.geometry))[0];
}

interface AreaMapProps {
  /** The map opens on it, and returns to it whenever it changes. */
  searchBbox: Bbox;
  searchResults: AreaCard[];
}

export function AreaMap({ searchBbox, searchResults }: AreaMapProps): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const { position, isLocating, locate } = usePosition();
  const isFiltered = useFilterStore((state) => hasActiveFilters(state.filter));
  const mapRef = useRef<MapSurfaceHandle>(null);
  const [projection, setProjection] = useState<Projection | null>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const { areas, clusters, status, refetch } = useMapAreas(projection, searchResults);

  useEffect(() => {
    mapRef.current?.showBbox(searchBbox);
  }, [searchBbox]);

  const polygons = areas.map((area) => ({
    ...toAreaPolygon(area, palette),
    isSelected: area.id === selectedId,
  }));
  // Ordered by id last, so that the same markers are thinned out from one viewport to the next.
  const areaMarkers = [...areas]
    .sort(
      (first, second) => second.ratingCount - first.ratingCount || (first.id < second.id ? -1 : 1)
    )
    .map((area) => ({
      ...toAreaMarker(area, palette),
      isSelected: area.id === selectedId,
      onPress: () => setSelectedId(area.id),
    }));
  const markers = [
    ...areaMarkers.filter((marker) => marker.isSelected),
    ...areaMarkers.filter((marker) => !marker.isSelected),
    // Before the clusters, so that it is not drawn over a count.
    ...(position ? [toPositionMarker(position, palette)] : []),
    ...clusters.map((cluster) => ({
      ...toClusterMarker(cluster, palette),
      onPress: () => mapRef.current?.zoomBy(CLUSTER_ZOOM_FACTOR, cluster),
    })),
  ];

  async function addArea(start: LatLon | undefined): Promise<void> {
    if (await requireContributor()) navigation.navigate('AreaEditor', { start });
  }

  async function showPosition(): Promise<void> {
    const located = await locate();
    if (located) mapRef.current?.showBbox(encloseCircle(located, POSITION_RADIUS_M));
  }

  const selectedArea = areas.find((area) => area.id === selectedId);
  const footer = (
    <>
      {status === 'failed' && (
        <MapNotice message="Couldn’t load the areas here" actionLabel="Retry" onAction={refetch} />
      )}
      {status === 'empty' &&
        (isFiltered ? (
          <MapNotice
            message="Nothing here matches"
            actionLabel="Clear filters"
            onAction={clearFilters}
          />
        ) : (
          <MapNotice
            message="No areas here yet"
            actionLabel="Look further"
            onAction={() => mapRef.current?.zoomBy(1 / CLUSTER_ZOOM_FACTOR)}
          />
        ))}
      {selectedArea && <AreaPreview area={selectedArea} onClose={() => setSelectedId(undefined)} />}
    </>
  );

  return (
    <>
      <MapSurface
        ref={mapRef}
        label="Map of areas"
        initialBbox={searchBbox}
        polygons={polygons}
        markers={markers}
        onPress={(pressed) => setSelectedId(findAreaAt(areas, pressed)?.id)}
        onLongPress={addArea}
        onProjectionChange={setProjection}
        controls={
          <>
            <MapButton
              icon="map-marker-plus-outline"
              label="Add an area"
              onPress={() => addArea(projection?.centre)}
            />
            <MapButton
              icon="crosshairs-gps"
              label="Show my position"
              disabled={isLocating}
              onPress={showPosition}
            />
          </>
        }
        footer={footer}
      />
      {status === 'loading' && (
        <View pointerEvents="none" className="absolute right-4 top-16 rounded-full bg-card p-2">
          <ActivityIndicator aria-label="Loading areas" color={palette.primary} />
        </View>
      )}
    </>
  );
}
