import { z } from 'zod';
import { CIRCLE_RADIUS_M } from '../limits';
import { latitudeSchema, latLonSchema, longitudeSchema } from './common';

/** `[longitude, latitude]`, as in GeoJSON. */
export const positionSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type Position = z.infer<typeof positionSchema>;

export const ringSchema = z.array(positionSchema);
export type Ring = z.infer<typeof ringSchema>;

export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(ringSchema),
});
export type Polygon = z.infer<typeof polygonSchema>;

const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(ringSchema)),
});

/** Members draw a Polygon. Only an import creates a MultiPolygon. */
export const outlineSchema = z.discriminatedUnion('type', [polygonSchema, multiPolygonSchema]);
export type Outline = z.infer<typeof outlineSchema>;

/** `[west, south, east, north]` in degrees. */
export const bboxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Bbox = z.infer<typeof bboxSchema>;

export const circleSchema = latLonSchema.extend({
  radiusM: z
    .number('Radius must be from 50 m to 20 km')
    .min(CIRCLE_RADIUS_M.min)
    .max(CIRCLE_RADIUS_M.max),
});
export type Circle = z.infer<typeof circleSchema>;
