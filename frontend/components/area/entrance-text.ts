import { formatDistance } from '@ferngate/domain/format';
import { measureDistanceM } from '@ferngate/domain/geometry';
import { ENTRANCE_KIND_LABELS } from '@ferngate/domain/labels';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { EntranceFields } from '@ferngate/domain/schemas/entrance';

/** `Gate · 650 m`, or the kind alone when there is no `centre` to measure from. */
export function describeEntrance(entrance: EntranceFields, centre: LatLon | null): string {
  const kind = ENTRANCE_KIND_LABELS[entrance.kind].text;
  if (!centre) return kind;
  // A no-break space keeps the unit on its number's line.
  const distance = formatDistance(measureDistanceM(centre, entrance)).replace(' ', '\u00A0');
  return `${kind} · ${distance}`;
}
