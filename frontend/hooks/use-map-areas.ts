import type { Projection } from '@ferngate/domain/projection';
import type { AreaCard } from '@ferngate/domain/schemas/area';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import type { MapArea, Viewport } from '@ferngate/domain/schemas/search';
import { useIsFocused } from '@react-navigation/native';
import { mergeCrowdedClusters } from '@/components/map/clusters';
import { useFilterStore } from '@/store/filter-store';
import { useOnline } from './use-online';
import { useViewport } from './use-viewport';

const BBOX_DECIMALS = 5;

interface MapAreas extends Viewport {
  status: 'loading' | 'failed' | 'empty' | 'loaded';
  refetch: () => void;
}

function toMapArea(card: AreaCard): MapArea {
  return { ...card, geometry: { type: 'Polygon', coordinates: [card.sketch] } };
}

/** Loads what the Search filters leave in the viewport. Until then, shows `searchResults`. */
export function useMapAreas(projection: Projection | null, searchResults: AreaCard[]): MapAreas {
  const { radiusKm, sort, ...filter } = useFilterStore((state) => state.filter);
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  const bbox = projection?.bbox.map((degrees) => Number(degrees.toFixed(BBOX_DECIMALS)));
  const { viewport, isFetching, error, refetch } = useViewport(
    bbox && isFocused ? { ...filter, bbox: bbox as Bbox } : null
  );

  const areas = viewport?.areas ?? searchResults.map(toMapArea);
  const clusters =
    viewport && projection ? mergeCrowdedClusters(viewport.clusters, projection) : [];
  const isEmpty = areas.length + clusters.length === 0;

  function getStatus(): MapAreas['status'] {
    if (!projection || isFetching) return 'loading';
    // Over saved areas, the offline banner already says why there are no others.
    if (isEmpty) return error || !isOnline ? 'failed' : 'empty';
    return error && isOnline ? 'failed' : 'loaded';
  }
  return { areas, clusters, status: getStatus(), refetch };
}
