import { z } from 'zod';

import { createTextSchema, timestampSchema, uuidSchema, type TextLimits } from '../common';
import { moderatedAccountSchema } from './accounts';

export const REASON_LIMITS: TextLimits = { min: 1, max: 500 };
export const REPORT_DETAILS_LIMITS: TextLimits = { min: 0, max: 1000 };

export const reportTargetTypeSchema = z.enum(
  [
    'review',
    'review_reply',
    'listing',
    'story',
    'business',
    'campaign',
    'event',
    'quote_request',
    'offer_note',
    'message',
    'user',
  ],
  'Choose what to report.',
);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

const reportTargetSchema = z.object({ targetType: reportTargetTypeSchema, targetId: uuidSchema });
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const createReportSchema = reportTargetSchema.extend({
  reason: createTextSchema(REASON_LIMITS),
  details: createTextSchema(REPORT_DETAILS_LIMITS).optional(),
});
export type CreateReportInput = z.infer<typeof createReportSchema>;

export const reportSchema = reportTargetSchema
  .extend({
    id: uuidSchema,
    /** Null when a watched term raised the report. */
    reporterId: uuidSchema.nullable(),
    reason: z.string(),
    details: z.string().nullable(),
    status: z.enum(['open', 'resolved']),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

/** Content of any reportable type at one point in time. */
export const contentSnapshotSchema = z
  .object({
    title: z.string().nullable(),
    text: z.string().nullable(),
    /** Other text that the author typed, such as a district or a website. */
    facts: z.array(z.string()),
    imageUrls: z.array(z.string()),
    stars: z.int().optional(),
    price: z.number().nullish(),
    currency: z.string().optional(),
  })
  .meta({ id: 'ContentSnapshot' });
export type ContentSnapshot = z.infer<typeof contentSnapshotSchema>;

/** One report, with the totals of all open reports about its target. */
export const reportGroupSchema = z
  .object({
    ...reportSchema.shape,
    snapshot: contentSnapshotSchema,
    /** Null once the content is deleted. */
    currentSnapshot: contentSnapshotSchema.nullable(),
    /** Whether an open report saw a version other than the current one. */
    isEdited: z.boolean(),
    /** Null for an unclaimed business and a community event. */
    author: moderatedAccountSchema.nullable(),
    /** The business that published the content or, for a review, received it. */
    business: z.object({ id: uuidSchema, name: z.string() }).nullable(),
    reportCount: z.int(),
    /** The most frequent reasons first. */
    reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
  })
  .meta({ id: 'ReportGroup' });
export type ReportGroup = z.infer<typeof reportGroupSchema>;

export const reportDetailSchema = z.object({
  ...reportGroupSchema.shape,
  /** The oldest open reports about the target, each with the version that it saw. */
  reports: z.array(z.object({ ...reportSchema.shape, snapshot: contentSnapshotSchema })),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;
