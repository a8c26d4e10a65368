import type { Review, ReviewSummary } from '@townlane/contract';

import { buildIsoTimestampSql } from '../../db/isoTimestamp';
import type { TimeKeyset } from '../../db/pagination';
import { queryOptionalRow, queryRows, SqlParameters, type Database } from '../../db/query';
import { buildPublicUserSql } from '../account';

function buildSelectReviewsSql(viewerIdSql: string): string {
  // Hires are read by author alone. By business, each review would scan all of a busy one's hires.
  return `
    SELECT review.id, review.business_id AS "businessId", review.author_id AS "authorId",
      (SELECT ${buildPublicUserSql('users')} FROM users WHERE users.id = review.author_id) AS author,
      review.stars, review.text,
      review.business_id IN (SELECT business_id FROM hires WHERE customer_id = review.author_id)
        AS "isVerifiedHire",
      CASE WHEN review.reply_text IS NOT NULL AND (
        SELECT (is_visible AND review.reply_hidden_reason IS NULL) OR owner_id = ${viewerIdSql}
        FROM businesses WHERE id = review.business_id
      ) THEN json_build_object(
        'id', review.reply_id,
        'text', review.reply_text,
        'hiddenReason', review.reply_hidden_reason,
        'repliedAt', ${buildIsoTimestampSql('review.replied_at')}
      ) END AS reply,
      CASE WHEN review.is_visible THEN 'visible' ELSE 'hidden' END AS status,
      review.hidden_reason AS "hiddenReason", review.created_at AS "createdAt",
      review.updated_at AS "updatedAt"
    FROM reviews review`;
}

/** A visible review of a business that `viewerId` may see, or any review that they wrote. */
export function findReviewById(
  db: Database,
  reviewId: string,
  viewerId: string | null,
): Promise<Review | null> {
  return queryOptionalRow(
    db,
    `${buildSelectReviewsSql('$2')}
     JOIN businesses business ON business.id = review.business_id
     WHERE review.id = $1 AND (
       (review.is_visible AND (business.is_visible OR business.owner_id = $2))
       OR (review.author_id = $2 AND review.deleted_at IS NULL)
     )`,
    [reviewId, viewerId],
  );
}

export function findReviewByAuthor(
  db: Database,
  businessId: string,
  authorId: string,
): Promise<Review | null> {
  return queryOptionalRow(
    db,
    `${buildSelectReviewsSql('$2')}
     WHERE review.business_id = $1 AND review.author_id = $2 AND review.deleted_at IS NULL`,
    [businessId, authorId],
  );
}

/** Newest first. */
export function listVisibleReviews(
  db: Database,
  filter: { businessId: string; viewerId: string | null; stars?: number },
  after: TimeKeyset | null,
  rowCount: number,
): Promise<Review[]> {
  const parameters = new SqlParameters();
  const conditions = [`review.business_id = ${parameters.addValue(filter.businessId)}`];
  if (filter.stars) conditions.push(`review.stars = ${parameters.addValue(filter.stars)}`);
  if (after) {
    conditions.push(`(review.created_at, review.id) < (${parameters.addValues(after)})`);
  }
  return queryRows(
    db,
    `${buildSelectReviewsSql(parameters.addValue(filter.viewerId))}
     WHERE review.is_visible AND ${conditions.join(' AND ')}
     ORDER BY review.created_at DESC, review.id DESC
     LIMIT ${parameters.addValue(rowCount)}`,
    parameters.values,
  );
}

export function getStarHistogram(
  db: Database,
  businessId: string,
): Promise<ReviewSummary['histogram']> {
  return queryRows(
    db,
    `SELECT stars, coalesce(counted.count, 0) AS count
     FROM generate_series(1, 5) stars
     LEFT JOIN (
       SELECT stars, count(*) FROM reviews WHERE business_id = $1 AND is_visible GROUP BY stars
     ) counted USING (stars)
     ORDER BY stars DESC`,
    [businessId],
  );
}
