import { areaSummarySchema } from '@ferngate/domain/schemas/area';
import { idSchema } from '@ferngate/domain/schemas/common';
import { ratingSummarySchema, starsSchema } from '@ferngate/domain/schemas/rating';
import { z } from 'zod';

const areaFields = { areaId: idSchema, areaName: z.string() };
const commentFields = { ...areaFields, commentId: idSchema };
const ratingFields = {
  ...areaFields,
  /** The area's average with this change, for lists, which lack the member's former rating. */
  expectedSummary: ratingSummarySchema.optional(),
};

/** What a list row shows of an area. */
const areaPreviewSchema = areaSummarySchema.omit({ status: true });
export type AreaPreview = z.infer<typeof areaPreviewSchema>;

// Text has no length rule here: the server refuses it with a reason, and it stays readable.
const changeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('setRating'), ...ratingFields, stars: starsSchema }),
  z.object({ kind: z.literal('deleteRating'), ...ratingFields }),
  z.object({ kind: z.literal('createComment'), ...commentFields, text: z.string() }),
  z.object({ kind: z.literal('updateComment'), ...commentFields, text: z.string() }),
  z.object({ kind: z.literal('deleteComment'), ...commentFields }),
  z.object({
    kind: z.literal('saveFavourite'),
    ...areaFields,
    note: z.string().optional(),
    mergedNotes: z.array(z.string()).optional(),
    after: idSchema.nullable().optional(),
    preview: areaPreviewSchema.optional(),
  }),
  z.object({ kind: z.literal('deleteFavourite'), ...areaFields }),
]);
export type Change = z.infer<typeof changeSchema>;
export type RatingChange = Extract<Change, { kind: `${string}Rating` }>;
export type CommentChange = Extract<Change, { kind: `${string}Comment` }>;
export type FavouriteChange = Extract<Change, { kind: `${string}Favourite` }>;

export const outboxEntrySchema = z.object({
  userId: idSchema,
  sequence: z.int(),
  change: changeSchema,
  /** By the phone's clock, in milliseconds. Only its distance from now is sent. */
  actedAt: z.number(),
  /** When the request that is in flight began. After a kill it is still set. */
  sentAt: z.number().optional(),
  /** The server's reason for refusing the change, or null while it is pending. */
  refusal: z.string().nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export function isRatingChange(change: Change): change is RatingChange {
  return change.kind.endsWith('Rating');
}

export function isCommentChange(change: Change): change is CommentChange {
  return change.kind.endsWith('Comment');
}

export function isFavouriteChange(change: Change): change is FavouriteChange {
  return change.kind.endsWith('Favourite');
}

export function isPendingEntry(entry: OutboxEntry): boolean {
  return entry.refusal === null;
}

export function listPendingChanges(entries: OutboxEntry[]): Change[] {
  return entries.filter(isPendingEntry).map((entry) => entry.change);
}
