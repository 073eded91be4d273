import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { areaSchema } from './area';
import { ageMsSchema, ageQuerySchema, createTextSchema, idSchema, timestampSchema } from './common';

export const favouriteNoteSchema = createTextSchema('Note', TEXT_LIMITS.favouriteNote);

/** GET /favourites lists them all on one page; PUT /favourites responds with one. */
export const favouriteSchema = z.object({
  areaId: idSchema,
  note: z.string(),
  /** Notes from favourites whose areas were merged into this one. */
  mergedNotes: z.array(z.string()),
  position: z.int(),
  createdAt: timestampSchema,
  /** Null while the area is hidden. */
  area: areaSchema.nullable(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

export const favouriteUpdateSchema = z.object({
  areaId: idSchema,
  note: favouriteNoteSchema.optional(),
  /** Replaces the list: empty to clear it, or the former list to undo a removal. */
  mergedNotes: z.array(favouriteNoteSchema).max(100).optional(),
  /** The area to follow, or null for first. */
  after: idSchema.nullable().optional(),
  ageMs: ageMsSchema.optional(),
});
export type FavouriteUpdate = z.infer<typeof favouriteUpdateSchema>;

export const favouriteDeleteQuerySchema = ageQuerySchema.extend({ areaId: idSchema });
