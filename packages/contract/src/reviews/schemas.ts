import { z } from 'zod';

import { publicUserSchema } from '../accounts';
import {
  createNumberParamSchema,
  createTextSchema,
  pageQuerySchema,
  timestampSchema,
  uuidSchema,
  type TextLimits,
} from '../common';

export const STAR_VALUES = [1, 2, 3, 4, 5];
export const REVIEW_TEXT_LIMITS: TextLimits = { min: 10, max: 1000 };
export const REVIEW_REPLY_LIMITS: TextLimits = { min: 1, max: 1000 };

const starsSchema = z.int('Choose 1 to 5 stars.').min(1).max(5);

export const reviewSchema = z
  .object({
    id: uuidSchema,
    businessId: uuidSchema,
    authorId: uuidSchema,
    author: publicUserSchema,
    stars: starsSchema,
    text: z.string(),
    /** The author has accepted an offer from this business. */
    isVerifiedHire: z.boolean(),
    /** Only the owner receives a reply that a moderator hid. */
    reply: z
      .object({
        id: uuidSchema,
        text: z.string(),
        hiddenReason: z.string().nullable(),
        repliedAt: timestampSchema,
      })
      .nullable(),
    status: z.enum(['visible', 'hidden']),
    hiddenReason: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Review' });
export type Review = z.infer<typeof reviewSchema>;

export const reviewSummarySchema = z
  .object({
    /** The number of visible reviews for each star value, from 5 down to 1. */
    histogram: z.array(z.object({ stars: starsSchema, count: z.int() })),
    /** The caller's review, even if a moderator hid it. */
    ownReview: reviewSchema.nullable(),
  })
  .meta({ id: 'ReviewSummary' });
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;

export const reviewListQuerySchema = pageQuerySchema.extend({
  stars: createNumberParamSchema(starsSchema).optional(),
});
export type ReviewListQuery = z.infer<typeof reviewListQuerySchema>;

export const createReviewSchema = z.object({
  stars: starsSchema,
  text: createTextSchema(REVIEW_TEXT_LIMITS),
});
export type CreateReviewInput = z.infer<typeof createReviewSchema>;

export const updateReviewSchema = createReviewSchema.partial();
export type UpdateReviewInput = z.infer<typeof updateReviewSchema>;

export const reviewReplySchema = z.object({ text: createTextSchema(REVIEW_REPLY_LIMITS) });
export type ReviewReplyInput = z.infer<typeof reviewReplySchema>;
