import type { CreateReviewInput, UpdateReviewInput } from '@townlane/contract';

import { queryOptionalRow, queryRow, type Database } from '../../db/query';
import { lockBusinesses } from '../businesses';

/** Returns the review's id, or null if the author already has one. A deleted one is reused. */
export async function insertReview(
  db: Database,
  review: CreateReviewInput & { businessId: string; authorId: string },
  now: Date,
): Promise<string | null> {
  const row = await queryOptionalRow<{ id: string }>(
    db,
    `INSERT INTO reviews (business_id, author_id, stars, text, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $5)
     ON CONFLICT (business_id, author_id) DO UPDATE
       SET stars = $3, text = $4, created_at = $5, updated_at = $5, deleted_at = NULL
       WHERE reviews.deleted_at IS NOT NULL
     RETURNING id`,
    [review.businessId, review.authorId, review.stars, review.text, now],
  );
  return row?.id ?? null;
}

export async function updateReviewContent(
  db: Database,
  reviewId: string,
  changes: UpdateReviewInput,
  now: Date,
): Promise<void> {
  await db.query(
    `UPDATE reviews
     SET stars = coalesce($2, stars), text = coalesce($3, text), updated_at = $4
     WHERE id = $1`,
    [reviewId, changes.stars, changes.text, now],
  );
}

export async function markReviewDeleted(db: Database, reviewId: string, now: Date): Promise<void> {
  await db.query(
    `UPDATE reviews
     SET deleted_at = $2, text = '', reply_text = NULL, replied_at = NULL
     WHERE id = $1`,
    [reviewId, now],
  );
}

/** Returns the reply's id. */
export async function updateReviewReply(
  db: Database,
  reviewId: string,
  text: string,
  now: Date,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `UPDATE reviews
     SET reply_id = coalesce(reply_id, gen_random_uuid()), reply_text = $2, replied_at = $3
     WHERE id = $1
     RETURNING reply_id AS id`,
    [reviewId, text, now],
  );
  return row.id;
}

export async function clearReviewReply(db: Database, reviewId: string): Promise<void> {
  await db.query('UPDATE reviews SET reply_text = NULL, replied_at = NULL WHERE id = $1', [
    reviewId,
  ]);
}

/** Every write to a review holds its business's row lock, and takes it first. */
export async function lockReviewedBusiness(db: Database, reviewId: string): Promise<void> {
  await db.query(
    `SELECT FROM businesses
     WHERE id = (SELECT business_id FROM reviews WHERE id = $1)
     FOR NO KEY UPDATE`,
    [reviewId],
  );
}

/** Call it in the transaction that changed which reviews of the businesses are visible. */
export async function recomputeRatings(db: Database, businessIds: string[]): Promise<void> {
  // A separate statement, so that the update's snapshot includes the previous lock holder's review.
  await lockBusinesses(db, businessIds);
  await db.query(
    `UPDATE businesses business
     SET (rating_avg, rating_count) = (
       SELECT round(avg(stars), 1), count(*)
       FROM reviews
       WHERE business_id = business.id AND is_visible
     )
     WHERE id = ANY($1)`,
    [businessIds],
  );
}
