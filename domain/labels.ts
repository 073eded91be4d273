import type { AreaType, VisitFact } from './schemas/area';
import type { EntranceFields, EntranceKind } from './schemas/entrance';

/** `icon` is a Material Design Icons name. */
interface Label {
  text: string;
  icon: string;
}

export const AREA_TYPE_LABELS = {
  forest: { text: 'Forest', icon: 'pine-tree' },
  meadow: { text: 'Meadow', icon: 'flower' },
  water: { text: 'Water', icon: 'waves' },
  rock: { text: 'Rock', icon: 'terrain' },
  park: { text: 'Park', icon: 'tree' },
  reserve: { text: 'Reserve', icon: 'shield-outline' },
  other: { text: 'Other', icon: 'leaf' },
} as const satisfies Record<AreaType, Label>;

export const ENTRANCE_KIND_LABELS = {
  footpath: { text: 'Footpath', icon: 'walk' },
  parking: { text: 'Parking', icon: 'parking' },
  transit: { text: 'Public transport stop', icon: 'bus' },
  gate: { text: 'Gate', icon: 'gate' },
} as const satisfies Record<EntranceKind, Label>;

export const VISIT_FACT_LABELS = {
  dogs: { text: 'Dogs welcome', icon: 'dog-side' },
  wheelchair: { text: 'Wheelchair access', icon: 'wheelchair-accessibility' },
  toilets: { text: 'Toilets', icon: 'human-male-female' },
  playground: { text: 'Playground', icon: 'slide' },
  picnic: { text: 'Picnic spot', icon: 'table-picnic' },
  swimming: { text: 'Swimming', icon: 'swim' },
  fee: { text: 'Entry fee', icon: 'ticket-outline' },
} as const satisfies Record<VisitFact, Label>;

/** An entrance's label may be empty, in which case its kind names it. */
export function getEntranceName(entrance: Pick<EntranceFields, 'label' | 'kind'>): string {
  return entrance.label || ENTRANCE_KIND_LABELS[entrance.kind].text;
}
