import { VISIT_FACTS, type AreaType, type VisitFact } from '@ferngate/domain/schemas/area';
import type { EntranceKind } from '@ferngate/domain/schemas/entrance';
import { cleanText } from '../clean-text';

export type Tags = Partial<Record<string, string>>;
/** Matches an element that has any of the listed values for any of the keys. */
export type TagFilter = Record<string, string[]>;
type TagTable<Value> = [Value, TagFilter][];

const AREA_TYPE_TAGS: TagTable<AreaType> = [
  ['reserve', { leisure: ['nature_reserve'], boundary: ['protected_area', 'national_park'] }],
  [
    'park',
    { leisure: ['park', 'garden', 'common'], landuse: ['recreation_ground', 'village_green'] },
  ],
  ['forest', { landuse: ['forest'], natural: ['wood'] }],
  ['water', { natural: ['water'], landuse: ['reservoir'], waterway: ['riverbank'] }],
  ['meadow', { landuse: ['meadow'], natural: ['grassland', 'heath', 'fell'] }],
  ['rock', { natural: ['bare_rock', 'rock', 'stone', 'scree'] }],
  ['other', { natural: ['wetland', 'scrub', 'beach', 'sand', 'glacier'] }],
];

const ENTRANCE_KIND_TAGS: TagTable<EntranceKind> = [
  ['gate', { barrier: ['gate', 'kissing_gate', 'wicket_gate', 'stile', 'turnstile', 'entrance'] }],
  ['parking', { amenity: ['parking'] }],
  [
    'transit',
    {
      highway: ['bus_stop'],
      railway: ['station', 'halt', 'tram_stop'],
      amenity: ['bus_station', 'ferry_terminal'],
      public_transport: ['platform'],
    },
  ],
  [
    'footpath',
    { highway: ['path', 'footway', 'track', 'bridleway', 'cycleway', 'steps', 'pedestrian'] },
  ],
];

/** Facts that the tags of the area itself state. */
const AREA_FACT_TAGS: Record<VisitFact, TagFilter> = {
  dogs: { dog: ['yes', 'leashed', 'unleashed', 'designated'] },
  wheelchair: { wheelchair: ['yes', 'designated'] },
  toilets: { toilets: ['yes'] },
  playground: { playground: ['yes'] },
  picnic: { picnic_table: ['yes'], tourism: ['picnic_site'] },
  swimming: { swimming: ['yes', 'designated'], sport: ['swimming'] },
  fee: { fee: ['yes'] },
};

/** Facts that an element inside the area shows. */
const AMENITY_FACT_TAGS: TagTable<VisitFact> = [
  ['toilets', { amenity: ['toilets'] }],
  ['playground', { leisure: ['playground'] }],
  ['picnic', { tourism: ['picnic_site'], leisure: ['picnic_table'] }],
  ['swimming', { leisure: ['swimming_area', 'bathing_place'] }],
];

const PLACE_TAGS: TagFilter = { place: ['city', 'town', 'village', 'hamlet', 'suburb'] };
const BOUNDARY_TAGS: TagFilter = { admin_level: ['2', '4', '5', '6', '7'] };
const FOUNTAIN_TAGS: TagFilter = { amenity: ['fountain'], water: ['fountain'] };

const CLOSED_ACCESS_VALUES = ['private', 'no'];
const OPEN_ACCESS_VALUES = ['yes', 'designated', 'permissive', 'public', 'official'];
const RESTRICTED_PARKING_TAGS: TagFilter = {
  access: [...CLOSED_ACCESS_VALUES, 'customers', 'permit', 'residents', 'employees', 'delivery'],
  parking: ['garage_boxes', 'carports', 'sheds'],
};
/** A walker cannot step into an area from these, although their line crosses its outline. */
const OFF_GROUND_PATH_TAGS: TagFilter = {
  tunnel: ['yes'],
  indoor: ['yes'],
  footway: ['crossing'],
  sac_scale: ['demanding_alpine_hiking', 'difficult_alpine_hiking'],
};

const ALTERNATE_NAME_KEY_PATTERN =
  /^(name:[a-z]{2,3}(-\w+)?|(alt|int|loc|official|short)_name(:[a-z]{2,3})?)$/;

/** The elements that an import needs whether or not they have a name, and those it needs only with one. */
export const UNNAMED_ELEMENT_FILTERS = [...ENTRANCE_KIND_TAGS, ...AMENITY_FACT_TAGS].map(
  ([, filter]) => filter
);
export const NAMED_ELEMENT_FILTERS = [
  ...AREA_TYPE_TAGS.map(([, filter]) => filter),
  PLACE_TAGS,
  BOUNDARY_TAGS,
];

function matchesFilter(tags: Tags, filter: TagFilter): boolean {
  return Object.entries(filter).some(([key, values]) => values.includes(tags[key] ?? ''));
}

function findFirstMatch<Value>(tags: Tags, table: TagTable<Value>): Value | undefined {
  return table.find(([, filter]) => matchesFilter(tags, filter))?.[0];
}

export function getAreaType(tags: Tags): AreaType | undefined {
  const type = findFirstMatch(tags, AREA_TYPE_TAGS);
  return type === 'water' && matchesFilter(tags, FOUNTAIN_TAGS) ? undefined : type;
}

export function getEntranceKind(tags: Tags): EntranceKind | undefined {
  const kind = findFirstMatch(tags, ENTRANCE_KIND_TAGS);
  return kind === 'footpath' && matchesFilter(tags, OFF_GROUND_PATH_TAGS) ? undefined : kind;
}

export function isClosedToWalkers({ foot = '', access = '' }: Tags): boolean {
  if (OPEN_ACCESS_VALUES.includes(foot)) return false;
  return CLOSED_ACCESS_VALUES.includes(foot) || CLOSED_ACCESS_VALUES.includes(access);
}

export function isEntranceClosed(tags: Tags, kind: EntranceKind): boolean {
  if (kind === 'parking') return matchesFilter(tags, RESTRICTED_PARKING_TAGS);
  return isClosedToWalkers(tags.locked === 'yes' ? { ...tags, access: 'no' } : tags);
}

export function listAreaFacts(tags: Tags): VisitFact[] {
  return VISIT_FACTS.filter((fact) => matchesFilter(tags, AREA_FACT_TAGS[fact]));
}

export function getAmenityFact(tags: Tags): VisitFact | undefined {
  return isClosedToWalkers(tags) ? undefined : findFirstMatch(tags, AMENITY_FACT_TAGS);
}

export function isPlace(tags: Tags): boolean {
  return matchesFilter(tags, PLACE_TAGS);
}

export function isAdministrativeBoundary(tags: Tags): boolean {
  return tags.boundary === 'administrative' && matchesFilter(tags, BOUNDARY_TAGS);
}

export function listAlternateNames(tags: Tags): string[] {
  const keys = Object.keys(tags).filter((key) => ALTERNATE_NAME_KEY_PATTERN.test(key));
  return keys
    .sort()
    .flatMap((key) => tags[key]?.split(';') ?? [])
    .map(cleanText)
    .filter(Boolean);
}
