import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { areaSchema } from './area';
import { commentWithAreaSchema } from './comment';
import { createPageSchema, createTextSchema, idSchema, timestampSchema } from './common';
import { entranceCreateSchema } from './entrance';

export const TARGET_TYPES = ['area', 'comment'] as const;
export const REPORT_REASONS = ['wrong', 'duplicate', 'offensive', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export const REPORT_STATES = ['open', 'resolved', 'dismissed'] as const;
/** Each is a route: POST /moderation/{action}. */
export const CASE_ACTIONS = ['hide', 'dismiss', 'restore', 'reopen'] as const;
export type CaseAction = (typeof CASE_ACTIONS)[number];
export const MODERATION_ACTIONS = [
  ...CASE_ACTIONS,
  'auto_hide',
  'merge',
  'suspend',
  'unsuspend',
  'remove_entrance',
] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];
export const LOG_TARGET_TYPES = [...TARGET_TYPES, 'user', 'entrance'] as const;

export const targetSchema = z.object({ targetType: z.enum(TARGET_TYPES), targetId: idSchema });
export type Target = z.infer<typeof targetSchema>;

export const reportCreateSchema = targetSchema.extend({
  reason: z.enum(REPORT_REASONS, 'Choose a reason'),
  note: createTextSchema('Note', TEXT_LIMITS.reportNote).optional(),
});
export type ReportCreate = z.infer<typeof reportCreateSchema>;

/** Holds no reporter: no response says who filed a report. */
export const reportSchema = targetSchema.extend({
  id: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  /** A comment's text, or an area's name and description, at the time of the report. */
  reportedText: z.string(),
  state: z.enum(REPORT_STATES),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** For the reporter: without the reported text, which is another member's and may be hidden. */
export const ownReportSchema = reportSchema.omit({ reportedText: true });
export type OwnReport = z.infer<typeof ownReportSchema>;

/** The text of an area that a report keeps. */
export function getReportableText(area: { name: string; description: string }): string {
  return `${area.name}\n${area.description}`.trim();
}

const caseFields = {
  targetId: idSchema,
  /** Null for an imported area and for a former member. */
  author: z.object({ id: idSchema, displayName: z.string(), suspended: z.boolean() }).nullable(),
  reports: z.array(reportSchema),
};

const moderationCaseSchema = z.discriminatedUnion('targetType', [
  z.object({ targetType: z.literal('area'), target: areaSchema, ...caseFields }),
  z.object({ targetType: z.literal('comment'), target: commentWithAreaSchema, ...caseFields }),
]);
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export const casePageSchema = createPageSchema(moderationCaseSchema).extend({ total: z.int() });
export type CasePage = z.infer<typeof casePageSchema>;

export const logEntrySchema = z.object({
  id: idSchema,
  action: z.enum(MODERATION_ACTIONS),
  targetType: z.enum(LOG_TARGET_TYPES),
  /** Null when the target was an account that has since been deleted. */
  targetId: idSchema.nullable(),
  /** The name of the member or area; for a comment or an entrance, of its area. */
  targetName: z.string(),
  /** Null for an automatic hide and for a former member. */
  moderatorId: idSchema.nullable(),
  /** Null for an automatic hide. */
  moderatorName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const mergeRequestSchema = z.object({
  sourceId: idSchema,
  survivorId: idSchema,
  preview: z.boolean().optional(),
});
export type MergeRequest = z.infer<typeof mergeRequestSchema>;

export const mergeResultSchema = z.object({
  moved: z.object({
    ratings: z.int(),
    comments: z.int(),
    favourites: z.int(),
    entrances: z.array(entranceCreateSchema),
  }),
  dropped: z.object({
    /** The older rating of each member who rated both areas. */
    ratings: z.int(),
    entrances: z.array(entranceCreateSchema.extend({ reason: z.enum(['duplicate', 'too_far']) })),
  }),
});
export type MergeResult = z.infer<typeof mergeResultSchema>;

/** GET /moderation/merge-candidates: active areas that may duplicate `areaId`, likeliest first. */
export const mergeCandidateQuerySchema = z.object({ areaId: idSchema });

export const mergeCandidateSchema = z.object({
  area: areaSchema,
  overlaps: z.boolean(),
  hasSimilarName: z.boolean(),
  /** Between the two outlines. */
  distanceM: z.number(),
});
export type MergeCandidate = z.infer<typeof mergeCandidateSchema>;
