import type {
  CreateReviewInput,
  Page,
  Review,
  ReviewListQuery,
  ReviewSummary,
  UpdateReviewInput,
} from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import { enqueueJob } from '../../jobs/enqueueJob';
import { consumeDailyCap } from '../../rateLimits';
import { getBusiness, getOwnedBusiness, lockBusinesses } from '../businesses';
import { screenContent } from '../reports';
import {
  findReviewByAuthor,
  findReviewById,
  getStarHistogram,
  listVisibleReviews,
} from './queries';
import {
  clearReviewReply,
  insertReview,
  lockReviewedBusiness,
  markReviewDeleted,
  recomputeRatings,
  updateReviewContent,
  updateReviewReply,
} from './writeQueries';

export async function getReview(
  context: Context,
  viewerId: string | null,
  reviewId: string,
): Promise<Review> {
  const review = await findReviewById(context.db, reviewId, viewerId);
  if (!review) throw new ApiError('not_found');
  return review;
}

async function lockAuthoredReview(
  context: Context,
  authorId: string,
  reviewId: string,
): Promise<Review> {
  await lockReviewedBusiness(context.db, reviewId);
  const review = await getReview(context, authorId, reviewId);
  if (review.authorId !== authorId) throw new ApiError('forbidden');
  return review;
}

async function lockReceivedReview(
  context: Context,
  ownerId: string,
  reviewId: string,
): Promise<Review> {
  await lockReviewedBusiness(context.db, reviewId);
  const review = await getReview(context, ownerId, reviewId);
  await getOwnedBusiness(context, ownerId, review.businessId);
  return review;
}

export async function getReviewPage(
  context: Context,
  viewerId: string | null,
  businessId: string,
  { stars, cursor, limit }: ReviewListQuery,
): Promise<Page<Review>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  await getBusiness(context, viewerId, businessId);
  const filter = { businessId, viewerId, stars };
  const rows = await listVisibleReviews(context.db, filter, after, limit + 1);
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function getReviewSummary(
  context: Context,
  viewerId: string | null,
  businessId: string,
): Promise<ReviewSummary> {
  await getBusiness(context, viewerId, businessId);
  return {
    histogram: await getStarHistogram(context.db, businessId),
    ownReview: viewerId ? await findReviewByAuthor(context.db, businessId, viewerId) : null,
  };
}

export async function createReview(
  context: Context,
  authorId: string,
  businessId: string,
  input: CreateReviewInput,
): Promise<Review> {
  await consumeDailyCap(context, authorId, 'reviews');
  await lockBusinesses(context.db, [businessId]);
  const business = await getBusiness(context, authorId, businessId);
  if (business.ownerId === authorId) throw new ApiError('own_business');

  const reviewId = await insertReview(context.db, { ...input, businessId, authorId }, context.now);
  if (!reviewId) throw new ApiError('review_exists');
  await recomputeRatings(context.db, [businessId]);
  await screenContent(context, 'review', reviewId);

  const review = await getReview(context, authorId, reviewId);
  if (review.status === 'visible') {
    await enqueueJob(context.db, 'notify_review_created', { reviewId });
  }
  return review;
}

export async function updateReview(
  context: Context,
  authorId: string,
  reviewId: string,
  changes: UpdateReviewInput,
): Promise<Review> {
  const review = await lockAuthoredReview(context, authorId, reviewId);
  await getBusiness(context, authorId, review.businessId);

  await updateReviewContent(context.db, reviewId, changes, context.now);
  await screenContent(context, 'review', reviewId);
  await recomputeRatings(context.db, [review.businessId]);
  return getReview(context, authorId, reviewId);
}

export async function deleteReview(
  context: Context,
  authorId: string,
  reviewId: string,
): Promise<void> {
  const review = await lockAuthoredReview(context, authorId, reviewId);
  await markReviewDeleted(context.db, reviewId, context.now);
  await recomputeRatings(context.db, [review.businessId]);
}

/** Posts the owner's one reply to a review, or replaces it. */
export async function saveReviewReply(
  context: Context,
  ownerId: string,
  reviewId: string,
  text: string,
): Promise<Review> {
  const review = await lockReceivedReview(context, ownerId, reviewId);
  const replyId = await updateReviewReply(context.db, reviewId, text, context.now);
  await screenContent(context, 'review_reply', replyId);
  if (!review.reply) await enqueueJob(context.db, 'notify_review_replied', { reviewId });
  return getReview(context, ownerId, reviewId);
}

export async function deleteReviewReply(
  context: Context,
  ownerId: string,
  reviewId: string,
): Promise<void> {
  await lockReceivedReview(context, ownerId, reviewId);
  await clearReviewReply(context.db, reviewId);
}
