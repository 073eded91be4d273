import { z } from 'zod';
import { MAX_MEMBER_ENTRANCES_PER_AREA, TEXT_LIMITS } from '../limits';
import { createTextSchema, idSchema, latLonSchema, timestampSchema } from './common';
import { entranceCreateSchema, entranceKindSchema, entranceSchema } from './entrance';
import { bboxSchema, circleSchema, outlineSchema, polygonSchema, ringSchema } from './geometry';
import { ratingSummarySchema, starsSchema } from './rating';

export const AREA_TYPES = [
  'forest',
  'meadow',
  'water',
  'rock',
  'park',
  'reserve',
  'other',
] as const;
export const areaTypeSchema = z.enum(AREA_TYPES);
export type AreaType = z.infer<typeof areaTypeSchema>;

export const AREA_STATUSES = ['active', 'hidden', 'merged'] as const;

export const VISIT_FACTS = [
  'dogs',
  'wheelchair',
  'toilets',
  'playground',
  'picnic',
  'swimming',
  'fee',
] as const;
export const visitFactSchema = z.enum(VISIT_FACTS);
export type VisitFact = z.infer<typeof visitFactSchema>;

const areaRowSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: areaTypeSchema,
  centroid: latLonSchema,
  ...ratingSummarySchema.shape,
  sketch: ringSchema,
});

/** An area in a list that has no search centre. */
export const areaSummarySchema = areaRowSchema.extend({ status: z.enum(AREA_STATUSES) });
export type AreaSummary = z.infer<typeof areaSummarySchema>;

/** A search result. `entranceKinds` is in the order of `ENTRANCE_KINDS`. */
export const areaCardSchema = areaRowSchema.extend({
  distanceM: z.number(),
  nearestEntrance: entranceCreateSchema.nullable(),
  entranceKinds: z.array(entranceKindSchema),
});
export type AreaCard = z.infer<typeof areaCardSchema>;

export const areaSchema = areaSummarySchema
  .extend({
    description: z.string(),
    geometry: outlineSchema,
    circle: circleSchema.nullable(),
    /** Always inside the outline, which the centroid of a concave one may not be. */
    interiorPoint: latLonSchema,
    bbox: bboxSchema,
    sizeM2: z.number(),
    authorId: idSchema.nullable(),
    mergedIntoId: idSchema.nullable(),
    entrances: z.array(entranceSchema),
    /** Five counts, from one star up. */
    ratingHistogram: z.array(z.int()).length(5),
    facts: z.array(visitFactSchema),
    /** Names in other languages, which search matches like `name`. */
    alternateNames: z.array(z.string()),
    credit: z.string().nullable(),
    /** Absent for a visitor. */
    myRating: starsSchema.nullable().optional(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Area' });
export type Area = z.infer<typeof areaSchema>;

export const areaDetailsSchema = z.object({
  name: createTextSchema('Name', TEXT_LIMITS.areaName),
  type: z.enum(AREA_TYPES, 'Choose a type'),
  description: createTextSchema('Description', TEXT_LIMITS.areaDescription),
  facts: z
    .array(visitFactSchema)
    .overwrite((facts) => VISIT_FACTS.filter((fact) => facts.includes(fact))),
});
export type AreaDetails = z.infer<typeof areaDetailsSchema>;

const outlineFields = { geometry: polygonSchema.optional(), circle: circleSchema.optional() };
const outlineChoiceIssue = { path: ['geometry'], message: 'Give either geometry or circle' };

const entranceListSchema = z
  .array(entranceCreateSchema)
  .max(
    MAX_MEMBER_ENTRANCES_PER_AREA,
    `An area can have at most ${MAX_MEMBER_ENTRANCES_PER_AREA} entrances`
  );

const NO_ENTRANCE_MESSAGE = 'Add at least one entrance';

export const areaCreateSchema = areaDetailsSchema
  .extend({
    ...outlineFields,
    description: areaDetailsSchema.shape.description.default(''),
    facts: areaDetailsSchema.shape.facts.default([]),
    entrances: entranceListSchema.min(1, NO_ENTRANCE_MESSAGE),
    allowDuplicate: z.boolean().optional(),
  })
  .refine((area) => Boolean(area.geometry) !== Boolean(area.circle), outlineChoiceIssue);
export type AreaCreate = z.infer<typeof areaCreateSchema>;

export const areaUpdateSchema = areaDetailsSchema
  .partial()
  .extend({
    ...outlineFields,
    /** Entrances to add or replace, by id, in the same transaction. Unlisted ones stay. */
    entrances: entranceListSchema.optional(),
    removedEntranceIds: z.array(idSchema).optional(),
    updatedAt: timestampSchema,
  })
  .refine((area) => !(area.geometry && area.circle), outlineChoiceIssue);
export type AreaUpdate = z.infer<typeof areaUpdateSchema>;
