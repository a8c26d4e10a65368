import { createHash } from 'node:crypto';

import type { Business } from '@townlane/contract';
import type { Context } from '@townlane/server/context';
import { recomputeRatings } from '@townlane/server/modules/reviews';
import { subHours } from 'date-fns';

import { upsertDemoResident } from '../accounts';
import { shiftContext } from '../shiftContext';
import { readReviewRows, type BusinessRow, type ReviewRow } from './demoRows';
import { getResidentName } from './residents';

// A prime, so that stepping through the reviewers never repeats one within a business.
export const REVIEWER_COUNT = 61;
const REVIEWER_STEP = 7;
const HOURS_BETWEEN_REVIEWS = 9 * 24;

export interface SeededBusiness {
  business: Business;
  row: BusinessRow;
  /** Receives every good review of its category, and no other. */
  isFeatured: boolean;
}

/** A number from 0 up to 1 that is the same for `key` on every run. */
function hashToFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt16BE() / 2 ** 16;
}

function selectReviews({ row, isFeatured }: SeededBusiness, pool: ReviewRow[]): ReviewRow[] {
  if (row.review === '') return [];

  const getRank = (review: ReviewRow): number => hashToFraction(row.name + review.text);
  const topReviewShare = 0.3 + 0.7 * hashToFraction(row.name);
  function isSelected(review: ReviewRow): boolean {
    if (isFeatured) return review.stars >= 4;
    return getRank(review) < (review.stars === 5 ? topReviewShare : 0.65);
  }

  const parentId = row.categoryId - (row.categoryId % 100);
  const sharedReviews = [row.categoryId, parentId].flatMap((categoryId) =>
    pool
      .filter((review) => review.categoryId === categoryId && isSelected(review))
      .sort((first, second) => getRank(first) - getRank(second)),
  );
  return [{ categoryId: row.categoryId, stars: 5, text: row.review, reply: '' }, ...sharedReviews];
}

/** Inserts in bulk: the review service would take seconds and notify each owner of each review. */
export async function seedReviews(context: Context, businesses: SeededBusiness[]): Promise<void> {
  const signUpContext = shiftContext(context, { years: -1 });
  const reviewerIds: string[] = [];
  for (let index = 0; index < REVIEWER_COUNT; index++) {
    reviewerIds.push(await upsertDemoResident(signUpContext, getResidentName(index)));
  }

  const pool = readReviewRows();
  const reviews = businesses.flatMap((seeded, businessIndex) =>
    selectReviews(seeded, pool).map((review, reviewIndex) => ({
      ...review,
      business_id: seeded.business.id,
      author_id: reviewerIds[(businessIndex + reviewIndex * REVIEWER_STEP) % REVIEWER_COUNT],
      created_at: subHours(context.now, 50 + businessIndex + reviewIndex * HOURS_BETWEEN_REVIEWS),
    })),
  );
  await context.db.query(
    `INSERT INTO reviews (
       business_id, author_id, stars, text, reply_text, reply_id, replied_at, created_at, updated_at
     )
     SELECT business_id, author_id, stars, text, nullif(reply, ''),
       CASE WHEN reply <> '' THEN gen_random_uuid() END,
       CASE WHEN reply <> '' THEN created_at + interval '20 hours' END, created_at, created_at
     FROM json_to_recordset($1) review (
       business_id uuid, author_id uuid, stars smallint, text text, reply text,
       created_at timestamptz
     )`,
    [JSON.stringify(reviews)],
  );
  await recomputeRatings(
    context.db,
    businesses.map(({ business }) => business.id),
  );
}
