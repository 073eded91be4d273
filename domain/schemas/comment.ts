import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { createTextSchema, idSchema, timestampSchema } from './common';

export const COMMENT_STATUSES = ['visible', 'hidden'] as const;
export const FORMER_MEMBER_NAME = 'Former member';

export const commentUpdateSchema = z.object({
  text: createTextSchema('Comment', TEXT_LIMITS.comment),
});

export const commentCreateSchema = commentUpdateSchema.extend({ id: idSchema });
export type CommentCreate = z.infer<typeof commentCreateSchema>;

export const commentSchema = commentCreateSchema.extend({
  areaId: idSchema,
  /** Null once the author's account is deleted. */
  userId: idSchema.nullable(),
  authorName: z.string(),
  status: z.enum(COMMENT_STATUSES),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

/** `areaName` is null when the area is hidden from the reader. */
export const commentWithAreaSchema = commentSchema.extend({ areaName: z.string().nullable() });
export type CommentWithArea = z.infer<typeof commentWithAreaSchema>;
