import { toLatLon } from '@ferngate/domain/geometry';
import { encloseCircle, enclosePositions } from '@ferngate/domain/projection';
import type { AreaCard } from '@ferngate/domain/schemas/area';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAreaSearch } from '@/hooks/use-area-search';
import { useDependencies } from '@/hooks/use-dependencies';
import type { AreaSearch } from '@/lib/query-keys';
import { useFilterStore } from '@/store/filter-store';
import { AreaMap } from './area-map';

const WORLD_BBOX: Bbox = [-170, -60, 190, 75];
const MIN_RADIUS_M = 1000;
// On a map. Framing more would shrink most outlines below the size of their markers.
const FRAMED_RESULT_COUNT = 6;

/** Frames the centre and `results`, or the whole radius if there are none. */
function frameSearch({ centre, radiusKm }: AreaSearch, results: AreaCard[]): Bbox {
  if (results.length === 0) return encloseCircle(centre, radiusKm * 1000);

  const [west, south, east, north] = encloseCircle(centre, MIN_RADIUS_M);
  const vertices = results.flatMap((card) => card.sketch.map(toLatLon));
  return enclosePositions([toLatLon([west, south]), toLatLon([east, north]), ...vertices]);
}

/** Opens the map on the current search, once its first results have arrived. */
export function SearchMap({ search }: { search: AreaSearch | null }): ReactElement {
  const { MapView } = useDependencies();
  const { items, isLoading } = useAreaSearch(search);
  // Plain paper has no landmarks to find the results by, so it frames them for each new filter.
  const filter = useFilterStore((state) => (MapView ? null : state.filter));
  const [frame, setFrame] = useState(search ? null : { filter, bbox: WORLD_BBOX });
  if (search && !isLoading && frame?.filter !== filter) {
    const results = MapView ? items.slice(0, FRAMED_RESULT_COUNT) : items;
    setFrame({ filter, bbox: frameSearch(search, results) });
  }

  if (!frame)
    return <View accessible role="progressbar" aria-label="Loading" className="flex-1 bg-muted" />;
  return <AreaMap searchBbox={frame.bbox} searchResults={items} />;
}
