import type { Context } from '@townlane/server/context';
import { queryRows } from '@townlane/server/db/query';

import { createDemoRequest } from './createDemoRequest';

const HOURS_FROM_REQUEST_TO_REVIEW = 5 * 24;

/** Each category's finished jobs, with their prices in dollars. */
const PAST_JOBS: { categoryId: number; prices: Record<string, number> }[] = [
  {
    categoryId: 201,
    prices: {
      'Clear a kitchen drain': 150,
      'Replace a toilet fill valve': 120,
      'Install a garbage disposal': 220,
      'Fix a dripping shower': 180,
      'Replace an outdoor spigot': 160,
      'Reseat a rocking toilet': 190,
      'Thaw and repair a frozen pipe': 340,
      'Hook up a washing machine': 140,
      'Replace two shut-off valves': 150,
      'Service a tankless heater': 210,
      'Replace a sump pump': 520,
      'Install a bidet seat': 110,
      'Repair a leaking radiator valve': 260,
      'Connect a gas range': 170,
      'Replace a laundry sink': 280,
      'Stop the pipes from banging': 200,
      'Find a ceiling leak': 310,
      'Install a water filter': 150,
      'Replace a tub spout': 130,
      'Install a new toilet': 260,
    },
  },
  {
    categoryId: 202,
    prices: { 'Add three outlets': 320, 'Hang a dining room light': 180, 'Replace a breaker': 150 },
  },
  { categoryId: 204, prices: { 'Repaint a bedroom': 480, 'Paint kitchen cabinets': 1900 } },
  {
    categoryId: 701,
    prices: {
      'Move a studio apartment': 380,
      'Move a one-bedroom': 520,
      'Move a two-bedroom': 790,
      'Move an upright piano': 450,
      'Empty a storage unit': 340,
      'Move a small office': 920,
      'Carry furniture up three floors': 260,
    },
  },
  {
    categoryId: 801,
    prices: { 'Move-out cleaning': 240, 'Spring cleaning': 190, 'Cleanup after a remodel': 310 },
  },
];

/** Satisfied reviewers in a category, in an order that mixes businesses and is the same each run. */
function listReviewers(
  context: Context,
  categoryId: number,
): Promise<{ authorId: string; businessName: string; createdAt: string }[]> {
  return queryRows(
    context.db,
    `SELECT review.author_id AS "authorId", business.name AS "businessName",
       review.created_at AS "createdAt"
     FROM reviews review
     JOIN businesses business ON business.id = review.business_id
     WHERE business.category_id = $1 AND review.stars >= 4
     ORDER BY md5(business.name || review.text)`,
    [categoryId],
  );
}

/** Has reviewers hire the businesses that they reviewed, for hire counts and usual prices. */
export async function seedPastHires(context: Context): Promise<void> {
  for (const { categoryId, prices } of PAST_JOBS) {
    const reviewers = await listReviewers(context, categoryId);
    for (const [index, [title, dollars]] of Object.entries(prices).entries()) {
      const reviewer = reviewers[index];
      if (!reviewer) break;

      const { authorId, businessName, createdAt } = reviewer;
      await createDemoRequest({ ...context, now: new Date(createdAt) }, authorId, {
        categoryId,
        title,
        description: '',
        ageHours: HOURS_FROM_REQUEST_TO_REVIEW,
        offers: [{ businessName, dollars, durationDays: 1, note: '', isAccepted: true }],
      });
    }
  }
}
