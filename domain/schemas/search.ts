import { z } from 'zod';
import { MAX_SEARCH_PAGE, SEARCH_RADIUS_KM, TEXT_LIMITS } from '../limits';
import { areaCardSchema, areaSchema, areaTypeSchema, visitFactSchema } from './area';
import {
  createIntegerSchema,
  createNumberParameter,
  createRangeSchema,
  createTextSchema,
  latLonSchema,
  parseDecimal,
} from './common';
import { outlineSchema } from './geometry';

export const SORT_ORDERS = ['distance', 'rating'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const CENTRE_MESSAGE = 'centre must be LAT,LON, from -90 to 90 and from -180 to 180';
const BBOX_MESSAGE = 'bbox must be WEST,SOUTH,EAST,NORTH in degrees, with SOUTH below NORTH';
// A map that was panned round the world reports longitudes beyond ±180.
const MAX_UNWRAPPED_LONGITUDE = 36_000;

function createListParameter<Item extends string>(
  itemSchema: z.ZodType<Item, string>
): z.ZodPrefault<z.ZodType<Item[], string>> {
  return z
    .string()
    .transform((text) => (text === '' ? [] : text.split(',')))
    .pipe(z.array(itemSchema))
    .prefault('')
    .describe('A comma-separated list');
}

const flagParameter = z
  .enum(['true', 'false'])
  .transform((text) => text === 'true')
  .prefault('false');
const numberListParameter = z.string().transform((text) => text.split(',').map(parseDecimal));

const centreParameter = numberListParameter
  .pipe(
    z.tuple(
      [z.number(CENTRE_MESSAGE).min(-90).max(90), z.number(CENTRE_MESSAGE).min(-180).max(180)],
      CENTRE_MESSAGE
    )
  )
  .transform(([lat, lon]) => ({ lat, lon }))
  .describe('LAT,LON');

const bboxLongitude = z
  .number(BBOX_MESSAGE)
  .min(-MAX_UNWRAPPED_LONGITUDE)
  .max(MAX_UNWRAPPED_LONGITUDE);
const bboxLatitude = z.number(BBOX_MESSAGE).min(-90).max(90);
const bboxParameter = numberListParameter
  .pipe(
    z
      .tuple([bboxLongitude, bboxLatitude, bboxLongitude, bboxLatitude], BBOX_MESSAGE)
      .refine(([, south, , north]) => south <= north, BBOX_MESSAGE)
  )
  .describe('WEST,SOUTH,EAST,NORTH');

const queryTextSchema = createTextSchema('Search query', TEXT_LIMITS.query);

/** The query schemas parse URL parameters; their inferred types are the parsed values. */
export const areaFilterSchema = z.object({
  query: queryTextSchema.default(''),
  types: createListParameter(areaTypeSchema),
  minRating: createNumberParameter(createRangeSchema('minRating', 0, 5)).prefault('0'),
  parkingOnly: flagParameter,
  transitOnly: flagParameter,
  facts: createListParameter(visitFactSchema),
});
export type AreaFilter = z.infer<typeof areaFilterSchema>;

/** A trip pack takes the filters too, and none by default. */
export const tripPackQuerySchema = areaFilterSchema.extend({
  centre: centreParameter,
  radiusKm: createNumberParameter(
    createRangeSchema('radiusKm', SEARCH_RADIUS_KM.min, SEARCH_RADIUS_KM.max)
  ).prefault(String(SEARCH_RADIUS_KM.default)),
});
export type TripPackQuery = z.infer<typeof tripPackQuerySchema>;

export const searchQuerySchema = tripPackQuerySchema.extend({
  sort: z.enum(SORT_ORDERS).default('distance'),
  page: createNumberParameter(createIntegerSchema('page', 1, MAX_SEARCH_PAGE)).prefault('1'),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const viewportQuerySchema = areaFilterSchema.extend({ bbox: bboxParameter });
export type ViewportQuery = z.infer<typeof viewportQuerySchema>;

/** GET /areas is a viewport query with `bbox`, and otherwise a search around `centre`. */
export const areasQuerySchema = searchQuerySchema
  .extend({ centre: centreParameter.optional(), bbox: bboxParameter.optional() })
  .refine((query) => query.centre ?? query.bbox, { path: ['centre'], message: CENTRE_MESSAGE });

const mapAreaSchema = areaCardSchema
  .omit({ sketch: true, distanceM: true, nearestEntrance: true })
  .extend({ geometry: outlineSchema });
export type MapArea = z.infer<typeof mapAreaSchema>;

const clusterSchema = latLonSchema.extend({ count: z.int() });
export type Cluster = z.infer<typeof clusterSchema>;

export const viewportSchema = z.object({
  areas: z.array(mapAreaSchema),
  clusters: z.array(clusterSchema),
});
export type Viewport = z.infer<typeof viewportSchema>;

export const tripPackSchema = z.object({ items: z.array(areaSchema) });
export type TripPack = z.infer<typeof tripPackSchema>;

export const placeQuerySchema = z.object({ q: queryTextSchema });

export const placeSchema = latLonSchema.extend({
  name: z.string(),
  region: z.string().nullable(),
  country: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z.object({ items: z.array(placeSchema) });
