import { formatCount } from '@ferngate/domain/format';
import { containsPoint, findInteriorPoint } from '@ferngate/domain/geometry';
import { AREA_TYPE_LABELS, ENTRANCE_KIND_LABELS, getEntranceName } from '@ferngate/domain/labels';
import type { Palette } from '@ferngate/domain/palette';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { EntranceCreate } from '@ferngate/domain/schemas/entrance';
import type { Cluster, MapArea } from '@ferngate/domain/schemas/search';
import type { MapMarker, MapPolygon } from '@/types/map-view';
import { formatClusterCount } from './clusters';

export function toAreaPolygon(
  area: Pick<MapArea, 'id' | 'type' | 'geometry'>,
  palette: Palette
): MapPolygon {
  return { id: area.id, outline: area.geometry, colour: palette[area.type] };
}

export function toAreaMarker(
  { id, name, type, geometry, centroid }: MapArea,
  palette: Palette
): MapMarker {
  const { text, icon } = AREA_TYPE_LABELS[type];
  // The centroid of a concave outline can lie outside it.
  const position = containsPoint(geometry, centroid) ? centroid : findInteriorPoint(geometry);
  return { id, position, label: `${name}, ${text}`, icon, colour: palette[type] };
}

export function toClusterMarker({ lat, lon, count }: Cluster, palette: Palette): MapMarker {
  return {
    id: `${lat},${lon}`,
    position: { lat, lon },
    label: formatCount(count, 'area'),
    text: formatClusterCount(count),
    colour: palette.primary,
  };
}

export function toPositionMarker(position: LatLon, palette: Palette): MapMarker {
  return { id: 'position', position, label: 'You are here', colour: palette.water };
}

export function toEntranceMarker(entrance: EntranceCreate, colour: string): MapMarker {
  const { id, lat, lon, kind } = entrance;
  return {
    id,
    position: { lat, lon },
    label: getEntranceName(entrance),
    icon: ENTRANCE_KIND_LABELS[kind].icon,
    colour,
  };
}
