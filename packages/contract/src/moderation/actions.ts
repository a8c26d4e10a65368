import { z } from 'zod';

import { publicUserSchema } from '../accounts';
import { createTextSchema, timestampSchema, uuidSchema } from '../common';
import { contentSnapshotSchema, REASON_LIMITS, reportTargetTypeSchema } from './reports';

/** The reason for a hide or a suspension, which the author receives. */
export const moderationReasonSchema = z.object({ reason: createTextSchema(REASON_LIMITS) });

/** An entry of the moderation log. */
export const moderationActionSchema = z
  .object({
    id: uuidSchema,
    type: z.enum([
      'hide',
      'dismiss',
      'restore',
      'suspend',
      'reinstate',
      'purge',
      'add_term',
      'remove_term',
      'approve_claim',
      'reject_claim',
    ]),
    /** Null once the moderator's account is purged. */
    moderator: publicUserSchema.nullable(),
    targetType: reportTargetTypeSchema.nullable(),
    targetId: uuidSchema.nullable(),
    /** For a decision on a claim, the claimant. */
    author: publicUserSchema.nullable(),
    snapshot: contentSnapshotSchema.nullable(),
    reason: z.string().nullable(),
    term: z.string().nullable(),
    isRestorable: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ModerationAction' });
export type ModerationAction = z.infer<typeof moderationActionSchema>;

/** Each count stops one past MAX_EXACT_COUNT. */
export const moderationSummarySchema = z.object({
  reportedTargetCount: z.int(),
  pendingClaimCount: z.int(),
  deletionRequestCount: z.int(),
});
export type ModerationSummary = z.infer<typeof moderationSummarySchema>;
