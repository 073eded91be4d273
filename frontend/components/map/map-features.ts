import { ENTRANCE_KIND_LABELS, getEntranceName } from '@ferngate/domain/labels';
import type { Palette } from '@ferngate/domain/palette';
import type { Area } from '@ferngate/domain/schemas/area';
import type { EntranceCreate } from '@ferngate/domain/schemas/entrance';
import type { MapMarker, MapPolygon } from '@/types/map-view';

export function toAreaPolygon(
  area: Pick<Area, 'id' | 'type' | 'geometry'>,
  palette: Palette
): MapPolygon {
  return { id: area.id, outline: area.geometry, colour: palette[area.type] };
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
