import { areaTypeSchema, visitFactSchema } from '@ferngate/domain/schemas/area';
import { idSchema, latLonSchema, timestampSchema } from '@ferngate/domain/schemas/common';
import { entranceCreateSchema } from '@ferngate/domain/schemas/entrance';
import { positionSchema } from '@ferngate/domain/schemas/geometry';
import { z } from 'zod';

/** Holds the input of both modes, so that switching between them loses neither. */
const outlineDraftSchema = z.object({
  mode: z.enum(['polygon', 'circle']),
  vertices: z.array(positionSchema),
  centre: latLonSchema.nullable(),
  radiusM: z.number(),
});
export type OutlineDraft = z.infer<typeof outlineDraftSchema>;

/** The details as typed, before validation. */
const detailsDraftSchema = z.object({
  name: z.string(),
  type: areaTypeSchema.optional(),
  description: z.string(),
  facts: z.array(visitFactSchema),
});
export type DetailsDraft = z.infer<typeof detailsDraftSchema>;

const draftContentSchema = z.object({
  outline: outlineDraftSchema,
  entrances: z.array(entranceCreateSchema),
  details: detailsDraftSchema,
});
export type DraftContent = z.infer<typeof draftContentSchema>;

export const areaDraftSchema = draftContentSchema.extend({
  /** A new area gets its id with the draft, so that a repeated save cannot add it twice. */
  areaId: idSchema,
  /** The version that an edit started from, or null for a new area. */
  base: draftContentSchema.extend({ updatedAt: timestampSchema }).nullable(),
});
export type AreaDraft = z.infer<typeof areaDraftSchema>;
