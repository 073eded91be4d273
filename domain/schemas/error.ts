import { z } from 'zod';
import { areaSchema } from './area';

export const errorBodySchema = z.object({
  code: z.string(),
  /** Fit to show to a user. */
  message: z.string(),
  /** The dotted path of the rejected parameter or body field. */
  field: z.string().optional(),
  /** Present when `code` is `possible_duplicate`. */
  candidates: z.array(areaSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
