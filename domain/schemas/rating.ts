import { z } from 'zod';
import { ageMsSchema } from './common';

export const starsSchema = z.number('Choose 1 to 5 stars').int().min(1).max(5);

export const ratingUpdateSchema = z.object({ stars: starsSchema, ageMs: ageMsSchema.optional() });
export type RatingUpdate = z.infer<typeof ratingUpdateSchema>;

/** `ratingAvg` is unrounded, and 0 when `ratingCount` is 0. */
export const ratingSummarySchema = z.object({ ratingAvg: z.number(), ratingCount: z.int() });
export type RatingSummary = z.infer<typeof ratingSummarySchema>;
